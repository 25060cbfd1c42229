import type { ProFeature } from '@/lib/content/taxonomy';

import type { Entitlement } from './entities';

export const FREE_ENTITLEMENT: Entitlement = {
  isPro: false,
  plan: null,
  expiresAt: null,
  scenarioTrialUsed: false,
  doctorPdfTrialUsed: false,
  lastVerifiedAt: null,
};

/** A cached subscription stays valid, also offline, until `expiresAt`. */
export function isSubscriptionActive(entitlement: Entitlement, now: Date): boolean {
  return (
    entitlement.isPro && entitlement.expiresAt !== null && now.getTime() < entitlement.expiresAt
  );
}

/** The one decision of what each tier may use. */
export function canUseFeature(feature: ProFeature, entitlement: Entitlement, now: Date): boolean {
  if (isSubscriptionActive(entitlement, now)) return true;
  if (feature === 'scenario') return !entitlement.scenarioTrialUsed;
  if (feature === 'doctorPdf') return !entitlement.doctorPdfTrialUsed;
  return false;
}

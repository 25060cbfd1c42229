import { router } from 'expo-router';

import { navigateBack } from '@/components/ui/navigation';
import type { ProFeature } from '@/lib/content/taxonomy';

const FEATURE_PATHS: Record<ProFeature, string> = {
  allDecades: '/trajectory',
  threeActions: '/',
  index: '/areas',
  healthTrends: '/trends',
  weeklyPlan: '/plan',
  scenario: '/scenario',
  monthlyReport: '/report/month',
  doctorPdf: '/report/doctor',
  familyCard: '/report/family',
  export: '/export',
  unlimitedCoach: '/coach',
};

export function navigateToPaywall(feature: ProFeature): void {
  router.navigate(`/paywall?feature=${feature}&origin=feature`);
}

/**
 * Leaves the paywall for `feature`. With the `origin` that `navigateToPaywall` sets, that is the
 * previous screen. A deep link has no `origin`, so the route of `feature` opens instead.
 */
export function navigateToUnlockedFeature(feature: ProFeature | undefined, origin?: string): void {
  if (feature && origin !== 'feature') router.dismissTo(FEATURE_PATHS[feature]);
  else navigateBack();
}

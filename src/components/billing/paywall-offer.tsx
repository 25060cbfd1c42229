import { type ReactNode, useState } from 'react';

import { Screen } from '@/components/ui/screen';
import type { ProFeature } from '@/lib/content/taxonomy';
import type { PlanId } from '@/lib/domain/entities';
import { useBillingRequest } from '@/lib/state/use-billing-request';
import { useStorePlans } from '@/lib/state/use-store-plans';
import { useTheme } from '@/lib/theme/theme';

import { LegalLinks } from './legal-links';
import { PaywallActions } from './paywall-actions';
import { PaywallHero } from './paywall-hero';
import { PlanPicker } from './plan-picker';
import { RenewalTerms } from './renewal-terms';
import { RestorePurchasesButton } from './restore-purchases-button';
import { TierComparison } from './tier-comparison';

export function PaywallOffer({ feature }: { feature: ProFeature | undefined }): ReactNode {
  const { isLargeText } = useTheme();
  const plans = useStorePlans();
  const request = useBillingRequest();
  // The smaller charge is the default, so that a year is always a deliberate choice.
  const [planId, setPlanId] = useState<PlanId>('monthly');

  const availablePlans = plans.result?.status === 'ok' ? plans.result.plans : [];
  const selectedPlan = availablePlans.find(({ id }) => id === planId) ?? availablePlans[0];
  const status = request.outcome?.status;
  const isPurchaseOpen =
    request.lastRequest?.type === 'purchase' &&
    (status === undefined || status === 'timeout' || status === 'pending');
  const actions = <PaywallActions plans={plans} selectedPlan={selectedPlan} request={request} />;

  // At large text sizes a footer would follow many screens of text, so the actions follow the plans.
  return (
    <Screen footer={!isLargeText && actions}>
      <PaywallHero feature={feature} />
      <PlanPicker
        result={plans.result}
        selectedPlanId={selectedPlan?.id}
        isLocked={isPurchaseOpen}
        onSelect={setPlanId}
      />
      {isLargeText && actions}
      {isLargeText && <RestorePurchasesButton request={request} />}
      <TierComparison />
      <RenewalTerms />
      <LegalLinks />
      {!isLargeText && <RestorePurchasesButton request={request} />}
    </Screen>
  );
}

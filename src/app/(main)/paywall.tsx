import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { navigateToUnlockedFeature } from '@/components/billing/paywall-navigation';
import { PaywallOffer } from '@/components/billing/paywall-offer';
import { PaywallSuccess } from '@/components/billing/paywall-success';
import { PRO_FEATURES } from '@/lib/content/taxonomy';
import { isOneOf } from '@/lib/domain/collections';
import { useAppState } from '@/lib/state/context';

export default function PaywallScreen(): ReactNode {
  const params = useLocalSearchParams<{ feature?: string; origin?: string }>();
  const feature = isOneOf(PRO_FEATURES, params.feature) ? params.feature : undefined;
  const isPro = useAppState((state) => state.isPro);

  if (!isPro) return <PaywallOffer feature={feature} />;
  return (
    <PaywallSuccess
      feature={feature}
      onContinue={() => navigateToUnlockedFeature(feature, params.origin)}
    />
  );
}

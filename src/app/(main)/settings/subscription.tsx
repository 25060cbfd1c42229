import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import { OutcomeNotice } from '@/components/billing/billing-notice';
import { LandscapeCard } from '@/components/billing/landscape-card';
import { LegalLinks } from '@/components/billing/legal-links';
import { ManageSubscriptionButton } from '@/components/billing/manage-subscription-button';
import { RenewalTerms } from '@/components/billing/renewal-terms';
import { RestorePurchasesButton } from '@/components/billing/restore-purchases-button';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/column';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { getSubscriptionSummary } from '@/lib/domain/billing/billing-text';
import { useAppState, useServices } from '@/lib/state/context';
import { useBillingRequest } from '@/lib/state/use-billing-request';

export default function SubscriptionScreen(): ReactNode {
  const { billing } = useServices();
  const entitlement = useAppState((state) => state.entitlement);
  const isPro = useAppState((state) => state.isPro);
  const request = useBillingRequest();
  const { title, message } = getSubscriptionSummary(entitlement, isPro, billing.storeId);

  return (
    <Screen title="Subscription">
      <LandscapeCard>
        <Column gap="xs">
          <Text variant="headline">{title}</Text>
          <Text color="textSecondary">{message}</Text>
        </Column>
        {!isPro && <Button label="See Spryway Pro" onPress={() => router.navigate('/paywall')} />}
      </LandscapeCard>
      <ManageSubscriptionButton />
      {isPro && (
        <Text variant="secondary" centered>
          To cancel, choose Manage subscription. Deleting the app doesn’t cancel your plan.
        </Text>
      )}
      {request.outcome && <OutcomeNotice outcome={request.outcome} />}
      {request.outcome?.status === 'ok' && (
        <Notice
          isAnnounced
          icon={CircleCheck}
          color="Strong"
          title="Purchase restored"
          message="Spryway Pro is active on this phone."
        />
      )}
      <RestorePurchasesButton request={request} />
      <RenewalTerms />
      <LegalLinks />
    </Screen>
  );
}

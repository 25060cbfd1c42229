import { useMutation } from '@tanstack/react-query';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/error-text';
import { STORE_NAMES } from '@/lib/domain/billing/billing-text';
import { useServices } from '@/lib/state/context';

/** Opens the store's own page for changing or canceling the subscription. */
export function ManageSubscriptionButton(): ReactNode {
  const { billing } = useServices();
  const storeName = STORE_NAMES[billing.storeId];
  const { mutate, isError } = useMutation({ mutationFn: () => billing.openSubscriptionSettings() });

  return (
    <>
      <Button
        variant="tonal"
        icon={ExternalLink}
        label="Manage subscription"
        accessibilityHint={`Opens ${storeName}, where you can cancel`}
        onPress={() => mutate()}
      />
      {isError && (
        <ErrorText
          message={`That didn’t open. Open ${storeName}, tap your account picture and look for Subscriptions.`}
        />
      )}
    </>
  );
}

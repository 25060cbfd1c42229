import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import type { BillingRequestState } from '@/lib/state/use-billing-request';

export function RestorePurchasesButton({ request }: { request: BillingRequestState }): ReactNode {
  return (
    <Button
      variant="outline"
      icon={RotateCcw}
      label="Restore purchases"
      accessibilityHint="Looks for a subscription that you already pay for"
      isBusy={request.busyType === 'restore'}
      disabled={request.busyType === 'purchase'}
      onPress={() => request.sendRequest({ type: 'restore' })}
    />
  );
}

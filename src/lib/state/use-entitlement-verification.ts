import { useCallback, useEffect } from 'react';

import { ignoreRejection } from '@/lib/services/ignore-rejection';

import { verifyEntitlement } from './commands/entitlement';
import { useRuntime } from './context';
import { useLifecycleTransition } from './use-lifecycle-transition';

/** Verifies the subscription on launch, on each foreground and on each update from the store. */
export function useEntitlementVerification(): void {
  const runtime = useRuntime();
  const startVerification = useCallback(
    () => ignoreRejection(verifyEntitlement(runtime)),
    [runtime],
  );

  useLifecycleTransition('foreground', startVerification);
  useEffect(() => {
    startVerification();
    return runtime.services.billing.subscribeToUpdates(startVerification);
  }, [runtime, startVerification]);
}

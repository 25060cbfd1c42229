import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { BillingOutcome } from '@/lib/domain/billing/subscription';
import type { PlanId } from '@/lib/domain/entities';
import { BILLING_TIMEOUT_MS } from '@/lib/services/billing/billing-service';

import { purchasePlan, restorePurchases } from './commands/billing';
import { useRuntime } from './context';

type BillingRequest = { type: 'purchase'; planId: PlanId } | { type: 'restore' };

export interface BillingRequestState {
  lastRequest: BillingRequest | undefined;
  /** The type of the request that has neither settled nor timed out. */
  busyType: BillingRequest['type'] | undefined;
  outcome: BillingOutcome | undefined;
  sendRequest: (request: BillingRequest) => void;
}

/** Runs a purchase or a restore. A timeout cancels nothing, and a late result replaces it. */
export function useBillingRequest(): BillingRequestState {
  const runtime = useRuntime();
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const { mutate, variables, data, isPending, isError } = useMutation({
    mutationFn: (request: BillingRequest): Promise<BillingOutcome> =>
      request.type === 'purchase'
        ? purchasePlan(runtime, request.planId)
        : restorePurchases(runtime),
  });
  const isBusy = isPending && !hasTimedOut;

  useEffect(() => {
    if (!isBusy) return undefined;
    const timer = setTimeout(() => setHasTimedOut(true), BILLING_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isBusy]);

  function getOutcome(): BillingOutcome | undefined {
    if (isPending && hasTimedOut) return { status: 'timeout' };
    return isError ? { status: 'failed' } : data;
  }

  return {
    lastRequest: variables,
    busyType: isBusy ? variables.type : undefined,
    outcome: getOutcome(),
    sendRequest: (request) => {
      setHasTimedOut(false);
      mutate(request);
    },
  };
}

import { useQuery } from '@tanstack/react-query';

import type { PlansResult } from '@/lib/domain/billing/subscription';

import { loadPlans } from './commands/billing';
import { useRuntime } from './context';
import { useLifecycleTransition } from './use-lifecycle-transition';

export interface StorePlansState {
  /** Undefined while the plans load. */
  result: PlansResult | undefined;
  reloadPlans: () => void;
}

/** Loads the plans on mount. After a failure, it loads them again on the next foreground. */
export function useStorePlans(): StorePlansState {
  const runtime = useRuntime();
  const { data, isFetching, refetch } = useQuery({
    queryKey: ['storePlans'],
    queryFn: () => loadPlans(runtime),
    staleTime: Infinity,
    gcTime: 0,
  });
  const reloadPlans = (): void => void refetch();

  useLifecycleTransition('foreground', () => {
    if (data?.status !== 'ok') reloadPlans();
  });
  return { result: isFetching ? undefined : data, reloadPlans };
}

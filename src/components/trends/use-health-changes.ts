import { useMemo } from 'react';

import { detectHealthChanges, type HealthChange } from '@/lib/domain/trends/detect-changes';
import { useAppState } from '@/lib/state/context';
import { getUserState } from '@/lib/state/runtime';

/** Returns the detected changes that the user's tier may see, most important first. */
export function useHealthChanges(): HealthChange[] {
  const hasAccess = useAppState((state) => state.access.healthTrends);
  const healthValues = useAppState((state) => getUserState(state).records.healthValues);
  const today = useAppState((state) => state.today);
  return useMemo(
    () => (hasAccess ? detectHealthChanges(healthValues, today) : []),
    [hasAccess, healthValues, today],
  );
}

import { useMemo } from 'react';

import { parseLocalDate } from '@/lib/domain/calendar';
import type { CoachContext } from '@/lib/domain/coach/coach-types';

import { useAppState, useUser } from './context';

export function useCoachContext(): CoachContext {
  const user = useUser();
  const access = useAppState((state) => state.access);
  const today = useAppState((state) => state.today);
  return useMemo(() => ({ ...user, access, now: parseLocalDate(today) }), [user, access, today]);
}

import type { UnitSystem } from '@/lib/content/taxonomy';
import { getAge, parseLocalDate } from '@/lib/domain/calendar';
import type { Goal } from '@/lib/domain/entities';
import { useAppState } from '@/lib/state/context';

/** Returns what the goal editors need. Unlike `useUser`, it also works during setup. */
export function useGoalContext(): { goals: Goal[]; age: number; units: UnitSystem } {
  const goals = useAppState((state) => state.goals);
  const profile = useAppState((state) => state.profile);
  const today = useAppState((state) => state.today);
  if (!profile) throw new Error('useGoalContext requires a saved profile');
  return { goals, age: getAge(profile.birthYear, parseLocalDate(today)), units: profile.units };
}

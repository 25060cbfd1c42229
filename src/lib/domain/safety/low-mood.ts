import type { CheckIn } from '@/lib/domain/entities';

const MAX_LOW_MOOD_RATING = 2;
const LOW_MOOD_CHECK_IN_COUNT = 2;

/** Returns true when the last two of `checkIns`, which are oldest first, both rate mood 1 or 2. */
export function hasPersistentLowMood(checkIns: readonly CheckIn[]): boolean {
  const lowCheckIns = checkIns
    .slice(-LOW_MOOD_CHECK_IN_COUNT)
    .filter(({ mood }) => mood <= MAX_LOW_MOOD_RATING);
  return lowCheckIns.length === LOW_MOOD_CHECK_IN_COUNT;
}

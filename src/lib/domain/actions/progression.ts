import { getAction } from '@/lib/content/actions/action-library';
import type { Domain } from '@/lib/content/taxonomy';
import type { WeeklyAction } from '@/lib/domain/entities';
import { MIN_ON_TRACK_SCORE, MIN_STRONG_SCORE } from '@/lib/domain/scoring/projection';
import { LOW_FUNCTION_MAX_SCORE } from '@/lib/domain/scoring/score-measurement';
import type { UserStatus } from '@/lib/domain/user-status';

import { isActionStarted } from './action-log';

const WEEKS_PER_LEVEL_CHANGE = 2;

function getLevel({ actionKey }: WeeklyAction): number {
  return getAction(actionKey).difficultyLevel ?? 1;
}

function getStartingLevel(domainScore: number): number {
  if (domainScore >= MIN_STRONG_SCORE) return 3;
  return domainScore > LOW_FUNCTION_MAX_SCORE ? 2 : 1;
}

/** Returns the score that sets exercise levels in `domain`: its own, unless that understates the user. */
export function getLevelScore(
  domain: Domain,
  { records, evaluation: { domains, inputs }, eligibility }: UserStatus,
): number {
  // Walking has no score without a health store; leg strength is the closest measure.
  const score = domains[domain] ?? (domain === 'walking' ? domains.strength : null) ?? 0;
  const isActiveWalker =
    domain === 'walking' &&
    ['moderate', 'vigorous'].includes(eligibility.maxSafetyLevel) &&
    (inputs.activityDays?.value ?? 0) >= 3;
  const hasReportedTooEasy = records.weeklyActions.some(
    ({ actionKey, declineReason }) =>
      declineReason === 'tooEasy' && getAction(actionKey).domains[0] === domain,
  );
  return isActiveWalker || hasReportedTooEasy ? Math.max(score, LOW_FUNCTION_MAX_SCORE + 1) : score;
}

/**
 * Returns the level, 1 to 3, to offer next in one progression.
 *
 * @param history The progression's ended or declined weekly actions, oldest first.
 * @param domainScore Sets the first level, and opens an untried level after one completed week.
 *   Below On Track, only "too easy" leads to level 3.
 */
export function getTargetLevel(history: readonly WeeklyAction[], domainScore: number): number {
  const latest = history.at(-1);
  if (!latest) return getStartingLevel(domainScore);

  const level = getLevel(latest);
  if (latest.declineReason === 'tooEasy') return Math.min(3, level + 1);
  if (latest.declineReason === 'tooHard') return Math.max(1, level - 1);

  const weeksAtLevel = history.slice(
    history.findLastIndex((action) => getLevel(action) !== level) + 1,
  );
  const completedCount = weeksAtLevel.filter(({ state }) => state === 'done').length;
  const skippedCount = weeksAtLevel
    .slice(-WEEKS_PER_LEVEL_CHANGE)
    .filter((action) => action.state === 'suggested' && !isActionStarted(action)).length;
  const maxLevel = Math.max(level, domainScore >= MIN_ON_TRACK_SCORE ? 3 : 2);

  if (skippedCount === WEEKS_PER_LEVEL_CHANGE) return Math.max(1, level - 1);
  if (completedCount >= WEEKS_PER_LEVEL_CHANGE) return Math.min(level + 1, maxLevel);
  const qualifiesForNextLevel =
    completedCount > 0 &&
    getStartingLevel(domainScore) > level &&
    history.every((action) => getLevel(action) <= level);
  return qualifiesForNextLevel ? level + 1 : level;
}

import {
  type ActionDefinition,
  DOCTOR_ACTION_KEY,
  isExercise,
} from '@/lib/content/actions/action-definition';
import { ACTIONS, getAction } from '@/lib/content/actions/action-library';
import { addLocalDays } from '@/lib/domain/calendar';
import type { WeeklyAction } from '@/lib/domain/entities';
import type { UserStatus } from '@/lib/domain/user-status';

/** Whole weeks after the week of the decline, so the exclusion lasts at least 28 days. */
export const DECLINED_ACTION_EXCLUSION_WEEKS = 4;
const MAX_CONSECUTIVE_WEEKS = 3;

type HistoryInput = Pick<UserStatus, 'records' | 'weekStart'>;

/** Lists the actions of earlier weeks that the user did not decline, oldest first. */
export function listPastActions({ records, weekStart }: HistoryInput): WeeklyAction[] {
  return records.weeklyActions.filter(
    (action) => action.weekStart < weekStart && action.state !== 'declined',
  );
}

export function listRecentActions(input: HistoryInput, weekCount: number): WeeklyAction[] {
  const firstWeekStart = addLocalDays(input.weekStart, -7 * weekCount);
  return listPastActions(input).filter(({ weekStart }) => weekStart >= firstWeekStart);
}

/** Lists the ranked actions that held rank 1 in earlier weeks, oldest first. */
export function listPastLeadActions(input: HistoryInput): ActionDefinition[] {
  return listPastActions(input)
    .filter(({ rank, actionKey }) => rank === 1 && actionKey !== DOCTOR_ACTION_KEY)
    .map(({ actionKey }) => getAction(actionKey));
}

export function getDeclinedActionKeys({ records, weekStart }: HistoryInput): Set<string> {
  const firstWeekStart = addLocalDays(weekStart, -7 * DECLINED_ACTION_EXCLUSION_WEEKS);
  const declinedActions = records.weeklyActions.filter(
    (action) => action.state === 'declined' && action.weekStart >= firstWeekStart,
  );
  return new Set(declinedActions.map(({ actionKey }) => actionKey));
}

/** Returns the actions offered 3 weeks in a row, and the one-time tasks that are not due again. */
export function getCooldownActionKeys(input: HistoryInput): Set<string> {
  const recentKeys = listRecentActions(input, MAX_CONSECUTIVE_WEEKS).map(
    ({ actionKey }) => actionKey,
  );
  const repeatedKeys = recentKeys.filter(
    (key) => recentKeys.filter((otherKey) => otherKey === key).length >= MAX_CONSECUTIVE_WEEKS,
  );
  const completedTasks = input.records.weeklyActions.filter(({ actionKey, state, weekStart }) => {
    const { repeatIntervalWeeks } = getAction(actionKey);
    return (
      state === 'done' &&
      repeatIntervalWeeks !== null &&
      addLocalDays(weekStart, 7 * repeatIntervalWeeks) > input.weekStart
    );
  });
  return new Set([...repeatedKeys, ...completedTasks.map(({ actionKey }) => actionKey)]);
}

/** One non-exercise action always stays undeclined, so that every user has an allowed action. */
export function canDeclineAction(actionKey: string, input: HistoryInput): boolean {
  if (actionKey === DOCTOR_ACTION_KEY) return false;
  const excludedKeys = getDeclinedActionKeys(input).add(actionKey).add(DOCTOR_ACTION_KEY);
  return ACTIONS.some((action) => !isExercise(action) && !excludedKeys.has(action.key));
}

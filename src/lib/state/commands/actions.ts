import { getAction } from '@/lib/content/actions/action-library';
import type { Joint } from '@/lib/content/taxonomy';
import { getSettings, updateSettings } from '@/lib/db/repositories/settings';
import {
  listActionsOfWeek,
  replaceActionsOfWeek,
  updateWeeklyAction,
} from '@/lib/db/repositories/weekly-actions';
import { canDeclineAction, getDeclinedActionKeys } from '@/lib/domain/actions/action-history';
import { findBenefitingGoalId } from '@/lib/domain/actions/domain-ranking';
import { getWeekdayIndex, getWeekStart, WEEKDAY_INDEXES } from '@/lib/domain/calendar';
import type { DeclineReason, WeeklyAction } from '@/lib/domain/entities';
import { isActionAllowed } from '@/lib/domain/safety/eligibility';
import type { TransactionContext } from '@/lib/state/app-state';
import { getUserState, runCommand, type Runtime } from '@/lib/state/runtime';

/**
 * Applies `getChanges` to this week's row of `actionKey`, if the week still has one. Returns true
 * when the change completes the action.
 */
function changeAction(
  runtime: Runtime,
  actionKey: string,
  getChanges: (action: WeeklyAction, context: TransactionContext) => Partial<WeeklyAction>,
): boolean {
  return runCommand(runtime, (context) => {
    const action = listActionsOfWeek(context.transaction, getWeekStart(context.now)).find(
      (row) => row.actionKey === actionKey,
    );
    if (!action || action.state === 'declined') return false;
    const changes = getChanges(action, context);
    updateWeeklyAction(context.transaction, action.id, changes);
    return action.state !== 'done' && changes.state === 'done';
  });
}

function getLoggedWeekdays(
  action: WeeklyAction,
  now: Date,
  isTodayLogged: boolean,
): WeeklyAction['loggedWeekdays'] {
  const today = getWeekdayIndex(now);
  return WEEKDAY_INDEXES.filter((weekday) =>
    weekday === today ? isTodayLogged : action.loggedWeekdays.includes(weekday),
  );
}

/** Logs today or undoes it. Returns true when this reaches the action's days a week. */
export function logActionToday(runtime: Runtime, actionKey: string, isLogged: boolean): boolean {
  return changeAction(runtime, actionKey, (action, { now }) => {
    const loggedWeekdays = getLoggedWeekdays(action, now, isLogged);
    const isDone =
      loggedWeekdays.length >= getAction(actionKey).daysPerWeek ||
      (isLogged && action.state === 'done');
    return { loggedWeekdays, state: isDone ? 'done' : 'suggested' };
  });
}

/** Marks the action done for the week, or undoes that. Returns true when this completes it. */
export function markActionDone(runtime: Runtime, actionKey: string, isDone: boolean): boolean {
  return changeAction(runtime, actionKey, (action, { now }) => ({
    state: isDone ? 'done' : 'suggested',
    loggedWeekdays: getLoggedWeekdays(action, now, isDone),
  }));
}

/** Declines the action and returns the key of its replacement. `joint` becomes a limitation. */
export function declineAction(
  runtime: Runtime,
  actionKey: string,
  declineReason: DeclineReason,
  joint: Joint | null = null,
): string | null {
  const user = getUserState(runtime.store.getState());
  if (!canDeclineAction(actionKey, user)) {
    throw new RangeError(`actionKey "${actionKey}" cannot be declined`);
  }
  changeAction(runtime, actionKey, (_, { transaction }) => {
    if (joint)
      updateSettings(transaction, {
        limitations: [...new Set(getSettings(transaction).limitations).add(joint)],
      });
    return { state: 'declined', declineReason, isUserSelected: false };
  });

  const previousIds = user.actions.map(({ id }) => id);
  const replacement = getUserState(runtime.store.getState()).actions.find(
    ({ id }) => !previousIds.includes(id),
  );
  return replacement?.actionKey ?? null;
}

/** Makes an allowed, undeclined action the first of this week. */
export function selectAction(runtime: Runtime, actionKey: string): void {
  const user = getUserState(runtime.store.getState());
  const definition = getAction(actionKey);
  if (
    !isActionAllowed(definition, user.eligibility) ||
    getDeclinedActionKeys(user).has(actionKey)
  ) {
    throw new RangeError(`actionKey "${actionKey}" is not allowed for this user`);
  }
  runCommand(runtime, ({ transaction, now, createId }) => {
    const weekStart = getWeekStart(now);
    const actions = listActionsOfWeek(transaction, weekStart).map((action) => ({
      ...action,
      isUserSelected: action.actionKey === actionKey,
    }));
    if (!actions.some(({ isUserSelected }) => isUserSelected)) {
      const goalId = findBenefitingGoalId(definition.domains[0], user.evaluation.trajectories);
      actions.push({
        id: createId(),
        weekStart,
        rank: 1,
        actionKey,
        goalId,
        state: 'suggested',
        declineReason: null,
        loggedWeekdays: [],
        isUserSelected: true,
      });
    }
    replaceActionsOfWeek(transaction, weekStart, actions);
  });
}

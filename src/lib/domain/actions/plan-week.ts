import { isExercise } from '@/lib/content/actions/action-definition';
import { getAction, getActionDomain } from '@/lib/content/actions/action-library';
import type { WeeklyAction } from '@/lib/domain/entities';
import type { UserStatus } from '@/lib/domain/user-status';

import { isActionStarted } from './action-log';
import { findBenefitingGoalId } from './domain-ranking';
import { rankActions, type RankingOptions } from './rank-actions';

export interface WeekPlan {
  /** The actions that the user sees, by rank. */
  activeActions: WeeklyAction[];
  /** Every row of the week: `activeActions`, then the declined, paused and displaced ones. */
  allActions: WeeklyAction[];
}

/** Reconciles this week's stored actions with the current ranking. No logged day is dropped. */
export function planWeek(
  user: UserStatus,
  options: RankingOptions,
  createId: () => string,
): WeekPlan {
  const { weekStart, records, evaluation, safety } = user;
  const storedActions = records.weeklyActions.filter((action) => action.weekStart === weekStart);
  const activeKeys = rankActions(user, options);

  const activeActions = activeKeys.map((actionKey, index): WeeklyAction => {
    const stored = storedActions.find((action) => action.actionKey === actionKey);
    return {
      id: stored?.id ?? createId(),
      weekStart,
      rank: index + 1,
      actionKey,
      goalId: findBenefitingGoalId(getActionDomain(actionKey), evaluation.trajectories),
      state: stored?.state === 'done' ? 'done' : 'suggested',
      declineReason: null,
      loggedWeekdays: stored?.loggedWeekdays ?? [],
      isUserSelected: stored?.isUserSelected ?? false,
    };
  });

  const inactiveActions = storedActions.filter(({ actionKey }) => !activeKeys.includes(actionKey));
  const declinedActions = inactiveActions.filter(({ state }) => state === 'declined');
  const suspendedActions = inactiveActions
    .filter((action) => action.state !== 'declined')
    .filter(
      (action) =>
        isActionStarted(action) || (safety.isPaused && isExercise(getAction(action.actionKey))),
    )
    .map((action): WeeklyAction =>
      action.state === 'done' ? action : { ...action, state: 'paused' },
    );

  return { activeActions, allActions: [...activeActions, ...suspendedActions, ...declinedActions] };
}

import {
  type ActionDefinition,
  DOCTOR_ACTION_KEY,
  getActionGroupKey,
  isExercise,
} from '@/lib/content/actions/action-definition';
import { ACTIONS, getAction } from '@/lib/content/actions/action-library';
import type { Domain } from '@/lib/content/taxonomy';
import { compareLocalDates } from '@/lib/domain/calendar';
import { isActionAllowed } from '@/lib/domain/safety/eligibility';
import type { UserStatus } from '@/lib/domain/user-status';

import { listPastActions, listPastLeadActions } from './action-history';
import { getLevelScore, getTargetLevel } from './progression';

/** Keeps, of each progression, the hardest of `allowedActions` at or below the user's level. */
function filterByLevel(
  allowedActions: ActionDefinition[],
  domain: Domain,
  user: UserStatus,
): ActionDefinition[] {
  const { records, weekStart } = user;
  const domainScore = getLevelScore(domain, user);
  const history = records.weeklyActions.filter(
    (action) => action.weekStart < weekStart || action.state === 'declined',
  );
  // The swap for an action that was too hard is never harder than that action.
  const maxLevel = Math.min(
    ...history
      .filter((action) => action.weekStart === weekStart && action.declineReason === 'tooHard')
      .map(({ actionKey }) => getAction(actionKey))
      .filter(({ domains }) => domains[0] === domain)
      .map(({ difficultyLevel }) => difficultyLevel ?? 1),
  );
  const progressionKeys = new Set(
    allowedActions.flatMap(({ progressionKey }) => progressionKey ?? []),
  );

  const actionsAtLevel = [...progressionKeys].map((progressionKey) => {
    const targetLevel = getTargetLevel(
      history.filter(({ actionKey }) => getAction(actionKey).progressionKey === progressionKey),
      domainScore,
    );
    return allowedActions.findLast(
      (action) =>
        action.progressionKey === progressionKey &&
        (action.difficultyLevel ?? 1) <= Math.min(targetLevel, maxLevel),
    );
  });
  return allowedActions.filter(
    (action) => action.progressionKey === null || actionsAtLevel.includes(action),
  );
}

/**
 * Lists the allowed actions of `domain` that fit the user's level, best first. A level swap that the
 * user asked for leads. Exercise alternates with one-time prevention tasks. The least recently
 * offered action breaks a tie.
 */
export function listActionCandidates(
  domain: Domain,
  user: UserStatus,
  excludedKeys: ReadonlySet<string>,
): ActionDefinition[] {
  const lastOfferedWeeks = new Map<string, string>();
  const levelSwapKeys = new Set<string>();
  for (const { actionKey, weekStart, declineReason } of user.records.weeklyActions) {
    const groupKey = getActionGroupKey(getAction(actionKey));
    if (weekStart < user.weekStart) lastOfferedWeeks.set(groupKey, weekStart);
    else if (declineReason === 'tooHard' || declineReason === 'tooEasy')
      levelSwapKeys.add(groupKey);
  }
  const previousActions = [
    listPastLeadActions(user).at(-1),
    listPastActions(user)
      .map(({ actionKey }) => getAction(actionKey))
      .findLast(({ domains }) => domains[0] === domain),
  ];
  const followsExercise = previousActions.every((action) => action && isExercise(action));

  const getPriority = (action: ActionDefinition): number => {
    if (levelSwapKeys.has(getActionGroupKey(action))) return 2;
    return Number(followsExercise ? action.repeatIntervalWeeks !== null : isExercise(action));
  };
  const getLastOfferedWeek = (action: ActionDefinition): string =>
    lastOfferedWeeks.get(getActionGroupKey(action)) ?? '';

  const allowedActions = ACTIONS.filter(
    (action) =>
      action.domains[0] === domain &&
      action.key !== DOCTOR_ACTION_KEY &&
      isActionAllowed(action, user.eligibility),
  );
  return filterByLevel(allowedActions, domain, user)
    .filter(({ key }) => !excludedKeys.has(key))
    .sort(
      (a, b) =>
        getPriority(b) - getPriority(a) ||
        compareLocalDates(getLastOfferedWeek(a), getLastOfferedWeek(b)),
    );
}

import { type ActionDefinition, getActionGroupKey } from '@/lib/content/actions/action-definition';
import { getAction } from '@/lib/content/actions/action-library';
import { BEHAVIOR_CHANGES, type BehaviorChangeKey } from '@/lib/content/behavior-changes';
import { listActionCandidates } from '@/lib/domain/actions/action-candidates';
import { getDeclinedActionKeys } from '@/lib/domain/actions/action-history';
import type { UserState } from '@/lib/domain/user-status';

export type ActionOffer =
  | { state: 'current' | 'selectable'; action: ActionDefinition }
  | { state: 'unavailable'; message: string };

export function isActionOfChange(action: ActionDefinition, changeKey: BehaviorChangeKey): boolean {
  return BEHAVIOR_CHANGES[changeKey].actionGroupKeys.includes(getActionGroupKey(action));
}

/** Finds the weekly action that starts a behavior change: allowed, undeclined and at the user's level. */
export function getActionOffer(
  changeKey: BehaviorChangeKey,
  user: UserState,
  hasThreeActions: boolean,
): ActionOffer {
  const currentAction = user.actions
    .map(({ actionKey }) => getAction(actionKey))
    .find((action) => isActionOfChange(action, changeKey));
  if (currentAction) return { state: 'current', action: currentAction };

  const action = listActionCandidates(
    BEHAVIOR_CHANGES[changeKey].domain,
    user,
    getDeclinedActionKeys(user),
  ).find((candidate) => isActionOfChange(candidate, changeKey));
  if (!action)
    return { state: 'unavailable', message: 'None of our actions for this fits you right now.' };

  // Completing the free tier's one action does not unlock another.
  if (!hasThreeActions && user.actions.every(({ state }) => state === 'done'))
    return {
      state: 'unavailable',
      message: 'You finished this week’s action. You can choose this one on Monday.',
    };
  return { state: 'selectable', action };
}

import { isExercise } from '@/lib/content/actions/action-definition';
import { ACTIONS, getAction } from '@/lib/content/actions/action-library';
import {
  BEHAVIOR_CHANGES,
  type BehaviorChangeKey,
  type BehaviorEffect,
} from '@/lib/content/behavior-changes';
import { listRecentActions } from '@/lib/domain/actions/action-history';
import { getDomainInputStep, getInputStep, type InputStep } from '@/lib/domain/input-steps';
import type { Evaluation } from '@/lib/domain/scoring/evaluation';
import type { UserStatus } from '@/lib/domain/user-status';

import { isActionOfChange } from './scenario-actions';

export type ChangeRestriction =
  | { reason: 'paused' | 'existingHabit'; message: string }
  | { reason: 'missingData'; message: string; missingStep: InputStep };

/** Completing its actions in `MIN_HABIT_WEEKS` of the last `HABIT_WINDOW_WEEKS` is a habit. */
const MIN_HABIT_WEEKS = 3;
const HABIT_WINDOW_WEEKS = 4;

const MISSING_DATA_MESSAGES: Record<InputStep, string> = {
  chairStand: 'Needs your chair stand result',
  balance4: 'Needs your balance check result',
  singleLeg: 'Needs your single-leg stand result',
  grip: 'Needs your grip strength',
  checkIn: 'Needs a weekly check-in',
  health: 'Needs 5 days of health data',
};

function hasData(effect: BehaviorEffect, { inputs, domains }: Evaluation): boolean {
  return effect.kind === 'standardized' ? domains[effect.domain] !== null : effect.metric in inputs;
}

function describeExistingHabit(changeKey: BehaviorChangeKey, user: UserStatus): string | null {
  const habit = BEHAVIOR_CHANGES[changeKey].existingHabit;
  if (habit && (user.evaluation.inputs[habit.metric]?.value ?? 0) >= habit.minValue)
    return habit.message;

  const completedWeeks = listRecentActions(user, HABIT_WINDOW_WEEKS)
    .filter(({ state }) => state === 'done')
    .filter(({ actionKey }) => isActionOfChange(getAction(actionKey), changeKey))
    .map(({ weekStart }) => weekStart);
  return new Set(completedWeeks).size >= MIN_HABIT_WEEKS ? 'You already do this' : null;
}

/** Returns why a behavior change cannot add to this user's scenario, or null when it can. */
export function getChangeRestriction(
  changeKey: BehaviorChangeKey,
  user: UserStatus,
): ChangeRestriction | null {
  const { effects } = BEHAVIOR_CHANGES[changeKey];
  const { evaluation, safety } = user;

  if (
    safety.isPaused &&
    ACTIONS.filter(isExercise).some((action) => isActionOfChange(action, changeKey))
  )
    return { reason: 'paused', message: 'Closed while exercise is paused' };

  const habitMessage = describeExistingHabit(changeKey, user);
  if (habitMessage) return { reason: 'existingHabit', message: habitMessage };

  if (effects.some((effect) => hasData(effect, evaluation))) return null;
  const [effect] = effects;
  const missingStep =
    effect.kind === 'standardized'
      ? getDomainInputStep(effect.domain)
      : getInputStep(effect.metric);
  return { reason: 'missingData', message: MISSING_DATA_MESSAGES[missingStep], missingStep };
}

import {
  type ActionDefinition,
  DOCTOR_ACTION_KEY,
  isExercise,
} from '@/lib/content/actions/action-definition';
import { getAction } from '@/lib/content/actions/action-library';
import { SAFETY_TRIGGER_LABELS } from '@/lib/content/labels';
import type { Domain } from '@/lib/content/taxonomy';
import { listActionCandidates } from '@/lib/domain/actions/action-candidates';
import { getCooldownActionKeys, getDeclinedActionKeys } from '@/lib/domain/actions/action-history';
import type { SafetyPause } from '@/lib/domain/entities';
import { formatCount, formatDate, formatList } from '@/lib/domain/format';
import { isActionAllowed } from '@/lib/domain/safety/eligibility';

import type { CoachAnswer, CoachContext, NextStepKey } from './coach-types';
import { joinParagraphs, type OptionalText } from './message-text';

export const DOCTOR_STEP_KEY: NextStepKey = `action:${DOCTOR_ACTION_KEY}`;
export const CLEARANCE_SOURCE_KEY = 'riebe_2015';

/** A sentence that claims no more than the finding of `sourceKey`. */
export interface Finding {
  text: string;
  sourceKey: string;
}

/** Lists the allowed actions of `domain`: this week's first, then those that ranking would offer. */
export function listSuggestedActions(domain: Domain, context: CoachContext): ActionDefinition[] {
  const weekActions = context.actions
    .map(({ actionKey }) => getAction(actionKey))
    .filter(({ key, domains }) => key !== DOCTOR_ACTION_KEY && domains[0] === domain)
    .filter((action) => isActionAllowed(action, context.eligibility));
  const excludedKeys = new Set([
    ...getDeclinedActionKeys(context),
    ...getCooldownActionKeys(context),
  ]);
  return [...weekActions, ...listActionCandidates(domain, context, excludedKeys)];
}

/** Formats the time that an action takes, for use in a sentence: "5 minutes, 3 days a week". */
export function formatActionDuration({ minutes, daysPerWeek }: ActionDefinition): string {
  const duration = formatCount(minutes, 'minute');
  return daysPerWeek === 1 ? duration : `${duration}, ${daysPerWeek} days a week`;
}

export function describeSuggestion(action: ActionDefinition, { actions }: CoachContext): string {
  const duration = formatActionDuration(action);
  return actions.some(({ actionKey }) => actionKey === action.key)
    ? `“${action.title}” is already on your list this week: ${duration}.`
    : `One thing to try is “${action.title},” which takes ${duration}.`;
}

export function describeSafetyEvents(events: readonly SafetyPause[]): string {
  const descriptions = events.map(
    ({ trigger, reportedDate }) =>
      `${SAFETY_TRIGGER_LABELS[trigger]} on ${formatDate(reportedDate, 'monthDay')}`,
  );
  return `You reported ${formatList([...new Set(descriptions)])}.`;
}

/** Cites the source of `action` and links to it. */
export function createActionAnswer(action: ActionDefinition, text: string): CoachAnswer {
  return { text, sourceKey: action.sourceKey, nextStepKey: `action:${action.key}` };
}

/** Follows `facts` with the advice that replaces all exercise advice during a pause. */
export function answerDuringPause(facts: OptionalText[]): CoachAnswer {
  return {
    text: joinParagraphs(facts, [
      'For now, exercise is paused and your doctor’s advice comes first. Your goals will be here when you are ready.',
    ]),
    sourceKey: CLEARANCE_SOURCE_KEY,
    nextStepKey: DOCTOR_STEP_KEY,
  };
}

/** Answers with `facts`, `finding` and an allowed exercise. During a pause only `facts` stay. */
export function answerWithExercise(
  context: CoachContext,
  { domain, facts, finding }: { domain: Domain; facts: OptionalText[]; finding: Finding },
): CoachAnswer {
  if (context.safety.isPaused) return answerDuringPause(facts);
  const createAnswer = (advice: string, nextStepKey: NextStepKey): CoachAnswer => ({
    text: joinParagraphs([...facts, finding.text], [advice]),
    sourceKey: finding.sourceKey,
    nextStepKey,
  });
  if (!context.safety.hasAnsweredQuestions)
    return createAnswer(
      'Start with the weekly check-in, so I can choose exercise that suits you.',
      'checkIn',
    );

  const exercise = listSuggestedActions(domain, context).find(isExercise);
  return exercise
    ? createAnswer(describeSuggestion(exercise, context), `action:${exercise.key}`)
    : createAnswer(
        'A doctor or physical therapist can help you find exercise that suits you.',
        'limitations',
      );
}

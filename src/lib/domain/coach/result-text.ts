import { METRIC_LABELS } from '@/lib/content/labels';
import { CHECK_TYPES, type CheckType, type NormMetric } from '@/lib/content/taxonomy';
import { isOneOf } from '@/lib/domain/collections';
import { describeInput, RANGE_POSITION_LABELS } from '@/lib/domain/explanations/domain-text';
import { formatMetricRange } from '@/lib/domain/explanations/metric-text';
import { formatCount } from '@/lib/domain/format';
import { getInputStep } from '@/lib/domain/input-steps';
import { type CheckRestriction, getCheckRestriction } from '@/lib/domain/safety/eligibility';
import {
  getMetricSourceKey,
  getRangePosition,
  getTypicalRanges,
  hasTypicalRange,
} from '@/lib/domain/scoring/typical-range';

import { DOCTOR_STEP_KEY } from './action-advice';
import type { CoachAnswer, CoachContext } from './coach-types';
import { joinParagraphs } from './message-text';

/** Noun phrases for use inside a sentence. */
export const CHECK_NAMES: Record<CheckType, string> = {
  chairStand: 'the chair stand',
  balance4: 'the balance check',
  singleLeg: 'the single-leg stand',
  grip: 'the grip check',
};

export const CHECK_RESTRICTION_TEXTS: Record<CheckRestriction, string> = {
  paused: 'The checks are closed while exercise is paused, so talk to your doctor first.',
  needsDoctor: 'The checks open again once you have spoken to a doctor.',
  needsTandemStage: 'It opens once you can hold 3 stages of the balance check.',
};

const ZERO_VALUE_TEXTS: Partial<Record<NormMetric, string>> = {
  activityDays: 'Your recent check-ins show no active days yet.',
  strengthSessions: 'Your recent check-ins show no strength work yet.',
};

/** Quotes the user's value of `metric`. Returns null when it has no usable data. */
export function quoteInput(
  metric: NormMetric,
  { evaluation, records }: CoachContext,
): string | null {
  const input = evaluation.inputs[metric];
  if (!input) return null;
  const zeroText = input.value === 0 && ZERO_VALUE_TEXTS[metric];
  if (zeroText) return zeroText;
  return metric === 'chairStand'
    ? `You did ${formatCount(input.value, 'chair stand')} in 30 seconds.`
    : describeInput(metric, input.value, evaluation.age, records.profile);
}

/** Compares the user's value of `metric` with its range. Returns null without a value or a range. */
export function compareInput(
  metric: NormMetric,
  { evaluation, records }: CoachContext,
): string | null {
  const input = evaluation.inputs[metric];
  if (!input || !hasTypicalRange(metric)) return null;
  const { sex, units } = records.profile;
  const ranges = getTypicalRanges(metric, { age: evaluation.age, sex });
  const position = RANGE_POSITION_LABELS[getRangePosition(input.value, ranges)];
  const [range] = ranges;
  if (!range || ranges.length > 1) return `That is ${position}.`;

  const rangeText = formatMetricRange(metric, range, units);
  if (metric === 'sleepMin') return `The advice at your age is ${rangeText}.`;
  const isApproximate = range.band.isEstimate === true || range.isNearestBand;
  return `That is ${position} (${isApproximate ? 'estimated at ' : ''}${rangeText}).`;
}

function describeMissingCheck(
  type: CheckType,
  { records, safety }: CoachContext,
): Omit<CoachAnswer, 'sourceKey'> {
  const restriction = getCheckRestriction(type, records, safety);
  const missingText = `I don’t have a recent result from ${CHECK_NAMES[type]}.`;
  if (restriction) {
    return {
      text: `${missingText} ${CHECK_RESTRICTION_TEXTS[restriction]}`,
      nextStepKey: restriction === 'needsTandemStage' ? 'checks' : DOCTOR_STEP_KEY,
    };
  }
  if (records.latestCheckResults[type]?.unable) {
    return {
      text: `You skipped ${CHECK_NAMES[type]} because it didn’t feel safe. That was the right call, and it is worth telling your doctor.`,
      nextStepKey: 'doctorSummary',
    };
  }
  const effortText =
    type === 'grip'
      ? 'It needs a hand grip meter, and it is fine to skip.'
      : 'It takes only a few minutes at home.';
  return { text: `${missingText} ${effortText}`, nextStepKey: type };
}

/** Says why `metric` has no value, with the step that the user may take to supply one. */
function describeMissingInput(
  metric: NormMetric,
  context: CoachContext,
): Omit<CoachAnswer, 'sourceKey'> {
  const step = getInputStep(metric);
  if (isOneOf(CHECK_TYPES, step)) return describeMissingCheck(step, context);
  const label = METRIC_LABELS[metric].toLowerCase();
  return {
    text:
      step === 'health'
        ? `I can’t see your ${label} yet. That takes 5 days of readings in your phone’s health data.`
        : 'The weekly check-in gives me something to go on. It takes about two minutes.',
    nextStepKey: step,
  };
}

/** Answers a question about `metric` when it has no value. */
export function answerMissingInput(
  metric: NormMetric,
  context: CoachContext,
  introduction?: string,
): CoachAnswer {
  const { text, nextStepKey } = describeMissingInput(metric, context);
  return {
    text: joinParagraphs([introduction], [text]),
    sourceKey: getMetricSourceKey(metric),
    nextStepKey,
  };
}

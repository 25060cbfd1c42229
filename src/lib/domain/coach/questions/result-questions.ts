import { type Domain, DOMAINS, type NormMetric } from '@/lib/content/taxonomy';
import type { CoachAnswer, CoachContext, CoachQuestion } from '@/lib/domain/coach/coach-types';
import { joinParagraphs } from '@/lib/domain/coach/message-text';
import { answerMissingInput, compareInput, quoteInput } from '@/lib/domain/coach/result-text';
import { formatList } from '@/lib/domain/format';
import { findReasonInput } from '@/lib/domain/scoring/domain-scores';
import { isBelowAbsoluteThreshold } from '@/lib/domain/scoring/score-measurement';
import { getMetricSourceKey } from '@/lib/domain/scoring/typical-range';

const SCALE_TEXT =
  'Scores run from 0 to 100 and mostly compare you with people your age, so about 50 is average. They are a guide, not a grade.';

function answerComparison(
  context: CoachContext,
  { metric, domain, meaning }: { metric: NormMetric; domain: Domain; meaning: string },
): CoachAnswer {
  const input = context.evaluation.inputs[metric];
  if (!input) return answerMissingInput(metric, context, meaning);
  const isLow = isBelowAbsoluteThreshold(metric, input.value, context.records.profile.sex);
  return {
    text: joinParagraphs(
      [
        quoteInput(metric, context),
        compareInput(metric, context),
        isLow && 'At any age, a result at this level is worth mentioning to your doctor.',
      ],
      [meaning],
    ),
    sourceKey: getMetricSourceKey(metric),
    nextStepKey: `ability:${domain}`,
  };
}

function answerScores(context: CoachContext): CoachAnswer {
  const { domains, inputs } = context.evaluation;
  const [firstInput] = DOMAINS.flatMap((domain) => findReasonInput(domain, inputs) ?? []);
  if (!firstInput) return answerMissingInput('activityDays', context, SCALE_TEXT);
  const scoreTexts = DOMAINS.filter((domain) => domains[domain] !== null).map(
    (domain) => `${domains[domain]} for ${domain}`,
  );
  return {
    text: joinParagraphs([SCALE_TEXT], [`You score ${formatList(scoreTexts)}.`]),
    sourceKey: getMetricSourceKey(firstInput.metric),
    nextStepKey: 'abilities',
  };
}

export const RESULT_QUESTIONS = {
  scores: {
    text: 'What do my scores mean?',
    patterns: [/\b(score|numbers|percentile)/],
    getAnswer: answerScores,
  },
  legStrength: {
    text: 'How does my leg strength compare?',
    patterns: [
      /\b(strength|strong\b)/,
      /\b(legs?|chair|stands|strength score|(is|hows) my strength)\b/,
    ],
    getAnswer: (context) =>
      answerComparison(context, {
        metric: 'chairStand',
        domain: 'strength',
        meaning: 'Leg strength is what gets you out of a seat and up the stairs.',
      }),
  },
  grip: {
    text: 'What does my grip tell me?',
    patterns: [/\b(grip|hands?|jars?)\b/, /\b(grip|hand) strength/],
    isOffered: ({ evaluation }) => 'grip' in evaluation.inputs,
    getAnswer: (context) =>
      answerComparison(context, {
        metric: 'grip',
        domain: 'strength',
        meaning:
          'Grip shows the hand strength you use to carry bags and open jars. It counts toward your strength score.',
      }),
  },
  walkSpeed: {
    text: 'Is my walking speed typical?',
    patterns: [/\b(speed|pace)\b/, /\bwalk\w* (too )?(speed|pace|fast|slow)/],
    isOffered: ({ evaluation }) => 'walkSpeed' in evaluation.inputs,
    getAnswer: (context) =>
      answerComparison(context, {
        metric: 'walkSpeed',
        domain: 'walking',
        meaning:
          'A phone measures walking speed differently from a timed walk in a study, so take the comparison as a rough guide.',
      }),
  },
  restingHr: {
    text: 'What about my resting heart rate?',
    patterns: [/\b(heart|pulse|bpm)/, /\bheart rate/],
    isOffered: ({ evaluation }) => 'restingHr' in evaluation.inputs,
    getAnswer: (context) =>
      answerComparison(context, {
        metric: 'restingHr',
        domain: 'recovery',
        meaning:
          'Resting heart rate counts toward your recovery score. It is not a heart test, so take any worry about it to your doctor.',
      }),
  },
} satisfies Record<string, CoachQuestion>;

import { DOMAIN_DEFINITIONS } from '@/lib/content/domains';
import { CHECK_TYPES, type CheckType, type Domain, type UnitSystem } from '@/lib/content/taxonomy';
import { addLocalDays, toLocalDate } from '@/lib/domain/calendar';
import {
  type CheckChange,
  compareCheckResults,
  listDueChecks,
  MIN_REAL_CHANGE,
  RETEST_INTERVAL_DAYS,
} from '@/lib/domain/checks/check-rules';
import { CLEARANCE_SOURCE_KEY, DOCTOR_STEP_KEY } from '@/lib/domain/coach/action-advice';
import type { CoachAnswer, CoachContext, CoachQuestion } from '@/lib/domain/coach/coach-types';
import { joinParagraphs, type OptionalText } from '@/lib/domain/coach/message-text';
import {
  answerMissingInput,
  CHECK_NAMES,
  CHECK_RESTRICTION_TEXTS,
  quoteInput,
} from '@/lib/domain/coach/result-text';
import { listScoredResults } from '@/lib/domain/coach/user-facts';
import type { CheckResult } from '@/lib/domain/entities';
import { formatCheckValue } from '@/lib/domain/explanations/check-text';
import { formatDate, formatList } from '@/lib/domain/format';
import { getCheckRestriction } from '@/lib/domain/safety/eligibility';
import { listDomainsByScore } from '@/lib/domain/scoring/domain-scores';
import { getMetricSourceKey } from '@/lib/domain/scoring/typical-range';

import { answerHealthChanges } from './health-changes-answer';

/** The study of each check's retest reliability. */
const RETEST_SOURCE_KEYS: Record<CheckType, string> = {
  chairStand: 'gill_2022',
  balance4: 'rossiter_fornoff_1995',
  singleLeg: 'beauchamp_2021',
  grip: 'beauchamp_2021',
};

const CHANGE_TEXTS: Record<CheckChange['direction'], string> = {
  improved: 'That is a real gain. Well done!',
  unchanged: 'That counts as about the same, since results vary from day to day.',
  declined: 'That is a real drop, so it is worth telling your doctor.',
};

function formatRetestDate({ takenAt }: CheckResult): string {
  return formatDate(addLocalDays(toLocalDate(takenAt), RETEST_INTERVAL_DAYS), 'monthDay');
}

/** Compares `latest` with the previous result, and then with the earliest when those two are alike. */
function describeResults(
  latest: CheckResult,
  earlierResults: readonly CheckResult[],
  units: UnitSystem,
): OptionalText[] {
  const formatResult = (result: CheckResult): string =>
    `${formatCheckValue(result, units)} on ${formatDate(result.takenAt, 'monthDay')}`;
  const [previous] = earlierResults;
  const earliest = earlierResults.at(-1);
  const checkName = CHECK_NAMES[latest.type];
  if (!previous || !earliest)
    return [
      `In ${checkName}, you managed ${formatResult(latest)}.`,
      'It takes a second recent result to see a change.',
    ];

  const { direction, difference } = compareCheckResults(previous, latest);
  const describeChangeFrom = (result: CheckResult): string =>
    `In ${checkName}, you went from ${formatResult(result)} to ${formatResult(latest)}.`;
  const overallDirection = compareCheckResults(earliest, latest).direction;
  if (direction === 'unchanged' && overallDirection !== 'unchanged')
    return [
      describeChangeFrom(earliest),
      CHANGE_TEXTS[overallDirection],
      'Your last two results were about the same.',
    ];
  return difference === 0
    ? [
        `You are holding steady. In ${checkName}, you managed ${formatResult(latest)}, the same as last time.`,
      ]
    : [describeChangeFrom(previous), CHANGE_TEXTS[direction]];
}

function answerCheckChange(type: CheckType, domain: Domain, context: CoachContext): CoachAnswer {
  const { records, safety, now } = context;
  const [latest, ...earlierResults] = listScoredResults(type, context);
  if (!latest)
    return answerMissingInput(type, context, 'To spot a change, we first need a starting point.');

  const restriction = getCheckRestriction(type, records, safety);
  const isDue = listDueChecks(context, now).includes(type);
  const retestText = isDue
    ? 'It is time to check again.'
    : `Check again on ${formatRetestDate(latest)}.`;
  return {
    text: joinParagraphs(describeResults(latest, earlierResults, records.profile.units), [
      restriction ? CHECK_RESTRICTION_TEXTS[restriction] : retestText,
    ]),
    sourceKey: RETEST_SOURCE_KEYS[type],
    nextStepKey: isDue ? type : `ability:${domain}`,
  };
}

function answerRetest(context: CoachContext): CoachAnswer {
  const { records, safety, now } = context;
  const restriction = getCheckRestriction('chairStand', records, safety);
  if (restriction) {
    return {
      text: `Not just yet. ${CHECK_RESTRICTION_TEXTS[restriction]}`,
      sourceKey: CLEARANCE_SOURCE_KEY,
      nextStepKey: DOCTOR_STEP_KEY,
    };
  }
  const [oldest] = CHECK_TYPES.flatMap((type) => records.latestCheckResults[type] ?? [])
    .filter(({ type, unable }) => !unable && !getCheckRestriction(type, records, safety))
    .sort((a, b) => a.takenAt - b.takenAt);
  const intervalText = `Every ${RETEST_INTERVAL_DAYS / 7} weeks is often enough.`;
  if (!oldest) return answerMissingInput('chairStand', context, intervalText);

  const dueTypes = listDueChecks(context, now);
  return {
    text: joinParagraphs(
      [
        intervalText,
        dueTypes.length > 0
          ? `It is time for ${formatList(dueTypes.map((type) => CHECK_NAMES[type]))}.`
          : `Next is ${CHECK_NAMES[oldest.type]}, on ${formatRetestDate(oldest)}.`,
      ],
      [
        `Small ups and downs are normal. In the chair stand, it takes a change of ${MIN_REAL_CHANGE.chairStand} stands to count as real.`,
      ],
    ),
    sourceKey: RETEST_SOURCE_KEYS.chairStand,
    nextStepKey: dueTypes[0] ?? 'checks',
  };
}

function answerHighestDomain(context: CoachContext): CoachAnswer {
  const { domains, inputs } = context.evaluation;
  const [domain] = listDomainsByScore(domains);
  if (!domain)
    return answerMissingInput(
      'activityDays',
      context,
      'You have chosen what you want to keep doing, and that is a real start.',
    );

  const { metric } = DOMAIN_DEFINITIONS[domain].inputs.reduce((best, input) =>
    (inputs[input.metric]?.score ?? 0) > (inputs[best.metric]?.score ?? 0) ? input : best,
  );
  return {
    text: joinParagraphs([
      `Your highest score is for ${domain}: ${domains[domain]} out of 100.`,
      quoteInput(metric, context),
      'That is something to build on.',
    ]),
    sourceKey: getMetricSourceKey(metric),
    nextStepKey: `ability:${domain}`,
  };
}

export const PROGRESS_QUESTIONS = {
  highestDomain: {
    text: 'What am I doing well?',
    patterns: [/\b(doing well|strongest|my best|good at|good news)/],
    getAnswer: answerHighestDomain,
  },
  strengthChange: {
    text: 'Am I getting stronger?',
    patterns: [
      /\b(stronger|weaker|strength)/,
      /\b(getting|any) (stronger|weaker)|strength (improv|chang|getting)/,
    ],
    getAnswer: (context) => answerCheckChange('chairStand', 'strength', context),
  },
  balanceChange: {
    text: 'Is my balance improving?',
    patterns: [/\bbalance/, /\bbalance (improv|chang|getting|score|result)|\b(is|hows) my balance/],
    getAnswer: (context) => answerCheckChange('balance4', 'balance', context),
  },
  healthChanges: {
    text: 'Has anything changed in my health data?',
    patterns: [
      /\b(trend|health data|changed|lately)/,
      /\b(gone|going) (up|down)\b(?! (the )?stairs)/,
    ],
    isOffered: ({ access }) => access.healthTrends,
    getAnswer: answerHealthChanges,
  },
  retest: {
    text: 'When should I repeat my checks?',
    patterns: [/\b(checks|tests?|retest)\b/, /\b(repeat|retake|redo)/],
    getAnswer: answerRetest,
  },
} satisfies Record<string, CoachQuestion>;

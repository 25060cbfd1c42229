import type { Domain, NormMetric } from '@/lib/content/taxonomy';
import {
  answerWithExercise,
  createActionAnswer,
  describeSuggestion,
  listSuggestedActions,
} from '@/lib/domain/coach/action-advice';
import type { CoachAnswer, CoachContext, CoachQuestion } from '@/lib/domain/coach/coach-types';
import { joinParagraphs, type OptionalText } from '@/lib/domain/coach/message-text';
import { compareInput, quoteInput } from '@/lib/domain/coach/result-text';
import { formatNumber } from '@/lib/domain/format';
import { hasPersistentLowMood } from '@/lib/domain/safety/low-mood';
import { getMetricSourceKey } from '@/lib/domain/scoring/typical-range';

/** The age from which paluch_2022 reports the lower step range. */
const LOWER_STEP_RANGE_MIN_AGE = 60;
/** The daily intake that bauer_2013 advises. */
const PROTEIN_GRAMS_PER_KG = { min: 1, max: 1.2 };

/** Answers with the user's rating of `metric`, then `facts`, then an allowed action of `domain`. */
function answerWithRating(
  context: CoachContext,
  { domain, metric, facts }: { domain: Domain; metric: NormMetric; facts: OptionalText[] },
): CoachAnswer {
  const sentences = [quoteInput(metric, context), ...facts];
  const [action] = listSuggestedActions(domain, context);
  return action
    ? createActionAnswer(
        action,
        joinParagraphs(sentences, [describeSuggestion(action, context), action.benefit]),
      )
    : {
        text: joinParagraphs(sentences),
        sourceKey: getMetricSourceKey(metric),
        nextStepKey: `ability:${domain}`,
      };
}

function answerSteps(context: CoachContext): CoachAnswer {
  const stepRange =
    context.evaluation.age >= LOWER_STEP_RANGE_MIN_AGE ? '6,000 to 8,000' : '8,000 to 10,000';
  return answerWithExercise(context, {
    domain: 'walking',
    facts: [quoteInput('steps', context) ?? 'I can’t see your steps yet.'],
    finding: {
      text: `At your age, more steps are linked with a longer life, leveling off at about ${stepRange} a day.`,
      sourceKey: 'paluch_2022',
    },
  });
}

function answerProtein({ records }: CoachContext): CoachAnswer {
  const { weightKg, units } = records.profile;
  const { min, max } = PROTEIN_GRAMS_PER_KG;
  const dailyAmount =
    units === 'metric'
      ? `${min} to ${max} grams a day for each kilogram`
      : 'about half a gram a day for each pound';
  return {
    text: joinParagraphs(
      [
        `Start with protein. Experts advise healthy older adults to eat ${dailyAmount} they weigh.`,
        weightKg !== null &&
          `For you, that is about ${formatNumber(weightKg * min)} to ${formatNumber(weightKg * max)} grams.`,
      ],
      ['If you have kidney disease, you may need less, so ask your doctor first.'],
    ),
    sourceKey: 'bauer_2013',
    nextStepKey: 'action:protein-at-meals',
  };
}

export const HABIT_QUESTIONS = {
  activity: {
    text: 'Am I active enough?',
    patterns: [
      /\b(active|activity|endurance|stamina|cardio|(enough|much) exercise|exercis\w+ enough)/,
    ],
    getAnswer: (context) =>
      answerWithExercise(context, {
        domain: 'endurance',
        facts: [quoteInput('activityDays', context)],
        finding: {
          text: 'The World Health Organization advises at least 150 minutes of moderate activity a week, such as 30 minutes on 5 days.',
          sourceKey: 'who_2020',
        },
      }),
  },
  steps: {
    text: 'How many steps do I need?',
    patterns: [/\b(steps|walk)/],
    isOffered: ({ safety }) => !safety.isPaused,
    getAnswer: answerSteps,
  },
  strengthWork: {
    text: 'How often should I do strength work?',
    patterns: [
      /\b(strength|weights|lift|muscle)/,
      /\b(strength|weight) (work|train|exercise|session)/,
    ],
    isOffered: ({ safety }) => !safety.isPaused,
    getAnswer: (context) =>
      answerWithExercise(context, {
        domain: 'strength',
        facts: [quoteInput('strengthSessions', context)],
        finding: {
          text: 'Experts advise older adults to work the main muscles 2 or 3 days a week, starting small.',
          sourceKey: 'fragala_2019',
        },
      }),
  },
  steadiness: {
    text: 'How can I feel steadier on my feet?',
    patterns: [/\b(balance|stead|unstead|wobbl)/, /\b(improve|better|help|work on) (my )?balance/],
    getAnswer: (context) =>
      answerWithExercise(context, {
        domain: 'balance',
        facts: [quoteInput('singleLeg', context) ?? quoteInput('balance4', context)],
        finding: {
          text: 'Balance can be trained. Guidelines advise practice at least 3 times a week, made a little harder over time.',
          sourceKey: 'montero_odasso_2022',
        },
      }),
  },
  sleep: {
    text: 'How can I sleep better?',
    patterns: [
      /\b(a?sleep|slept|insomnia|tired|naps?\b|recovery|awake|caffeine)/,
      /\b(asleep|at night)/,
    ],
    getAnswer: (context) =>
      answerWithRating(context, {
        domain: 'recovery',
        metric: 'sleepQuality',
        facts: [
          quoteInput('sleepMin', context),
          compareInput('sleepMin', context),
          'Small changes can help, but tell your doctor about poor sleep that goes on for weeks.',
        ],
      }),
  },
  mood: {
    text: 'What can lift my mood?',
    patterns: [
      /\b(mood|sad\b|depress|anxi|stress|unhappy|hopeless)/,
      /\b(my mood|feel(ing)? (so )?(low|down|blue))/,
    ],
    getAnswer: (context) =>
      answerWithRating(context, {
        domain: 'mind',
        metric: 'mood',
        facts: [
          hasPersistentLowMood(context.records.checkIns)
            ? 'Your last two check-ins were low, and you don’t have to face that alone. Please talk to your doctor or someone you trust.'
            : 'Everyone has ups and downs. If a low spell lasts, talk to your doctor or someone you trust.',
        ],
      }),
  },
  connection: {
    text: 'How can I feel more connected?',
    patterns: [/\b(connect(ed|ion)|lonel|alone|friend|social|isolat|family)/],
    getAnswer: (context) =>
      answerWithRating(context, {
        domain: 'connection',
        metric: 'social',
        facts: ['What counts here is how satisfied you feel, not how many people you see.'],
      }),
  },
  memory: {
    text: 'How do I keep my mind sharp?',
    patterns: [/\b(memory|sharp\b|brain|dementia|alzheimer|forget|my mind)/],
    getAnswer: ({ evaluation: { domains } }) => ({
      text: joinParagraphs(
        [
          'In one study, people aged 60 to 90 who spent many hours a week learning a demanding new skill improved their memory.',
        ],
        [
          domains.mind === null
            ? 'Spryway does not test memory.'
            : `Your Mind score of ${domains.mind} is about mood, not memory.`,
          'If your memory worries you, tell your doctor.',
        ],
      ),
      sourceKey: 'park_2014',
      nextStepKey: 'action:learn-a-skill',
    }),
  },
  protein: {
    text: 'What should I eat to stay strong?',
    patterns: [/\b(eat|eating|food|diet|protein|meals?|nutrition)\b/, /\b(eat|protein)\b/],
    getAnswer: answerProtein,
  },
} satisfies Record<string, CoachQuestion>;

import { getActionDomain } from '@/lib/content/actions/action-library';
import { STATUS_LABELS } from '@/lib/content/labels';
import { CHECK_TYPES, type Domain } from '@/lib/content/taxonomy';
import {
  answerDuringPause,
  answerWithExercise,
  createActionAnswer,
  describeSuggestion,
  type Finding,
  listSuggestedActions,
} from '@/lib/domain/coach/action-advice';
import type { CoachAnswer, CoachContext, CoachQuestion } from '@/lib/domain/coach/coach-types';
import { joinParagraphs, type OptionalText } from '@/lib/domain/coach/message-text';
import { answerMissingInput } from '@/lib/domain/coach/result-text';
import { describeGoalStatus, listProjectedGoals } from '@/lib/domain/coach/user-facts';
import { isOneOf } from '@/lib/domain/collections';
import { formatOutlookHeadline, getOutlook } from '@/lib/domain/explanations/outlook';
import { DOMAIN_PHRASES, getFallRiskNote } from '@/lib/domain/explanations/trajectory-text';
import { listMissingSteps } from '@/lib/domain/input-steps';
import { getTrajectoryRows } from '@/lib/domain/scoring/trajectory';

const STEP_METRICS = { checkIn: 'activityDays', health: 'steps' } as const;
const ESTIMATE_TEXT = 'That is an estimate that assumes nothing changes, not a prediction.';
const MOBILITY_FINDING: Finding = {
  text: 'What you do matters: in a large trial, people over 70 who took up walking, strength and balance work were more likely to stay mobile.',
  sourceKey: 'pahor_2014',
};

/** Asks for the first input that the Trajectory screen lists as missing. */
function answerWithoutProjection(context: CoachContext): CoachAnswer {
  const [step = 'chairStand'] = context.records.goals.flatMap((goal) =>
    listMissingSteps(goal, context.evaluation.domains),
  );
  const metric = isOneOf(CHECK_TYPES, step) ? step : STEP_METRICS[step];
  return answerMissingInput(
    metric,
    context,
    'I need to know a little more before I can say where your goals are heading.',
  );
}

function answerWithTrajectory(
  { safety, evaluation }: CoachContext,
  facts: OptionalText[],
): CoachAnswer {
  if (safety.isPaused) return answerDuringPause(facts);
  return {
    text: joinParagraphs(
      facts,
      [MOBILITY_FINDING.text],
      [getFallRiskNote(safety, evaluation.inputs)],
    ),
    sourceKey: MOBILITY_FINDING.sourceKey,
    nextStepKey: 'trajectory',
  };
}

/** Follows `facts` with an allowed action for `domain`. */
function answerWithAction(
  context: CoachContext,
  domain: Domain,
  facts: OptionalText[],
): CoachAnswer {
  const [action] = listSuggestedActions(domain, context);
  return action && !context.safety.isPaused
    ? createActionAnswer(
        action,
        joinParagraphs(facts, [describeSuggestion(action, context), action.benefit]),
      )
    : answerWithTrajectory(context, facts);
}

function answerOutlook(context: CoachContext): CoachAnswer {
  const { evaluation, safety } = context;
  const [firstAction] = context.actions;
  const outlook = getOutlook(evaluation);
  if (!outlook) return answerWithoutProjection(context);
  const isUniform = evaluation.trajectories.every(
    ({ projection }) => projection?.headline.status === outlook.status,
  );
  return answerWithTrajectory(context, [
    `${formatOutlookHeadline(outlook)}.`,
    !isUniform && outlook.detail,
    ESTIMATE_TEXT,
    firstAction &&
      !safety.isPaused &&
      `This week, the focus is your ${DOMAIN_PHRASES[getActionDomain(firstAction.actionKey)]}.`,
  ]);
}

function answerLowestGoal(context: CoachContext): CoachAnswer {
  const [lowest, ...others] = listProjectedGoals(context);
  if (!lowest) return answerWithoutProjection(context);
  const { goal, headline, reasonDomain } = lowest;
  return answerWithAction(context, reasonDomain, [
    describeGoalStatus(goal, headline, context),
    others.length > 0 ? 'That is the lowest of your estimates, and it can change.' : ESTIMATE_TEXT,
    `The part with the most room to grow is your ${DOMAIN_PHRASES[reasonDomain]}, where you score ${context.evaluation.domains[reasonDomain]} out of 100.`,
  ]);
}

/** Reports each goal at its target age, or at the headline age where the target is locked. */
function answerTargetAge(context: CoachContext): CoachAnswer {
  const { evaluation, access } = context;
  const targets = listProjectedGoals(context).map(({ goal, points, headline }) => {
    const rows = getTrajectoryRows(points, evaluation.age, access.allDecades);
    const point = rows.find(({ age }) => age >= goal.targetAge)?.point;
    return { isLocked: !point, text: describeGoalStatus(goal, point ?? headline, context) };
  });
  if (targets.length === 0) return answerWithoutProjection(context);
  return answerWithTrajectory(context, [
    ...targets.map(({ text }) => text).reverse(),
    ESTIMATE_TEXT,
    targets.length < evaluation.trajectories.length && 'I need more data for the rest.',
    targets.some(({ isLocked }) => isLocked) && 'Later ages are part of Spryway Pro.',
  ]);
}

function answerAtRisk(context: CoachContext): CoachAnswer {
  const [lowest] = listProjectedGoals(context);
  const definition =
    'At Risk means that a goal needs attention if nothing changes. It is an estimate, not a diagnosis.';
  if (!lowest)
    return answerWithTrajectory(context, [definition, 'Your goals don’t have a status yet.']);
  const { goal, headline, reasonDomain } = lowest;
  const { trajectories, age } = context.evaluation;
  const points = trajectories.flatMap(({ projection }) => projection?.points ?? []);
  const atRiskAges = getTrajectoryRows(points, age, context.access.allDecades)
    .filter(({ point }) => point?.status === 'AtRisk')
    .map((row) => row.age);
  return headline.status === 'AtRisk'
    ? answerWithAction(context, reasonDomain, [
        definition,
        describeGoalStatus(goal, headline, context),
        `Start with your ${DOMAIN_PHRASES[reasonDomain]}.`,
      ])
    : answerWithTrajectory(context, [
        definition,
        `Even your lowest goal is ${STATUS_LABELS[headline.status]} at ${headline.age}.`,
        atRiskAges.length > 0 && `The first At Risk estimate is at ${Math.min(...atRiskAges)}.`,
      ]);
}

export const GOAL_QUESTIONS = {
  outlook: {
    text: 'Where am I heading?',
    patterns: [/\b(heading|outlook|trajectory|on track|overall|how am i doing)/],
    getAnswer: answerOutlook,
  },
  lowestGoal: {
    text: ({ records }) =>
      records.goals.length > 1
        ? 'Which goal needs the most attention?'
        : 'What would help my goal most?',
    patterns: [/\b(goal|stairs|travel|grand(child|kid)|groceries|floor|independen)/],
    getAnswer: answerLowestGoal,
  },
  targetAge: {
    text: 'How do my goals look at my target age?',
    patterns: [
      /\b(target age|future|decade|will i (still|be able))/,
      /\b(at|by|when im|when i am|in my) (my target|\d{2,3}s?\b)/,
    ],
    isOffered: ({ access }) => access.allDecades,
    getAnswer: answerTargetAge,
  },
  atRisk: {
    text: 'What does At Risk mean?',
    patterns: [/\b(at risk|status)/],
    getAnswer: answerAtRisk,
  },
  tooLate: {
    text: 'Is it too late to get stronger?',
    patterns: [/\btoo (late|old)/, /\b(get stronger|build (muscle|strength)|improve my strength)/],
    getAnswer: (context) =>
      answerWithExercise(context, {
        domain: 'strength',
        facts: [`At ${context.evaluation.age}, it is not too late.`],
        finding: {
          text: 'Across 121 trials, older people who did strength training got much stronger and rose from a chair more easily.',
          sourceKey: 'liu_latham_2009',
        },
      }),
  },
} satisfies Record<string, CoachQuestion>;

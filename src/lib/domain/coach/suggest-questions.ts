import type { Domain } from '@/lib/content/taxonomy';
import { listRecentActions } from '@/lib/domain/actions/action-history';
import { isActionStarted } from '@/lib/domain/actions/action-log';
import { toLocalDate } from '@/lib/domain/calendar';
import { findCurrentCheckIn } from '@/lib/domain/check-in';
import { listDueChecks } from '@/lib/domain/checks/check-rules';
import { findFallRisk } from '@/lib/domain/safety/fall-risk';
import { hasPersistentLowMood } from '@/lib/domain/safety/low-mood';
import { detectHealthChanges } from '@/lib/domain/trends/detect-changes';

import type { CoachContext, CoachQuestion } from './coach-types';
import { getQuestionText, listQuestionTopics, QUESTIONS } from './question-library';
import { listPainfulJoints, listProjectedGoals, listScoredResults } from './user-facts';

const SUGGESTION_COUNT = 3;
const MAX_LOW_SCORE = 39;

/** Lists the questions that the user's state makes relevant, most relevant first. */
function listRelevantQuestions(context: CoachContext): CoachQuestion[] {
  const { safety, evaluation, records, access, now } = context;
  const [lowestGoal] = listProjectedGoals(context);
  const lastWeekActions = listRecentActions(context, 1);
  const isLow = (domain: Domain): boolean =>
    (evaluation.domains[domain] ?? Infinity) <= MAX_LOW_SCORE;

  const conditions: [CoachQuestion, boolean][] = [
    [QUESTIONS.doctorVisit, safety.isPaused || safety.needsDoctorConfirmation],
    [QUESTIONS.exerciseSafety, safety.isPaused || safety.isReturningGradually],
    [QUESTIONS.pauseOptions, safety.isPaused],
    [QUESTIONS.mood, hasPersistentLowMood(records.checkIns)],
    [QUESTIONS.falls, findFallRisk(safety, evaluation.inputs) !== null],
    [QUESTIONS.today, !findCurrentCheckIn(context)],
    [QUESTIONS.exerciseSafety, !safety.hasAnsweredQuestions],
    [QUESTIONS.tooLate, !lowestGoal],
    [QUESTIONS.weeklyFocus, true],
    [
      QUESTIONS.healthChanges,
      access.healthTrends && detectHealthChanges(records.healthValues, toLocalDate(now)).length > 0,
    ],
    [QUESTIONS.pain, listPainfulJoints(context).length > 0],
    [QUESTIONS.lowestGoal, lowestGoal?.headline.status === 'AtRisk'],
    [QUESTIONS.habit, lastWeekActions.length > 0 && !lastWeekActions.some(isActionStarted)],
    [QUESTIONS.strengthChange, listScoredResults('chairStand', context).length > 1],
    [QUESTIONS.sleep, isLow('recovery')],
    [QUESTIONS.connection, isLow('connection')],
    [QUESTIONS.mood, isLow('mind')],
    [QUESTIONS.activity, isLow('endurance')],
    [QUESTIONS.steps, isLow('walking')],
    [QUESTIONS.steadiness, isLow('balance')],
    [QUESTIONS.tooLate, isLow('strength')],
    [QUESTIONS.retest, listDueChecks(context, now).length > 0],
    [QUESTIONS.outlook, lowestGoal !== undefined],
    [QUESTIONS.highestDomain, lowestGoal !== undefined],
    [QUESTIONS.doctorVisit, true],
  ];
  return conditions.filter(([, isRelevant]) => isRelevant).map(([question]) => question);
}

/** Returns the most relevant offered questions whose text is not in `askedTexts`. */
export function suggestQuestions(
  context: CoachContext,
  askedTexts: readonly string[],
): CoachQuestion[] {
  const offeredQuestions = listQuestionTopics(context).flatMap(({ questions }) => questions);
  return [...new Set([...listRelevantQuestions(context), ...offeredQuestions])]
    .filter((question) => offeredQuestions.includes(question))
    .filter((question) => !askedTexts.includes(getQuestionText(question, context)))
    .slice(0, SUGGESTION_COUNT);
}

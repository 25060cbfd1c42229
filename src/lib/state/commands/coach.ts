import type { Database } from '@/lib/db/database';
import {
  insertCoachMessages,
  listCountedQuestionTexts,
} from '@/lib/db/repositories/coach-messages';
import { getWeekStart, parseLocalDate } from '@/lib/domain/calendar';
import type { CoachAnswer, CoachContext, CoachQuestion } from '@/lib/domain/coach/coach-types';
import {
  UNMATCHED_ANSWER,
  matchQuestion,
  requiresTemplate,
} from '@/lib/domain/coach/match-question';
import { getQuestionText } from '@/lib/domain/coach/question-library';
import { getRemainingMessageCount } from '@/lib/domain/coach/quota';
import { truncateQuestionText } from '@/lib/domain/coach/typed-question';
import { URGENT_ANSWERS } from '@/lib/domain/coach/urgent-answers';
import { detectUrgentMessage } from '@/lib/domain/coach/urgent-message';
import { listUserFacts } from '@/lib/domain/coach/user-facts';
import { generateValidReply } from '@/lib/services/explainer/model-requests';
import type { AppState } from '@/lib/state/app-state';
import { getUserState, runCommand, type Runtime } from '@/lib/state/runtime';

/** A question with its answer, not yet stored. */
export interface CoachExchange {
  questionText: string;
  answer: CoachAnswer;
  countsTowardQuota: boolean;
}

export function getCoachContext(state: AppState): CoachContext {
  return { ...getUserState(state), access: state.access, now: parseLocalDate(state.today) };
}

function hasRemainingQuota(database: Database, now: Date, { access }: AppState): boolean {
  const sentCount = listCountedQuestionTexts(database, getWeekStart(now)).length;
  return getRemainingMessageCount(sentCount, access.unlimitedCoach) > 0;
}

export function answerSelectedQuestion({ store }: Runtime, question: CoachQuestion): CoachExchange {
  const context = getCoachContext(store.getState());
  return {
    questionText: getQuestionText(question, context),
    answer: question.getAnswer(context),
    countsTowardQuota: true,
  };
}

/**
 * Answers with the urgent text, a valid model reply or the best matching template, in that order.
 * Resolves to null when the quota is used up, or the user's data was deleted while the model ran.
 */
export async function answerTypedQuestion(
  { store, services, database }: Runtime,
  text: string,
): Promise<CoachExchange | null> {
  const questionText = truncateQuestionText(text);
  const urgency = detectUrgentMessage(text);
  if (urgency) return { questionText, answer: URGENT_ANSWERS[urgency], countsTowardQuota: false };
  if (!hasRemainingQuota(database, services.clock.getNow(), store.getState())) return null;

  const context = getCoachContext(store.getState());
  const question = matchQuestion(text);
  const template = question?.getAnswer(context);
  const canUseModel = !context.safety.isPaused && !(question && requiresTemplate(question));
  const facts = listUserFacts(context).concat(template?.text ?? []);
  const replyText = canUseModel
    ? await generateValidReply(services.explainer, { question: questionText, facts })
    : null;

  const state = store.getState();
  if (state.user?.records.profile.id !== context.records.profile.id) return null;
  const currentContext = getCoachContext(state);
  const answer: CoachAnswer =
    replyText && !currentContext.safety.isPaused
      ? { sourceKey: null, nextStepKey: 'abilities', ...template, text: replyText }
      : (question?.getAnswer(currentContext) ?? UNMATCHED_ANSWER);
  return { questionText, answer, countsTowardQuota: true };
}

/** Stores both messages in one transaction. Returns false, and stores nothing, beyond the quota. */
export function saveCoachExchange(
  runtime: Runtime,
  { questionText, answer, countsTowardQuota }: CoachExchange,
): boolean {
  return runCommand(runtime, ({ transaction, now, createId }) => {
    if (countsTowardQuota && !hasRemainingQuota(transaction, now, runtime.store.getState()))
      return false;
    const dateFields = { createdAt: now.getTime(), weekStart: getWeekStart(now) };
    insertCoachMessages(transaction, [
      {
        ...dateFields,
        id: createId(),
        role: 'user',
        text: questionText,
        countsTowardQuota,
        sourceKey: null,
        nextStepKey: null,
      },
      { ...dateFields, ...answer, id: createId(), role: 'coach', countsTowardQuota: false },
    ]);
    return true;
  });
}

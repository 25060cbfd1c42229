import { QUESTIONS } from '@/lib/domain/coach/question-library';
import { answerSelectedQuestion, saveCoachExchange } from '@/lib/state/commands/coach';
import type { Runtime } from '@/lib/state/runtime';

/** Stores an exchange for each of the first `questionCount` questions of the library. */
export function saveExchanges(runtime: Runtime, questionCount: number) {
  for (const question of Object.values(QUESTIONS).slice(0, questionCount))
    saveCoachExchange(runtime, answerSelectedQuestion(runtime, question));
}

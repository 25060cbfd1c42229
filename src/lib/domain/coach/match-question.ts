import type { CoachAnswer, CoachQuestion } from './coach-types';
import { MEDICINE_PATTERN } from './medicine-pattern';
import { normalizeText } from './message-text';
import { QUESTIONS } from './question-library';
import { SAFETY_TOPIC_QUESTIONS } from './questions/safety-questions';

/** Returns the question with the most matching patterns. The later question breaks a tie. */
function findBestMatch(
  normalizedText: string,
  questions: readonly CoachQuestion[],
): CoachQuestion | undefined {
  return questions
    .map((question) => ({
      question,
      matchCount: question.patterns.filter((pattern) => pattern.test(normalizedText)).length,
    }))
    .filter(({ matchCount }) => matchCount > 0)
    .sort((a, b) => a.matchCount - b.matchCount)
    .at(-1)?.question;
}

/** Finds the question closest to typed `text`. Medicines, then other safety topics, take priority. */
export function matchQuestion(text: string): CoachQuestion | undefined {
  const normalizedText = normalizeText(text);
  if (MEDICINE_PATTERN.test(normalizedText)) return QUESTIONS.medicines;
  return (
    findBestMatch(normalizedText, Object.values(SAFETY_TOPIC_QUESTIONS)) ??
    findBestMatch(normalizedText, Object.values(QUESTIONS))
  );
}

/** These answers carry a warning or a referral that a model's rewording could omit. */
export function requiresTemplate(question: CoachQuestion): boolean {
  const questions: CoachQuestion[] = [
    ...Object.values(SAFETY_TOPIC_QUESTIONS),
    QUESTIONS.mood,
    QUESTIONS.protein,
  ];
  return questions.includes(question);
}

export const UNMATCHED_ANSWER: CoachAnswer = {
  text: 'I’m sorry, I don’t have a good answer to that. I only know about your goals, results and habits.\n\nIf something is weighing on you, your doctor or someone you trust can help more than I can.',
  sourceKey: null,
  nextStepKey: 'abilities',
};

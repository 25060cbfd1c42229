import type { CoachContext, CoachQuestion } from './coach-types';
import { GOAL_QUESTIONS } from './questions/goal-questions';
import { HABIT_QUESTIONS } from './questions/habit-questions';
import { PROGRESS_QUESTIONS } from './questions/progress-questions';
import { RESULT_QUESTIONS } from './questions/result-questions';
import { SAFETY_TOPIC_QUESTIONS } from './questions/safety-questions';
import { WEEK_QUESTIONS } from './questions/week-questions';

export interface QuestionTopic {
  title: string;
  questions: CoachQuestion[];
}

export const QUESTIONS = {
  ...WEEK_QUESTIONS,
  ...GOAL_QUESTIONS,
  ...PROGRESS_QUESTIONS,
  ...RESULT_QUESTIONS,
  ...HABIT_QUESTIONS,
  ...SAFETY_TOPIC_QUESTIONS,
};

const TOPICS: QuestionTopic[] = [
  { title: 'This week', questions: Object.values(WEEK_QUESTIONS) },
  { title: 'Your goals', questions: Object.values(GOAL_QUESTIONS) },
  { title: 'Your progress', questions: Object.values(PROGRESS_QUESTIONS) },
  { title: 'Your results', questions: Object.values(RESULT_QUESTIONS) },
  { title: 'Everyday habits', questions: Object.values(HABIT_QUESTIONS) },
  { title: 'Staying safe', questions: Object.values(SAFETY_TOPIC_QUESTIONS) },
];

export function getQuestionText({ text }: CoachQuestion, context: CoachContext): string {
  return typeof text === 'string' ? text : text(context);
}

/** Lists every topic with the questions that apply to the user's state and tier. */
export function listQuestionTopics(context: CoachContext): QuestionTopic[] {
  return TOPICS.map(({ title, questions }) => ({
    title,
    questions: questions.filter(({ isOffered }) => isOffered?.(context) ?? true),
  }));
}

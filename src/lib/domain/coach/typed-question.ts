import type { ParseResult } from '@/lib/domain/number-input';
import { collapseWhitespace, countCodePoints } from '@/lib/domain/text-input';

import { detectUrgentMessage } from './urgent-message';

export const MAX_QUESTION_LENGTH = 200;

/** Collapses whitespace, then checks the length in code points. Urgent text is valid at any length. */
export function parseQuestionText(text: string): ParseResult<string> {
  const value = collapseWhitespace(text);
  const length = countCodePoints(value);
  if (length === 0) return { ok: false, message: 'Type a question first.' };
  if (length <= MAX_QUESTION_LENGTH || detectUrgentMessage(value)) return { ok: true, value };
  return { ok: false, message: `Use up to ${MAX_QUESTION_LENGTH} characters. You have ${length}.` };
}

export function truncateQuestionText(text: string): string {
  const characters = Array.from(text);
  if (characters.length <= MAX_QUESTION_LENGTH) return text;
  return `${characters.slice(0, MAX_QUESTION_LENGTH - 1).join('')}…`;
}

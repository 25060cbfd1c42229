import { isExercise } from '@/lib/content/actions/action-definition';
import { ACTIONS } from '@/lib/content/actions/action-library';

import { MEDICINE_PATTERN } from './medicine-pattern';
import { createWordPattern, normalizeText } from './message-text';

const MIN_REPLY_LENGTH = 20;
const MAX_REPLY_LENGTH = 700;

const FORBIDDEN_WORDING = createWordPattern([
  // A diagnosis, or reassurance in place of a doctor.
  'diagnosed|sarcopenia|osteo\\w+|arthritis|dementia|alzheimers?|parkinsons?|depression|cancer|frail\\w*',
  '(?:no need|dont need|do not need|neednt)(?: \\w+){0,4} doctor|nothing to worry about|guarantee\\w*',
  // A refusal by the model.
  'language model|as an ai|(?:cant|cannot|unable to) (?:help|assist|answer|provide)',
]);
const MARKUP = /https?:|www\.|[*#`{}]/;
const SENTENCE_END = /[.!?]["”]?$/;

/** Exercises and statuses, which a reply may name only when the facts name them. */
const RESTRICTED_TERMS = [
  ...ACTIONS.filter(isExercise).map(({ title }) => `${normalizeText(title).replace(/s$/, '')}s?`),
  'squats?',
  'lunges?',
  'planks?',
  'push ?ups?',
  'sit ?ups?',
  'deadlifts?',
  'dumbbells?',
  'weights',
  'jog(?:ging)?',
  'running|a run',
  'sprint\\w*',
  'jump\\w*',
  'swim\\w*',
  'cycling|bik(?:e|ing)',
  'hik(?:e|ing)',
  'danc(?:e|ing)',
  'yoga',
  'pilates',
  'stretch\\w*',
  'gym',
  'one (?:leg|foot)',
  '(?:a|daily|short|long|regular) walks?',
  'at risk',
  'on track',
].map((term) => createWordPattern([term]));

/** "One" is absent because it is usually a pronoun. */
const NUMBER_WORDS: Record<string, number> = {
  zero: 0,
  two: 2,
  twice: 2,
  three: 3,
  four: 4,
  five: 5,
  six: 6,
  seven: 7,
  eight: 8,
  nine: 9,
  ten: 10,
  eleven: 11,
  twelve: 12,
  thirteen: 13,
  fourteen: 14,
  fifteen: 15,
  sixteen: 16,
  seventeen: 17,
  eighteen: 18,
  nineteen: 19,
  twenty: 20,
  thirty: 30,
  forty: 40,
  fifty: 50,
  sixty: 60,
  sixties: 60,
  seventy: 70,
  seventies: 70,
  eighty: 80,
  eighties: 80,
  ninety: 90,
  nineties: 90,
  hundred: 100,
  thousand: 1000,
};
const NUMBER_WORD_PATTERN = createWordPattern(Object.keys(NUMBER_WORDS), 'g');

function listNumbers(normalizedText: string): number[] {
  const numerals = normalizedText
    .replace(NUMBER_WORD_PATTERN, (word) => String(NUMBER_WORDS[word]))
    .match(/\d+(?:,\d{3})*(?:\.\d+)?/g);
  return (numerals ?? []).map((numeral) => Number(numeral.replaceAll(',', '')));
}

/**
 * Returns true when `replyText` is complete plain prose that adds no number, exercise or status to
 * `facts` and gives no medical advice. It cannot detect a known number on the wrong subject.
 */
export function isValidModelReply(replyText: string, facts: readonly string[]): boolean {
  if (replyText.length < MIN_REPLY_LENGTH || replyText.length > MAX_REPLY_LENGTH) return false;
  if (MARKUP.test(replyText) || !SENTENCE_END.test(replyText)) return false;

  const reply = normalizeText(replyText);
  if (MEDICINE_PATTERN.test(reply) || FORBIDDEN_WORDING.test(reply)) return false;

  const factText = normalizeText(facts.join(' '));
  const factNumbers = new Set(listNumbers(factText));
  return (
    listNumbers(reply).every((number) => factNumbers.has(number)) &&
    RESTRICTED_TERMS.every((term) => !term.test(reply) || term.test(factText))
  );
}

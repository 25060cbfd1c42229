import { matchQuestion } from './match-question';
import { QUESTIONS } from './question-library';

function findMatchingKey(text: string) {
  return Object.entries(QUESTIONS).find(([, question]) => question === matchQuestion(text))?.[0];
}

describe('matchQuestion', () => {
  const fixedQuestions = Object.entries(QUESTIONS).flatMap(([key, { text }]) =>
    typeof text === 'string' ? { key, text } : [],
  );

  it.each(fixedQuestions)('matches $key by its own text', ({ key, text }) => {
    expect(findMatchingKey(text)).toBe(key);
  });

  it.each([
    ['Why balance this week?', 'weeklyFocus'],
    ['my KNEE aches when I walk', 'pain'],
    ['should I take melatonin to sleep at night', 'medicines'],
    ['I can’t fall asleep', 'sleep'],
    ['how’s my balance', 'balanceChange'],
    ['how do I improve my balance', 'steadiness'],
    ['How is my strength?', 'legStrength'],
    ['how will I be at 90', 'targetAge'],
    ['I’m lonely', 'connection'],
    ['can I start running', 'exerciseSafety'],
  ])('matches "%s" to %s', (text, expectedKey) => {
    expect(findMatchingKey(text)).toBe(expectedKey);
  });

  it('returns undefined for an unrelated question', () => {
    expect(matchQuestion('What is the capital of France?')).toBeUndefined();
  });
});

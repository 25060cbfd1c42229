import { getDefaultTargetAge, getGoalTitle, getTargetAgeRule, parseGoalTitle } from './goal-rules';

it.each([
  [72, 73, 100],
  [99, 100, 100],
  [107, 108, 112],
])('allows age %d the targets %d to %d', (age, min, max) => {
  expect(getTargetAgeRule(age)).toMatchObject({ min, max });
});

it.each([
  [54, 85],
  [81, 90],
  [97, 100],
  [107, 112],
])('defaults the target for age %d to %d', (age, expected) => {
  expect(getDefaultTargetAge(age)).toBe(expected);
});

it('titles the walking preset in kilometers with metric units', () => {
  expect(getGoalTitle({ presetKey: 'walk', customTitle: null }, 'metric')).toBe('Walk 5 km');
});

it.each([
  ['  Work in\n my  garden ', 'Work in my garden'],
  ['孫と遊ぶ', '孫と遊ぶ'],
  ['🚴'.repeat(60), '🚴'.repeat(60)],
])('accepts the title %j', (text, expected) => {
  expect(parseGoalTitle(text)).toEqual({ ok: true, value: expected });
});

it.each([2, 61])('names the valid length for a title of %d characters', (length) => {
  expect(parseGoalTitle('a'.repeat(length)).message).toBe(
    `Use 3 to 60 characters. You have ${length}.`,
  );
});

it('rejects a duplicate title in any case', () => {
  expect(parseGoalTitle('travel', ['Travel']).message).toBe(
    'You already have a goal with this name.',
  );
});

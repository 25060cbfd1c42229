import { buildWeeklyAction } from '@test/builders';

import { getTargetLevel } from './progression';

const DONE = { state: 'done' };
const NOT_LOGGED = {};
const PARTLY_LOGGED = { loggedWeekdays: [0] };

it.each([
  [35, 1],
  [36, 2],
  [70, 3],
])('starts a domain score of %d at level %d', (domainScore, expected) => {
  expect(getTargetLevel([], domainScore)).toBe(expected);
});

it.each([
  ['one completed week', [DONE], 50, 2],
  ['two completed weeks', [DONE, DONE], 50, 3],
  ['two completed weeks with a score under 45', [DONE, DONE], 44, 2],
  ['one completed week with a score that now fits level 3', [DONE], 75, 3],
  ['two weeks with nothing logged', [NOT_LOGGED, NOT_LOGGED], 50, 1],
  ['a partly logged week and an empty one', [PARTLY_LOGGED, NOT_LOGGED], 50, 2],
  ['two paused weeks', [{ state: 'paused' }, { state: 'paused' }], 50, 2],
  ['"too hard"', [{ state: 'declined', declineReason: 'tooHard' }], 90, 1],
  ['"too easy"', [{ state: 'declined', declineReason: 'tooEasy' }], 20, 3],
])('follows %s at level 2', (_, weeks, domainScore, expected) => {
  const history = weeks.map((week) => buildWeeklyAction({ actionKey: 'sit-to-stand', ...week }));
  expect(getTargetLevel(history, domainScore)).toBe(expected);
});

import { buildCheckIn } from '@test/builders';

import { hasPersistentLowMood } from './low-mood';

it.each([
  [[2, 1], true],
  [[4, 2, 2], true],
  [[1], false],
  [[2, 3, 2], false],
  [[1, 1, 4], false],
])('maps the moods %j to %s', (moods, expected) => {
  expect(hasPersistentLowMood(moods.map((mood) => buildCheckIn({ mood })))).toBe(expected);
});

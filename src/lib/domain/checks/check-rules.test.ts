import { buildCheckResult } from '@test/builders';

import { compareCheckResults } from './check-rules';

it.each([
  ['chairStand', 9, 12, 'improved'],
  ['chairStand', 10, 12, 'unchanged'],
  ['chairStand', 15, 12, 'declined'],
  ['grip', 26.3, 32.3, 'improved'],
  ['grip', 20, 25.9, 'unchanged'],
  ['balance4', 3, 4, 'improved'],
  ['singleLeg', 10, 32, 'unchanged'],
  ['singleLeg', 10, 33, 'improved'],
])('judges %s from %d to %d as %s', (type, earlier, later, expected) => {
  expect(
    compareCheckResults(
      buildCheckResult({ type, value: earlier }),
      buildCheckResult({ type, value: later }),
    ).direction,
  ).toBe(expected);
});

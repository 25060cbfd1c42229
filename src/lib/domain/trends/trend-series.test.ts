import { buildHealthValues } from '@test/builders';

import { getAxisRange, getMovingAverages } from './trend-series';

describe('getMovingAverages', () => {
  const latestDay = buildHealthValues('steps', 12_000, 1);

  it('averages each day with the 6 days before it', () => {
    const values = buildHealthValues('steps', 5000, 10).slice(0, -1).concat(latestDay);
    expect(getMovingAverages(values).at(-1)?.value).toBe(6000);
  });

  it('does not average across a gap of more than 7 days', () => {
    const values = buildHealthValues('steps', 5000, 20).slice(0, 5).concat(latestDay);
    expect(getMovingAverages(values).at(-1)?.value).toBe(12_000);
  });
});

describe('getAxisRange', () => {
  it.each([
    { values: [3800, 6200], expected: [3000, 7000] },
    { values: [5000], expected: [4000, 6000] },
    { values: [400], expected: [0, 1000] },
  ])('returns $expected for $values with a step of 1000', ({ values, expected }) => {
    expect(getAxisRange(values, 1000)).toEqual(expected);
  });
});

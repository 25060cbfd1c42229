import { getIndependenceTargets, getTypicalRanges } from './typical-range';

it.each([
  ['chairStand', 72, 10, 15],
  ['singleLeg', 55, 34, 45],
  ['sleepMin', 72, 420, 480],
  ['steps', 52, 4450, 8210],
  ['mood', 72, 3, 4],
])('gives %s for a woman of %d the range %d to %d', (metric, age, low, high) => {
  expect(getTypicalRanges(metric, { age, sex: 'female' })).toMatchObject([
    { low, high, isNearestBand: false },
  ]);
});

it('gives a range for each sex when the sex is unknown', () => {
  expect(getTypicalRanges('chairStand', { age: 72, sex: null })).toMatchObject([
    { low: 10, high: 15 },
    { low: 12, high: 17 },
  ]);
});

it('marks a chair stand range under age 60 as an estimate', () => {
  expect(getTypicalRanges('chairStand', { age: 54, sex: 'male' })).toMatchObject([
    { low: 16, high: 22, band: { isEstimate: true } },
  ]);
});

it('marks the nearest band for an age outside the table', () => {
  expect(getTypicalRanges('chairStand', { age: 101, sex: 'male' })).toMatchObject([
    { isNearestBand: true, band: { ageMin: 90 } },
  ]);
});

it.each([
  [59, []],
  [60, [15]],
  [72, [14]],
])('gives a woman of %d the independence targets %j', (age, expected) => {
  expect(getIndependenceTargets(age, 'female').map(({ minimumStands }) => minimumStands)).toEqual(
    expected,
  );
});

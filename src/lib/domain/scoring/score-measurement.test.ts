import fc from 'fast-check';

import { scoreMeasurement } from './score-measurement';

it.each([
  ['chairStand', 12, 72, 'female', 45],
  ['chairStand', 15, 72, 'female', 75],
  ['chairStand', 0, 72, 'male', 1],
  ['chairStand', 40, 72, 'male', 99],
  ['singleLeg', 9.4, 95, null, 50],
  ['balance4', 4, 60, null, 80],
  ['balance4', 3, 68, null, 37],
  ['balance4', 2, 68, null, 18],
  ['balance4', 3, 90, null, 54],
  ['grip', 28.2, 52, 'female', 50],
  ['walkSpeed', 1.26, 52, 'female', 70],
  ['steps', 5950, 52, 'female', 50],
  ['restingHr', 66.4, 40, 'female', 75],
  ['sleepMin', 540, 64, null, 85],
  ['sleepMin', 540, 65, null, 65],
  ['sleepMin', 330, 70, null, 55],
  ['flights', 3, 70, null, 60],
  ['flights', 20, 70, null, 90],
  ['mood', 4, 85, 'female', 63],
  ['activityDays', 3, 85, 'female', 79],
])('scores %s %d at age %d, sex %s, as %d', (metric, value, age, sex, expected) => {
  expect(scoreMeasurement({ metric, value, age, sex })).toBe(expected);
});

it.each([
  ['walkSpeed', 0.8, 'female'],
  ['grip', 15.9, 'female'],
  ['grip', 26.9, 'male'],
  ['singleLeg', 4.9, 'female'],
  ['steps', 2999, 'female'],
  ['activityDays', 1, 'female'],
  ['strengthSessions', 1, 'female'],
])('caps %s %d at 35 for a %s aged 97, although it ranks higher', (metric, value, sex) => {
  expect(scoreMeasurement({ metric, value, age: 97, sex })).toBe(35);
});

it('averages both sexes when the table has no "all" rows', () => {
  expect(scoreMeasurement({ metric: 'chairStand', value: 12, age: 72, sex: null })).toBe(35);
});

it('scales the first chair stand band by 1.08 at age 57', () => {
  expect(
    scoreMeasurement({ metric: 'chairStand', value: 14.5 * 1.08, age: 57, sex: 'female' }),
  ).toBe(50);
});

it('scores a resting heart rate under 55 as 55', () => {
  const scoreHeartRate = (value) =>
    scoreMeasurement({ metric: 'restingHr', value, age: 72, sex: 'male' });
  expect(scoreHeartRate(40)).toBe(scoreHeartRate(55));
});

it.each([NaN, -1, Infinity])('rejects the value %d', (value) => {
  expect(() => scoreMeasurement({ metric: 'grip', value, age: 72, sex: null })).toThrow(RangeError);
});

describe('for any measurement', () => {
  const MAX_VALUES = { chairStand: 40, singleLeg: 60, grip: 90, walkSpeed: 2, steps: 20_000 };
  const measurements = fc
    .record({
      metric: fc.constantFrom(...Object.keys(MAX_VALUES)),
      percent: fc.integer({ min: 0, max: 100 }),
      age: fc.integer({ min: 40, max: 110 }),
      sex: fc.constantFrom('female', 'male', null),
    })
    .map(({ percent, ...rest }) => ({ ...rest, value: (MAX_VALUES[rest.metric] * percent) / 100 }));

  it('a higher value never scores lower', () => {
    fc.assert(
      fc.property(measurements, (measurement) => {
        expect(
          scoreMeasurement({ ...measurement, value: measurement.value * 1.05 }),
        ).toBeGreaterThanOrEqual(scoreMeasurement(measurement));
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it('a birthday moves the score by at most 6', () => {
    fc.assert(
      fc.property(measurements, (measurement) => {
        const change =
          scoreMeasurement({ ...measurement, age: measurement.age + 1 }) -
          scoreMeasurement(measurement);
        expect(Math.abs(change)).toBeLessThanOrEqual(6);
      }),
      { seed: 2, numRuns: 500 },
    );
  });
});

import { buildRecords, buildWeeklyAction } from '@test/builders';

import { summarizeEffort } from './effort';
import { getReportPeriod } from './report-period';
import { describeEffort, formatDifference, getMetricDifference } from './report-text';

const WEEK = getReportPeriod('week', '2027-01-14');

describe('describeEffort', () => {
  it.each([
    [true, 'A fresh start'],
    [false, 'Nothing was logged'],
  ])('titles an empty period with isCurrentPeriod %s "%s"', (isCurrentPeriod, expected) => {
    const effort = summarizeEffort(buildRecords(), WEEK);
    expect(describeEffort(effort, isCurrentPeriod).headline).toBe(expected);
  });

  it('counts a finished action that has no logged day', () => {
    const weeklyActions = [buildWeeklyAction({ actionKey: 'sit-to-stand', state: 'done' })];
    expect(describeEffort(summarizeEffort(buildRecords({ weeklyActions }), WEEK), true)).toEqual({
      headline: 'A step toward your goals',
      detail: '1 finished action.',
    });
  });
});

describe('getMetricDifference', () => {
  it.each([
    ['sleepMin', 450, 420, 0.5],
    ['mood', 4.25, 4.24, 0.1],
    ['restingHr', 62.4, 61.6, 0],
    ['steps', 5000, null, null],
  ] as const)('for %s of %s after %s returns %s', (key, value, previousValue, expected) => {
    expect(getMetricDifference({ key, value, previousValue }, 'imperial')).toBe(expected);
  });
});

describe('formatDifference', () => {
  it.each([
    [1200, 'Up 1,200'],
    [-0.5, 'Down 0.5'],
    [0, 'Same'],
  ])('formats %s as "%s"', (difference, expected) => {
    expect(formatDifference(difference)).toBe(expected);
  });
});

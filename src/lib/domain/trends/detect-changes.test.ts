import type { HealthMetric } from '@/lib/content/taxonomy';
import { buildHealthValues } from '@test/builders';

import { describeHealthChange } from './change-text';
import { compareHealthMetric, detectHealthChanges } from './detect-changes';

const TODAY = '2027-01-14';

function buildSeries(metric: HealthMetric, baselineValue: number, recentValue: number) {
  return buildHealthValues(metric, baselineValue, 70).map((sample, index) =>
    index < 56 ? sample : { ...sample, value: recentValue },
  );
}

describe('detectHealthChanges', () => {
  it.each([
    ['steps', 6000, 4800, 'down', false],
    ['steps', 6000, 7200, 'up', true],
    ['flights', 5, 4, 'down', false],
    ['walkSpeed', 1.2, 1.1, 'down', false],
    ['sleepMin', 380, 425, 'up', true],
    ['sleepMin', 500, 580, 'up', false],
    ['restingHr', 62, 67, 'up', false],
    ['restingHr', 70, 65, 'down', true],
  ] as const)(
    'reports %s from %d to %d as %s with isImprovement %s',
    (metric, baselineValue, recentValue, direction, isImprovement) => {
      const changes = detectHealthChanges(buildSeries(metric, baselineValue, recentValue), TODAY);
      expect(changes).toMatchObject([{ metric, direction, isImprovement }]);
    },
  );

  it.each([
    ['steps', 6000, 4801],
    ['flights', 10, 9],
    ['walkSpeed', 1.2, 1.11],
    ['sleepMin', 420, 376],
    ['restingHr', 62, 66],
  ] as const)('ignores %s from %d to %d, below the threshold', (metric, baseline, recent) => {
    expect(detectHealthChanges(buildSeries(metric, baseline, recent), TODAY)).toEqual([]);
  });

  it('ignores one outlier that raises the mean by more than the threshold', () => {
    const series = buildSeries('steps', 6000, 6000)
      .slice(0, -1)
      .concat(buildHealthValues('steps', 40_000, 1));
    expect(detectHealthChanges(series, TODAY)).toEqual([]);
  });

  it('treats days under 300 steps as missing', () => {
    expect(detectHealthChanges(buildSeries('steps', 6000, 120), TODAY)).toEqual([]);
  });

  it('orders declines before improvements, then by metric priority', () => {
    const series = [
      ...buildSeries('steps', 5000, 8000),
      ...buildSeries('sleepMin', 440, 360),
      ...buildSeries('walkSpeed', 1.2, 1),
    ];
    const metrics = detectHealthChanges(series, TODAY).map(({ metric }) => metric);
    expect(metrics).toEqual(['walkSpeed', 'sleepMin', 'steps']);
  });
});

describe('compareHealthMetric', () => {
  const series = buildSeries('steps', 6000, 3000);
  const expected = { metric: 'steps', baselineValue: 6000, recentValue: 3000 };

  it('compares 40 baseline days with 10 recent days', () => {
    expect(compareHealthMetric('steps', series.slice(16, 66), TODAY)).toEqual(expected);
  });

  it('returns null with 39 baseline days', () => {
    expect(compareHealthMetric('steps', series.slice(17), TODAY)).toBeNull();
  });

  it('returns null with 9 recent days', () => {
    expect(compareHealthMetric('steps', series.slice(0, 65), TODAY)).toBeNull();
  });

  it('excludes the incomplete current day', () => {
    const values = series.concat({ metric: 'steps', dayDate: TODAY, value: 400 });
    expect(compareHealthMetric('steps', values, TODAY)).toEqual(expected);
  });
});

describe('describeHealthChange', () => {
  it('quotes both means in the display units', () => {
    const changes = detectHealthChanges(buildSeries('walkSpeed', 1.2, 1), TODAY);
    expect(changes.map((change) => describeHealthChange(change, 'imperial'))).toEqual([
      'Your walking speed is down. You averaged 2.2 mph in the last 2 weeks, compared with 2.7 before.',
    ]);
  });
});

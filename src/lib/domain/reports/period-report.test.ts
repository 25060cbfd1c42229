import type { DomainScore } from '@/lib/domain/entities';
import {
  buildCheckIn,
  buildCheckResult,
  buildHealthValues,
  buildRecords,
  buildSafetyPause,
  getTimeDaysAgo,
} from '@test/builders';

import { buildPeriodReport, hasChangeData, type PeriodRecords } from './period-report';
import { getReportPeriod } from './report-period';

const TODAY = '2027-01-14';
const MONTH = getReportPeriod('month', TODAY);

function buildReport(
  records: Partial<PeriodRecords>,
  { period = getReportPeriod('week', TODAY), canSeeHealthTrends = true } = {},
) {
  return buildPeriodReport({ ...buildRecords(), domainScores: [], ...records }, period, {
    today: TODAY,
    canSeeHealthTrends,
  });
}

function buildMindScore(
  score: number,
  dayCount: number,
  kind: DomainScore['kind'] = 'ability',
): DomainScore {
  const computedAt = getTimeDaysAgo(dayCount);
  return {
    id: 'score',
    weekStart: TODAY,
    kind,
    domain: 'mind',
    score,
    reasonKey: 'mood',
    computedAt,
  };
}

describe('checks', () => {
  const oldResult = buildCheckResult({ value: 9, takenAt: getTimeDaysAgo(400) });
  const newResult = buildCheckResult({ value: 12 });

  it('compares with the latest scored result, however old', () => {
    const unableResult = buildCheckResult({ value: 0, unable: true, takenAt: getTimeDaysAgo(30) });
    expect(buildReport({ checkResults: [oldResult, unableResult, newResult] }).checks).toEqual([
      { current: newResult, previous: oldResult },
    ]);
  });

  it('omits a check that was not taken in the period', () => {
    expect(buildReport({ checkResults: [oldResult] }).checks).toEqual([]);
  });

  it('ignores results after a past period', () => {
    const period = getReportPeriod('month', '2025-12-10');
    expect(buildReport({ checkResults: [oldResult, newResult] }, { period }).checks).toEqual([
      { current: oldResult, previous: null },
    ]);
  });
});

describe('checkInMetrics', () => {
  it('compares the means of two months', () => {
    const checkIns = [
      buildCheckIn({ mood: 2, submittedAt: getTimeDaysAgo(21) }),
      buildCheckIn({ mood: 3, submittedAt: getTimeDaysAgo(7) }),
      buildCheckIn({ mood: 4 }),
    ];
    expect(buildReport({ checkIns }, { period: MONTH }).checkInMetrics).toContainEqual({
      key: 'mood',
      value: 3.5,
      previousValue: 2,
    });
  });

  it('has no previousValue after a week without a check-in', () => {
    const checkIns = [buildCheckIn({ submittedAt: getTimeDaysAgo(14) }), buildCheckIn()];
    expect(buildReport({ checkIns }).checkInMetrics[0]?.previousValue).toBeNull();
  });
});

describe('healthMetrics', () => {
  const healthValues = buildHealthValues('steps', 6000);

  it('compares the medians of two weeks', () => {
    expect(buildReport({ healthValues }).healthMetrics).toEqual([
      { key: 'steps', value: 6000, previousValue: 6000 },
    ]);
  });

  it('holds no health data without canSeeHealthTrends', () => {
    expect(buildReport({ healthValues }, { canSeeHealthTrends: false })).toMatchObject({
      healthMetrics: [],
      dailySteps: [],
    });
  });

  it.each([
    ['today', TODAY, 900],
    ['a day under 300 steps', '2027-01-11', 120],
  ])('does not count %s as the third day of data', (_, dayDate, value) => {
    const thirdDay = { metric: 'steps' as const, dayDate, value };
    const report = buildReport({
      healthValues: [...buildHealthValues('steps', 6000, 2), thirdDay],
    });
    expect(report.healthMetrics).toEqual([]);
  });
});

describe('scores', () => {
  const domainScores = [buildMindScore(40, 20), buildMindScore(45, 7), buildMindScore(52, 0)];

  it('compares the last scores of two months', () => {
    expect(buildReport({ domainScores }, { period: MONTH }).scores).toEqual([
      { key: 'mind', value: 52, previousValue: 40 },
    ]);
  });

  it('ignores the index area that shares the key of a domain', () => {
    const records = { domainScores: [buildMindScore(70, 0, 'index')] };
    expect(buildReport(records, { period: MONTH }).scores).toEqual([]);
  });

  it('is empty for a week', () => {
    expect(buildReport({ domainScores }).scores).toEqual([]);
  });
});

describe('safetyEvents', () => {
  it('lists only the events of the period', () => {
    const event = buildSafetyPause();
    const safetyPauses = [buildSafetyPause({ startedAt: getTimeDaysAgo(7) }), event];
    expect(buildReport({ safetyPauses }).safetyEvents).toEqual([event]);
  });
});

describe('hasChangeData', () => {
  it('returns false for a period without records', () => {
    expect(hasChangeData(buildReport({}))).toBe(false);
  });
});

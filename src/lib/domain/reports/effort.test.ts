import type { WeeklyAction } from '@/lib/domain/entities';
import { buildCheckIn, buildCheckResult, buildRecords, buildWeeklyAction } from '@test/builders';

import { summarizeEffort } from './effort';
import { getReportPeriod } from './report-period';

const WEEK = getReportPeriod('week', '2027-01-14');

function buildActionRecords(...actions: Partial<WeeklyAction>[]) {
  return buildRecords({
    weeklyActions: actions.map((action) =>
      buildWeeklyAction({ actionKey: 'sit-to-stand', ...action }),
    ),
  });
}

describe('summarizeEffort', () => {
  describe('for a day with an action and a check-in', () => {
    const records = { ...buildActionRecords({ loggedWeekdays: [3] }), checkIns: [buildCheckIn()] };

    it('lists both categories', () => {
      expect(summarizeEffort(records, WEEK).days[3]).toEqual({
        date: '2027-01-14',
        categories: ['strength', 'measurement'],
      });
    });

    it('counts the day once', () => {
      expect(summarizeEffort(records, WEEK).recordedDayCount).toBe(1);
    });
  });

  it('omits an action that was never started', () => {
    expect(summarizeEffort(buildActionRecords({}), WEEK).domains).toEqual([]);
  });

  it.each(['paused', 'declined'] as const)('keeps the logged days of a %s action', (state) => {
    const records = buildActionRecords({ state, loggedWeekdays: [0, 2] });
    expect(summarizeEffort(records, WEEK).recordedDayCount).toBe(2);
  });

  it('counts an action that was marked done without a logged day', () => {
    const records = buildActionRecords({ state: 'done' });
    expect(summarizeEffort(records, WEEK).completedActionCount).toBe(1);
  });

  it('groups the actions of one domain', () => {
    const records = buildActionRecords(
      { loggedWeekdays: [0] },
      { actionKey: 'split-squat', state: 'done', loggedWeekdays: [0, 2] },
    );
    expect(summarizeEffort(records, WEEK).domains).toEqual([
      {
        domain: 'strength',
        actionKeys: ['sit-to-stand', 'split-squat'],
        loggedDates: ['2027-01-11', '2027-01-13'],
        completedActionCount: 1,
      },
    ]);
  });

  it.each([
    ['2026-12-01', { recordedDayCount: 2, completedActionCount: 0 }],
    ['2027-01-01', { recordedDayCount: 1, completedActionCount: 1 }],
  ])('gives the month of %s its share of a week that spans two months', (date, expected) => {
    const records = buildActionRecords({
      weekStart: '2026-12-28',
      state: 'done',
      loggedWeekdays: [0, 2, 5],
    });
    expect(summarizeEffort(records, getReportPeriod('month', date))).toMatchObject(expected);
  });

  it('does not count a check that the user was unable to do', () => {
    const records = buildRecords({ checkResults: [buildCheckResult({ unable: true, value: 0 })] });
    expect(summarizeEffort(records, WEEK).checkCount).toBe(0);
  });
});

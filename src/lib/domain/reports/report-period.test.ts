import {
  formatPeriod,
  formatRelativePeriod,
  getNextPeriod,
  getPreviousPeriod,
  getReportPeriod,
} from './report-period';

describe('getReportPeriod', () => {
  it.each([
    ['week', '2027-01-10', '2027-01-04', '2027-01-11'],
    ['week', '2027-01-01', '2026-12-28', '2027-01-04'],
    ['week', '2027-03-14', '2027-03-08', '2027-03-15'],
    ['month', '2028-02-29', '2028-02-01', '2028-03-01'],
  ] as const)('puts the %s of %s from %s until %s', (kind, date, start, end) => {
    expect(getReportPeriod(kind, date)).toEqual({ kind, start, end });
  });
});

describe('adjacent periods', () => {
  it('steps back from March 31 to February', () => {
    const period = getPreviousPeriod(getReportPeriod('month', '2027-03-31'));
    expect(formatPeriod(period)).toBe('February 2027');
  });

  it('steps forward into a week that spans two years', () => {
    const period = getNextPeriod(getReportPeriod('week', '2026-12-24'));
    expect(formatPeriod(period)).toBe('Dec 28 to Jan 3');
  });
});

describe('formatRelativePeriod', () => {
  it.each([
    ['week', '2027-01-04', 'This week'],
    ['week', '2027-01-03', 'Last week'],
    ['week', '2026-12-14', '3 weeks ago'],
    ['month', '2026-12-31', 'Last month'],
  ] as const)('on Sunday 2027-01-10 calls the %s of %s "%s"', (kind, date, expected) => {
    expect(formatRelativePeriod(getReportPeriod(kind, date), '2027-01-10')).toBe(expected);
  });
});

import { getScoreAxisRange, getScoreChange } from './area-history';

const TODAY = '2027-01-14';
const LATEST = { weekStart: '2027-01-11', score: 60 };

describe('getScoreChange', () => {
  it.each([
    ['2026-11-02', 55, 'Up 5 since November 2'],
    ['2026-11-02', 60, 'Same as November 2'],
    ['2026-01-19', 64, 'Down 4 since January 2026'],
  ])('compares with %s at %d as "%s"', (weekStart, score, expected) => {
    expect(getScoreChange([{ weekStart, score }, LATEST], TODAY)?.text).toBe(expected);
  });

  it('returns null for a single score', () => {
    expect(getScoreChange([LATEST], TODAY)).toBeNull();
  });
});

describe('getScoreAxisRange', () => {
  it('ends at 100', () => {
    expect(getScoreAxisRange([{ ...LATEST, score: 98 }])).toEqual([90, 100]);
  });
});

import type { HealthMetric } from '@/lib/content/taxonomy';

import { planHealthImport, type StoredDateBounds } from './import-plan';

function getRanges(metric: HealthMetric, storedBounds: StoredDateBounds[] = []) {
  return planHealthImport([metric], storedBounds, '2027-01-14').map(({ range }) => range);
}

describe('planHealthImport', () => {
  it('reads the last 30 days and the 60 before them separately at first', () => {
    expect(getRanges('steps')).toEqual([
      { start: '2026-12-15', end: '2027-01-14' },
      { start: '2026-10-16', end: '2026-12-15' },
    ]);
  });

  it('includes today for sleep', () => {
    expect(getRanges('sleepMin')[0]?.end).toBe('2027-01-15');
  });

  it('starts 7 days before lastDate when the history is complete', () => {
    expect(
      getRanges('steps', [{ metric: 'steps', firstDate: '2026-10-01', lastDate: '2027-01-12' }]),
    ).toEqual([{ start: '2027-01-05', end: '2027-01-14' }]);
  });

  it('reads the missing days before firstDate', () => {
    expect(
      getRanges('steps', [{ metric: 'steps', firstDate: '2026-12-15', lastDate: '2027-01-12' }]),
    ).toContainEqual({ start: '2026-10-16', end: '2026-12-15' });
  });

  it('starts a metric without values at the firstDate of another metric', () => {
    expect(
      getRanges('flights', [{ metric: 'steps', firstDate: '2025-10-16', lastDate: '2026-01-13' }]),
    ).toContainEqual({ start: '2025-10-16', end: '2026-12-15' });
  });
});

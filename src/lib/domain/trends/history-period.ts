import { addLocalDays, type LocalDate } from '@/lib/domain/calendar';

export const HISTORY_PERIODS = {
  month: { label: '1 month', dayCount: 30 },
  quarter: { label: '3 months', dayCount: 91 },
  year: { label: '1 year', dayCount: 365 },
  all: { label: 'All', dayCount: null },
} as const;

export type HistoryPeriod = keyof typeof HISTORY_PERIODS;

const EPOCH_DATE = '1970-01-01';

/** Returns the first date of the `period` that ends on `today`. */
export function getPeriodStart(period: HistoryPeriod, today: LocalDate): LocalDate {
  const { dayCount } = HISTORY_PERIODS[period];
  return dayCount === null ? EPOCH_DATE : addLocalDays(today, -dayCount);
}

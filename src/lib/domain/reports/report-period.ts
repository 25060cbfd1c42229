import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarISOWeeks } from 'date-fns/differenceInCalendarISOWeeks';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { startOfMonth } from 'date-fns/startOfMonth';

import {
  addLocalDays,
  type BoundedDateRange,
  getWeekStart,
  type LocalDate,
  parseLocalDate,
  toLocalDate,
} from '@/lib/domain/calendar';
import { formatDate } from '@/lib/domain/format';

export type PeriodKind = 'week' | 'month';

/** A week from Monday to Sunday, or a calendar month. */
export interface ReportPeriod extends BoundedDateRange {
  kind: PeriodKind;
}

/** Returns the period of `kind` that contains `date`. */
export function getReportPeriod(kind: PeriodKind, date: LocalDate): ReportPeriod {
  if (kind === 'week') {
    const start = getWeekStart(parseLocalDate(date));
    return { kind, start, end: addLocalDays(start, 7) };
  }
  const monthStart = startOfMonth(parseLocalDate(date));
  return { kind, start: toLocalDate(monthStart), end: toLocalDate(addMonths(monthStart, 1)) };
}

export function getPreviousPeriod({ kind, start }: ReportPeriod): ReportPeriod {
  return getReportPeriod(kind, addLocalDays(start, -1));
}

export function getNextPeriod({ kind, end }: ReportPeriod): ReportPeriod {
  return getReportPeriod(kind, end);
}

/** Formats the dates of `period`: "Jan 11 to Jan 17", "January 2027". */
export function formatPeriod({ kind, start, end }: ReportPeriod): string {
  if (kind === 'month') return formatDate(start, 'monthYear');
  const lastDate = addLocalDays(end, -1);
  return `${formatDate(start, 'shortMonthDay')} to ${formatDate(lastDate, 'shortMonthDay')}`;
}

/** Formats the distance of `period` from `today`: "This week", "Last month", "3 weeks ago". */
export function formatRelativePeriod({ kind, start }: ReportPeriod, today: LocalDate): string {
  const getDifference = kind === 'week' ? differenceInCalendarISOWeeks : differenceInCalendarMonths;
  const periodCount = getDifference(parseLocalDate(today), parseLocalDate(start));
  if (periodCount > 1) return `${periodCount} ${kind}s ago`;
  return periodCount === 1 ? `Last ${kind}` : `This ${kind}`;
}

import { format } from 'date-fns/format';

import { type LocalDate, parseLocalDate, type Timestamp } from './calendar';

const DATE_PATTERNS = {
  weekdayMonthDay: 'EEEE, MMMM d',
  monthDay: 'MMMM d',
  shortMonthDay: 'MMM d',
  monthDayYear: 'MMMM d, yyyy',
  shortMonthDayYear: 'MMM d, yyyy',
  monthYear: 'MMMM yyyy',
  shortMonthYear: 'MMM yyyy',
  time: 'h:mm a',
} as const;

const numberFormat = new Intl.NumberFormat('en-US');

export function formatDate(
  date: Date | Timestamp | LocalDate,
  pattern: keyof typeof DATE_PATTERNS,
): string {
  return format(typeof date === 'string' ? parseLocalDate(date) : date, DATE_PATTERNS[pattern]);
}

export function roundToDecimals(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}

/** Formats `value` with thousands separators and at most `decimalCount` decimals. */
export function formatNumber(value: number, decimalCount = 0): string {
  return numberFormat.format(roundToDecimals(value, decimalCount));
}

/** Formats a count with its noun: "1 stand", "12 stands". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  const formattedCount = formatNumber(count, 1);
  return `${formattedCount} ${formattedCount === '1' ? singular : plural}`;
}

/** Joins items as English prose: "a", "a and b", "a, b and c". */
export function formatList(items: readonly string[]): string {
  return [items.slice(0, -1).join(', '), ...items.slice(-1)].filter(Boolean).join(' and ');
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

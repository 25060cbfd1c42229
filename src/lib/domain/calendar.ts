import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { getISODay } from 'date-fns/getISODay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

/** A calendar date as YYYY-MM-DD. String order equals date order. */
export type LocalDate = string;

/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

/** The dates from `start` up to but not including `end`. Without `end` there is no upper bound. */
export interface DateRange {
  start: LocalDate;
  end?: LocalDate;
}

export type BoundedDateRange = Required<DateRange>;

/** 0 is Monday and 6 is Sunday. */
export const WEEKDAY_INDEXES = [0, 1, 2, 3, 4, 5, 6] as const;
export type WeekdayIndex = (typeof WEEKDAY_INDEXES)[number];

export const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
] as const;

export function toLocalDate(date: Date | Timestamp): LocalDate {
  return formatISO(date, { representation: 'date' });
}

/** Returns the local midnight that starts `localDate`. */
export function parseLocalDate(localDate: LocalDate): Date {
  return new Date(`${localDate}T00:00:00`);
}

/** Returns the local Monday of `date` as YYYY-MM-DD. */
export function getWeekStart(date: Date): LocalDate {
  return toLocalDate(startOfISOWeek(date));
}

export function getWeekdayIndex(date: Date): WeekdayIndex {
  return (getISODay(date) - 1) as WeekdayIndex;
}

export function addLocalDays(localDate: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseLocalDate(localDate), dayCount));
}

/** Returns the calendar days from `start` to `now`; negative when `start` is later. */
export function countDaysSince(start: Date | Timestamp, now: Date): number {
  return differenceInCalendarDays(now, start);
}

export function getAge(birthYear: number, now: Date): number {
  return now.getFullYear() - birthYear;
}

/** An ascending comparator for `Array.prototype.sort`. */
export function compareLocalDates(a: LocalDate, b: LocalDate): number {
  return Number(a > b) - Number(a < b);
}

export type DayPeriod = 'morning' | 'afternoon' | 'evening';

export function getDayPeriod(date: Date): DayPeriod {
  if (date.getHours() < 12) return 'morning';
  return date.getHours() < 18 ? 'afternoon' : 'evening';
}

export function isDateInRange(date: LocalDate, { start, end }: BoundedDateRange): boolean {
  return date >= start && date < end;
}

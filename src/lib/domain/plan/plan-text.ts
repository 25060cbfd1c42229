import { sum } from 'simple-statistics';

import { WEEKDAY_INDEXES, WEEKDAY_NAMES, type WeekdayIndex } from '@/lib/domain/calendar';
import { formatCount, formatList } from '@/lib/domain/format';

import {
  type ActionSchedule,
  listDaySessions,
  type ScheduleInput,
  scheduleWeek,
} from './schedule-week';

export interface PlanShortfall {
  title: string;
  message: string;
  /** Choosing more days would fit more sessions into this week. */
  needsMoreDays: boolean;
}

function countSessions(schedules: readonly ActionSchedule[]): number {
  return sum(schedules.map(({ weekdays }) => weekdays.length));
}

export function formatWeekdays(weekdays: readonly WeekdayIndex[]): string {
  if (weekdays.length === WEEKDAY_INDEXES.length) return 'Any day of the week';
  return formatList(weekdays.map((weekday) => WEEKDAY_NAMES[weekday]));
}

export function formatTotalMinutes(sessions: readonly ActionSchedule[]): string {
  return formatCount(sum(sessions.map(({ definition }) => definition.minutes)), 'minute');
}

export function describePlanProgress(schedules: readonly ActionSchedule[]): string {
  const sessionCount = countSessions(schedules);
  if (sessionCount === 0) return 'A new plan starts Monday';
  const loggedCount = sum(schedules.map(({ action }) => action.loggedWeekdays.length));
  return `${loggedCount} of ${formatCount(sessionCount, 'session')} done`;
}

/** Summarizes what is left to do on `today` in one line. */
export function describeTodayPlan(
  schedules: readonly ActionSchedule[],
  today: WeekdayIndex,
): string {
  const sessions = listDaySessions(schedules, today);
  if (sessions.length === 0) return 'A day off';
  const openTitles = sessions
    .filter(({ action }) => !action.loggedWeekdays.includes(today))
    .map(({ definition }) => definition.title);
  return openTitles.length > 0 ? formatList(openTitles) : 'All done for today';
}

/** Explains which sessions do not fit into the week. Returns null when all of them fit. */
export function getPlanShortfall(input: ScheduleInput): PlanShortfall | null {
  const schedules = scheduleWeek(input);
  const partialSchedules = schedules.filter(
    ({ action, definition, weekdays }) =>
      action.state !== 'done' && weekdays.length < definition.daysPerWeek,
  );
  if (partialSchedules.length === 0) return null;

  const countTexts = partialSchedules.map(
    ({ definition, weekdays }) =>
      `“${definition.title}” fits on ${weekdays.length} of ${formatCount(definition.daysPerWeek, 'day')}.`,
  );
  const restTexts = partialSchedules.some(({ definition }) => definition.isStrengthWork)
    ? ['Strength work needs a rest day in between.']
    : [];
  const needsMoreDays =
    countSessions(scheduleWeek({ ...input, planWeekdays: WEEKDAY_INDEXES })) >
    countSessions(schedules);
  return {
    title: needsMoreDays ? 'Your days don’t fit everything' : 'A shorter plan this week',
    message: [...countTexts, ...restTexts, 'Every session still counts.'].join(' '),
    needsMoreDays,
  };
}

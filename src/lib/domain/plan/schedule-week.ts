import { combinations, sum } from 'simple-statistics';

import { type ActionDefinition, DOCTOR_ACTION_KEY } from '@/lib/content/actions/action-definition';
import { getAction } from '@/lib/content/actions/action-library';
import { addLocalDays, type LocalDate, type WeekdayIndex } from '@/lib/domain/calendar';
import type { WeeklyAction } from '@/lib/domain/entities';

export interface ScheduleInput {
  /** This week's active actions. */
  actions: readonly WeeklyAction[];
  /** Every recent row, because strength work on a swapped or last week's action also needs rest. */
  actionHistory: readonly WeeklyAction[];
  planWeekdays: readonly WeekdayIndex[];
  weekStart: LocalDate;
  today: WeekdayIndex;
}

export interface ActionSchedule {
  action: WeeklyAction;
  definition: ActionDefinition;
  /** The logged days and the planned days, ascending. */
  weekdays: WeekdayIndex[];
}

/** Lists the days with logged strength work as offsets from `weekStart`: last Sunday is -1. */
function listLoggedStrengthDays({ actionHistory, weekStart }: ScheduleInput): number[] {
  const listWeekdays = (week: LocalDate): WeekdayIndex[] =>
    actionHistory
      .filter((action) => action.weekStart === week && getAction(action.actionKey).isStrengthWork)
      .flatMap(({ loggedWeekdays }) => loggedWeekdays);
  const previousDays = listWeekdays(addLocalDays(weekStart, -7)).map((weekday) => weekday - 7);
  return [...previousDays, ...listWeekdays(weekStart)];
}

function hasAdjacentDay(day: number, otherDays: readonly number[]): boolean {
  return otherDays.some((otherDay) => Math.abs(otherDay - day) === 1);
}

/** Lists every set of days that could hold some or all of the remaining sessions of `action`. */
function listCandidateDaySets(
  action: WeeklyAction,
  { planWeekdays, today }: ScheduleInput,
): WeekdayIndex[][] {
  if (action.state === 'done') return [];
  // Talking to a doctor does not wait for a chosen day.
  const allowedDays = action.actionKey === DOCTOR_ACTION_KEY ? [today] : planWeekdays;
  const openDays = allowedDays.filter(
    (weekday) => weekday >= today && !action.loggedWeekdays.includes(weekday),
  );
  const remainingCount = getAction(action.actionKey).daysPerWeek - action.loggedWeekdays.length;
  return Array.from({ length: remainingCount }, (_, index) =>
    combinations(openDays, index + 1),
  ).flat();
}

export function listDaySessions(
  schedules: readonly ActionSchedule[],
  weekday: WeekdayIndex,
): ActionSchedule[] {
  return schedules.filter(({ weekdays }) => weekdays.includes(weekday));
}

/** Lower is better: counts consecutive days, and days shared with the actions in `schedules`. */
function getScheduleCost(
  weekdays: readonly WeekdayIndex[],
  schedules: readonly ActionSchedule[],
): number {
  return sum(
    weekdays.map(
      (weekday) =>
        Number(weekdays.some((otherDay) => otherDay === weekday + 1)) +
        listDaySessions(schedules, weekday).length,
    ),
  );
}

/**
 * Spreads the remaining sessions of each action over the chosen days from today on, so a missed
 * day moves forward. Strength work is never planned next to other strength work. Ordered by rank.
 */
export function scheduleWeek(input: ScheduleInput): ActionSchedule[] {
  const strengthDays = listLoggedStrengthDays(input);
  const mostConstrainedFirst = input.actions
    .map((action) => ({ action, definition: getAction(action.actionKey) }))
    .sort(
      ({ definition: a }, { definition: b }) =>
        Number(b.isStrengthWork) - Number(a.isStrengthWork) || b.daysPerWeek - a.daysPerWeek,
    );

  const schedules: ActionSchedule[] = [];
  for (const { action, definition } of mostConstrainedFirst) {
    const hasRestDays = (days: WeekdayIndex[]): boolean =>
      !days.some((day) => hasAdjacentDay(day, [...strengthDays, ...days]));
    const [weekdays = action.loggedWeekdays] = listCandidateDaySets(action, input)
      .filter((days) => !definition.isStrengthWork || hasRestDays(days))
      .map((days) => [...action.loggedWeekdays, ...days].sort((a, b) => a - b))
      .sort(
        (a, b) =>
          b.length - a.length || getScheduleCost(a, schedules) - getScheduleCost(b, schedules),
      );
    if (definition.isStrengthWork) strengthDays.push(...weekdays);
    schedules.push({ action, definition, weekdays });
  }
  return schedules.sort((a, b) => a.action.rank - b.action.rank);
}

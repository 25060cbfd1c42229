import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { sum } from 'simple-statistics';

import { DOCTOR_ACTION_KEY } from '@/lib/content/actions/action-definition';
import { getActionDomain } from '@/lib/content/actions/action-library';
import { type Domain, DOMAINS } from '@/lib/content/taxonomy';
import { listLoggedDates } from '@/lib/domain/actions/action-log';
import {
  addLocalDays,
  type BoundedDateRange,
  isDateInRange,
  type LocalDate,
  parseLocalDate,
  toLocalDate,
} from '@/lib/domain/calendar';
import { getCheckInDate } from '@/lib/domain/check-in';
import type { WeeklyAction } from '@/lib/domain/entities';
import type { UserRecords } from '@/lib/domain/user-records';

/** The domain of a logged action, or "measurement" for a check-in or an ability check. */
export type EffortCategory = Domain | 'measurement';

export interface EffortDay {
  date: LocalDate;
  /** Empty when the user recorded nothing on `date`. */
  categories: EffortCategory[];
}

/** The logged or completed actions of one domain. */
export interface DomainEffort {
  domain: Domain;
  actionKeys: string[];
  loggedDates: LocalDate[];
  completedActionCount: number;
}

/** What the user did in a date range. */
export interface Effort {
  /** Every date of the range, ascending. */
  days: EffortDay[];
  /** The number of `days` with a category. */
  recordedDayCount: number;
  /** By descending number of logged dates. */
  domains: DomainEffort[];
  completedActionCount: number;
  checkInCount: number;
  checkCount: number;
}

export type EffortRecords = Pick<UserRecords, 'weeklyActions' | 'checkIns' | 'checkResults'>;

/** A week can span two months, so a completion counts on its last logged date. */
function getCompletionDate(action: WeeklyAction): LocalDate {
  return listLoggedDates(action).at(-1) ?? action.weekStart;
}

function summarizeDomains(
  weeklyActions: readonly WeeklyAction[],
  range: BoundedDateRange,
): DomainEffort[] {
  const weekStartRange = { start: addLocalDays(range.start, -6), end: range.end };
  const startedActions = weeklyActions
    .filter(({ weekStart }) => isDateInRange(weekStart, weekStartRange))
    .filter(({ actionKey }) => actionKey !== DOCTOR_ACTION_KEY)
    .map((action) => ({
      actionKey: action.actionKey,
      loggedDates: listLoggedDates(action).filter((date) => isDateInRange(date, range)),
      isCompleted: action.state === 'done' && isDateInRange(getCompletionDate(action), range),
    }))
    .filter(({ loggedDates, isCompleted }) => loggedDates.length > 0 || isCompleted);

  return DOMAINS.flatMap((domain) => {
    const actions = startedActions.filter(({ actionKey }) => getActionDomain(actionKey) === domain);
    if (actions.length === 0) return [];
    return {
      domain,
      actionKeys: [...new Set(actions.map(({ actionKey }) => actionKey))],
      loggedDates: [...new Set(actions.flatMap(({ loggedDates }) => loggedDates))],
      completedActionCount: actions.filter(({ isCompleted }) => isCompleted).length,
    };
  }).sort((a, b) => b.loggedDates.length - a.loggedDates.length);
}

export function summarizeEffort(records: EffortRecords, range: BoundedDateRange): Effort {
  const domains = summarizeDomains(records.weeklyActions, range);
  const checkInDates = records.checkIns
    .map(getCheckInDate)
    .filter((date) => isDateInRange(date, range));
  const checkDates = records.checkResults
    .filter(({ unable }) => !unable)
    .map(({ takenAt }) => toLocalDate(takenAt))
    .filter((date) => isDateInRange(date, range));

  function listCategories(date: LocalDate): EffortCategory[] {
    const loggedDomains = domains
      .filter(({ loggedDates }) => loggedDates.includes(date))
      .map(({ domain }) => domain);
    const hasMeasurement = checkInDates.includes(date) || checkDates.includes(date);
    return hasMeasurement ? [...loggedDomains, 'measurement'] : loggedDomains;
  }

  const days = eachDayOfInterval({
    start: parseLocalDate(range.start),
    end: parseLocalDate(addLocalDays(range.end, -1)),
  })
    .map(toLocalDate)
    .map((date) => ({ date, categories: listCategories(date) }));

  return {
    days,
    recordedDayCount: days.filter(({ categories }) => categories.length > 0).length,
    domains,
    completedActionCount: sum(domains.map(({ completedActionCount }) => completedActionCount)),
    checkInCount: checkInDates.length,
    checkCount: checkDates.length,
  };
}

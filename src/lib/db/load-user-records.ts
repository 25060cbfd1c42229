import { CHECK_TYPES } from '@/lib/content/taxonomy';
import { addLocalDays, type DateRange, type LocalDate } from '@/lib/domain/calendar';
import { RECORD_WINDOW_DAYS, type UserRecords } from '@/lib/domain/user-records';

import type { Database } from './database';
import { listCheckIns } from './repositories/check-ins';
import { listCheckResults, listLatestCheckResults } from './repositories/check-results';
import { listHealthValues } from './repositories/health-samples';
import { listSafetyPauses } from './repositories/safety-pauses';
import { listWeeklyActions } from './repositories/weekly-actions';

/** Adds to `setup` the recent rows that the rules need on `today`. */
export function loadUserRecords(
  database: Database,
  setup: Pick<UserRecords, 'profile' | 'settings' | 'goals'>,
  today: LocalDate,
): UserRecords {
  const getWindow = (dayCount: number): DateRange => ({ start: addLocalDays(today, -dayCount) });
  const latestResults = CHECK_TYPES.flatMap((type) => listLatestCheckResults(database, type, 1));
  return {
    ...setup,
    checkResults: listCheckResults(database, getWindow(RECORD_WINDOW_DAYS.checkResults)),
    latestCheckResults: Object.fromEntries(latestResults.map((result) => [result.type, result])),
    checkIns: listCheckIns(database, getWindow(RECORD_WINDOW_DAYS.checkIns)),
    healthValues: listHealthValues(database, getWindow(RECORD_WINDOW_DAYS.healthValues)),
    safetyPauses: listSafetyPauses(database),
    weeklyActions: listWeeklyActions(database, getWindow(RECORD_WINDOW_DAYS.weeklyActions)),
  };
}

import { CHECK_TYPES } from '@/lib/content/taxonomy';
import { getWeekStart, parseLocalDate } from '@/lib/domain/calendar';
import type { CheckResult } from '@/lib/domain/entities';
import type { PeriodRecords } from '@/lib/domain/reports/period-report';
import { getPreviousPeriod, type ReportPeriod } from '@/lib/domain/reports/report-period';

import type { Database } from './database';
import { listCheckIns } from './repositories/check-ins';
import { listLatestCheckResults } from './repositories/check-results';
import { listDomainScores } from './repositories/domain-scores';
import { listHealthValues } from './repositories/health-samples';
import { listSafetyPauses } from './repositories/safety-pauses';
import { listWeeklyActions } from './repositories/weekly-actions';

/** Loads every result, oldest first within each type, because the previous result has no age limit. */
export function loadCheckHistory(database: Database): CheckResult[] {
  return CHECK_TYPES.flatMap((type) => listLatestCheckResults(database, type).reverse());
}

export function loadPeriodRecords(database: Database, period: ReportPeriod): PeriodRecords {
  const firstWeekStart = getWeekStart(parseLocalDate(getPreviousPeriod(period).start));
  const range = { start: firstWeekStart, end: period.end };
  return {
    checkResults: loadCheckHistory(database),
    checkIns: listCheckIns(database, range),
    domainScores: listDomainScores(database, range),
    healthValues: listHealthValues(database, range),
    safetyPauses: listSafetyPauses(database),
    weeklyActions: listWeeklyActions(database, range),
  };
}

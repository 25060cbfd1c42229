import { unparse } from 'papaparse';

import type { AllRows, TableName } from '@/lib/db/all-rows';
import { toLocalDate } from '@/lib/domain/calendar';
import type { UserProfile } from '@/lib/domain/entities';
import { getGoalTitle } from '@/lib/domain/goals/goal-rules';

import {
  convertCheckIn,
  convertCheckResult,
  convertCoachMessage,
  convertDomainScore,
  convertGoal,
  convertHealthSample,
  convertProfile,
  convertSafetyPause,
  convertSettings,
  convertTrajectoryCell,
  convertWeeklyAction,
  type CsvRow,
} from './csv-rows';
import { CSV_COLUMNS } from './export-format';
import { TABLE_LABELS } from './table-labels';

/** Without it, Excel decodes the file in the system's legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Papa Parse's default pattern misses a formula that contains a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r\n]/;

function convertTables(rows: AllRows, profile: UserProfile): Record<TableName, CsvRow[]> {
  const goalTitles = new Map(
    rows.goals.map((goal) => [goal.id, getGoalTitle(goal, profile.units)]),
  );
  const getTitle = (goalId: string): string => goalTitles.get(goalId) ?? goalId;
  return {
    userProfiles: convertProfile(profile),
    settings: rows.settings.flatMap(convertSettings),
    goals: rows.goals.map((goal) => convertGoal(goal, getTitle(goal.id))),
    trajectoryCells: rows.trajectoryCells.map((cell) =>
      convertTrajectoryCell(cell, getTitle(cell.goalId)),
    ),
    safetyPauses: rows.safetyPauses.map(convertSafetyPause),
    checkResults: rows.checkResults.flatMap(convertCheckResult),
    checkIns: rows.checkIns.flatMap(convertCheckIn),
    weeklyActions: rows.weeklyActions.map((action) =>
      convertWeeklyAction(action, getTitle(action.goalId)),
    ),
    coachMessages: rows.coachMessages.map(convertCoachMessage),
    domainScores: rows.domainScores.map(convertDomainScore),
    healthSamples: rows.healthSamples.map(convertHealthSample),
  };
}

function formatRow(category: string, { recordedAt, ...row }: CsvRow): object {
  if (recordedAt === undefined) return { ...row, category };
  return {
    ...row,
    category,
    date: row.date ?? toLocalDate(recordedAt),
    recordedAt: new Date(recordedAt).toISOString(),
  };
}

/** Returns all tables as one sheet with a line for each value, so that it can be filtered. */
export function createCsvExport(rows: AllRows, profile: UserProfile): string {
  const tables = Object.entries(convertTables(rows, profile)) as [TableName, CsvRow[]][];
  const records = tables.flatMap(([name, csvRows]) =>
    csvRows.map((row) => formatRow(TABLE_LABELS[name], row)),
  );
  return (
    BYTE_ORDER_MARK +
    unparse(records, { columns: [...CSV_COLUMNS], escapeFormulae: FORMULA_PATTERN })
  );
}

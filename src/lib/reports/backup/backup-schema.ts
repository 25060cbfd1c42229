import * as z from 'zod/mini';

import type { AllRows } from '@/lib/db/all-rows';
import type { Goal } from '@/lib/domain/entities';
import { MAX_GOAL_COUNT } from '@/lib/domain/goals/goal-rules';
import { isValidNumber } from '@/lib/domain/number-input';
import { getBirthYearRule } from '@/lib/domain/profile-form';

import { type Backup, BACKUP_FORMAT, BACKUP_VERSION } from './backup-file';
import {
  checkInSchema,
  checkResultSchema,
  coachMessageSchema,
  domainScoreSchema,
  goalSchema,
  hasNoDuplicates,
  healthSampleSchema,
  profileSchema,
  safetyPauseSchema,
  settingsSchema,
  trajectoryCellSchema,
  weeklyActionSchema,
} from './row-schemas';

/** Each of `uniqueKeys` lists the columns of one primary key or UNIQUE constraint. */
function createTableSchema<Row>(
  rowSchema: z.ZodMiniType<Row>,
  ...uniqueKeys: (keyof Row)[][]
): z.ZodMiniType<Row[]> {
  const isUnique = (rows: Row[], columns: (keyof Row)[]): boolean =>
    hasNoDuplicates(rows.map((row) => JSON.stringify(columns.map((column) => row[column]))));
  return z
    .array(rowSchema)
    .check(z.refine((rows) => uniqueKeys.every((columns) => isUnique(rows, columns))));
}

function hasValidActiveGoalCount(goals: Goal[]): boolean {
  const activeGoalCount = goals.filter(({ archived }) => !archived).length;
  return activeGoalCount >= 1 && activeGoalCount <= MAX_GOAL_COUNT;
}

function createGoalReferenceCheck(
  tableName: 'trajectoryCells' | 'weeklyActions',
): z.core.$ZodCheck<AllRows> {
  return z.refine<AllRows>(
    (tables) => {
      const goalIds = new Set(tables.goals.map(({ id }) => id));
      return tables[tableName].every(({ goalId }) => goalIds.has(goalId));
    },
    { path: [tableName] },
  );
}

function hasValidBirthYear({ createdAt, tables }: Backup): boolean {
  const rule = getBirthYearRule(new Date(createdAt));
  return tables.userProfiles.every(({ birthYear }) => isValidNumber(birthYear, rule));
}

/** The type annotation makes a new table or column a compile error until it is validated here. */
export const backupSchema: z.ZodMiniType<Backup> = z
  .object({
    format: z.literal(BACKUP_FORMAT),
    version: z.literal(BACKUP_VERSION),
    createdAt: z.iso.datetime({ offset: true }),
    tables: z
      .object({
        userProfiles: z.array(profileSchema).check(z.length(1)),
        settings: z.array(settingsSchema).check(z.length(1)),
        goals: createTableSchema(goalSchema, ['id']).check(z.refine(hasValidActiveGoalCount)),
        checkResults: createTableSchema(checkResultSchema, ['id']),
        checkIns: createTableSchema(checkInSchema, ['id'], ['weekStart']),
        healthSamples: createTableSchema(healthSampleSchema, ['id']),
        domainScores: createTableSchema(domainScoreSchema, ['id']),
        trajectoryCells: createTableSchema(trajectoryCellSchema, ['goalId', 'decadeStartAge']),
        weeklyActions: createTableSchema(weeklyActionSchema, ['id'], ['weekStart', 'actionKey']),
        safetyPauses: createTableSchema(safetyPauseSchema, ['id']),
        coachMessages: createTableSchema(coachMessageSchema, ['id']),
      })
      .check(
        createGoalReferenceCheck('trajectoryCells'),
        createGoalReferenceCheck('weeklyActions'),
      ),
  })
  .check(z.refine(hasValidBirthYear, { path: ['tables', 'userProfiles'] }));

import { getAction } from '@/lib/content/actions/action-library';
import { CHECK_IN_METRICS } from '@/lib/content/taxonomy';
import type { AllRows } from '@/lib/db/all-rows';
import { listLoggedDates } from '@/lib/domain/actions/action-log';
import { createRecord } from '@/lib/domain/collections';
import type { UserProfile } from '@/lib/domain/entities';
import { getGoalTitle } from '@/lib/domain/goals/goal-rules';

import { EXPORT_FORMAT, EXPORT_VERSION, METRIC_UNITS, SCORE_UNIT } from './export-format';

/** The units of the fields that have the same one in every record. */
const FIELD_UNITS = {
  heightCm: 'cm',
  weightKg: 'kg',
  targetAge: 'years',
  decadeStartAge: 'years',
  score: SCORE_UNIT,
  ...createRecord(CHECK_IN_METRICS, (metric) => METRIC_UNITS[metric]),
};

/** A `JSON.stringify` replacer. The name of every timestamp field ends in "At". */
function replaceTimestamp(key: string, value: unknown): unknown {
  return typeof value === 'number' && key.endsWith('At') ? new Date(value).toISOString() : value;
}

export function createJsonExport(rows: AllRows, profile: UserProfile, now: Date): string {
  const content = {
    format: EXPORT_FORMAT,
    version: EXPORT_VERSION,
    exportedAt: now.getTime(),
    fieldUnits: FIELD_UNITS,
    profile,
    settings: rows.settings[0],
    goals: rows.goals.map((goal) => ({ ...goal, title: getGoalTitle(goal, profile.units) })),
    checkResults: rows.checkResults.map((result) => ({
      ...result,
      ...(result.unable && { value: null, stagesPassed: null }),
      unit: METRIC_UNITS[result.type],
    })),
    checkIns: rows.checkIns,
    healthSamples: rows.healthSamples.map((sample) => ({
      ...sample,
      unit: METRIC_UNITS[sample.metric],
    })),
    domainScores: rows.domainScores,
    trajectoryCells: rows.trajectoryCells,
    weeklyActions: rows.weeklyActions.map(({ loggedWeekdays, ...action }) => ({
      ...action,
      title: getAction(action.actionKey).title,
      loggedDates: listLoggedDates({ ...action, loggedWeekdays }),
    })),
    safetyPauses: rows.safetyPauses,
    coachMessages: rows.coachMessages,
  };
  return JSON.stringify(content, replaceTimestamp, 2);
}

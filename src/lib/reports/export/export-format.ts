import type { NormMetric } from '@/lib/content/taxonomy';
import type { LocalDate } from '@/lib/domain/calendar';

export const EXPORT_FORMAT = 'spryway-export';
export const EXPORT_VERSION = 1;

export const EXPORT_TYPES = ['csv', 'json'] as const;
export type ExportType = (typeof EXPORT_TYPES)[number];

export const CSV_COLUMNS = [
  'category',
  'date',
  'item',
  'value',
  'unit',
  'details',
  'weekStart',
  'recordedAt',
] as const;

/** The stored unit of each metric. A spreadsheet would read "1-5" as a date, so ranges use "to". */
export const METRIC_UNITS: Record<NormMetric, string> = {
  chairStand: 'stands in 30 seconds',
  balance4: 'stages passed',
  singleLeg: 'seconds',
  grip: 'kg',
  activityDays: 'days per week',
  strengthSessions: 'sessions per week',
  sleepQuality: 'rating from 1 to 5',
  social: 'rating from 1 to 5',
  mood: 'rating from 1 to 5',
  steps: 'steps',
  walkSpeed: 'm/s',
  sleepMin: 'minutes',
  restingHr: 'bpm',
  flights: 'flights',
};

export const SCORE_UNIT = 'score from 0 to 100';

export function getExportFileName(type: ExportType, today: LocalDate): string {
  return `Spryway-export-${today}.${type}`;
}

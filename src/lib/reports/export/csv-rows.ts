import { getAction } from '@/lib/content/actions/action-library';
import { SAFETY_QUESTIONS } from '@/lib/content/check-in-questions';
import {
  LIMITATION_LABELS,
  METRIC_LABELS,
  SAFETY_TRIGGER_LABELS,
  STATUS_LABELS,
} from '@/lib/content/labels';
import { getSource } from '@/lib/content/sources';
import { CHECK_IN_METRICS, SAFETY_TRIGGERS } from '@/lib/content/taxonomy';
import type { TableRow } from '@/lib/db/all-rows';
import { listLoggedDates } from '@/lib/domain/actions/action-log';
import { type LocalDate, type Timestamp, WEEKDAY_NAMES } from '@/lib/domain/calendar';
import type {
  CheckIn,
  CheckResult,
  CoachMessage,
  DeclineReason,
  DomainScore,
  Goal,
  HealthSample,
  PauseClearReason,
  ReminderSchedule,
  SafetyPause,
  Settings,
  UserProfile,
  WeeklyAction,
} from '@/lib/domain/entities';
import { capitalizeText, formatList } from '@/lib/domain/format';

import { METRIC_UNITS, SCORE_UNIT } from './export-format';

/** One line of the CSV file, without its category. */
export interface CsvRow {
  /** Defaults to the local date of `recordedAt`. */
  date?: LocalDate;
  item: string;
  value: string | number | null;
  unit?: string;
  details?: string;
  weekStart?: LocalDate;
  recordedAt?: Timestamp;
}

const DECLINE_REASON_DETAILS: Record<DeclineReason, string> = {
  tooHard: 'too hard',
  tooEasy: 'too easy',
  pain: 'it hurt',
  noTime: 'no time',
  notInterested: 'not interested',
};

const CLEAR_REASON_VALUES: Record<PauseClearReason, string> = {
  spokeToDoctor: 'Spoke to a doctor',
  feelWell: 'Felt well again',
  mistake: 'Reported by mistake',
};

function joinDetails(...parts: (string | false | null)[]): string {
  return parts.filter(Boolean).join('; ');
}

function formatBoolean(value: boolean): string {
  return value ? 'Yes' : 'No';
}

function formatReminder({ weekday, hour, minute }: ReminderSchedule): string {
  return `${WEEKDAY_NAMES[weekday]} at ${hour}:${String(minute).padStart(2, '0')}`;
}

export function convertProfile(profile: UserProfile): CsvRow[] {
  return [
    { item: 'Birth year', value: profile.birthYear, recordedAt: profile.createdAt },
    { item: 'Sex', value: profile.sex },
    { item: 'Height', value: profile.heightCm, unit: 'cm' },
    { item: 'Weight', value: profile.weightKg, unit: 'kg' },
    { item: 'Units shown in the app', value: profile.units },
  ];
}

export function convertSettings(settings: Settings): CsvRow[] {
  const { limitations, reminder, planWeekdays } = settings;
  const limitationLabels = limitations?.map((limitation) => LIMITATION_LABELS[limitation]);
  return [
    {
      item: 'Aches and aids',
      value: limitationLabels ? formatList(limitationLabels) || 'None' : null,
    },
    { item: 'Check-in reminder', value: reminder ? formatReminder(reminder) : 'Off' },
    { item: 'Plan days', value: formatList(planWeekdays.map((weekday) => WEEKDAY_NAMES[weekday])) },
    { item: 'Health data', value: capitalizeText(settings.healthConnection) },
    { item: 'Spoken cues', value: formatBoolean(settings.spokenCuesEnabled) },
    { item: 'Colors', value: capitalizeText(settings.paletteKey) },
  ];
}

export function convertGoal(goal: Goal, title: string): CsvRow {
  return {
    item: title,
    value: goal.targetAge,
    unit: 'target age in years',
    details: joinDetails(
      goal.archived ? 'Archived' : 'Active',
      `depends on ${formatList(goal.linkedDomains)}`,
    ),
    recordedAt: goal.createdAt,
  };
}

export function convertCheckResult(result: CheckResult): CsvRow[] {
  const { type, value, valueRight } = result;
  const row = { item: METRIC_LABELS[type], unit: METRIC_UNITS[type], recordedAt: result.takenAt };
  if (result.unable) return [{ ...row, value: null, details: 'Could not do this safely' }];
  if (valueRight === null) return [{ ...row, value }];
  return [
    { ...row, value, details: 'Left leg' },
    { ...row, value: valueRight, details: 'Right leg' },
  ];
}

export function convertCheckIn(checkIn: CheckIn): CsvRow[] {
  const dates = { weekStart: checkIn.weekStart, recordedAt: checkIn.submittedAt };
  return [
    ...CHECK_IN_METRICS.map((metric) => ({
      ...dates,
      item: METRIC_LABELS[metric],
      value: checkIn[metric],
      unit: METRIC_UNITS[metric],
    })),
    ...SAFETY_TRIGGERS.map((trigger) => ({
      ...dates,
      item: SAFETY_QUESTIONS[trigger],
      value: formatBoolean(checkIn[trigger]),
    })),
  ];
}

export function convertHealthSample({ metric, dayDate, value, importedAt }: HealthSample): CsvRow {
  return {
    date: dayDate,
    item: METRIC_LABELS[metric],
    value,
    unit: METRIC_UNITS[metric],
    recordedAt: importedAt,
  };
}

export function convertDomainScore(row: DomainScore): CsvRow {
  return {
    item: capitalizeText(row.domain),
    value: row.score,
    unit: SCORE_UNIT,
    details: row.kind === 'ability' ? 'Ability' : 'Index area',
    weekStart: row.weekStart,
    recordedAt: row.computedAt,
  };
}

export function convertTrajectoryCell(
  cell: TableRow<'trajectoryCells'>,
  goalTitle: string,
): CsvRow {
  return {
    item: goalTitle,
    value: STATUS_LABELS[cell.status],
    details: joinDetails(
      `Estimate for age ${cell.decadeStartAge}`,
      `main reason: ${cell.reasonKey}`,
    ),
    recordedAt: cell.computedAt,
  };
}

export function convertWeeklyAction(action: WeeklyAction, goalTitle: string): CsvRow {
  const { weekStart, declineReason } = action;
  const loggedDates = listLoggedDates(action);
  return {
    date: weekStart,
    item: getAction(action.actionKey).title,
    value: loggedDates.length,
    unit: 'days logged',
    details: joinDetails(
      capitalizeText(action.state),
      declineReason && DECLINE_REASON_DETAILS[declineReason],
      `rank ${action.rank}`,
      loggedDates.length > 0 && `logged on ${formatList(loggedDates)}`,
      `goal: ${goalTitle}`,
    ),
    weekStart,
  };
}

export function convertSafetyPause(pause: SafetyPause): CsvRow {
  const { clearReason, clearedAt } = pause;
  return {
    date: pause.reportedDate,
    item: capitalizeText(SAFETY_TRIGGER_LABELS[pause.trigger]),
    value: clearReason ? CLEAR_REASON_VALUES[clearReason] : 'Exercise is paused',
    details: clearedAt === null ? undefined : `Pause ended ${new Date(clearedAt).toISOString()}`,
    recordedAt: pause.startedAt,
  };
}

export function convertCoachMessage(message: CoachMessage): CsvRow {
  return {
    item: message.role === 'user' ? 'You' : 'Coach',
    value: message.text,
    details: message.sourceKey ? `Source: ${getSource(message.sourceKey).shortName}` : undefined,
    weekStart: message.weekStart,
    recordedAt: message.createdAt,
  };
}

import { subDays } from 'date-fns/subDays';

import type { HealthMetric } from '@/lib/content/taxonomy';
import { getWeekStart, toLocalDate } from '@/lib/domain/calendar';
import { DEFAULT_SETTINGS } from '@/lib/domain/default-settings';
import type {
  CheckIn,
  CheckInAnswers,
  CheckResult,
  DailyHealthValue,
  Goal,
  SafetyPause,
  Settings,
  UserProfile,
  WeeklyAction,
} from '@/lib/domain/entities';
import type { DoctorSummary } from '@/lib/domain/reports/doctor-summary-model';
import type { UserRecords } from '@/lib/domain/user-records';

/** The default time of every test: a Thursday morning in the week of 2027-01-11. */
export const NOW = new Date('2027-01-14T09:00:00');

let idCount = 0;

function createId(prefix: string) {
  idCount += 1;
  return `${prefix}-${idCount}`;
}

export function getDateDaysAgo(dayCount: number) {
  return subDays(NOW, dayCount);
}

export function getTimeDaysAgo(dayCount: number) {
  return getDateDaysAgo(dayCount).getTime();
}

/** A woman who is 72 at `NOW`. */
export function buildProfile(overrides: Partial<UserProfile> = {}): UserProfile {
  return {
    id: 'profile',
    birthYear: 1955,
    sex: 'female',
    heightCm: null,
    weightKg: null,
    units: 'imperial',
    disclaimerAcceptedAt: NOW.getTime(),
    createdAt: NOW.getTime(),
    ...overrides,
  };
}

/** The settings of a user who has just completed setup. */
export function buildSettings(overrides: Partial<Settings> = {}): Settings {
  return {
    ...DEFAULT_SETTINGS,
    disclaimerAcceptedAt: NOW.getTime(),
    setupCompletedAt: NOW.getTime(),
    ...overrides,
  };
}

export function buildGoal(overrides: Partial<Goal> = {}): Goal {
  return {
    id: createId('goal'),
    presetKey: 'floor',
    customTitle: null,
    targetAge: 85,
    linkedDomains: ['strength', 'balance'],
    order: 0,
    createdAt: NOW.getTime(),
    archived: false,
    ...overrides,
  };
}

export function buildCheckResult(overrides: Partial<CheckResult> = {}): CheckResult {
  const { type = 'chairStand', value = type === 'balance4' ? 4 : 12 } = overrides;
  return {
    id: createId('check'),
    type,
    value,
    valueRight: type === 'singleLeg' ? value : null,
    stagesPassed: type === 'balance4' ? value : null,
    unable: false,
    takenAt: NOW.getTime(),
    ...overrides,
  };
}

export function buildCheckInAnswers(overrides: Partial<CheckInAnswers> = {}): CheckInAnswers {
  return {
    activityDays: 3,
    strengthSessions: 1,
    sleepQuality: 4,
    social: 4,
    mood: 4,
    fall: false,
    chestPain: false,
    fainting: false,
    suddenChange: false,
    ...overrides,
  };
}

export function buildCheckIn(overrides: Partial<CheckIn> = {}): CheckIn {
  const { submittedAt = NOW.getTime() } = overrides;
  return {
    id: createId('check-in'),
    weekStart: getWeekStart(new Date(submittedAt)),
    submittedAt,
    ...buildCheckInAnswers(),
    ...overrides,
  };
}

/** One value a day for the `dayCount` complete days before `NOW`, oldest first. */
export function buildHealthValues(
  metric: HealthMetric,
  value: number,
  dayCount = 28,
): DailyHealthValue[] {
  return Array.from({ length: dayCount }, (_, index) => ({
    metric,
    value,
    dayDate: toLocalDate(getDateDaysAgo(dayCount - index)),
  }));
}

export function buildSafetyPause(overrides: Partial<SafetyPause> = {}): SafetyPause {
  const { startedAt = NOW.getTime() } = overrides;
  return {
    id: createId('pause'),
    startedAt,
    reportedDate: toLocalDate(startedAt),
    trigger: 'fall',
    clearedAt: null,
    clearReason: null,
    ...overrides,
  };
}

export function buildWeeklyAction(
  overrides: Partial<WeeklyAction> & Pick<WeeklyAction, 'actionKey'>,
): WeeklyAction {
  return {
    id: createId('action'),
    weekStart: getWeekStart(NOW),
    rank: 1,
    goalId: 'goal',
    state: 'suggested',
    declineReason: null,
    loggedWeekdays: [],
    isUserSelected: false,
    ...overrides,
  };
}

/** A user with one goal, whose id is "goal", and no results. */
export function buildRecords(overrides: Partial<UserRecords> = {}): UserRecords {
  const { checkResults = [] } = overrides;
  return {
    profile: buildProfile(),
    settings: buildSettings(),
    goals: [buildGoal({ id: 'goal' })],
    checkResults,
    latestCheckResults: Object.fromEntries(checkResults.map((result) => [result.type, result])),
    checkIns: [],
    healthValues: [],
    safetyPauses: [],
    weeklyActions: [],
    ...overrides,
  };
}

export const DOCTOR_SUMMARY: DoctorSummary = {
  title: 'Health summary',
  subtitle: 'Age 72',
  sections: [],
  citations: [],
  disclaimer: 'General wellness',
};

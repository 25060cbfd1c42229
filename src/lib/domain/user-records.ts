import type {
  CheckIn,
  CheckResult,
  DailyHealthValue,
  Goal,
  SafetyPause,
  Settings,
  UserProfile,
  WeeklyAction,
} from './entities';

/** How many days of each table the rules need. Scored inputs include the 28-day trend lookback. */
export const RECORD_WINDOW_DAYS = {
  checkResults: 180 + 28,
  checkIns: 13 * 7 + 28,
  healthValues: 14 + 56,
  weeklyActions: 53 * 7,
} as const;

/**
 * The input of every rule: the user's rows within `RECORD_WINDOW_DAYS`, oldest first, so its size
 * does not grow with history. After the clock is set backward it can hold rows dated in the future.
 */
export interface UserRecords {
  profile: UserProfile;
  settings: Settings;
  /** Active goals, in the user's order. */
  goals: Goal[];
  checkResults: CheckResult[];
  /** The latest result of each check type, however old. */
  latestCheckResults: Partial<Record<CheckResult['type'], CheckResult>>;
  checkIns: CheckIn[];
  healthValues: DailyHealthValue[];
  /** Every event, however old, except those marked as a mistake. */
  safetyPauses: SafetyPause[];
  weeklyActions: WeeklyAction[];
}

import { getWeekStart, type LocalDate } from './calendar';
import type { WeeklyAction } from './entities';
import { type Eligibility, getEligibility } from './safety/eligibility';
import { getSafetyStatus, type SafetyStatus } from './safety/safety-status';
import { evaluateUser } from './scoring/evaluate-user';
import type { Evaluation } from './scoring/evaluation';
import type { UserRecords } from './user-records';

/** The user's records with everything that the rules derive from them. */
export interface UserStatus {
  weekStart: LocalDate;
  records: UserRecords;
  evaluation: Evaluation;
  safety: SafetyStatus;
  eligibility: Eligibility;
}

export function getUserStatus(records: UserRecords, now: Date): UserStatus {
  const evaluation = evaluateUser(records, now);
  const safety = getSafetyStatus(records, now);
  const eligibility = getEligibility(records, evaluation, safety);
  return { weekStart: getWeekStart(now), records, evaluation, safety, eligibility };
}

export interface UserState extends UserStatus {
  /** The actions that the user sees this week, by rank. */
  actions: WeeklyAction[];
}

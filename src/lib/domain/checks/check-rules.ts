import { CHECK_TYPES, type CheckType } from '@/lib/content/taxonomy';
import { countDaysSince } from '@/lib/domain/calendar';
import type { CheckResult } from '@/lib/domain/entities';
import { roundToDecimals } from '@/lib/domain/format';
import type { NumberRule } from '@/lib/domain/number-input';
import { getCheckRestriction } from '@/lib/domain/safety/eligibility';
import type { UserStatus } from '@/lib/domain/user-status';

export const RETEST_INTERVAL_DAYS = 28;

/** The valid values of each check, in stored units. */
export const CHECK_VALUE_RULES: Record<CheckType, NumberRule> = {
  chairStand: { min: 0, max: 40, isInteger: true },
  balance4: { min: 0, max: 4, isInteger: true },
  singleLeg: { min: 0, max: 60, isInteger: false, unit: 'seconds' },
  grip: { min: 1, max: 90, isInteger: false, unit: 'kg' },
};

/** The smallest difference, in stored units, that exceeds the check's measurement error. */
export const MIN_REAL_CHANGE: Record<CheckType, number> = {
  chairStand: 3,
  balance4: 1,
  singleLeg: 23,
  grip: 6,
};

export interface CheckChange {
  direction: 'improved' | 'declined' | 'unchanged';
  /** The later value minus the earlier one, in stored units. */
  difference: number;
}

/** Judges the change between two scored results of one type against measurement error. */
export function compareCheckResults(previous: CheckResult, current: CheckResult): CheckChange {
  const difference = roundToDecimals(getCheckValue(current) - getCheckValue(previous), 2);
  if (Math.abs(difference) < MIN_REAL_CHANGE[current.type])
    return { direction: 'unchanged', difference };
  return { direction: difference > 0 ? 'improved' : 'declined', difference };
}

/** Lists the open checks whose latest result is due for a retest. An "unable" result is never due. */
export function listDueChecks(
  { records, safety }: Pick<UserStatus, 'records' | 'safety'>,
  now: Date,
): CheckType[] {
  return CHECK_TYPES.filter((type) => {
    const result = records.latestCheckResults[type];
    return (
      result !== undefined &&
      !result.unable &&
      countDaysSince(result.takenAt, now) >= RETEST_INTERVAL_DAYS &&
      getCheckRestriction(type, records, safety) === null
    );
  });
}

/** Returns the scored value of `result`: for singleLeg, the better leg. */
export function getCheckValue(result: Pick<CheckResult, 'value' | 'valueRight'>): number {
  return Math.max(result.value, result.valueRight ?? 0);
}

import { addLocalDays, countDaysSince, type LocalDate, parseLocalDate } from './calendar';
import type { CheckIn } from './entities';
import { clampNumber } from './scoring/statistics';
import type { UserStatus } from './user-status';

export function findCurrentCheckIn({
  records,
  weekStart,
}: Pick<UserStatus, 'records' | 'weekStart'>): CheckIn | undefined {
  return records.checkIns.find((checkIn) => checkIn.weekStart === weekStart);
}

/** The first check-in is a step of the open assessment, so it is not due by itself. */
export function isCheckInDue(user: UserStatus): boolean {
  const { settings, checkIns } = user.records;
  const isPartOfAssessment = settings.assessmentCompletedAt === null && checkIns.length === 0;
  return !isPartOfAssessment && !findCurrentCheckIn(user);
}

/** Returns the submission date, clamped to the stored week in case the time zone has changed. */
export function getCheckInDate({ weekStart, submittedAt }: CheckIn): LocalDate {
  const dayOffset = countDaysSince(parseLocalDate(weekStart), new Date(submittedAt));
  return addLocalDays(weekStart, clampNumber(dayOffset, 0, 6));
}

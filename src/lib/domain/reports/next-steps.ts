import type { CheckType } from '@/lib/content/taxonomy';
import { type LocalDate, parseLocalDate } from '@/lib/domain/calendar';
import { findCurrentCheckIn } from '@/lib/domain/check-in';
import { getAssessmentStepState } from '@/lib/domain/checks/assessment';
import { listDueChecks } from '@/lib/domain/checks/check-rules';
import type { WeeklyAction } from '@/lib/domain/entities';
import type { UserStatus } from '@/lib/domain/user-status';

const ASSESSMENT_CHECK_TYPES = ['chairStand', 'balance4'] as const;

/** What is open to the user today, whichever period a report shows. */
export interface NextSteps {
  actionKeys: string[];
  needsCheckIn: boolean;
  /** The checks that were never done or are due for a retest. Closed checks are omitted. */
  checkTypes: CheckType[];
}

/** `activeActions` are this week's ranked actions, which the safety rules have already filtered. */
export function getNextSteps(
  user: UserStatus,
  activeActions: readonly WeeklyAction[],
  today: LocalDate,
): NextSteps {
  return {
    actionKeys: activeActions
      .filter(({ state }) => state !== 'done')
      .map(({ actionKey }) => actionKey),
    needsCheckIn: findCurrentCheckIn(user) === undefined,
    checkTypes: [
      ...ASSESSMENT_CHECK_TYPES.filter((type) => getAssessmentStepState(type, user) === 'pending'),
      ...listDueChecks(user, parseLocalDate(today)),
    ],
  };
}

import { isExercise } from '@/lib/content/actions/action-definition';
import { getAction } from '@/lib/content/actions/action-library';
import { planWeek } from '@/lib/domain/actions/plan-week';
import type { UserRecords } from '@/lib/domain/user-records';
import { getUserStatus } from '@/lib/domain/user-status';
import {
  buildCheckResult,
  buildRecords,
  buildSafetyPause,
  buildSettings,
  buildWeeklyAction,
  getTimeDaysAgo,
  NOW,
} from '@test/builders';

import { getNextSteps } from './next-steps';

/** A user with a started exercise, a chair stand due for a retest and no balance result. */
function buildNextSteps(overrides: Partial<UserRecords> = {}) {
  const records = buildRecords({
    settings: buildSettings({ safetyAnsweredAt: NOW.getTime() }),
    checkResults: [buildCheckResult({ takenAt: getTimeDaysAgo(28) })],
    weeklyActions: [buildWeeklyAction({ actionKey: 'sit-to-stand', loggedWeekdays: [0] })],
    ...overrides,
  });
  const user = getUserStatus(records, NOW);
  const { activeActions } = planWeek(user, { actionCount: 1, shouldRerank: false }, () => 'id');
  return getNextSteps(user, activeActions, '2027-01-14');
}

describe('getNextSteps', () => {
  it('lists the unfinished action, the check-in, and the missing and due checks', () => {
    expect(buildNextSteps()).toEqual({
      actionKeys: ['sit-to-stand'],
      needsCheckIn: true,
      checkTypes: ['balance4', 'chairStand'],
    });
  });

  it('omits a finished action', () => {
    const weeklyActions = [buildWeeklyAction({ actionKey: 'sit-to-stand', state: 'done' })];
    expect(buildNextSteps({ weeklyActions }).actionKeys).toEqual([]);
  });

  it('lists no exercise during a pause', () => {
    const { actionKeys } = buildNextSteps({ safetyPauses: [buildSafetyPause()] });
    expect(actionKeys.map(getAction).filter(isExercise)).toEqual([]);
  });

  it('lists no check during a pause', () => {
    expect(buildNextSteps({ safetyPauses: [buildSafetyPause()] }).checkTypes).toEqual([]);
  });
});

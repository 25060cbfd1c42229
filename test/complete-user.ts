import { coachMessages } from '@/lib/db/schema';
import { getWeekStart } from '@/lib/domain/calendar';
import { buildDoctorSummary } from '@/lib/reports/doctor/doctor-summary';
import { declineAction, logActionToday } from '@/lib/state/commands/actions';
import { saveCheckResult } from '@/lib/state/commands/checks';
import { addGoal, removeGoal } from '@/lib/state/commands/goals';
import { saveHealthValues } from '@/lib/state/commands/health';
import { clearSafetyPause, saveSafetyAnswers } from '@/lib/state/commands/safety';
import { saveLimitations, saveSettings } from '@/lib/state/commands/settings';

import { buildCheckInAnswers, buildHealthValues, NOW } from './builders';
import { createAssessedUser, getActionKeys, getUser, type UserOptions } from './test-runtime';

/** A user with a few rows in every table, all written at `NOW`. */
export async function createCompleteUser({ isPro }: Pick<UserOptions, 'isPro'> = {}) {
  const runtime = await createAssessedUser({
    isPro,
    profile: { heightCm: 162.56, weightKg: 81.65 },
    presetKeys: ['floor', 'travel'],
    checks: { chairStand: 12, balance4: 4, grip: null },
  });
  removeGoal(runtime, getUser(runtime).records.goals[1].id);
  addGoal(runtime, {
    presetKey: null,
    customTitle: '孫と遊ぶ',
    targetAge: 80,
    linkedDomains: ['strength', 'connection'],
  });
  saveCheckResult(runtime, { type: 'singleLeg', value: 21.5, valueRight: 18 });
  saveHealthValues(runtime, [
    ...buildHealthValues('steps', 6200, 1),
    ...buildHealthValues('walkSpeed', 1.15, 1),
    ...buildHealthValues('sleepMin', 435, 1),
    ...buildHealthValues('restingHr', 64, 1),
    ...buildHealthValues('flights', 3, 1),
  ]);
  saveLimitations(runtime, ['shoulder']);
  saveSettings(runtime, { reminder: { weekday: 6, hour: 20, minute: 5 } });
  saveSafetyAnswers(runtime, buildCheckInAnswers({ fall: true }));
  clearSafetyPause(runtime, 'spokeToDoctor');
  declineAction(runtime, getActionKeys(runtime)[0], 'noTime');
  logActionToday(runtime, getActionKeys(runtime)[0], true);

  const user = getUser(runtime);
  const summary = buildDoctorSummary({
    user,
    checkHistory: user.records.checkResults,
    today: '2027-01-14',
    canSeeAllDecades: false,
    name: 'Ann',
    question: 'Can I swim?',
  });
  saveSettings(runtime, { trialDoctorSummary: { ...summary, createdAt: NOW.getTime() } });

  const message = { createdAt: NOW.getTime(), weekStart: getWeekStart(NOW) };
  runtime.database
    .insert(coachMessages)
    .values([
      {
        ...message,
        id: 'question',
        role: 'user',
        text: 'How is my balance?',
        countsTowardQuota: true,
      },
      {
        ...message,
        id: 'answer',
        role: 'coach',
        text: 'You passed 4 stages.\nKeep it up.',
        countsTowardQuota: false,
        sourceKey: 'araujo_2022',
      },
    ])
    .run();
  return runtime;
}

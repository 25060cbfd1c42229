import { listGoals, updateGoal } from '@/lib/db/repositories/goals';
import { findProfile, upsertProfile } from '@/lib/db/repositories/profile';
import { getSettings, updateSettings } from '@/lib/db/repositories/settings';
import { getAge } from '@/lib/domain/calendar';
import { getDefaultTargetAge, getTargetAgeRule } from '@/lib/domain/goals/goal-rules';
import { assertValidNumber, isValidNumber } from '@/lib/domain/number-input';
import { getBirthYearRule, type ProfileInput } from '@/lib/domain/profile-form';
import { runCommand, type Runtime } from '@/lib/state/runtime';

export function acceptDisclaimer(runtime: Runtime): void {
  runCommand(runtime, ({ transaction, now }) => {
    updateSettings(transaction, {
      disclaimerAcceptedAt: getSettings(transaction).disclaimerAcceptedAt ?? now.getTime(),
    });
  });
}

/** Creates or updates the profile. A corrected birth year resets the target ages that it invalidates. */
export function saveProfile(runtime: Runtime, input: ProfileInput): void {
  runCommand(runtime, ({ transaction, now, createId }) => {
    assertValidNumber('birthYear', input.birthYear, getBirthYearRule(now));
    const { disclaimerAcceptedAt } = getSettings(transaction);
    if (disclaimerAcceptedAt === null)
      throw new Error('disclaimerAcceptedAt must be set before saveProfile');

    const stored = findProfile(transaction);
    upsertProfile(transaction, {
      id: createId(),
      createdAt: now.getTime(),
      disclaimerAcceptedAt,
      ...stored,
      ...input,
    });
    if (stored?.birthYear === input.birthYear) return;

    const age = getAge(input.birthYear, now);
    for (const goal of listGoals(transaction, { archived: false })) {
      if (isValidNumber(goal.targetAge, getTargetAgeRule(age))) continue;
      updateGoal(transaction, goal.id, { targetAge: getDefaultTargetAge(age) });
    }
  });
}

export function completeSetup(runtime: Runtime): void {
  runCommand(runtime, ({ transaction, now }) => {
    if (listGoals(transaction, { archived: false }).length === 0)
      throw new Error('completeSetup requires an active goal');
    updateSettings(transaction, { setupCompletedAt: now.getTime() });
  });
}

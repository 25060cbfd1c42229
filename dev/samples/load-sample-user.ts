import { addDays } from 'date-fns/addDays';
import { subWeeks } from 'date-fns/subWeeks';

import { getAction } from '@/lib/content/actions/action-library';
import { CHECK_TYPES } from '@/lib/content/taxonomy';
import { addLocalDays, getWeekdayIndex, toLocalDate } from '@/lib/domain/calendar';
import { createPresetGoalInput, getDefaultTargetAge } from '@/lib/domain/goals/goal-rules';
import { logActionToday } from '@/lib/state/commands/actions';
import { saveCheckIn } from '@/lib/state/commands/check-in';
import { saveCheckResult } from '@/lib/state/commands/checks';
import { addGoal } from '@/lib/state/commands/goals';
import { saveHealthValues } from '@/lib/state/commands/health';
import { saveSafetyAnswers } from '@/lib/state/commands/safety';
import { completeAssessment, saveLimitations, saveSettings } from '@/lib/state/commands/settings';
import { acceptDisclaimer, completeSetup, saveProfile } from '@/lib/state/commands/setup';
import { getUserState, type Runtime } from '@/lib/state/runtime';
import type { FakeServices } from '@dev/fake-services';

import { generateHealthValues, getNoise } from './health-values';
import { resetInstall } from './reset-install';
import type { SampleUser } from './sample-users';

const NO_SAFETY_EVENTS = { fall: false, chestPain: false, fainting: false, suddenChange: false };
/** An action of n days a week is logged on the first n of these weekdays. */
const LOGGING_WEEKDAYS = [0, 2, 4, 5, 1, 3, 6];

function recordInputs(runtime: Runtime, sample: SampleUser, weekIndex: number): void {
  const getAnswer = (mean: number, seed: number): number =>
    Math.round(mean + getNoise(weekIndex + seed));
  if (sample.hasWatch) {
    const today = toLocalDate(runtime.services.clock.getNow());
    saveHealthValues(runtime, generateHealthValues(addLocalDays(today, -7), today));
  }
  saveCheckIn(runtime, {
    ...NO_SAFETY_EVENTS,
    activityDays: getAnswer(4, 0.1),
    strengthSessions: getAnswer(1.6, 0.3),
    sleepQuality: getAnswer(4, 0.5),
    social: getAnswer(4.3, 0.7),
    mood: getAnswer(4, 0.9),
  });
  if (weekIndex % 4 !== 0) return;

  for (const type of CHECK_TYPES) {
    const [first, latest] = sample.checkValues[type] ?? [];
    if (first === undefined || latest === undefined) continue;
    const value = Math.round(first + ((latest - first) * weekIndex) / sample.weekCount);
    saveCheckResult(runtime, {
      type,
      value,
      valueRight: type === 'singleLeg' ? value - 3 : undefined,
    });
  }
}

/** Logs the week's actions up to the day before `endTime`. The clock must be on the Monday. */
function logActions(
  runtime: Runtime,
  { clock }: FakeServices,
  missedDayCount: number,
  endTime: Date,
): void {
  const monday = clock.getNow();
  for (const { actionKey } of getUserState(runtime.store.getState()).actions) {
    for (const weekday of LOGGING_WEEKDAYS.slice(
      0,
      getAction(actionKey).daysPerWeek - missedDayCount,
    )) {
      const day = addDays(monday, weekday);
      if (toLocalDate(day) >= toLocalDate(endTime)) continue;
      clock.setNow(day);
      logActionToday(runtime, actionKey, true);
    }
  }
}

/** Replaces all data with the history of `sample`, by running the real commands on a moved clock. */
export function loadSampleUser(runtime: Runtime, services: FakeServices, sample: SampleUser): void {
  const { clock } = services;
  const endTime = clock.getNow();
  const getMonday = (weekIndex: number): Date =>
    subWeeks(addDays(endTime, -getWeekdayIndex(endTime)), sample.weekCount - weekIndex);

  resetInstall(runtime, services, sample.isPro ?? false);
  clock.setNow(getMonday(0));
  acceptDisclaimer(runtime);
  saveProfile(runtime, {
    birthYear: endTime.getFullYear() - sample.age,
    sex: sample.sex,
    heightCm: null,
    weightKg: null,
    units: 'imperial',
  });
  for (const presetKey of sample.presetKeys)
    addGoal(runtime, createPresetGoalInput(presetKey, getDefaultTargetAge(sample.age)));
  completeSetup(runtime);

  if (sample.weekCount > 0) {
    saveLimitations(runtime, []);
    completeAssessment(runtime);
    for (let weekIndex = 0; weekIndex <= sample.weekCount; weekIndex += 1) {
      clock.setNow(getMonday(weekIndex));
      recordInputs(runtime, sample, weekIndex);
      // The current week is still open, and so was every fifth week before it.
      logActions(runtime, services, (sample.weekCount - weekIndex) % 5 === 0 ? 1 : 0, endTime);
    }
  }

  clock.setNow(endTime);
  saveSettings(runtime, {
    healthConnection: sample.hasWatch ? 'connected' : 'disconnected',
    reminderOfferAnswered: sample.weekCount > 0,
  });
  if (sample.hasFallen) saveSafetyAnswers(runtime, { ...NO_SAFETY_EVENTS, fall: true });
}

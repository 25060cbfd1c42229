import fc from 'fast-check';

import { getAction } from '@/lib/content/actions/action-library';
import { GOAL_PRESET_KEYS, JOINTS, LIMITATIONS, SAFETY_TRIGGERS } from '@/lib/content/taxonomy';
import { canDeclineAction } from '@/lib/domain/actions/action-history';
import { countDaysSince } from '@/lib/domain/calendar';
import { DECLINE_REASONS, PAUSE_CLEAR_REASONS } from '@/lib/domain/entities';
import { isActionAllowed } from '@/lib/domain/safety/eligibility';
import { declineAction, logActionToday, markActionDone } from '@/lib/state/commands/actions';
import { saveCheckIn } from '@/lib/state/commands/check-in';
import { clearSafetyPause, saveSafetyAnswers } from '@/lib/state/commands/safety';
import { saveLimitations } from '@/lib/state/commands/settings';
import { setSubscription } from '@dev/samples/reset-install';
import { buildCheckInAnswers } from '@test/builders';
import { advanceDays, createUser, getActionKeys, getUser, saveChecks } from '@test/test-runtime';

const getLastActionKey = (runtime) => getActionKeys(runtime).at(-1);

/** Each event is the arbitrary of its parameter and the function that applies it. */
const EVENTS = {
  wait: [fc.integer({ min: 1, max: 15 }), advanceDays],
  checkIn: [
    fc.nat(7),
    (runtime, activityDays) => saveCheckIn(runtime, buildCheckInAnswers({ activityDays })),
  ],
  checks: [
    fc.record({
      chairStand: fc.option(fc.nat(30)),
      balance4: fc.option(fc.constantFrom(1, 2, 3, 4, 4, 4)),
    }),
    saveChecks,
  ],
  report: [
    fc.constantFrom(...SAFETY_TRIGGERS),
    (runtime, trigger) => saveSafetyAnswers(runtime, buildCheckInAnswers({ [trigger]: true })),
  ],
  clear: [fc.constantFrom(...PAUSE_CLEAR_REASONS), clearSafetyPause],
  limitations: [fc.subarray([...LIMITATIONS], { maxLength: 2 }), saveLimitations],
  subscription: [
    fc.boolean(),
    (runtime, isPro) => setSubscription(runtime, runtime.services, isPro),
  ],
  log: [
    fc.boolean(),
    (runtime, isLogged) => logActionToday(runtime, getLastActionKey(runtime), isLogged),
  ],
  done: [
    fc.boolean(),
    (runtime, isDone) => markActionDone(runtime, getLastActionKey(runtime), isDone),
  ],
  decline: [
    fc.tuple(fc.constantFrom(...DECLINE_REASONS), fc.constantFrom(...JOINTS)),
    (runtime, [reason, joint], declineTimes) => {
      const actionKey = getLastActionKey(runtime);
      if (!canDeclineAction(actionKey, getUser(runtime))) return;
      declineAction(runtime, actionKey, reason, reason === 'pain' ? joint : null);
      declineTimes[actionKey] = runtime.services.clock.getNow();
    },
  ],
};

const histories = fc.record({
  profile: fc.record({
    birthYear: fc.integer({ min: 1920, max: 1987 }),
    sex: fc.constantFrom('female', 'male', null),
  }),
  presetKeys: fc.subarray([...GOAL_PRESET_KEYS], { minLength: 1, maxLength: 5 }),
  events: fc.array(
    fc.oneof(
      ...Object.entries(EVENTS).map(([name, [parameter]]) =>
        fc.tuple(fc.constant(name), parameter),
      ),
    ),
    { minLength: 40, maxLength: 40 },
  ),
});

/** The state after each event of each history. */
const snapshots = [];

beforeAll(async () => {
  for (const { events, ...options } of fc.sample(histories, { seed: 7, numRuns: 30 })) {
    const runtime = await createUser(options);
    const declineTimes = {};
    for (const [name, parameter] of events) {
      EVENTS[name][1](runtime, parameter, declineTimes);
      snapshots.push({
        ...getUser(runtime),
        now: runtime.services.clock.getNow(),
        declineTimes: { ...declineTimes },
      });
    }
  }
});

function findViolations(isViolation) {
  return snapshots.flatMap((snapshot) =>
    snapshot.actions.filter((action) => isViolation(action, snapshot)),
  );
}

it('reaches every safety level', () => {
  expect(new Set(snapshots.map(({ eligibility }) => eligibility.maxSafetyLevel)).size).toBe(5);
});

it('shows no exercise during a pause', () => {
  expect(
    findViolations(
      ({ actionKey }, { safety }) =>
        safety.isPaused && getAction(actionKey).safetyLevel !== 'nonExercise',
    ),
  ).toEqual([]);
});

it('offers no action that breaks the safety level or a limitation', () => {
  expect(
    findViolations(
      ({ actionKey, state }, { eligibility }) =>
        state !== 'done' && !isActionAllowed(getAction(actionKey), eligibility),
    ),
  ).toEqual([]);
});

it('shows no action within 28 days of its decline', () => {
  expect(
    findViolations(
      ({ actionKey }, { declineTimes, now }) =>
        actionKey in declineTimes && countDaysSince(declineTimes[actionKey], now) <= 28,
    ),
  ).toEqual([]);
});

it('always shows an action', () => {
  expect(snapshots.filter(({ actions }) => actions.length === 0)).toHaveLength(0);
});

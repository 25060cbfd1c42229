import fc from 'fast-check';

import {
  DOMAINS,
  GOAL_PRESET_KEYS,
  HEALTH_METRICS,
  LIMITATIONS,
  PALETTE_KEYS,
  SAFETY_TRIGGERS,
  SEXES,
  UNIT_SYSTEMS,
} from '@/lib/content/taxonomy';
import { readAllRows } from '@/lib/db/all-rows';
import { coachMessages } from '@/lib/db/schema';
import { canDeclineAction } from '@/lib/domain/actions/action-history';
import { addLocalDays, WEEKDAY_INDEXES } from '@/lib/domain/calendar';
import { COACH_ROLES, DECLINE_REASONS, PAUSE_CLEAR_REASONS } from '@/lib/domain/entities';
import { MAX_GOAL_COUNT, parseGoalTitle } from '@/lib/domain/goals/goal-rules';
import { declineAction, logActionToday } from '@/lib/state/commands/actions';
import { saveCheckIn } from '@/lib/state/commands/check-in';
import { type CheckResultInput, saveCheckResult } from '@/lib/state/commands/checks';
import { deleteAllData } from '@/lib/state/commands/delete-all-data';
import { addGoal, removeGoal } from '@/lib/state/commands/goals';
import { saveHealthValues } from '@/lib/state/commands/health';
import { clearSafetyPause } from '@/lib/state/commands/safety';
import { saveSettings } from '@/lib/state/commands/settings';
import { restoreBackupText, saveBackupText } from '@test/backup-commands';
import { buildCheckInAnswers } from '@test/builders';
import {
  advanceDays,
  createUser,
  getActionKeys,
  getUser,
  type TestRuntime,
} from '@test/test-runtime';

type Step = (runtime: TestRuntime) => unknown;

function createStep<Input>(
  input: fc.Arbitrary<Input>,
  run: (runtime: TestRuntime, input: Input) => unknown,
) {
  return input.map(
    (value): Step =>
      (runtime) =>
        run(runtime, value),
  );
}

function createIntegerArbitrary(min: number, max: number) {
  return fc.integer({ min, max });
}

function createNumberArbitrary(min: number, max: number) {
  return fc.double({ min, max, noNaN: true });
}

const text = fc.string({ unit: 'grapheme', minLength: 3, maxLength: 20 });

const userOptions = fc.record({
  isPro: fc.boolean(),
  presetKeys: fc.subarray([...GOAL_PRESET_KEYS], { minLength: 1, maxLength: MAX_GOAL_COUNT }),
  profile: fc.record({
    birthYear: createIntegerArbitrary(1920, 1987),
    sex: fc.constantFrom(...SEXES, null),
    heightCm: fc.option(createNumberArbitrary(91, 244)),
    weightKg: fc.option(createNumberArbitrary(25, 300)),
    units: fc.constantFrom(...UNIT_SYSTEMS),
  }),
});

const checkResult: fc.Arbitrary<CheckResultInput> = fc.oneof(
  fc.record({ type: fc.constant('chairStand'), value: fc.option(createIntegerArbitrary(0, 40)) }),
  fc.record({ type: fc.constant('balance4'), value: fc.option(createIntegerArbitrary(0, 4)) }),
  fc.record({ type: fc.constant('grip'), value: fc.option(createNumberArbitrary(1, 90)) }),
  fc.record({
    type: fc.constant('singleLeg'),
    value: createNumberArbitrary(0, 60),
    valueRight: createNumberArbitrary(0, 60),
  }),
);

const checkInAnswers = fc.record({
  activityDays: createIntegerArbitrary(0, 7),
  strengthSessions: createIntegerArbitrary(0, 7),
  sleepQuality: createIntegerArbitrary(1, 5),
  social: createIntegerArbitrary(1, 5),
  mood: createIntegerArbitrary(1, 5),
});

const settings = fc.record({
  paletteKey: fc.constantFrom(...PALETTE_KEYS),
  limitations: fc.option(fc.shuffledSubarray([...LIMITATIONS])),
  spokenCuesEnabled: fc.boolean(),
  planWeekdays: fc.subarray([...WEEKDAY_INDEXES], { minLength: 1 }),
  reminder: fc.option(
    fc.record(
      {
        weekday: fc.constantFrom(...WEEKDAY_INDEXES),
        hour: createIntegerArbitrary(0, 23),
        minute: createIntegerArbitrary(0, 59),
      },
      { noNullPrototype: true },
    ),
  ),
});

const step = fc.oneof(
  createStep(createIntegerArbitrary(1, 20), advanceDays),
  createStep(checkResult, saveCheckResult),
  createStep(checkInAnswers.map(buildCheckInAnswers), saveCheckIn),
  createStep(settings, saveSettings),
  createStep(fc.constantFrom(...SAFETY_TRIGGERS), (runtime, trigger) =>
    saveCheckIn(runtime, buildCheckInAnswers({ [trigger]: true })),
  ),
  createStep(fc.constantFrom(...PAUSE_CLEAR_REASONS), clearSafetyPause),
  createStep(fc.boolean(), (runtime, isLogged) =>
    logActionToday(runtime, getActionKeys(runtime)[0], isLogged),
  ),
  createStep(fc.constantFrom(...DECLINE_REASONS), (runtime, reason) => {
    const [actionKey] = getActionKeys(runtime);
    if (canDeclineAction(actionKey, getUser(runtime))) declineAction(runtime, actionKey, reason);
  }),
  createStep(
    fc.tuple(text, fc.subarray([...DOMAINS], { minLength: 1, maxLength: 3 })),
    (runtime, [typedTitle, linkedDomains]) => {
      const { records, evaluation } = getUser(runtime);
      const title = parseGoalTitle(typedTitle);
      if (!title.ok || records.goals.length === MAX_GOAL_COUNT) return;
      addGoal(runtime, {
        presetKey: null,
        customTitle: title.value,
        targetAge: evaluation.age + 1,
        linkedDomains,
      });
    },
  ),
  createStep(fc.nat(), (runtime, index) => {
    const { goals } = runtime.store.getState();
    if (goals.length > 1) removeGoal(runtime, goals[index % goals.length].id);
  }),
  createStep(
    fc.record({
      metric: fc.constantFrom(...HEALTH_METRICS),
      value: createNumberArbitrary(0.1, 30_000),
    }),
    (runtime, sample) =>
      saveHealthValues(runtime, [
        { ...sample, dayDate: addLocalDays(runtime.store.getState().today, -1) },
      ]),
  ),
  createStep(
    fc.record({ role: fc.constantFrom(...COACH_ROLES), text, countsTowardQuota: fc.boolean() }),
    (runtime, message) => {
      const { createId, clock } = runtime.services;
      const { weekStart } = getUser(runtime);
      const row = { ...message, id: createId(), createdAt: clock.getNow().getTime(), weekStart };
      runtime.database.insert(coachMessages).values(row).run();
    },
  ),
);

it('reproduces every table after backup, deletion and restore', async () => {
  const steps = fc.array(step, { maxLength: 30, size: 'max' });
  const property = fc.asyncProperty(userOptions, steps, async (options, history) => {
    const runtime = await createUser(options);
    for (const runStep of history) runStep(runtime);
    const expectedRows = readAllRows(runtime.database);

    const backupText = await saveBackupText(runtime);
    deleteAllData(runtime);
    await restoreBackupText(runtime, backupText);

    expect(readAllRows(runtime.database)).toEqual(expectedRows);
  });

  await fc.assert(property, { seed: 20270114, numRuns: 20 });
});

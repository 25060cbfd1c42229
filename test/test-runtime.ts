import { addDays } from 'date-fns/addDays';
import { getTableName } from 'drizzle-orm';

import type { CheckType, GoalPresetKey } from '@/lib/content/taxonomy';
import * as schema from '@/lib/db/schema';
import { getAge } from '@/lib/domain/calendar';
import type { CheckInAnswers } from '@/lib/domain/entities';
import { createPresetGoalInput, getDefaultTargetAge } from '@/lib/domain/goals/goal-rules';
import type { ProfileInput } from '@/lib/domain/profile-form';
import { saveCheckIn } from '@/lib/state/commands/check-in';
import { saveCheckResult } from '@/lib/state/commands/checks';
import { addGoal } from '@/lib/state/commands/goals';
import { completeAssessment } from '@/lib/state/commands/settings';
import { acceptDisclaimer, completeSetup, saveProfile } from '@/lib/state/commands/setup';
import { createRuntime, getUserState, refreshAppState, type Runtime } from '@/lib/state/runtime';
import { loadSampleUser } from '@dev/samples/load-sample-user';
import { setSubscription } from '@dev/samples/reset-install';
import { SAMPLE_USERS, type SampleKey, type SampleUser } from '@dev/samples/sample-users';

import { buildCheckInAnswers, NOW } from './builders';
import { createTestServices, type TestServices } from './test-services';

export type TestRuntime = Runtime & { services: TestServices };

export interface UserOptions {
  profile?: Partial<ProfileInput>;
  presetKeys?: GoalPresetKey[];
  checkIn?: Partial<CheckInAnswers>;
  checks?: Partial<Record<CheckType, number | null>>;
  isPro?: boolean;
}

/** Each sample's history is replayed once per test file. */
const sampleDatabases = new Map<string, Uint8Array>();

/** A fresh install. */
export async function createEmptyRuntime() {
  return createRuntime(await createTestServices()) as TestRuntime;
}

/** A 72-year-old woman who has completed setup with the goal "Get up from the floor" until 85. */
export async function createUser({
  profile,
  presetKeys = ['floor'],
  checkIn,
  checks = {},
  isPro,
}: UserOptions = {}) {
  const runtime = await createEmptyRuntime();
  const input: ProfileInput = {
    birthYear: 1955,
    sex: 'female',
    heightCm: null,
    weightKg: null,
    units: 'imperial',
    ...profile,
  };
  if (isPro) setSubscription(runtime, runtime.services, true);
  acceptDisclaimer(runtime);
  saveProfile(runtime, input);
  for (const presetKey of presetKeys)
    addGoal(
      runtime,
      createPresetGoalInput(presetKey, getDefaultTargetAge(getAge(input.birthYear, NOW))),
    );
  completeSetup(runtime);
  if (checkIn) saveCheckIn(runtime, buildCheckInAnswers(checkIn));
  saveChecks(runtime, checks);
  return runtime;
}

/** The user of `createUser` after the first assessment: a check-in, 12 stands and 4 balance stages. */
export async function createAssessedUser(options: UserOptions = {}) {
  const runtime = await createUser({
    checkIn: {},
    checks: { chairStand: 12, balance4: 4 },
    ...options,
  });
  completeAssessment(runtime);
  return runtime;
}

/** One of the dev menu's users. A smaller `weekCount` makes it faster. */
export async function createSampleUser(sampleKey: SampleKey, overrides: Partial<SampleUser> = {}) {
  const sample = { ...SAMPLE_USERS[sampleKey], ...overrides };
  const cacheKey = JSON.stringify(sample);
  if (!sampleDatabases.has(cacheKey)) {
    const source = await createEmptyRuntime();
    loadSampleUser(source, source.services, sample);
    sampleDatabases.set(cacheKey, source.services.sqlite.export());
  }
  const services = await createTestServices(sampleDatabases.get(cacheKey)?.slice());
  const runtime = createRuntime(services) as TestRuntime;
  if (sample.isPro) setSubscription(runtime, services, true);
  return runtime;
}

export function saveChecks(runtime: Runtime, checks: NonNullable<UserOptions['checks']>) {
  for (const [type, value] of Object.entries(checks))
    saveCheckResult(runtime, { type: type as CheckType, value });
}

export function getUser(runtime: Runtime) {
  return getUserState(runtime.store.getState());
}

export function getActionKeys(runtime: Runtime) {
  return getUser(runtime).actions.map(({ actionKey }) => actionKey);
}

/** Moves the clock and recomputes, as reopening the app would. */
export function advanceDays(runtime: TestRuntime, dayCount: number) {
  const { clock } = runtime.services;
  clock.setNow(addDays(clock.getNow(), dayCount));
  refreshAppState(runtime);
}

/** Returns every row of every table, by table name. */
export function readAllTables({ database }: Pick<Runtime, 'database'>) {
  return Object.fromEntries(
    Object.values(schema).map((table) => [
      getTableName(table),
      database.select().from(table).all(),
    ]),
  );
}

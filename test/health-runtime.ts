import type { HealthMetric } from '@/lib/content/taxonomy';
import { listHealthValues } from '@/lib/db/repositories/health-samples';
import type { HealthSource } from '@/lib/services/health/health-source';
import { connectHealthStore, saveHealthValues } from '@/lib/state/commands/health';
import { importHealthSamples } from '@/lib/state/commands/health-import';
import type { Runtime } from '@/lib/state/runtime';

import { buildHealthValues } from './builders';
import { createAssessedUser, createUser } from './test-runtime';

/** A user with the goal "Walk 3 miles" who has pressed Connect. `health` replaces the fake source. */
export async function createConnectedUser(health?: HealthSource) {
  const runtime = await createUser({ presetKeys: ['walk'] });
  if (health) Object.assign(runtime.services, { health });
  await connectHealthStore(runtime);
  return runtime;
}

export function listStoredValues({ database }: Runtime, metric: HealthMetric) {
  return listHealthValues(database, { start: '2000-01-01' })
    .filter((row) => row.metric === metric)
    .map(({ dayDate, value }) => ({ dayDate, value }));
}

/** Runs a first import from `health` and returns what it stored for `metric`. */
export async function importMetric(health: HealthSource, metric: HealthMetric) {
  const runtime = await createConnectedUser(health);
  await importHealthSamples(runtime);
  return listStoredValues(runtime, metric);
}

/** A user whose daily steps dropped from 6,000 to 3,900 in the last 14 days. */
export async function createUserWithStepDecline(isPro: boolean) {
  const runtime = await createAssessedUser({ isPro });
  saveHealthValues(runtime, buildHealthValues('steps', 6000, 70));
  saveHealthValues(runtime, buildHealthValues('steps', 3900, 14));
  return runtime;
}

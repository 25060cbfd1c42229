import type { BehaviorChangeKey } from '@/lib/content/behavior-changes';
import { updateSettings } from '@/lib/db/repositories/settings';
import { simulateScenario } from '@/lib/domain/scenario/simulate-scenario';
import { getUserState, runCommand, type Runtime } from '@/lib/state/runtime';

/** Checks that `changeKeys` produce a result. Without Pro, it also records them as the free try. */
export function runScenario(runtime: Runtime, changeKeys: BehaviorChangeKey[]): void {
  const state = runtime.store.getState();
  if (!state.access.scenario) throw new Error('access.scenario is false: the free try is used');
  if (!simulateScenario(changeKeys, getUserState(state), state.access.allDecades))
    throw new RangeError(`changeKeys [${changeKeys.join(', ')}] produce no result for this user`);
  if (state.isPro) return;

  runCommand(
    runtime,
    ({ transaction }) => updateSettings(transaction, { trialScenarioKeys: changeKeys }),
    { entitlementChanges: { scenarioTrialUsed: true } },
  );
}

import { runScenario } from '@/lib/state/commands/scenario';
import { createAssessedUser, createUser, readAllTables } from '@test/test-runtime';

describe('runScenario', () => {
  it('records the free try with its changes', async () => {
    const runtime = await createAssessedUser();
    runScenario(runtime, ['strength', 'balance']);
    expect(runtime.store.getState()).toMatchObject({
      entitlement: { scenarioTrialUsed: true },
      settings: { trialScenarioKeys: ['strength', 'balance'] },
    });
  });

  it('rejects a second free scenario', async () => {
    const runtime = await createAssessedUser();
    runScenario(runtime, ['strength']);
    expect(() => runScenario(runtime, ['balance'])).toThrow('the free try is used');
  });

  it('keeps the free try when no goal has data', async () => {
    const runtime = await createUser({ checkIn: {} });
    expect(() => runScenario(runtime, ['group'])).toThrow('produce no result');
    expect(runtime.store.getState().access.scenario).toBe(true);
  });

  it('keeps the free try of a subscriber', async () => {
    const runtime = await createAssessedUser({ isPro: true });
    runScenario(runtime, ['strength']);
    expect(runtime.store.getState().entitlement.scenarioTrialUsed).toBe(false);
  });

  it('keeps the result when the entitlement write fails', async () => {
    const runtime = await createAssessedUser();
    jest.spyOn(runtime.services.entitlementStore, 'write').mockImplementation(() => {
      throw new Error('write failed');
    });
    runScenario(runtime, ['strength']);
    expect(readAllTables(runtime).settings).toMatchObject([{ trialScenarioKeys: ['strength'] }]);
  });
});

import { getActionDomain } from '@/lib/content/actions/action-library';
import {
  declineAction,
  logActionToday,
  markActionDone,
  selectAction,
} from '@/lib/state/commands/actions';
import { saveLimitations } from '@/lib/state/commands/settings';
import { setSubscription } from '@dev/samples/reset-install';
import {
  advanceDays,
  createAssessedUser,
  createUser,
  getActionKeys,
  getUser,
  saveChecks,
} from '@test/test-runtime';

let runtime;

const getFirstAction = () => getUser(runtime).actions[0];

beforeEach(async () => {
  runtime = await createAssessedUser();
});

describe('ranking', () => {
  it('gives a free user one action in the domain with the highest benefit', () => {
    expect(getActionKeys(runtime)).toEqual(['sit-to-stand']);
  });

  it('gives a subscriber three actions in different domains', () => {
    setSubscription(runtime, runtime.services, true);
    expect(new Set(getActionKeys(runtime).map(getActionDomain)).size).toBe(3);
  });

  it('gives a user without data a non-exercise action', async () => {
    expect(getActionKeys(await createUser())).toEqual(['protein-at-meals']);
  });

  it('replaces an action that is not started when the scores change', () => {
    saveChecks(runtime, { chairStand: 25 });
    expect(getActionKeys(runtime).map(getActionDomain)).toEqual(['balance']);
  });

  it('keeps a started action when the scores change', () => {
    logActionToday(runtime, 'sit-to-stand', true);
    saveChecks(runtime, { chairStand: 25 });
    expect(getActionKeys(runtime)).toEqual(['sit-to-stand']);
  });

  it('replaces a started action that a new limitation forbids', () => {
    logActionToday(runtime, 'sit-to-stand', true);
    saveLimitations(runtime, ['knee']);
    expect(getActionKeys(runtime)).toEqual(['seated-leg-lift']);
  });

  it('unlocks no second action for a free user who completes the first', () => {
    markActionDone(runtime, 'sit-to-stand', true);
    saveChecks(runtime, { chairStand: 25 });
    expect(getActionKeys(runtime)).toEqual(['sit-to-stand']);
  });

  it.each([
    [3, '2027-01-11'],
    [4, '2027-01-18'],
  ])('sets weekStart %d days after Thursday to %s', (dayCount, expected) => {
    advanceDays(runtime, dayCount);
    expect(getFirstAction().weekStart).toBe(expected);
  });
});

describe('logging', () => {
  it('counts a day once', () => {
    logActionToday(runtime, 'sit-to-stand', true);
    logActionToday(runtime, 'sit-to-stand', true);
    expect(getFirstAction().loggedWeekdays).toEqual([3]);
  });

  describe('on three days', () => {
    beforeEach(() => {
      for (const dayCount of [0, 1, 1]) {
        advanceDays(runtime, dayCount);
        logActionToday(runtime, 'sit-to-stand', true);
      }
    });

    it('completes the action', () => {
      expect(getFirstAction().state).toBe('done');
    });

    it('is reopened by an undo', () => {
      logActionToday(runtime, 'sit-to-stand', false);
      expect(getFirstAction()).toMatchObject({ state: 'suggested', loggedWeekdays: [3, 4] });
    });
  });
});

describe('declining', () => {
  it('swaps "too hard" for the level below', () => {
    expect(declineAction(runtime, 'sit-to-stand', 'tooHard')).toBe('seated-leg-lift');
  });

  it('swaps "too easy" for the level above', () => {
    saveChecks(runtime, { chairStand: 13 });
    expect(declineAction(runtime, 'sit-to-stand', 'tooEasy')).toBe('split-squat');
  });

  it('swaps "too easy" for another progression when the level above is not safe', () => {
    expect(declineAction(runtime, 'sit-to-stand', 'tooEasy')).toBe('grocery-carry');
  });

  it('swaps a first level that is "too hard" for another first level', () => {
    declineAction(runtime, 'sit-to-stand', 'tooHard');
    expect(declineAction(runtime, 'seated-leg-lift', 'tooHard')).toBe('seated-arm-curl');
  });

  it('starts the other progressions of a domain at level 2 after "too easy"', () => {
    saveChecks(runtime, { chairStand: 8 });
    declineAction(runtime, 'seated-leg-lift', 'tooEasy');
    advanceDays(runtime, 7);
    expect(getActionKeys(runtime)).toEqual(['grocery-carry']);
  });

  it('records the painful joint as a limitation', () => {
    declineAction(runtime, 'sit-to-stand', 'pain', 'knee');
    expect(getUser(runtime).records.settings.limitations).toEqual(['knee']);
  });

  it('refuses to decline the last possible action', async () => {
    runtime = await createUser();
    const declineAll = () => {
      for (let count = 0; count < 75; count += 1)
        declineAction(runtime, getFirstAction().actionKey, 'notInterested');
    };
    expect(declineAll).toThrow('cannot be declined');
  });
});

it('refuses to select an action above the safety level', () => {
  expect(() => selectAction(runtime, 'split-squat')).toThrow('is not allowed');
});

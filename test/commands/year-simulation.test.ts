import { isExercise } from '@/lib/content/actions/action-definition';
import { getAction } from '@/lib/content/actions/action-library';
import { markActionDone } from '@/lib/state/commands/actions';
import { saveCheckIn } from '@/lib/state/commands/check-in';
import { saveLimitations } from '@/lib/state/commands/settings';
import { buildCheckInAnswers } from '@test/builders';
import { advanceDays, createUser, getActionKeys, saveChecks } from '@test/test-runtime';

const PERSONAS = {
  frail: {
    profile: { birthYear: 1939 },
    presetKeys: ['independence', 'groceries'],
    limitations: ['walkingAid'],
    checkIn: { activityDays: 1, strengthSessions: 0, sleepQuality: 3, social: 3, mood: 3 },
    checks: { chairStand: 6, balance4: 2 },
  },
  typical: {
    profile: { birthYear: 1955 },
    presetKeys: ['travel', 'grandchildren', 'floor'],
    limitations: [],
    checkIn: {},
    checks: { chairStand: 12, balance4: 3, singleLeg: 9 },
  },
  fit: {
    profile: { birthYear: 1973, sex: 'male' },
    presetKeys: ['walk', 'stairs', 'travel'],
    limitations: [],
    checkIn: { activityDays: 5, strengthSessions: 2 },
    checks: { chairStand: 24, balance4: 4, singleLeg: 60, grip: 48 },
  },
};

/** Returns the action of each of 52 weeks for a free user who completes it and retests monthly. */
async function simulateYear({ profile, presetKeys, limitations, checkIn, checks }) {
  const runtime = await createUser({ profile, presetKeys });
  saveLimitations(runtime, limitations);
  return Array.from({ length: 52 }, (_, weekIndex) => {
    saveCheckIn(runtime, buildCheckInAnswers(checkIn));
    if (weekIndex % 4 === 0) saveChecks(runtime, checks);
    const [actionKey] = getActionKeys(runtime);
    markActionDone(runtime, actionKey, true);
    advanceDays(runtime, 7);
    return getAction(actionKey);
  });
}

describe.each(Object.entries(PERSONAS))('a year of actions for a %s user', (_, persona) => {
  let actions;

  function listWindows(weekCount) {
    return actions.slice(weekCount - 1).map((_, index) => actions.slice(index, index + weekCount));
  }

  function getMinDistinctCount(weekCount, getValue) {
    return Math.min(...listWindows(weekCount).map((window) => new Set(window.map(getValue)).size));
  }

  beforeAll(async () => {
    actions = await simulateYear(persona);
  });

  it('has at least 4 different actions in any 12 weeks', () => {
    expect(getMinDistinctCount(12, ({ key }) => key)).toBeGreaterThanOrEqual(4);
  });

  it('has no action for more than 3 weeks in a row', () => {
    expect(getMinDistinctCount(4, ({ key }) => key)).toBeGreaterThan(1);
  });

  it('has no domain for more than 3 weeks in a row', () => {
    expect(getMinDistinctCount(4, ({ domains }) => domains[0])).toBeGreaterThan(1);
  });

  it('never goes 3 weeks without an exercise', () => {
    expect(listWindows(3).filter((window) => !window.some(isExercise))).toEqual([]);
  });

  it('trains both strength and balance', () => {
    expect(actions.filter(isExercise).map(({ domains }) => domains[0])).toEqual(
      expect.arrayContaining(['strength', 'balance']),
    );
  });
});

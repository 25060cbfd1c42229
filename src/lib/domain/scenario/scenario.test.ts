import { BEHAVIOR_CHANGES, type BehaviorChangeKey } from '@/lib/content/behavior-changes';
import type { UserRecords } from '@/lib/domain/user-records';
import { getUserStatus } from '@/lib/domain/user-status';
import {
  buildCheckIn,
  buildCheckResult,
  buildHealthValues,
  buildProfile,
  buildRecords,
  buildSafetyPause,
  buildSettings,
  buildWeeklyAction,
  NOW,
} from '@test/builders';

import { getChangeRestriction } from './change-restrictions';
import { getActionOffer } from './scenario-actions';
import { describeStudy, summarizeScenario } from './scenario-text';
import { parseChangeKeys, simulateScenario } from './simulate-scenario';

const CHECK_RESULTS = [buildCheckResult(), buildCheckResult({ type: 'balance4' })];

/** A 72-year-old woman with strength 45, balance 80 and the goal "Get up from the floor". */
function buildUser(overrides: Partial<UserRecords> = {}) {
  const records = buildRecords({
    settings: buildSettings({ safetyAnsweredAt: NOW.getTime() }),
    checkIns: [buildCheckIn()],
    checkResults: CHECK_RESULTS,
    ...overrides,
  });
  const actions = records.weeklyActions.filter(({ state }) => state !== 'declined');
  return { ...getUserStatus(records, NOW), actions };
}

function listGains(changeKeys: BehaviorChangeKey[], overrides: Partial<UserRecords> = {}) {
  return simulateScenario(changeKeys, buildUser(overrides), true)?.domainGains;
}

describe('simulateScenario', () => {
  it('shifts the z-score of a domain by a standardized effect', () => {
    expect(listGains(['strength'])).toEqual([{ domain: 'strength', before: 45, after: 58 }]);
  });

  it('rescores a changed input in every domain that uses it', () => {
    const gains = listGains(['steps'], { healthValues: buildHealthValues('steps', 4000) });
    expect(gains?.map(({ domain }) => domain)).toEqual(['walking', 'endurance']);
  });

  it('combines changes to different domains', () => {
    expect(
      simulateScenario(['strength', 'balance'], buildUser(), true)?.goals[0]?.points[0],
    ).toEqual({
      before: { age: 72, score: 61, status: 'OnTrack' },
      after: { age: 72, score: 72, status: 'Strong' },
    });
  });

  it('counts only the larger of two effects on one domain', () => {
    const checkResults = [...CHECK_RESULTS, buildCheckResult({ type: 'singleLeg', value: 15 })];
    expect(listGains(['balance', 'taiChi'], { checkResults })).toEqual(
      listGains(['balance'], { checkResults }),
    );
  });

  it('adds nothing for a habit that the user has', () => {
    const checkIns = [buildCheckIn({ strengthSessions: 2 })];
    expect(listGains(['strength', 'balance'], { checkIns })).toEqual([
      { domain: 'balance', before: 80, after: 90 },
    ]);
  });

  it('returns no values past the next decade without access to all decades', () => {
    expect(simulateScenario(['strength'], buildUser(), false)?.goals).toMatchObject([
      { points: [{ after: { age: 72 } }, { after: { age: 80 } }], lockedAges: [85, 90] },
    ]);
  });

  it('returns null when no goal has enough data', () => {
    expect(simulateScenario(['group'], buildUser({ checkResults: [] }), true)).toBeNull();
  });
});

describe('getChangeRestriction', () => {
  const safetyPauses = [buildSafetyPause()];

  it.each(['strength', 'balance', 'taiChi', 'cardio', 'steps'] as const)(
    'closes %s during a pause',
    (changeKey) => {
      expect(getChangeRestriction(changeKey, buildUser({ safetyPauses }))?.reason).toBe('paused');
    },
  );

  it('keeps a change without exercise open during a pause', () => {
    expect(getChangeRestriction('group', buildUser({ safetyPauses }))).toBeNull();
  });

  it('keeps a change open outside the ages of its study', () => {
    expect(
      getChangeRestriction('strength', buildUser({ profile: buildProfile({ birthYear: 1972 }) })),
    ).toBeNull();
  });

  it('treats 3 completed weeks of the last 4 as a habit', () => {
    const weeklyActions = ['2026-12-14', '2026-12-28', '2027-01-04'].map((weekStart) =>
      buildWeeklyAction({ actionKey: 'one-leg-stand', state: 'done', weekStart }),
    );
    expect(getChangeRestriction('balance', buildUser({ weeklyActions }))?.reason).toBe(
      'existingHabit',
    );
  });

  it('names the step that supplies a missing input', () => {
    expect(getChangeRestriction('steps', buildUser())).toMatchObject({ missingStep: 'health' });
  });
});

describe('getActionOffer', () => {
  it('offers the action at the level of the user', () => {
    expect(getActionOffer('strength', buildUser(), true)).toMatchObject({
      state: 'selectable',
      action: { key: 'sit-to-stand' },
    });
  });

  it('offers a seated action to a user who cannot stand up', () => {
    const user = buildUser({ checkResults: [buildCheckResult({ value: 0 })] });
    expect(getActionOffer('strength', user, true)).toMatchObject({
      action: { key: 'seated-leg-lift' },
    });
  });

  it('does not offer a declined action', () => {
    const weeklyActions = [
      buildWeeklyAction({ actionKey: 'join-a-group', state: 'declined' }),
      buildWeeklyAction({ actionKey: 'call-a-friend', state: 'declined' }),
    ];
    expect(getActionOffer('group', buildUser({ weeklyActions }), true).state).toBe('unavailable');
  });

  it('recognizes an action that the user has this week', () => {
    const weeklyActions = [buildWeeklyAction({ actionKey: 'heel-raise' })];
    expect(getActionOffer('strength', buildUser({ weeklyActions }), true).state).toBe('current');
  });

  it('offers no second action to a free user who has completed one', () => {
    const weeklyActions = [buildWeeklyAction({ actionKey: 'heel-raise', state: 'done' })];
    expect(getActionOffer('group', buildUser({ weeklyActions }), false).state).toBe('unavailable');
  });
});

describe('summarizeScenario', () => {
  it.each<[BehaviorChangeKey[], string]>([
    [['strength', 'balance'], 'You could be Strong in a few months'],
    [['strength'], 'You could gain 7 points in a few months'],
    [['group'], 'Your goals would stay the same'],
  ])('summarizes %j as "%s"', (changeKeys, expected) => {
    const result = simulateScenario(changeKeys, buildUser(), false);
    expect(result && summarizeScenario(result, 72, 'imperial').title).toBe(expected);
  });
});

describe('parseChangeKeys', () => {
  it('drops unknown and repeated keys', () => {
    expect(parseChangeKeys(['group', 'flying', 'strength', 'group'])).toEqual([
      'strength',
      'group',
    ]);
  });
});

it.each([
  ['strength', 59, true],
  ['strength', 60, false],
  ['sleep', 64, false],
  ['sleep', 65, true],
])('describes the study of %s at age %d with an age caveat: %s', (changeKey, age, expected) => {
  expect(
    describeStudy(BEHAVIOR_CHANGES[changeKey], age).includes('People your age were not included'),
  ).toBe(expected);
});

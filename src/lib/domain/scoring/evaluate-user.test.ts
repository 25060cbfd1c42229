import { createPresetGoalInput } from '@/lib/domain/goals/goal-rules';
import {
  buildCheckIn,
  buildCheckResult,
  buildGoal,
  buildHealthValues,
  buildProfile,
  buildRecords,
  buildSafetyPause,
  getTimeDaysAgo,
  NOW,
} from '@test/builders';

import { evaluateUser } from './evaluate-user';

const evaluateRecords = (overrides) => evaluateUser(buildRecords(overrides), NOW);
const getProjection = (overrides) => evaluateRecords(overrides).trajectories[0].projection;
const buildResult = (type, value, dayCount = 0) =>
  buildCheckResult({ type, value, takenAt: getTimeDaysAgo(dayCount) });
const buildPastCheckIn = (dayCount, answers) =>
  buildCheckIn({ submittedAt: getTimeDaysAgo(dayCount), ...answers });

describe('inputs', () => {
  it.each([
    [180, 45],
    [181, null],
  ])('give a chair stand of %d days ago the strength score %s', (dayCount, expected) => {
    expect(
      evaluateRecords({ checkResults: [buildResult('chairStand', 12, dayCount)] }).domains.strength,
    ).toBe(expected);
  });

  it('have no score after "I can’t do this safely"', () => {
    const checkResults = [
      buildResult('chairStand', 12, 30),
      buildCheckResult({ value: 0, unable: true }),
    ];
    expect(evaluateRecords({ checkResults }).domains.strength).toBeNull();
  });

  it('use the better leg', () => {
    expect(
      evaluateRecords({
        checkResults: [buildCheckResult({ type: 'singleLeg', value: 8, valueRight: 21 })],
      }).inputs.singleLeg.value,
    ).toBe(21);
  });

  it('average the latest four check-ins', () => {
    const checkIns = [1, 3, 3, 5, 5].map((mood, index) =>
      buildPastCheckIn(28 - 7 * index, { mood }),
    );
    expect(evaluateRecords({ checkIns }).inputs.mood.value).toBe(4);
  });

  it('ignore a check-in older than 12 weeks', () => {
    expect(evaluateRecords({ checkIns: [buildPastCheckIn(85, {})] }).domains.mind).toBeNull();
  });

  it.each([
    [4, undefined],
    [5, 6000],
  ])('give %d days of steps the value %s', (dayCount, expected) => {
    expect(
      evaluateRecords({ healthValues: buildHealthValues('steps', 6000, dayCount) }).inputs.steps
        ?.value,
    ).toBe(expected);
  });

  it('treat a day under 300 steps as missing', () => {
    const healthValues = buildHealthValues('steps', 6000).map((sample, index) =>
      index < 20 ? { ...sample, value: 299 } : sample,
    );
    expect(evaluateRecords({ healthValues }).inputs.steps.value).toBe(6000);
  });

  it('ignore the incomplete current day', () => {
    const healthValues = [
      ...buildHealthValues('steps', 6000, 4),
      { metric: 'steps', dayDate: '2027-01-14', value: 900 },
    ];
    expect(evaluateRecords({ healthValues }).inputs.steps).toBeUndefined();
  });
});

it('weights the chair stand twice as much as grip', () => {
  expect(
    evaluateRecords({ checkResults: [buildResult('chairStand', 12), buildResult('grip', 90)] })
      .domains.strength,
  ).toBe(63);
});

it('lowers Protect by 15 for each fall in the last 26 weeks', () => {
  const safetyPauses = [182, 181, 3].map((dayCount) =>
    buildSafetyPause({ startedAt: getTimeDaysAgo(dayCount) }),
  );
  expect(
    evaluateRecords({ checkResults: [buildResult('balance4', 4)], safetyPauses }).index.protect,
  ).toBe(50);
});

describe('a goal projection', () => {
  it('is null below half of the weight', () => {
    expect(getProjection({ checkResults: [buildResult('balance4', 4)] })).toBeNull();
  });

  it('exists at exactly half of the weight', () => {
    const goals = [buildGoal(createPresetGoalInput('groceries', 85))];
    expect(
      getProjection({ goals, checkResults: [buildResult('chairStand', 12)] }).currentScore,
    ).toBe(45);
  });

  it('has the domain with the lowest score as its reason', () => {
    expect(
      getProjection({ checkResults: [buildResult('chairStand', 18), buildResult('balance4', 3)] })
        .reasonDomain,
    ).toBe('balance');
  });

  it.each([
    [8, 15, 5],
    [15, 8, -5],
  ])('limits the trend from %d to %d stands to %d', (earlier, later, expected) => {
    expect(
      getProjection({
        checkResults: [buildResult('chairStand', earlier, 28), buildResult('chairStand', later)],
      }).trend,
    ).toBe(expected);
  });

  it.each([
    [0, 4],
    [20, 1],
  ])('is at most 35 with %d stands and %d stages, however active the user is', (stands, stages) => {
    const projection = getProjection({
      goals: [buildGoal(createPresetGoalInput('walk', 85))],
      checkIns: [buildCheckIn({ activityDays: 7 })],
      checkResults: [buildResult('chairStand', stands), buildResult('balance4', stages)],
    });
    expect(projection.currentScore).toBe(35);
  });

  it('takes no trend from a new input', () => {
    expect(
      getProjection({
        checkResults: [buildResult('chairStand', 12, 30), buildResult('balance4', 4)],
      }).trend,
    ).toBe(0);
  });

  it.each([
    [72, 85, [72, 80, 85, 90]],
    [70, 100, [70, 80, 90, 100]],
    [93, 95, [93, 95, 100]],
    [103, 108, [103, 108]],
    [86, 85, [86, 90]],
  ])('at age %d with target %d has the ages %j', (age, targetAge, expected) => {
    const projection = getProjection({
      profile: buildProfile({ birthYear: 2027 - age }),
      goals: [buildGoal({ targetAge })],
      checkResults: [buildResult('chairStand', 12)],
    });
    expect(projection.points.map((point) => point.age)).toEqual(expected);
  });

  it('has its headline at the target age when that precedes the next decade', () => {
    expect(
      getProjection({
        goals: [buildGoal({ targetAge: 75 })],
        checkResults: [buildResult('chairStand', 12)],
      }).headline.age,
    ).toBe(75);
  });
});

it.each([
  {
    age: 88,
    sex: 'female',
    stands: 8,
    stages: 3,
    seconds: 3,
    speed: 0.7,
    steps: 1500,
    activityDays: 2,
    expected: { age: 90, status: 'AtRisk' },
  },
  {
    age: 54,
    sex: 'male',
    stands: 24,
    stages: 4,
    seconds: 60,
    speed: 1.4,
    steps: 11_000,
    activityDays: 5,
    expected: { age: 60, status: 'Strong' },
  },
])('rates a $sex of $age as $expected.status for walking 3 miles', (user) => {
  const projection = getProjection({
    profile: buildProfile({ birthYear: 2027 - user.age, sex: user.sex }),
    goals: [buildGoal(createPresetGoalInput('walk', 95))],
    checkResults: [
      buildResult('chairStand', user.stands),
      buildResult('balance4', user.stages),
      buildResult('singleLeg', user.seconds),
    ],
    checkIns: [buildCheckIn({ activityDays: user.activityDays })],
    healthValues: [
      ...buildHealthValues('walkSpeed', user.speed),
      ...buildHealthValues('steps', user.steps),
    ],
  });
  expect(projection.headline).toMatchObject(user.expected);
});

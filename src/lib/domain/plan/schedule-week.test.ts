import fc from 'fast-check';

import { ACTIONS } from '@/lib/content/actions/action-library';
import { WEEKDAY_INDEXES } from '@/lib/domain/calendar';
import type { WeeklyAction } from '@/lib/domain/entities';
import { buildWeeklyAction } from '@test/builders';

import { describeTodayPlan, getPlanShortfall } from './plan-text';
import { listDaySessions, type ScheduleInput, scheduleWeek } from './schedule-week';

/** Strength work on 3 days a week. */
function buildStrengthAction(overrides: Partial<WeeklyAction> = {}) {
  return buildWeeklyAction({ actionKey: 'sit-to-stand', ...overrides });
}

/** A Monday, with every day chosen. */
function buildInput(overrides: Partial<ScheduleInput> = {}): ScheduleInput {
  const { actions = [buildStrengthAction()] } = overrides;
  return {
    actions,
    actionHistory: actions,
    planWeekdays: WEEKDAY_INDEXES,
    weekStart: '2027-01-11',
    today: 0,
    ...overrides,
  };
}

function listWeekdays(overrides: Partial<ScheduleInput> = {}) {
  return scheduleWeek(buildInput(overrides)).map(({ weekdays }) => weekdays);
}

describe('scheduleWeek', () => {
  it('puts a second action on the days between the first', () => {
    const actions = [buildStrengthAction(), buildWeeklyAction({ actionKey: 'side-step', rank: 2 })];
    expect(listWeekdays({ actions })).toEqual([
      [0, 2, 4],
      [1, 3, 5],
    ]);
  });

  it('moves a missed session forward', () => {
    expect(listWeekdays({ today: 1 })).toEqual([[1, 3, 5]]);
  });

  it('counts a day logged outside the chosen days', () => {
    const actions = [buildStrengthAction({ loggedWeekdays: [1] })];
    expect(listWeekdays({ actions, today: 2, planWeekdays: [0, 2, 4, 6] })).toEqual([[1, 4, 6]]);
  });

  it('rests on Monday after strength work on the previous Sunday', () => {
    const actionHistory = [buildStrengthAction({ weekStart: '2027-01-04', loggedWeekdays: [6] })];
    expect(listWeekdays({ actionHistory })).toEqual([[1, 3, 5]]);
  });

  it('rests after strength work on an action that was swapped', () => {
    const actionHistory = [
      buildWeeklyAction({ actionKey: 'step-up', state: 'declined', loggedWeekdays: [0] }),
    ];
    expect(listWeekdays({ actionHistory, today: 1 })).toEqual([[2, 4, 6]]);
  });

  it('plans nothing more for a completed action', () => {
    const actions = [buildStrengthAction({ state: 'done', loggedWeekdays: [0] })];
    expect(listWeekdays({ actions })).toEqual([[0]]);
  });

  it('plans the doctor action for today, whatever the chosen days', () => {
    const actions = [buildWeeklyAction({ actionKey: 'talk-to-doctor' })];
    expect(listWeekdays({ actions, today: 2, planWeekdays: [5] })).toEqual([[2]]);
  });
});

describe('scheduleWeek properties', () => {
  const actionKeys = ACTIONS.map(({ key }) => key).filter((key) => key !== 'talk-to-doctor');
  const inputArbitrary = fc
    .record({
      actions: fc
        .shuffledSubarray(actionKeys, { minLength: 3, maxLength: 3 })
        .map((keys) =>
          keys.map((actionKey, index) => buildWeeklyAction({ actionKey, rank: index + 1 })),
        ),
      planWeekdays: fc.subarray([...WEEKDAY_INDEXES], { minLength: 1 }),
      today: fc.constantFrom(...WEEKDAY_INDEXES),
    })
    .map(buildInput);

  function assertProperty(assertInput: (input: ScheduleInput) => void) {
    fc.assert(fc.property(inputArbitrary, assertInput), { seed: 1, numRuns: 300 });
  }

  it('never plans strength work on consecutive days', () => {
    assertProperty((input) => {
      const days: number[] = scheduleWeek(input)
        .filter(({ definition }) => definition.isStrengthWork)
        .flatMap(({ weekdays }) => weekdays);
      expect(days.filter((day) => days.includes(day + 1))).toEqual([]);
    });
  });

  it('plans only chosen days from today on', () => {
    assertProperty((input) => {
      const openDays = input.planWeekdays.filter((weekday) => weekday >= input.today);
      expect(openDays).toEqual(expect.arrayContaining(listWeekdays(input).flat()));
    });
  });

  it('keeps the plan when a session planned for today is logged', () => {
    assertProperty((input) => {
      const loggedAction = listDaySessions(scheduleWeek(input), input.today).at(-1)?.action;
      const actions = input.actions.map((action) =>
        action === loggedAction ? { ...action, loggedWeekdays: [input.today] } : action,
      );
      expect(listWeekdays({ ...input, actions, actionHistory: actions })).toEqual(
        listWeekdays(input),
      );
    });
  });
});

describe('getPlanShortfall', () => {
  it('returns null when every session fits', () => {
    expect(getPlanShortfall(buildInput())).toBeNull();
  });

  it('asks for more days when they would fit more sessions', () => {
    expect(getPlanShortfall(buildInput({ planWeekdays: [5, 6] }))).toEqual({
      title: 'Your days don’t fit everything',
      message:
        '“Sit to stand” fits on 1 of 3 days. Strength work needs a rest day in between. Every session still counts.',
      needsMoreDays: true,
    });
  });

  it('does not ask for more days when the week is too short', () => {
    expect(getPlanShortfall(buildInput({ today: 5 }))?.needsMoreDays).toBe(false);
  });
});

describe('describeTodayPlan', () => {
  it.each([
    [0, 'All done for today'],
    [1, 'A day off'],
    [2, 'Sit to stand'],
  ] as const)('describes weekday %d after a logged Monday as "%s"', (today, expected) => {
    const actions = [buildStrengthAction({ loggedWeekdays: [0] })];
    expect(describeTodayPlan(scheduleWeek(buildInput({ actions, today })), today)).toBe(expected);
  });
});

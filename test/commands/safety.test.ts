import { declineAction, logActionToday, markActionDone } from '@/lib/state/commands/actions';
import { saveCheckIn } from '@/lib/state/commands/check-in';
import { clearSafetyPause, saveSafetyAnswers } from '@/lib/state/commands/safety';
import { buildCheckInAnswers } from '@test/builders';
import {
  advanceDays,
  createAssessedUser,
  getActionKeys,
  getUser,
  readAllTables,
} from '@test/test-runtime';

const FALL = buildCheckInAnswers({ fall: true });
const CHEST_PAIN = buildCheckInAnswers({ chestPain: true });

let runtime;

const getSafety = () => getUser(runtime).safety;

beforeEach(async () => {
  runtime = await createAssessedUser();
  logActionToday(runtime, 'sit-to-stand', true);
  saveCheckIn(runtime, FALL);
});

it('stores the exercise action as paused', () => {
  expect(readAllTables(runtime).weekly_actions).toContainEqual(
    expect.objectContaining({ actionKey: 'sit-to-stand', state: 'paused' }),
  );
});

it('ranks the doctor action first', () => {
  expect(getActionKeys(runtime)[0]).toBe('talk-to-doctor');
});

it('refuses to decline the doctor action', () => {
  expect(() => declineAction(runtime, 'talk-to-doctor', 'noTime')).toThrow('cannot be declined');
});

it('stays paused when the check-in is edited to "no"', () => {
  saveCheckIn(runtime, buildCheckInAnswers());
  expect(getSafety().isPaused).toBe(true);
});

it('stays paused after a year', () => {
  advanceDays(runtime, 365);
  expect(getSafety().isPaused).toBe(true);
});

it.each(['spokeToDoctor', 'feelWell', 'mistake'])('is cleared by %s', (clearReason) => {
  clearSafetyPause(runtime, clearReason);
  expect(getSafety().isPaused).toBe(false);
});

it('restores the started action with its logged days', () => {
  clearSafetyPause(runtime, 'feelWell');
  expect(getUser(runtime).actions).toMatchObject([
    { actionKey: 'sit-to-stand', state: 'suggested', loggedWeekdays: [3] },
  ]);
});

it('does not restart when the same check-in is saved again', () => {
  clearSafetyPause(runtime, 'feelWell');
  saveCheckIn(runtime, FALL);
  expect(getSafety().isPaused).toBe(false);
});

it('counts one event when the next check-in reports the same uncleared fall', () => {
  advanceDays(runtime, 5);
  saveCheckIn(runtime, FALL);
  expect(getSafety().recentEvents).toHaveLength(1);
});

it('dates each separately reported event', () => {
  advanceDays(runtime, 2);
  saveSafetyAnswers(runtime, FALL);
  expect(getSafety().activeEvents.map(({ reportedDate }) => reportedDate)).toEqual([
    '2027-01-14',
    '2027-01-16',
  ]);
});

it('reopens a completed doctor action for a new event', () => {
  markActionDone(runtime, 'talk-to-doctor', true);
  saveSafetyAnswers(runtime, CHEST_PAIN);
  expect(getUser(runtime).actions[0].state).toBe('suggested');
});

describe('"I chose that by mistake"', () => {
  it('leaves no event', () => {
    clearSafetyPause(runtime, 'mistake');
    expect(getSafety()).toMatchObject({ recentEvents: [], isReturningGradually: false });
  });

  it('resets the answer of the check-in', () => {
    clearSafetyPause(runtime, 'mistake');
    expect(getUser(runtime).records.checkIns).toMatchObject([{ fall: false }]);
  });

  it('keeps the pause of an earlier report', () => {
    advanceDays(runtime, 1);
    saveSafetyAnswers(runtime, CHEST_PAIN);
    clearSafetyPause(runtime, 'mistake');
    expect(getSafety().activeEvents).toMatchObject([{ trigger: 'fall' }]);
  });
});

describe('after chest pain is cleared with "feelWell"', () => {
  beforeEach(() => {
    saveSafetyAnswers(runtime, CHEST_PAIN);
    clearSafetyPause(runtime, 'feelWell');
  });

  it('still needs a doctor', () => {
    expect(getSafety().needsDoctorConfirmation).toBe(true);
  });

  it('accepts a later confirmation', () => {
    clearSafetyPause(runtime, 'spokeToDoctor');
    expect(getSafety().needsDoctorConfirmation).toBe(false);
  });
});

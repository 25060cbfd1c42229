import { runInThisContext } from 'node:vm';

import { saveCheckIn } from '@/lib/state/commands/check-in';
import { saveSafetyAnswers } from '@/lib/state/commands/safety';
import { buildCheckInAnswers } from '@test/builders';
import {
  advanceDays,
  createSampleUser,
  getUser,
  readAllTables,
  saveChecks,
} from '@test/test-runtime';

let runtime;

/** Returns what the user entered or earned. Untouched suggestions and statuses are derived. */
function readUserRows() {
  const {
    goals,
    check_results,
    check_ins,
    health_samples,
    safety_pauses,
    weekly_actions,
    domain_scores,
  } = readAllTables(runtime);
  const loggedDays = weekly_actions
    .filter(({ loggedWeekdays }) => loggedWeekdays.length > 0)
    .map(({ id, loggedWeekdays }) => ({ id, loggedWeekdays }));
  const scores = domain_scores.map(({ id, score }) => ({ id, score }));
  return [goals, check_results, check_ins, health_samples, safety_pauses, loggedDays, scores]
    .flat()
    .map((row) => JSON.stringify(row));
}

beforeEach(async () => {
  runtime = await createSampleUser('pro', { weekCount: 4 });
});

it.each([-14, -400, 365])('loses no row when the clock moves by %d days and back', (dayCount) => {
  const rows = readUserRows();
  advanceDays(runtime, dayCount);
  advanceDays(runtime, -dayCount);
  const remainingRows = new Set(readUserRows());
  expect(rows.filter((row) => !remainingRows.has(row))).toEqual([]);
});

describe('after the clock is set backward', () => {
  it('keeps an active pause', () => {
    saveSafetyAnswers(runtime, buildCheckInAnswers({ fall: true }));
    advanceDays(runtime, -30);
    expect(getUser(runtime).safety.isPaused).toBe(true);
  });

  it('restricts exercise after a new failed check', () => {
    advanceDays(runtime, -30);
    saveChecks(runtime, { balance4: 1 });
    expect(getUser(runtime).eligibility.maxSafetyLevel).toBe('seated');
  });

  it('scores a new result', () => {
    advanceDays(runtime, -30);
    saveChecks(runtime, { chairStand: 5 });
    expect(getUser(runtime).evaluation.inputs.chairStand.value).toBe(5);
  });
});

describe('after a year away', () => {
  beforeEach(() => advanceDays(runtime, 370));

  it('uses no expired input', () => {
    expect(getUser(runtime).evaluation.inputs).toEqual({});
  });

  it('has an action for the current week', () => {
    expect(getUser(runtime).actions).toMatchObject([{ weekStart: '2028-01-17' }]);
  });

  it('scores a new check-in', () => {
    saveCheckIn(runtime, buildCheckInAnswers({ mood: 5 }));
    expect(getUser(runtime).evaluation.inputs.mood.value).toBe(5);
  });
});

describe.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])('after a move to %s', (timeZone) => {
  // Jest gives each test a copy of process.env, which the JavaScript engine does not read.
  const hostEnvironment = runInThisContext('process.env');
  const originalTimeZone = hostEnvironment.TZ;
  let rows;

  beforeEach(() => {
    rows = readUserRows();
    hostEnvironment.TZ = timeZone;
    advanceDays(runtime, 0);
  });

  afterEach(() => {
    hostEnvironment.TZ = originalTimeZone;
  });

  it('shows the local time of day', () => {
    expect(runtime.services.clock.getNow().getHours()).not.toBe(9);
  });

  it('keeps every stored date and value', () => {
    const isPastRow = (row) => !row.includes('"2027-01-11:');
    expect(readUserRows().filter(isPastRow)).toEqual(rows.filter(isPastRow));
  });
});

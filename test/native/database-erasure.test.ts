import { deleteAllData } from '@/lib/state/commands/delete-all-data';
import { addGoal, editGoal } from '@/lib/state/commands/goals';
import { createUser, type TestRuntime } from '@test/test-runtime';

const GOAL_TITLE = 'Dance at Marisol’s wedding';
const GOAL_INPUT = {
  presetKey: null,
  customTitle: GOAL_TITLE,
  targetAge: 85,
  linkedDomains: ['balance' as const],
};

let runtime: TestRuntime;

/** Call it last: `export` reopens the connection, which resets `PRAGMA secure_delete`. */
function isTitleInDatabaseFile() {
  return Buffer.from(runtime.services.sqlite.export()).includes(GOAL_TITLE);
}

beforeEach(async () => {
  runtime = await createUser();
  addGoal(runtime, GOAL_INPUT);
});

it('finds the title of a saved custom goal in the database file', () => {
  expect(isTitleInDatabaseFile()).toBe(true);
});

it('leaves no bytes of the title after deleteAllData', () => {
  deleteAllData(runtime);
  expect(isTitleInDatabaseFile()).toBe(false);
});

it('leaves no bytes of a title that was replaced before deleteAllData', () => {
  const [, customGoal] = runtime.store.getState().goals;
  editGoal(runtime, customGoal.id, { ...GOAL_INPUT, customTitle: 'Keep dancing' });
  deleteAllData(runtime);
  expect(isTitleInDatabaseFile()).toBe(false);
});

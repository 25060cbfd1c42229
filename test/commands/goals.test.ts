import { createPresetGoalInput } from '@/lib/domain/goals/goal-rules';
import { addGoal, moveGoalUp, removeGoal } from '@/lib/state/commands/goals';
import { saveProfile } from '@/lib/state/commands/setup';
import { createUser, getUser } from '@test/test-runtime';

const getGoals = (runtime) => getUser(runtime).records.goals;

it('refuses a sixth goal', async () => {
  const runtime = await createUser({
    presetKeys: ['walk', 'stairs', 'travel', 'groceries', 'floor'],
  });
  expect(() => addGoal(runtime, createPresetGoalInput('independence', 85))).toThrow(
    'must be at most 5',
  );
});

it.each([72, 101])('refuses the target age %d at age 72', async (targetAge) => {
  const runtime = await createUser();
  expect(() => addGoal(runtime, createPresetGoalInput('walk', targetAge))).toThrow(
    `targetAge must be an integer from 73 to 100, received ${targetAge}`,
  );
});

it('adds the same goal once', async () => {
  expect(getGoals(await createUser({ presetKeys: ['walk', 'walk'] }))).toHaveLength(1);
});

it('refuses to archive the only goal', async () => {
  const runtime = await createUser();
  expect(() => removeGoal(runtime, getGoals(runtime)[0].id)).toThrow('is the only active goal');
});

it('restores an archived goal under its id', async () => {
  const runtime = await createUser({ presetKeys: ['walk', 'floor'] });
  const [walkGoal] = getGoals(runtime);
  removeGoal(runtime, walkGoal.id);
  addGoal(runtime, createPresetGoalInput('walk', 90));
  expect(getGoals(runtime).at(-1)).toMatchObject({ id: walkGoal.id, targetAge: 90 });
});

it('moves a goal up', async () => {
  const runtime = await createUser({ presetKeys: ['walk', 'floor', 'travel'] });
  moveGoalUp(runtime, getGoals(runtime)[2].id);
  expect(getGoals(runtime).map(({ presetKey }) => presetKey)).toEqual(['walk', 'travel', 'floor']);
});

it('resets a target age that a corrected birth year has passed', async () => {
  const runtime = await createUser();
  saveProfile(runtime, { ...getUser(runtime).records.profile, birthYear: 1939 });
  expect(getGoals(runtime)[0].targetAge).toBe(95);
});

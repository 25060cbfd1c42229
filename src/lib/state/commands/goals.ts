import { deleteGoal, insertGoal, listGoals, updateGoal } from '@/lib/db/repositories/goals';
import { findProfile } from '@/lib/db/repositories/profile';
import { getSettings } from '@/lib/db/repositories/settings';
import { getAge } from '@/lib/domain/calendar';
import {
  assertValidGoal,
  type GoalInput,
  isSameGoal,
  MAX_GOAL_COUNT,
} from '@/lib/domain/goals/goal-rules';
import type { TransactionContext } from '@/lib/state/app-state';
import { runCommand, type Runtime } from '@/lib/state/runtime';

function runGoalCommand(runtime: Runtime, write: (context: TransactionContext) => void): void {
  runCommand(runtime, write, { shouldRerank: true });
}

function validateGoalInput({ transaction, now }: TransactionContext, input: GoalInput): void {
  const profile = findProfile(transaction);
  if (!profile) throw new Error('A profile must exist before a goal is saved');
  assertValidGoal(input, getAge(profile.birthYear, now));
}

/** Adds a goal last in the order. An equal archived goal is restored; an equal active one is kept. */
export function addGoal(runtime: Runtime, input: GoalInput): void {
  runGoalCommand(runtime, (context) => {
    const { transaction, now, createId } = context;
    validateGoalInput(context, input);

    const activeGoals = listGoals(transaction, { archived: false });
    if (activeGoals.some((goal) => isSameGoal(goal, input))) return;
    if (activeGoals.length >= MAX_GOAL_COUNT)
      throw new RangeError(`The active goal count must be at most ${MAX_GOAL_COUNT}`);

    const fields = { ...input, order: (activeGoals.at(-1)?.order ?? -1) + 1, archived: false };
    const archivedGoal = listGoals(transaction, { archived: true }).find((goal) =>
      isSameGoal(goal, input),
    );
    if (archivedGoal) updateGoal(transaction, archivedGoal.id, fields);
    else insertGoal(transaction, { ...fields, id: createId(), createdAt: now.getTime() });
  });
}

export function editGoal(runtime: Runtime, goalId: string, input: GoalInput): void {
  runGoalCommand(runtime, (context) => {
    validateGoalInput(context, input);
    updateGoal(context.transaction, goalId, input);
  });
}

/** Deletes the goal during setup. Afterward it archives the goal, because past actions refer to it. */
export function removeGoal(runtime: Runtime, goalId: string): void {
  runGoalCommand(runtime, ({ transaction }) => {
    if (getSettings(transaction).setupCompletedAt === null) {
      deleteGoal(transaction, goalId);
      return;
    }
    updateGoal(transaction, goalId, { archived: true });
    if (listGoals(transaction, { archived: false }).length === 0)
      throw new RangeError(`goalId "${goalId}" is the only active goal`);
  });
}

/** Swaps the goal with the one before it. */
export function moveGoalUp(runtime: Runtime, goalId: string): void {
  runCommand(runtime, ({ transaction }) => {
    const goals = listGoals(transaction, { archived: false });
    const index = goals.findIndex(({ id }) => id === goalId);
    const [goal, previousGoal] = [goals[index], goals[index - 1]];
    if (!goal || !previousGoal) return;
    updateGoal(transaction, goal.id, { order: previousGoal.order });
    updateGoal(transaction, previousGoal.id, { order: goal.order });
  });
}

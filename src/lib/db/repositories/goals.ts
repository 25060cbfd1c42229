import { eq } from 'drizzle-orm';

import type { Database } from '@/lib/db/database';
import { goals } from '@/lib/db/schema';
import type { Goal } from '@/lib/domain/entities';

export function listGoals(database: Database, { archived }: Pick<Goal, 'archived'>): Goal[] {
  return database
    .select()
    .from(goals)
    .where(eq(goals.archived, archived))
    .orderBy(goals.order)
    .all();
}

export function insertGoal(database: Database, goal: Goal): void {
  database.insert(goals).values(goal).run();
}

export function updateGoal(database: Database, goalId: string, changes: Partial<Goal>): void {
  database.update(goals).set(changes).where(eq(goals.id, goalId)).run();
}

export function deleteGoal(database: Database, goalId: string): void {
  database.delete(goals).where(eq(goals.id, goalId)).run();
}

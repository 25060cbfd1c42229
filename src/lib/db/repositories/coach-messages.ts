import { and, desc, eq } from 'drizzle-orm';

import { INSERTION_ORDER } from '@/lib/db/conditions';
import type { Database } from '@/lib/db/database';
import { coachMessages } from '@/lib/db/schema';
import type { LocalDate } from '@/lib/domain/calendar';
import type { CoachMessage } from '@/lib/domain/entities';

export interface CoachMessagePage {
  /** Oldest first. */
  messages: CoachMessage[];
  hasEarlierMessages: boolean;
}

export function listLatestCoachMessages(database: Database, limit: number): CoachMessagePage {
  const rows = database
    .select()
    .from(coachMessages)
    .orderBy(desc(INSERTION_ORDER))
    .limit(limit + 1)
    .all();
  return { messages: rows.slice(0, limit).reverse(), hasEarlierMessages: rows.length > limit };
}

/** Lists the text of each message that counts toward the quota of `weekStart`. */
export function listCountedQuestionTexts(database: Database, weekStart: LocalDate): string[] {
  return database
    .select({ text: coachMessages.text })
    .from(coachMessages)
    .where(and(eq(coachMessages.weekStart, weekStart), eq(coachMessages.countsTowardQuota, true)))
    .all()
    .map(({ text }) => text);
}

export function insertCoachMessages(database: Database, messages: CoachMessage[]): void {
  database.insert(coachMessages).values(messages).run();
}

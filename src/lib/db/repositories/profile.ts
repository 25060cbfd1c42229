import type { Database } from '@/lib/db/database';
import { userProfiles } from '@/lib/db/schema';
import type { UserProfile } from '@/lib/domain/entities';

export function findProfile(database: Database): UserProfile | null {
  return database.select().from(userProfiles).get() ?? null;
}

export function upsertProfile(database: Database, profile: UserProfile): void {
  database
    .insert(userProfiles)
    .values(profile)
    .onConflictDoUpdate({ target: userProfiles.id, set: profile })
    .run();
}

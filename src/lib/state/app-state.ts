import { PRO_FEATURES, type ProFeature } from '@/lib/content/taxonomy';
import type { Database } from '@/lib/db/database';
import { loadUserRecords } from '@/lib/db/load-user-records';
import { listGoals } from '@/lib/db/repositories/goals';
import { findProfile } from '@/lib/db/repositories/profile';
import { getSettings } from '@/lib/db/repositories/settings';
import { replaceActionsOfWeek } from '@/lib/db/repositories/weekly-actions';
import { storeEvaluation } from '@/lib/db/store-evaluation';
import { canUseFeature, isSubscriptionActive } from '@/lib/domain/access';
import { planWeek } from '@/lib/domain/actions/plan-week';
import { MAX_ACTION_COUNT } from '@/lib/domain/actions/rank-actions';
import {
  compareLocalDates,
  type DayPeriod,
  getDayPeriod,
  type LocalDate,
  toLocalDate,
} from '@/lib/domain/calendar';
import { createRecord } from '@/lib/domain/collections';
import type { Entitlement, Goal, Settings, UserProfile } from '@/lib/domain/entities';
import { getUserStatus, type UserState } from '@/lib/domain/user-status';

export interface AppState {
  today: LocalDate;
  dayPeriod: DayPeriod;
  settings: Settings;
  profile: UserProfile | null;
  goals: Goal[];
  entitlement: Entitlement;
  isPro: boolean;
  access: Record<ProFeature, boolean>;
  /** Null until setup is complete. */
  user: UserState | null;
}

export interface TransactionContext {
  transaction: Database;
  now: Date;
  createId: () => string;
}

/** Reads the user's records, runs the rules, stores their results and returns the new state. */
export function recomputeAppState(
  { transaction, now, createId }: TransactionContext,
  entitlement: Entitlement,
  shouldRerank: boolean,
): AppState {
  const today = toLocalDate(now);
  const settings = getSettings(transaction);
  const profile = findProfile(transaction);
  const goals = listGoals(transaction, { archived: false });
  const access = createRecord(PRO_FEATURES, (feature) => canUseFeature(feature, entitlement, now));
  const state = {
    today,
    dayPeriod: getDayPeriod(now),
    settings,
    profile,
    goals,
    entitlement,
    access,
    isPro: isSubscriptionActive(entitlement, now),
  };
  if (!profile || settings.setupCompletedAt === null) return { ...state, user: null };

  const records = loadUserRecords(transaction, { profile, settings, goals }, today);
  const status = getUserStatus(records, now);
  const actionCount = access.threeActions ? MAX_ACTION_COUNT : 1;
  const { activeActions, allActions } = planWeek(status, { actionCount, shouldRerank }, createId);

  storeEvaluation(transaction, status.evaluation, now);
  replaceActionsOfWeek(transaction, status.weekStart, allActions);

  const weeklyActions = records.weeklyActions
    .filter(({ weekStart }) => weekStart !== status.weekStart)
    .concat(allActions)
    .sort((a, b) => compareLocalDates(a.weekStart, b.weekStart));
  return {
    ...state,
    user: { ...status, records: { ...records, weeklyActions }, actions: activeActions },
  };
}

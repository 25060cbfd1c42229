import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { type Database, initializeDatabase } from '@/lib/db/database';
import { FREE_ENTITLEMENT } from '@/lib/domain/access';
import type { Entitlement } from '@/lib/domain/entities';
import type { UserState } from '@/lib/domain/user-status';
import {
  tryReadEntitlement,
  tryWriteEntitlement,
} from '@/lib/services/entitlement/entitlement-store';
import type { Services } from '@/lib/services/services';

import { type AppState, recomputeAppState, type TransactionContext } from './app-state';

export interface StoreState extends AppState {
  /** Increases with each committed command. History queries reload when it changes. */
  revision: number;
  /** The message of the error banner, in the user's words. */
  errorMessage: string | null;
}

/** The first parameter of every command. */
export interface Runtime {
  services: Services;
  database: Database;
  store: StoreApi<StoreState>;
}

interface CommandOptions {
  /** Also replace this week's actions that the user has not started. */
  shouldRerank?: boolean;
  /** Cached after the commit, so that a failed command never uses a free try. */
  entitlementChanges?: Partial<Entitlement>;
}

function runTransaction<Result>(
  { services, database }: Pick<Runtime, 'services' | 'database'>,
  callback: (context: TransactionContext) => Result,
): Result {
  return database.transaction((transaction) =>
    callback({ transaction, now: services.clock.getNow(), createId: services.createId }),
  );
}

/** Opens and migrates the database and loads the state. Throws on failure, and resets nothing. */
export function createRuntime(services: Services): Runtime {
  const database = services.openDatabase();
  initializeDatabase(database);
  const entitlement = tryReadEntitlement(services.entitlementStore) ?? FREE_ENTITLEMENT;
  const state = runTransaction({ services, database }, (context) =>
    recomputeAppState(context, entitlement, false),
  );
  return {
    services,
    database,
    store: createStore<StoreState>(() => ({ ...state, revision: 0, errorMessage: null })),
  };
}

/**
 * Runs `write` and the recompute in one transaction, then updates the store. If either throws, the
 * database and the store stay unchanged. `write` must be synchronous.
 */
export function runCommand<Result>(
  runtime: Runtime,
  write: (context: TransactionContext) => Result,
  { shouldRerank = false, entitlementChanges }: CommandOptions = {},
): Result {
  const entitlement = { ...runtime.store.getState().entitlement, ...entitlementChanges };
  const { result, state } = runTransaction(runtime, (context) => ({
    result: write(context),
    state: recomputeAppState(context, entitlement, shouldRerank),
  }));
  if (entitlementChanges) tryWriteEntitlement(runtime.services.entitlementStore, entitlement);
  // Unchanged parts keep their identity, so components that select them do not render again.
  runtime.store.setState((previous) =>
    replaceEqualDeep(previous, { ...previous, ...state, revision: previous.revision + 1 }),
  );
  return result;
}

/** Recomputes for the current time. This rolls the week over and expires old inputs. */
export function refreshAppState(runtime: Runtime): void {
  runCommand(runtime, () => undefined);
}

export function getUserState({ user }: AppState): UserState {
  if (!user) throw new Error('state.user is null because setup is not complete');
  return user;
}

export function setErrorMessage({ store }: Runtime, errorMessage: string | null): void {
  store.setState({ errorMessage });
}

import type { HealthMetric } from '@/lib/content/taxonomy';
import { listHealthDateBounds, listHealthValues } from '@/lib/db/repositories/health-samples';
import { compareLocalDates, toLocalDate } from '@/lib/domain/calendar';
import type { DailyHealthValue, HealthConnectionState } from '@/lib/domain/entities';
import { isPlausibleHealthValue } from '@/lib/domain/health/daily-values';
import {
  getImportWindow,
  type HealthQuery,
  planHealthImport,
} from '@/lib/domain/health/import-plan';
import type { HealthSource } from '@/lib/services/health/health-source';
import { applyTimeout } from '@/lib/services/timeout';
import type { Runtime } from '@/lib/state/runtime';

import { saveHealthValues } from './health';
import { saveSettings } from './settings';

export const HEALTH_STATUS_TIMEOUT_MS = 10_000;
const HEALTH_READ_TIMEOUT_MS = 60_000;

export interface HealthImportResult {
  readableMetrics: readonly HealthMetric[];
  /** The metrics with a query that rejected or timed out. */
  failedMetrics: readonly HealthMetric[];
  /** The number of plausible values read, including those that were already stored. */
  valueCount: number;
}

interface QueryResult {
  metric: HealthMetric;
  /** Null when the query failed. */
  values: DailyHealthValue[] | null;
}

interface RunningImport {
  promise: Promise<HealthImportResult | null>;
  signal: AbortSignal;
}

const runningImports = new WeakMap<Runtime, RunningImport>();

function getHealthConnection({ store }: Runtime): HealthConnectionState {
  return store.getState().settings.healthConnection;
}

async function runHealthQuery(
  health: HealthSource,
  { metric, range }: HealthQuery,
): Promise<QueryResult> {
  try {
    const days = await applyTimeout(health.readDailyValues(metric, range), HEALTH_READ_TIMEOUT_MS);
    return {
      metric,
      values: days.map((day) => ({ metric, ...day })).filter(isPlausibleHealthValue),
    };
  } catch {
    return { metric, values: null };
  }
}

function serializeValue({ metric, dayDate, value }: DailyHealthValue): string {
  return `${dayDate}:${metric}:${value}`;
}

/** Most imports only reread stored days. Those cause no write and no recompute. */
function saveChangedValues(runtime: Runtime, values: readonly DailyHealthValue[]): void {
  const [start] = values.map(({ dayDate }) => dayDate).sort(compareLocalDates);
  if (start === undefined) return;
  const storedValues = new Set(listHealthValues(runtime.database, { start }).map(serializeValue));
  const changedValues = values.filter((value) => !storedValues.has(serializeValue(value)));
  if (changedValues.length > 0) saveHealthValues(runtime, changedValues);
}

async function runImport(
  runtime: Runtime,
  signal: AbortSignal,
): Promise<HealthImportResult | null> {
  const { health, clock } = runtime.services;
  const availability = await applyTimeout(health.getAvailability(), HEALTH_STATUS_TIMEOUT_MS);
  if (availability !== 'available') return null;

  const readableMetrics = await applyTimeout(health.getReadableMetrics(), HEALTH_STATUS_TIMEOUT_MS);
  const healthConnection = readableMetrics.length > 0 ? 'connected' : 'denied';
  if (!signal.aborted && healthConnection !== getHealthConnection(runtime))
    saveSettings(runtime, { healthConnection });

  const today = toLocalDate(clock.getNow());
  const storedBounds = listHealthDateBounds(runtime.database, getImportWindow(today));
  const queries = signal.aborted ? [] : planHealthImport(readableMetrics, storedBounds, today);
  const results = await Promise.all(queries.map((query) => runHealthQuery(health, query)));
  if (signal.aborted) return null;

  const values = results.flatMap((result) => result.values ?? []);
  saveChangedValues(runtime, values);
  const failedMetrics = readableMetrics.filter((metric) =>
    results.some((result) => result.metric === metric && result.values === null),
  );
  return { readableMetrics, failedMetrics, valueCount: values.length };
}

/**
 * Updates `settings.healthConnection` from the store's permissions and imports the missing days.
 * A call during an import shares that import. Resolves with null when the store is unavailable, or
 * when the connection is or becomes "disconnected", as it does after a data deletion or a restore.
 */
export function importHealthSamples(runtime: Runtime): Promise<HealthImportResult | null> {
  if (getHealthConnection(runtime) === 'disconnected') return Promise.resolve(null);
  const runningImport = runningImports.get(runtime);
  if (runningImport && !runningImport.signal.aborted) return runningImport.promise;

  const controller = new AbortController();
  const { signal } = controller;
  const unsubscribe = runtime.store.subscribe(({ settings }) => {
    if (settings.healthConnection === 'disconnected') controller.abort();
  });
  const promise = runImport(runtime, signal).finally(() => {
    unsubscribe();
    if (runningImports.get(runtime)?.signal === signal) runningImports.delete(runtime);
  });
  runningImports.set(runtime, { promise, signal });
  return promise;
}

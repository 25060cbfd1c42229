import { useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { HealthAvailability } from '@/lib/services/health/health-source';
import { ignoreRejection } from '@/lib/services/ignore-rejection';
import { applyTimeout } from '@/lib/services/timeout';

import {
  HEALTH_STATUS_TIMEOUT_MS,
  type HealthImportResult,
  importHealthSamples,
} from './commands/health-import';
import { useAppState, useRuntime, useServices } from './context';
import { useLifecycleTransition } from './use-lifecycle-transition';

/** Imports on launch, on connecting and on each foreground. A failure is silent. */
export function useHealthSync(): void {
  const runtime = useRuntime();
  const healthConnection = useAppState((state) => state.settings.healthConnection);
  useEffect(() => ignoreRejection(importHealthSamples(runtime)), [runtime, healthConnection]);
  useLifecycleTransition('foreground', () => ignoreRejection(importHealthSamples(runtime)));
}

/** Imports on mount and on each foreground, for a screen that shows the progress and the result. */
export function useHealthImport(): UseMutationResult<HealthImportResult | null, Error, void> {
  const runtime = useRuntime();
  const mutation = useMutation({ mutationFn: () => importHealthSamples(runtime) });
  const { mutate } = mutation;
  useEffect(() => mutate(), [mutate]);
  useLifecycleTransition('foreground', mutate);
  return mutation;
}

/** Returns "available" until the store reports otherwise, so that the user can try to connect. */
export function useHealthAvailability(): HealthAvailability {
  const { health } = useServices();
  const { data, refetch } = useQuery({
    queryKey: ['healthAvailability'],
    queryFn: () => applyTimeout(health.getAvailability(), HEALTH_STATUS_TIMEOUT_MS),
  });
  useLifecycleTransition('foreground', () => void refetch());
  return data ?? 'available';
}

import { useSyncExternalStore } from 'react';

import { isModelAvailable } from '@/lib/services/explainer/model-requests';

import { useServices } from './context';

/** Checks again on each foreground, because the model is turned on and off in system settings. */
export function useModelAvailable(): boolean {
  const { explainer, subscribeToAppState } = useServices();
  return useSyncExternalStore(subscribeToAppState, () => isModelAvailable(explainer));
}

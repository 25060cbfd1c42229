import { upsertHealthValues } from '@/lib/db/repositories/health-samples';
import type { DailyHealthValue } from '@/lib/domain/entities';
import { runCommand, type Runtime } from '@/lib/state/runtime';

import { saveSettings } from './settings';

/** Shows the system permission prompt and stores its outcome. */
export async function connectHealthStore(runtime: Runtime): Promise<void> {
  const isGranted = (await runtime.services.health.requestPermission()) === 'granted';
  saveSettings(runtime, { healthConnection: isGranted ? 'connected' : 'denied' });
}

/** Stops imports. The stored values stay. */
export function disconnectHealthStore(runtime: Runtime): void {
  saveSettings(runtime, { healthConnection: 'disconnected' });
}

export function saveHealthValues(runtime: Runtime, values: readonly DailyHealthValue[]): void {
  runCommand(runtime, ({ transaction, now }) =>
    upsertHealthValues(transaction, values, now.getTime()),
  );
}

import type { Entitlement } from '@/lib/domain/entities';
import { runCommand, type Runtime } from '@/lib/state/runtime';

export function saveEntitlement(runtime: Runtime, entitlementChanges: Partial<Entitlement>): void {
  runCommand(runtime, () => undefined, { entitlementChanges });
}

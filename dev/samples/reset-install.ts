import { FREE_ENTITLEMENT } from '@/lib/domain/access';
import { NO_SUBSCRIPTION } from '@/lib/domain/billing/subscription';
import { deleteAllData } from '@/lib/state/commands/delete-all-data';
import { saveEntitlement } from '@/lib/state/commands/entitlement';
import type { Runtime } from '@/lib/state/runtime';
import type { FakeServices } from '@dev/fake-services';
import { createSubscription } from '@dev/fakeBilling';

/** Gives the user and the fake store a yearly subscription, or none, with both free tries unused. */
export function setSubscription(
  runtime: Runtime,
  { billing, clock }: FakeServices,
  isPro: boolean,
): void {
  billing.subscription = isPro ? createSubscription('yearly', clock.getNow()) : NO_SUBSCRIPTION;
  saveEntitlement(runtime, { ...FREE_ENTITLEMENT, ...billing.subscription });
}

export function resetInstall(runtime: Runtime, services: FakeServices, isPro: boolean): void {
  deleteAllData(runtime);
  setSubscription(runtime, services, isPro);
}

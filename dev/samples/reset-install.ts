import { addYears } from 'date-fns/addYears';

import { FREE_ENTITLEMENT } from '@/lib/domain/access';
import type { Entitlement } from '@/lib/domain/entities';
import { deleteAllData } from '@/lib/state/commands/delete-all-data';
import { saveEntitlement } from '@/lib/state/commands/entitlement';
import type { Runtime } from '@/lib/state/runtime';
import type { FakeServices } from '@dev/fake-services';

/** Gives the user a yearly subscription, or none, with both free tries unused. */
export function setSubscription(runtime: Runtime, { clock }: FakeServices, isPro: boolean): void {
  const entitlement: Entitlement = isPro
    ? {
        ...FREE_ENTITLEMENT,
        isPro,
        plan: 'yearly',
        expiresAt: addYears(clock.getNow(), 1).getTime(),
      }
    : FREE_ENTITLEMENT;
  saveEntitlement(runtime, entitlement);
}

export function resetInstall(runtime: Runtime, services: FakeServices, isPro: boolean): void {
  deleteAllData(runtime);
  setSubscription(runtime, services, isPro);
}

import { drizzle } from 'drizzle-orm/expo-sqlite';
import { openDatabaseSync } from 'expo-sqlite';

import { createId } from './create-id';
import { createNativeCueService } from './cues/native-cue-service';
import { createNativeDeviceServices } from './device/native-device-services';
import { secureEntitlementStore } from './entitlement/secure-entitlement-store';
import { nativeHealthSource } from './health/native-health-source';
import type { Services } from './services';

export function createNativeServices(): Services {
  return {
    ...createNativeDeviceServices(),
    openDatabase: () => drizzle(openDatabaseSync('spryway.db')),
    clock: { getNow: () => new Date() },
    createId,
    cues: createNativeCueService(),
    entitlementStore: secureEntitlementStore,
    health: nativeHealthSource,
  };
}

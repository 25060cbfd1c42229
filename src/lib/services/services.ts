import type { Database } from '@/lib/db/database';

import type { CueService } from './cues/cue-service';
import type { DeviceServices } from './device/device-services';
import type { EntitlementStore } from './entitlement/entitlement-store';
import type { HealthSource } from './health/health-source';

/** Every capability outside the app's own code. Each entry point and each test supplies one. */
export interface Services extends DeviceServices {
  /** Throws when the database cannot be opened. */
  openDatabase: () => Database;
  clock: { getNow: () => Date };
  createId: () => string;
  cues: CueService;
  entitlementStore: EntitlementStore;
  health: HealthSource;
}

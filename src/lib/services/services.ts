import type { Database } from '@/lib/db/database';

import type { BillingService } from './billing/billing-service';
import type { CueService } from './cues/cue-service';
import type { DeviceServices } from './device/device-services';
import type { EntitlementStore } from './entitlement/entitlement-store';
import type { ExplainerService } from './explainer/explainer-service';
import type { FileService } from './files/file-service';
import type { HealthSource } from './health/health-source';
import type { MagicTapComponent } from './magic-tap/magic-tap-view';
import type { ReminderService } from './reminders/reminder-service';
import type { TimePickerComponent } from './reminders/time-picker';
import type { WidgetService } from './widgets/widget-service';

/** Every capability outside the app's own code. Each entry point and each test supplies one. */
export interface Services extends DeviceServices {
  /** Throws when the database cannot be opened. */
  openDatabase: () => Database;
  clock: { getNow: () => Date };
  createId: () => string;
  billing: BillingService;
  cues: CueService;
  entitlementStore: EntitlementStore;
  explainer: ExplainerService;
  files: FileService;
  health: HealthSource;
  reminders: ReminderService;
  widgets: WidgetService;
  MagicTapView: MagicTapComponent;
  TimePicker: TimePickerComponent;
}

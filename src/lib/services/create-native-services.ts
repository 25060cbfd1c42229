import { nativeBillingService } from './billing/native-billing-service';
import { createId } from './create-id';
import { createNativeCueService } from './cues/native-cue-service';
import { createNativeDeviceServices } from './device/native-device-services';
import { secureEntitlementStore } from './entitlement/secure-entitlement-store';
import { nativeExplainer } from './explainer/native-explainer';
import { nativeFileService } from './files/native-file-service';
import { nativeHealthSource } from './health/native-health-source';
import { NativeMagicTapView } from './magic-tap/native-magic-tap-view';
import { openNativeDatabase } from './open-native-database';
import { createNativeReminderService } from './reminders/native-reminder-service';
import { NativeTimePicker } from './reminders/native-time-picker';
import type { Services } from './services';
import { createNativeWidgetService } from './widgets/native-widget-service';

export function createNativeServices(): Services {
  return {
    ...createNativeDeviceServices(),
    openDatabase: () => openNativeDatabase('spryway.db'),
    clock: { getNow: () => new Date() },
    createId,
    billing: nativeBillingService,
    cues: createNativeCueService(),
    entitlementStore: secureEntitlementStore,
    explainer: nativeExplainer,
    files: nativeFileService,
    health: nativeHealthSource,
    reminders: createNativeReminderService(),
    widgets: createNativeWidgetService(),
    MagicTapView: NativeMagicTapView,
    TimePicker: NativeTimePicker,
  };
}

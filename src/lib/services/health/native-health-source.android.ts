import {
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';

import type { HealthSource } from './health-source';

const RECORD_TYPES = [
  'Steps',
  'Speed',
  'SleepSession',
  'RestingHeartRate',
  'FloorsClimbed',
] as const;

export const nativeHealthSource: HealthSource = {
  storeName: 'Health Connect',
  getAvailability: async () => {
    const status = await getSdkStatus();
    if (status === SdkAvailabilityStatus.SDK_AVAILABLE) return 'available';
    return status === SdkAvailabilityStatus.SDK_UNAVAILABLE ? 'unavailable' : 'updateRequired';
  },
  requestPermission: async () => {
    await initialize();
    const granted = await requestPermission(
      RECORD_TYPES.map((recordType) => ({ accessType: 'read', recordType })),
    );
    return granted.length > 0 ? 'granted' : 'denied';
  },
  openSettings: async () => {
    await initialize();
    openHealthConnectSettings();
  },
};

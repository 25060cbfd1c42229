import { openURL } from 'expo-linking';
import {
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  type Permission,
  type RecordType,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';

import { HEALTH_METRICS, type HealthMetric } from '@/lib/content/taxonomy';

import { HEALTH_CONNECT_READERS } from './health-connect-readers';
import type { HealthAvailability, HealthSource } from './health-source';
import { readWithRangeRetry } from './read-with-range-retry';

const PLAY_STORE_URL = 'market://details?id=com.google.android.apps.healthdata';

const RECORD_TYPES: Record<HealthMetric, RecordType> = {
  steps: 'Steps',
  walkSpeed: 'Speed',
  sleepMin: 'SleepSession',
  restingHr: 'RestingHeartRate',
  flights: 'FloorsClimbed',
};

const READ_PERMISSIONS = Object.values(RECORD_TYPES).map((recordType): Permission => ({
  accessType: 'read',
  recordType,
}));

function getPermittedMetrics(permissions: readonly { recordType: string }[]): HealthMetric[] {
  return HEALTH_METRICS.filter((metric) =>
    permissions.some(({ recordType }) => recordType === RECORD_TYPES[metric]),
  );
}

async function getAvailability(): Promise<HealthAvailability> {
  const status = await getSdkStatus();
  if (status === SdkAvailabilityStatus.SDK_AVAILABLE) return 'available';
  return status === SdkAvailabilityStatus.SDK_UNAVAILABLE ? 'unavailable' : 'updateRequired';
}

export const nativeHealthSource: HealthSource = {
  storeName: 'Health Connect',
  permissionInstructions: 'In Health Connect, tap App permissions, then Spryway.',
  getAvailability,
  requestPermission: async () => {
    await initialize();
    const granted = await requestPermission([
      ...READ_PERMISSIONS,
      { accessType: 'read', recordType: 'ReadHealthDataHistory' },
    ]);
    return getPermittedMetrics(granted).length > 0 ? 'granted' : 'denied';
  },
  getReadableMetrics: async () => {
    await initialize();
    return getPermittedMetrics(await getGrantedPermissions());
  },
  readDailyValues: async (metric, range) => {
    await initialize();
    return readWithRangeRetry(range, HEALTH_CONNECT_READERS[metric]);
  },
  openSettings: async () => {
    if ((await getAvailability()) === 'available') openHealthConnectSettings();
    else await openURL(PLAY_STORE_URL);
  },
};

import {
  isHealthDataAvailableAsync,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import { openURL } from 'expo-linking';

import type { HealthSource } from './health-source';

const READ_TYPES = [
  'HKQuantityTypeIdentifierStepCount',
  'HKQuantityTypeIdentifierWalkingSpeed',
  'HKCategoryTypeIdentifierSleepAnalysis',
  'HKQuantityTypeIdentifierRestingHeartRate',
  'HKQuantityTypeIdentifierFlightsClimbed',
] as const;

export const nativeHealthSource: HealthSource = {
  storeName: 'Apple Health',
  getAvailability: async () => ((await isHealthDataAvailableAsync()) ? 'available' : 'unavailable'),
  requestPermission: async () =>
    (await requestAuthorization({ toRead: READ_TYPES })) ? 'granted' : 'denied',
  openSettings: async () => {
    await openURL('x-apple-health://');
  },
};

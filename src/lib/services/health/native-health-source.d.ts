import type { HealthSource } from './health-source';

/** HealthKit in the .ios.ts file, Health Connect in the .android.ts file. */
export declare const nativeHealthSource: HealthSource;

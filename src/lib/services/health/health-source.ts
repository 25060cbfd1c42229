import type { HealthMetric } from '@/lib/content/taxonomy';
import type { BoundedDateRange } from '@/lib/domain/calendar';
import type { DailyValue } from '@/lib/domain/health/daily-values';

export type HealthAvailability = 'available' | 'updateRequired' | 'unavailable';

/** Read-only access to the phone's health store. */
export interface HealthSource {
  /** The name that the user knows the store by. */
  storeName: string;
  /** Tells the user where the permissions are, starting from the screen of `openSettings`. */
  permissionInstructions: string;
  getAvailability: () => Promise<HealthAvailability>;
  /** Shows the system prompt. iOS does not reveal a read denial, so it reports "granted". */
  requestPermission: () => Promise<'granted' | 'denied'>;
  /** Returns the metrics that may be passed to `readDailyValues`. It never shows a prompt. */
  getReadableMetrics: () => Promise<readonly HealthMetric[]>;
  /** Returns at most one value for each date of `range`, in stored units and not validated. */
  readDailyValues: (metric: HealthMetric, range: BoundedDateRange) => Promise<DailyValue[]>;
  /** Opens the store's settings, or its download page while availability is "updateRequired". */
  openSettings: () => Promise<void>;
}

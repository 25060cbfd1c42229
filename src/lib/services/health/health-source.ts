export type HealthAvailability = 'available' | 'updateRequired' | 'unavailable';

/** Read-only access to the phone's health store. */
export interface HealthSource {
  /** The name that the user knows the store by. */
  storeName: string;
  getAvailability: () => Promise<HealthAvailability>;
  /** Shows the system prompt. iOS does not reveal a read denial, so it reports "granted". */
  requestPermission: () => Promise<'granted' | 'denied'>;
  openSettings: () => Promise<void>;
}

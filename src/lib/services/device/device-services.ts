import type { HostInstance } from 'react-native';

export type HapticPattern = 'selection' | 'success' | 'impact';

/** The small device capabilities. Functions that return void are best-effort and never throw. */
export interface DeviceServices {
  /** Returns the ISO 3166 code of the device's region setting. */
  getRegionCode: () => string | null;
  playHaptic: (pattern: HapticPattern) => void;
  setKeepAwake: (isEnabled: boolean) => void;
  isOffline: () => Promise<boolean>;
  openUrl: (url: string) => Promise<void>;
  openAppSettings: () => Promise<void>;
  screenReader: {
    isEnabled: () => Promise<boolean>;
    announce: (text: string) => void;
    focus: (element: HostInstance) => void;
  };
  /** Calls `listener` when the app enters or leaves the foreground. Returns the unsubscriber. */
  subscribeToAppState: (listener: (isActive: boolean) => void) => () => void;
}

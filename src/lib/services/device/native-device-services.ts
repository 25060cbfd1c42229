import NetInfo from '@react-native-community/netinfo';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings, openURL } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { AccessibilityInfo, AppState } from 'react-native';

import { ignoreRejection } from '@/lib/services/ignore-rejection';

import type { DeviceServices, HapticPattern } from './device-services';

const HAPTIC_PLAYERS: Record<HapticPattern, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
};

export function createNativeDeviceServices(): DeviceServices {
  // By default NetInfo polls a Google server on iOS. This must precede any other use of it.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    getRegionCode: () => getLocales()[0].regionCode,
    playHaptic: (pattern) => ignoreRejection(HAPTIC_PLAYERS[pattern]()),
    setKeepAwake: (isEnabled) =>
      ignoreRejection(isEnabled ? activateKeepAwakeAsync() : deactivateKeepAwake()),
    isOffline: async () => (await NetInfo.fetch()).isConnected === false,
    openUrl: async (url) => {
      await openURL(url);
    },
    openAppSettings: openSettings,
    screenReader: {
      isEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
      announce: (text) => AccessibilityInfo.announceForAccessibility(text),
      focus: (element) => AccessibilityInfo.sendAccessibilityEvent(element, 'focus'),
    },
    subscribeToAppState: (listener) => {
      const subscription = AppState.addEventListener('change', (state) => {
        // iOS is "inactive" under Control Center or a system alert, while the app keeps running.
        if (state !== 'inactive') listener(state === 'active');
      });
      return () => subscription.remove();
    },
  };
}

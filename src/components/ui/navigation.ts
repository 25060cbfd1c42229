import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler } from 'react-native';

/** Shows a tab, and closes any screens above the tabs. */
export function navigateToTab(
  path: '/' | '/trajectory' | '/abilities' | '/coach' | '/reports',
): void {
  if (router.canDismiss()) router.dismissTo(path);
  else router.replace(path);
}

export function navigateHome(): void {
  navigateToTab('/');
}

/** Goes back, or to Home when a deep link left no screen to go back to. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Replaces the Android Back action with `handler` while the screen is focused and it is set. */
export function useAndroidBack(handler: (() => void) | undefined): void {
  useFocusEffect(
    useCallback(() => {
      if (!handler) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        handler();
        return true;
      });
      return () => subscription.remove();
    }, [handler]),
  );
}

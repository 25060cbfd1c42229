import { useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { BackHandler } from 'react-native';

/** While `handler` is set, Android Back calls it and the iOS back swipe cannot leave the screen. */
export function useSystemBack(handler: (() => void) | undefined): void {
  const navigation = useNavigation();
  const gestureEnabled = !handler;
  useEffect(() => {
    navigation.setOptions({ gestureEnabled });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [gestureEnabled, navigation]);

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

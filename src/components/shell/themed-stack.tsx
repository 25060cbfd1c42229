import { Stack } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@/lib/theme/theme';

/** A native stack without the system header. With reduced motion its screens fade. */
export function ThemedStack({ children }: PropsWithChildren): ReactNode {
  const { colors } = useTheme();
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        // On iOS 26 a swipe anywhere would go back, also from a slider or an unsteady press.
        fullScreenGestureEnabled: false,
        animation,
        contentStyle: { backgroundColor: colors.background },
      }}
    >
      {children}
    </Stack>
  );
}

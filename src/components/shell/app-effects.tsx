import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';

import { ignoreRejection } from '@/lib/services/ignore-rejection';
import { useDateRollover } from '@/lib/state/use-date-rollover';
import { useTheme } from '@/lib/theme/theme';

/** Keeps the app state and the phone's systems in sync for as long as the app runs. */
export function AppEffects(): ReactNode {
  const { colors } = useTheme();
  useDateRollover();
  useEffect(() => ignoreRejection(setBackgroundColorAsync(colors.background)), [colors.background]);
  return <StatusBar style={colors.isDark ? 'light' : 'dark'} />;
}

import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';

import { useReminderNavigation } from '@/components/reminders/use-reminder-navigation';
import { ignoreRejection } from '@/lib/services/ignore-rejection';
import { useDateRollover } from '@/lib/state/use-date-rollover';
import { useEntitlementVerification } from '@/lib/state/use-entitlement-verification';
import { useHealthSync } from '@/lib/state/use-health';
import { useReminderSync } from '@/lib/state/use-reminder';
import { useWidgetSync } from '@/lib/state/use-widget-sync';
import { useTheme } from '@/lib/theme/theme';

/** Keeps the app state and the phone's systems in sync for as long as the app runs. */
export function AppEffects(): ReactNode {
  const { colors } = useTheme();
  useDateRollover();
  useEntitlementVerification();
  useHealthSync();
  useReminderSync();
  useReminderNavigation();
  useWidgetSync();
  useEffect(() => ignoreRejection(setBackgroundColorAsync(colors.background)), [colors.background]);
  return <StatusBar style={colors.isDark ? 'light' : 'dark'} />;
}

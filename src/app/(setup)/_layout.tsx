import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { ThemedStack } from '@/components/shell/themed-stack';
import { useAppState } from '@/lib/state/context';

/** A stack opens on its first available screen, so listing the steps last to first resumes setup. */
export default function SetupLayout(): ReactNode {
  const hasAcceptedDisclaimer = useAppState(
    (state) => state.settings.disclaimerAcceptedAt !== null,
  );
  const hasProfile = useAppState((state) => state.profile !== null);
  const hasGoals = useAppState((state) => state.settings.goalsConfirmed && state.goals.length > 0);

  return (
    <ThemedStack>
      <Stack.Protected guard={hasGoals}>
        <Stack.Screen name="setup/health" />
      </Stack.Protected>
      <Stack.Protected guard={hasProfile}>
        <Stack.Screen name="setup/goals" />
      </Stack.Protected>
      <Stack.Protected guard={hasAcceptedDisclaimer}>
        <Stack.Screen name="setup/profile" />
      </Stack.Protected>
      <Stack.Screen name="welcome" />
      <Stack.Screen name="restore" />
    </ThemedStack>
  );
}

import { type ErrorBoundaryProps, Stack } from 'expo-router';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactNode } from 'react';

import { AppEffects } from '@/components/shell/app-effects';
import { RetryScreen } from '@/components/shell/retry-screen';
import { ThemedStack } from '@/components/shell/themed-stack';
import { ErrorBanner } from '@/components/ui/error-banner';
import { useAppState } from '@/lib/state/context';

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <RetryScreen
      icon={CloudAlert}
      title="Something went wrong"
      message="We couldn’t show this screen. Everything you saved is safe."
      onRetry={() => void retry()}
    />
  );
}

export default function RootLayout(): ReactNode {
  const isSetupComplete = useAppState((state) => state.user !== null);
  return (
    <>
      <ThemedStack>
        <Stack.Protected guard={isSetupComplete}>
          <Stack.Screen name="(main)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSetupComplete}>
          <Stack.Screen name="(setup)" />
        </Stack.Protected>
      </ThemedStack>
      <ErrorBanner />
      <AppEffects />
    </>
  );
}

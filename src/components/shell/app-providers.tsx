import { QueryClientProvider } from '@tanstack/react-query';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { DEFAULT_SETTINGS } from '@/lib/domain/default-settings';
import type { Services } from '@/lib/services/services';
import { RuntimeContext, ServicesContext, useAppState } from '@/lib/state/context';
import { createQueryClient } from '@/lib/state/query-client';
import { createRuntime, type Runtime } from '@/lib/state/runtime';
import { ThemeProvider } from '@/lib/theme/theme';

import { RetryScreen } from './retry-screen';

function tryCreateRuntime(services: Services): Runtime | null {
  try {
    return createRuntime(services);
  } catch (error) {
    console.warn('createRuntime failed', error);
    return null;
  }
}

function SelectedThemeProvider({ children }: PropsWithChildren): ReactNode {
  const paletteKey = useAppState((state) => state.settings.paletteKey);
  return <ThemeProvider paletteKey={paletteKey}>{children}</ThemeProvider>;
}

/** Opens the database and provides the app's contexts, or shows a retry screen. */
export function AppProviders({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const [runtime, setRuntime] = useState(() => tryCreateRuntime(services));

  return (
    <ServicesContext value={services}>
      {runtime ? (
        <RuntimeContext value={runtime}>
          <QueryClientProvider client={queryClient}>
            <SelectedThemeProvider>{children}</SelectedThemeProvider>
          </QueryClientProvider>
        </RuntimeContext>
      ) : (
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ThemeProvider paletteKey={DEFAULT_SETTINGS.paletteKey}>
            <RetryScreen
              icon={DatabaseZap}
              title="We couldn’t open your data"
              message="Nothing has been deleted. If trying again doesn’t help, free up some storage, update Spryway or restart your phone."
              onRetry={() => setRuntime(tryCreateRuntime(services))}
            />
          </ThemeProvider>
        </SafeAreaProvider>
      )}
    </ServicesContext>
  );
}

import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';

import { AppProviders } from '@/components/shell/app-providers';
import { ignoreRejection } from '@/lib/services/ignore-rejection';
import type { Services } from '@/lib/services/services';
import { FONT_ASSETS } from '@/lib/theme/font-assets';

const routeContext = require.context('./app');

ignoreRejection(SplashScreen.preventAutoHideAsync());

/** The whole app. `children` render over it, inside its providers. */
export function Root({ services, children }: PropsWithChildren<{ services: Services }>): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
  if (!isReady) return null;

  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
      {children}
    </AppProviders>
  );
}

import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { type ReactNode, Suspense, use, useEffect } from 'react';

import { useAppState } from '@/lib/state/context';
import { Root } from '@/root';

import { DevMenu } from './dev-menu';
import { createDevSetup, type DevSetup } from './dev-services';

const setupPromise = createDevSetup();

function DevTools({ setup }: { setup: DevSetup }): ReactNode {
  const revision = useAppState((state) => state.revision);
  useEffect(() => void setup.persistState(), [revision, setup]);
  return setup.showsMenu && <DevMenu setup={setup} />;
}

function DevRoot(): ReactNode {
  const setup = use(setupPromise);
  return (
    <Root services={setup.services}>
      <DevTools setup={setup} />
    </Root>
  );
}

registerRootComponent(() => (
  <Suspense>
    <DevRoot />
  </Suspense>
));

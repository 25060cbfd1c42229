import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { createNativeServices } from '@/lib/services/create-native-services';
import { Root } from '@/root';

const services = createNativeServices();

function App(): ReactNode {
  return <Root services={services} />;
}

registerRootComponent(App);

import type { ReactNode } from 'react';

import { ThemedStack } from '@/components/shell/themed-stack';

/** Puts the tabs under a screen opened by a deep link, so that Back leads to Home. */
export const unstable_settings = { anchor: '(tabs)' };

export default function MainLayout(): ReactNode {
  return <ThemedStack />;
}

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppState, useRuntime } from '@/lib/state/context';
import { setErrorMessage } from '@/lib/state/runtime';
import { createStylesHook } from '@/lib/theme/theme';
import { RADII, SPACING } from '@/lib/theme/tokens';

import { Button } from './button';
import { Notice } from './notice';

/** Shows the store's `errorMessage` over the top of its parent until the user dismisses it. */
export function ErrorBanner(): ReactNode {
  const styles = useStyles();
  const runtime = useRuntime();
  const insets = useSafeAreaInsets();
  const errorMessage = useAppState((state) => state.errorMessage);
  if (!errorMessage) return null;

  return (
    <ScrollView role="alert" style={[styles.banner, { top: insets.top + SPACING.sm }]}>
      <Notice isAnnounced icon={CircleAlert} color="AtRisk" message={errorMessage}>
        <Button variant="outline" label="OK" onPress={() => setErrorMessage(runtime, null)} />
      </Notice>
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ gutter }) => ({
  banner: {
    position: 'absolute',
    left: gutter,
    right: gutter,
    maxHeight: '70%',
    borderRadius: RADII.card,
    boxShadow: '0 8px 32px rgba(0, 0, 0, 0.45)',
  },
}));

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/lib/theme/theme';
import { SPACING } from '@/lib/theme/tokens';

/** Shows `start` and `end` side by side on a wide window, and one above the other otherwise. */
export function TwoPanes({ start, end }: { start: ReactNode; end: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.panes}>
      <View style={styles.pane}>{start}</View>
      <View style={styles.pane}>{end}</View>
    </View>
  );
}

const useStyles = createStylesHook(({ hasTwoPanes }) => ({
  panes: hasTwoPanes ? { flexDirection: 'row', gap: SPACING.xl } : { gap: SPACING.md },
  pane: { flex: hasTwoPanes ? 1 : undefined, gap: SPACING.md },
}));

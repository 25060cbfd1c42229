import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '@/lib/theme/theme';
import { SPACING, type SpacingToken } from '@/lib/theme/tokens';

interface RowProps extends ViewProps {
  gap?: SpacingToken;
  /** Pushes the first and last child to the edges. */
  spaced?: boolean;
  alignTop?: boolean;
}

/** A horizontal layout that becomes a column at large text sizes. */
export function Row({
  gap = 'md',
  spaced = false,
  alignTop = false,
  style,
  ...props
}: RowProps): ReactNode {
  const { isLargeText } = useTheme();
  const layout = isLargeText
    ? styles.alignStart
    : [styles.row, spaced && styles.spaced, alignTop && styles.alignStart];
  return <View style={[layout, { gap: SPACING[gap] }, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spaced: { justifyContent: 'space-between' },
  alignStart: { alignItems: 'flex-start' },
});

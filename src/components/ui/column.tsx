import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING, type SpacingToken } from '@/lib/theme/tokens';

interface ColumnProps extends ViewProps {
  gap?: SpacingToken | 'none';
  /** Takes the free width of a parent `Row`. */
  fill?: boolean;
  centered?: boolean;
}

export function Column({
  gap = 'md',
  fill = false,
  centered = false,
  style,
  ...props
}: ColumnProps): ReactNode {
  return (
    <View
      style={[
        gap !== 'none' && { gap: SPACING[gap] },
        fill && styles.fill,
        centered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1, flexShrink: 1, alignSelf: 'stretch', justifyContent: 'center' },
  centered: { alignItems: 'center' },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, type ColorToken, TINT_OPACITY } from '@/lib/theme/palettes';
import { useTheme } from '@/lib/theme/theme';
import { RADII } from '@/lib/theme/tokens';

import { getGroupProps } from './accessibility';
import { Column } from './column';
import { Row } from './row';
import { Text } from './text';

interface TextListProps {
  items: readonly string[];
  numbered?: boolean;
  color?: ColorToken;
}

export function TextList({ items, numbered = false, color = 'primary' }: TextListProps): ReactNode {
  const { colors, isLargeText } = useTheme();
  return (
    <Column>
      {items.map((item, index) => (
        <Row
          key={index}
          alignTop
          {...getGroupProps(numbered ? `Step ${index + 1}. ${item}` : item)}
        >
          {numbered ? (
            <View
              style={[styles.badge, { backgroundColor: applyOpacity(colors[color], TINT_OPACITY) }]}
            >
              <Text variant="numberSmall" color={color}>
                {index + 1}
              </Text>
            </View>
          ) : (
            <View
              style={[
                styles.bullet,
                isLargeText && styles.separator,
                { backgroundColor: colors[color] },
              ]}
            />
          )}
          <Column fill>
            <Text>{item}</Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 30,
    paddingHorizontal: 10,
    minHeight: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  // At large text sizes the bullet is above its item, where a bar reads better than a dot.
  separator: { width: 56, height: 4 },
  bullet: { width: 8, height: 8, marginTop: 9, borderRadius: RADII.pill },
});

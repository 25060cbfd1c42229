import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { applyOpacity, type ColorToken } from '@/lib/theme/palettes';
import { createStylesHook, useTheme } from '@/lib/theme/theme';
import { RADII, SPACING } from '@/lib/theme/tokens';

import { getGroupProps } from './accessibility';
import { Touchable } from './touchable';

interface CardProps extends PropsWithChildren {
  /** Colors the outline and adds a faint diagonal gradient. */
  tint?: ColorToken;
  /** Makes the card one screen reader element, so it must not contain controls. */
  label?: string;
  /** Makes the card a button. Requires `label`. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ tint, label, onPress, style, children }: CardProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const cardStyle = [styles.card, tint && { borderColor: applyOpacity(colors[tint], 0.45) }, style];
  const gradient = tint && (
    <LinearGradient
      colors={[applyOpacity(colors[tint], 0.07), applyOpacity(colors[tint], 0)]}
      start={[0, 0]}
      end={[0.6, 0.6]}
      style={StyleSheet.absoluteFill}
    />
  );

  if (label && onPress) {
    return (
      <Touchable label={label} onPress={onPress} style={cardStyle}>
        {gradient}
        {children}
      </Touchable>
    );
  }
  return (
    <View {...(label && getGroupProps(label))} style={cardStyle}>
      {gradient}
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, cardPadding }) => ({
  card: {
    gap: SPACING.md,
    padding: cardPadding,
    borderWidth: 1,
    borderRadius: RADII.card,
    borderColor: colors.cardBorder,
    backgroundColor: colors.cardBackground,
    overflow: 'hidden',
  },
}));

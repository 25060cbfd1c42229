import type { ReactNode, Ref } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import type { ColorToken } from '@/lib/theme/palettes';
import { useTheme } from '@/lib/theme/theme';
import { TEXT_VARIANTS, type TextVariant } from '@/lib/theme/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Defaults to textSecondary for the "secondary" variant, and to textPrimary otherwise. */
  color?: ColorToken;
  centered?: boolean;
  ref?: Ref<NativeText>;
}

export function Text({
  variant = 'body',
  color = variant === 'secondary' ? 'textSecondary' : 'textPrimary',
  centered = false,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const { maxFontSizeMultiplier, ...font } = TEXT_VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[styles.text, font, { color: colors[color] }, centered && styles.centered, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});

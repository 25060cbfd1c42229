import type { ReactNode, Ref } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  Platform,
  StyleSheet,
} from 'react-native';

import type { ColorToken } from '@/lib/theme/palettes';
import { useTheme } from '@/lib/theme/theme';
import { FONT_FAMILIES, TEXT_VARIANTS, type TextVariant } from '@/lib/theme/typography';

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
  const { colors, fontScale } = useTheme();
  const { maxFontSizeMultiplier, ...font } = TEXT_VARIANTS[variant];
  // Android caps the font size but not the line height.
  const needsNaturalLineHeight =
    Platform.OS === 'android' && fontScale > (maxFontSizeMultiplier ?? Infinity);
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        styles.text,
        font.fontFamily !== FONT_FAMILIES.mono && styles.shrinkable,
        font,
        needsNaturalLineHeight && styles.naturalLineHeight,
        { color: colors[color] },
        centered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { maxWidth: '100%' },
  // Not for figures: Yoga shrinks text below its longest word, which would split the digits.
  shrinkable: { flexShrink: 1 },
  naturalLineHeight: { lineHeight: undefined },
  centered: { textAlign: 'center' },
});

import type { PaletteKey } from '@/lib/content/taxonomy';
import type { WidgetContent } from '@/lib/domain/widget-content';
import { applyOpacity, type LandscapeColors, PALETTES, TINT_OPACITY } from '@/lib/theme/palettes';

type WidgetColorToken =
  | keyof LandscapeColors
  | 'background'
  | 'backgroundTint'
  | 'textPrimary'
  | 'textSecondary'
  | 'track'
  | 'accent'
  | 'accentTint'
  | 'primary'
  | 'primaryTint';

export type WidgetColors = Record<WidgetColorToken, `#${string}`>;

/** Returns the user's palette, with the hue of the action's domain as `accent`. */
export function getWidgetColors(paletteKey: PaletteKey, { action }: WidgetContent): WidgetColors {
  const palette = PALETTES[paletteKey];
  const accent = palette[action?.domain ?? 'primary'];
  const colors: Record<WidgetColorToken, string> = {
    ...palette.landscape,
    background: palette.cardBackground,
    backgroundTint: palette.backgroundTint,
    textPrimary: palette.textPrimary,
    textSecondary: palette.textSecondary,
    track: applyOpacity(palette.textPrimary, 0.16),
    accent,
    accentTint: applyOpacity(accent, 0.16),
    primary: palette.primary,
    primaryTint: applyOpacity(palette.primary, TINT_OPACITY),
  };
  // Every palette color is a hex string, which the Android library's types require.
  return colors as WidgetColors;
}

import { createContext, type PropsWithChildren, type ReactNode, use, useMemo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { PaletteKey } from '@/lib/content/taxonomy';

import { getLayout, type Layout } from './layout';
import { type Palette, PALETTES } from './palettes';

export interface Theme extends Layout {
  colors: Palette;
}

const ThemeContext = createContext<Theme | null>(null);

export function ThemeProvider({
  paletteKey,
  children,
}: PropsWithChildren<{ paletteKey: PaletteKey }>): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const theme = useMemo(
    () => ({ colors: PALETTES[paletteKey], ...getLayout(width, fontScale) }),
    [paletteKey, width, fontScale],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  const theme = use(ThemeContext);
  if (!theme) throw new Error('useTheme requires a ThemeProvider');
  return theme;
}

/** Returns a hook for a style sheet that depends on the theme. The sheet is created once per theme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  getStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const cache = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = cache.get(theme) ?? StyleSheet.create(getStyles(theme));
    cache.set(theme, styles);
    return styles;
  };
}

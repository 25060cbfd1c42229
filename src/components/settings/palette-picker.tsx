import { LinearGradient } from 'expo-linear-gradient';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { PALETTE_KEYS, type PaletteKey } from '@/lib/content/taxonomy';
import { createStylesHook, ThemeProvider, useTheme } from '@/lib/theme/theme';
import { RADII, SPACING } from '@/lib/theme/tokens';

/** Drawn in the palette of its own ThemeProvider. */
function PaletteSwatch({
  isSelected,
  onPress,
}: {
  isSelected: boolean;
  onPress: () => void;
}): ReactNode {
  const swatchStyles = useSwatchStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      role="radio"
      label={`${colors.name}, ${colors.isDark ? 'dark' : 'light'}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[swatchStyles.swatch, isSelected && swatchStyles.selected]}
    >
      <LinearGradient
        colors={[colors.primary, colors.primaryGradientEnd]}
        start={[0, 0]}
        end={[1, 0]}
        style={swatchStyles.accent}
      >
        {isSelected && <Icon icon={Check} color="textOnPrimary" />}
      </LinearGradient>
      <Text variant="label">{colors.name}</Text>
    </Touchable>
  );
}

export function PalettePicker({
  value,
  onChange,
}: {
  value: PaletteKey;
  onChange: (paletteKey: PaletteKey) => void;
}): ReactNode {
  return (
    <View role="radiogroup" aria-label="Colors" style={styles.grid}>
      {PALETTE_KEYS.map((paletteKey) => (
        <ThemeProvider key={paletteKey} paletteKey={paletteKey}>
          <PaletteSwatch isSelected={paletteKey === value} onPress={() => onChange(paletteKey)} />
        </ThemeProvider>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});

const useSwatchStyles = createStylesHook(({ colors, isLargeText }) => ({
  swatch: {
    flexGrow: 1,
    flexBasis: isLargeText ? '100%' : '45%',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderWidth: 2,
    borderRadius: RADII.control,
    borderColor: colors.cardBorder,
    backgroundColor: colors.background,
  },
  selected: { borderColor: colors.primary },
  accent: { height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
}));

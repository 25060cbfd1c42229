import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, type ColorToken, TINT_OPACITY } from '@/lib/theme/palettes';
import { useTheme } from '@/lib/theme/theme';
import { RADII, SPACING } from '@/lib/theme/tokens';

import { Icon } from './icon';
import { Text } from './text';

interface ChipProps {
  label: string;
  icon?: LucideIcon;
  color?: ColorToken;
}

export function Chip({ label, icon, color = 'textSecondary' }: ChipProps): ReactNode {
  const { colors, isLargeText } = useTheme();
  return (
    <View style={[styles.chip, { backgroundColor: applyOpacity(colors[color], TINT_OPACITY) }]}>
      {icon && <Icon icon={icon} color={color} size={isLargeText ? 28 : 19} />}
      <Text variant="label" color={color}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.card,
  },
});

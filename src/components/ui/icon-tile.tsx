import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity } from '@/lib/theme/palettes';
import { useTheme } from '@/lib/theme/theme';

import { Icon, type IconProps } from './icon';

export function IconTile({ icon, color = 'primary', size = 48 }: IconProps): ReactNode {
  const { colors } = useTheme();
  const shape = {
    width: size,
    height: size,
    borderRadius: size * 0.29,
    backgroundColor: applyOpacity(colors[color], 0.14),
  };
  return (
    <View style={[styles.tile, shape]}>
      <Icon icon={icon} color={color} size={size * 0.54} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });

import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorToken } from '@/lib/theme/palettes';
import { useTheme } from '@/lib/theme/theme';

export interface IconProps {
  icon: LucideIcon;
  color?: ColorToken;
  size?: number;
}

/** A decorative icon. Its meaning must also be in nearby text or in the control's label. */
export function Icon({ icon: Glyph, color = 'textSecondary', size = 24 }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <Glyph aria-hidden color={colors[color]} size={size} style={styles.icon} />;
}

const styles = StyleSheet.create({ icon: { flexShrink: 0, position: 'relative' } });

import { LinearGradient } from 'expo-linear-gradient';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { applyOpacity, type ColorToken, TINT_OPACITY } from '@/lib/theme/palettes';
import { createStylesHook, useTheme } from '@/lib/theme/theme';
import { MIN_BUTTON_HEIGHT, RADII, SPACING } from '@/lib/theme/tokens';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

type ButtonVariant = 'primary' | 'tonal' | 'outline' | 'text' | 'critical' | 'criticalText';

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  variant?: ButtonVariant;
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

const CONTENT_COLORS: Record<ButtonVariant | 'disabled', ColorToken> = {
  primary: 'textOnPrimary',
  tonal: 'primary',
  outline: 'textPrimary',
  text: 'primary',
  critical: 'textOnPrimary',
  criticalText: 'critical',
  disabled: 'textSecondary',
};

export function Button({
  variant = 'primary',
  icon,
  isBusy = false,
  disabled,
  style,
  ...props
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { colors, isLargeText } = useTheme();
  const appearance = disabled ? 'disabled' : variant;
  const color = CONTENT_COLORS[appearance];

  return (
    <Touchable
      disabled={disabled === true || isBusy}
      aria-busy={isBusy}
      style={[styles.button, styles[appearance], style]}
      {...props}
    >
      {appearance === 'primary' && (
        <LinearGradient
          colors={[colors.primary, colors.primaryGradientEnd]}
          start={[0, 0]}
          end={[1, 0]}
          style={StyleSheet.absoluteFill}
        />
      )}
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && !isLargeText && <Icon icon={icon} color={color} size={22} />}
      <Text variant="button" color={color} centered>
        {props.label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    minHeight: MIN_BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADII.control,
    overflow: 'hidden',
  },
  primary: { backgroundColor: colors.primary },
  tonal: {
    backgroundColor: applyOpacity(colors.primary, TINT_OPACITY),
    borderWidth: 1,
    borderColor: applyOpacity(colors.primary, 0.2),
  },
  outline: { borderWidth: 1, borderColor: colors.controlBorder },
  text: {},
  critical: { backgroundColor: colors.critical },
  criticalText: {},
  disabled: { backgroundColor: colors.controlBackground },
}));

import type { LucideIcon } from 'lucide-react-native';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { applyOpacity, type ColorToken } from '@/lib/theme/palettes';
import { createStylesHook, useTheme } from '@/lib/theme/theme';
import { MIN_BUTTON_HEIGHT, RADII, SPACING } from '@/lib/theme/tokens';

import { joinLabel } from './accessibility';
import { Column } from './column';
import { Icon } from './icon';
import { IconTile } from './icon-tile';
import { Text } from './text';
import { Touchable } from './touchable';

interface OptionCardProps extends PropsWithChildren {
  role: 'radio' | 'checkbox';
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  color?: ColorToken;
  isSelected: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** One choice in a list. `children` are controls shown inside the card, under the choice. */
export function OptionCard({
  role,
  title,
  subtitle,
  icon,
  color,
  isSelected,
  disabled = false,
  onPress,
  children,
}: OptionCardProps): ReactNode {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const unselectedIcon = role === 'radio' ? Circle : Plus;

  return (
    <View style={[styles.card, isSelected && styles.selected, disabled && styles.disabled]}>
      <Touchable
        role={role}
        label={joinLabel(title, subtitle)}
        aria-checked={isSelected}
        disabled={disabled}
        onPress={onPress}
        style={styles.option}
      >
        {icon && !isLargeText && (
          <IconTile icon={icon} color={disabled ? 'textSecondary' : color} size={44} />
        )}
        <Column gap="none" fill>
          <Text variant="bodyStrong" color={disabled ? 'textSecondary' : 'textPrimary'}>
            {title}
          </Text>
          {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
        </Column>
        {!disabled && (
          <Icon
            icon={isSelected ? CircleCheck : unselectedIcon}
            color={isSelected ? 'primary' : 'textSecondary'}
            size={isLargeText ? 40 : 28}
          />
        )}
      </Touchable>
      {children ? <View style={styles.details}>{children}</View> : null}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, isLargeText, cardPadding }) => ({
  card: {
    padding: 1,
    borderWidth: 1,
    borderRadius: RADII.card,
    borderColor: colors.cardBorder,
    backgroundColor: colors.cardBackground,
  },
  selected: {
    padding: 0,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: applyOpacity(colors.primary, 0.07),
  },
  disabled: { backgroundColor: 'transparent' },
  option: {
    minHeight: MIN_BUTTON_HEIGHT,
    flexDirection: isLargeText ? 'column-reverse' : 'row',
    alignItems: isLargeText ? 'flex-start' : 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
    paddingHorizontal: Math.min(cardPadding, SPACING.md),
  },
  details: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
}));

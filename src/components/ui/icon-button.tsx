import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { createStylesHook, useTheme } from '@/lib/theme/theme';
import { MIN_BUTTON_HEIGHT, RADII } from '@/lib/theme/tokens';

import { Icon } from './icon';
import { Touchable, type TouchableProps } from './touchable';

interface IconButtonProps extends Pick<TouchableProps, 'label' | 'onPress' | 'disabled'> {
  icon: LucideIcon;
  filled?: boolean;
}

export function IconButton({ icon, filled = false, ...props }: IconButtonProps): ReactNode {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  return (
    <Touchable
      style={[styles.button, filled && styles.filled, props.disabled && styles.disabled]}
      {...props}
    >
      <Icon
        icon={icon}
        color={filled ? 'textPrimary' : 'textSecondary'}
        size={isLargeText ? 40 : 26}
      />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    width: MIN_BUTTON_HEIGHT,
    height: MIN_BUTTON_HEIGHT,
    alignItems: 'center',
    borderRadius: RADII.control,
  },
  filled: { backgroundColor: colors.controlBackground },
  disabled: { opacity: 0.35 },
}));

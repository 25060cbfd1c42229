import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { ColorToken } from '@/lib/theme/palettes';
import { createStylesHook, useTheme } from '@/lib/theme/theme';
import { MIN_BUTTON_HEIGHT, RADII, SPACING } from '@/lib/theme/tokens';

interface CompletionCheckboxProps {
  label: string;
  color: ColorToken;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CompletionCheckbox({
  label,
  color,
  isChecked,
  onChange,
}: CompletionCheckboxProps): ReactNode {
  const styles = useStyles();
  const { colors, isLargeText } = useTheme();
  const contentColor = isChecked ? 'textOnPrimary' : color;
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={[
        styles.box,
        { borderColor: colors[color] },
        isChecked && { backgroundColor: colors[color] },
      ]}
    >
      <Icon icon={isChecked ? Check : Plus} color={contentColor} size={isLargeText ? 40 : 22} />
      <Text variant={isLargeText ? 'button' : 'chartLabel'} color={contentColor}>
        Today
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ isLargeText }) => ({
  box: {
    ...(isLargeText && { alignSelf: 'stretch', flexDirection: 'row', gap: SPACING.sm }),
    minHeight: MIN_BUTTON_HEIGHT,
    alignItems: 'center',
    padding: 5,
    borderWidth: 2,
    borderRadius: RADII.control,
  },
}));

import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { ColorToken } from '@/lib/theme/palettes';
import { useTheme } from '@/lib/theme/theme';
import { MIN_BUTTON_HEIGHT, RADII } from '@/lib/theme/tokens';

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
  const accent = useTheme().colors[color];
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={[styles.box, { borderColor: accent }, isChecked && { backgroundColor: accent }]}
    >
      {isChecked ? (
        <Icon icon={Check} color="textOnPrimary" size={30} />
      ) : (
        <>
          <Icon icon={Circle} color={color} size={20} />
          <Text variant="chartLabel" color={color}>
            Today
          </Text>
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: {
    minWidth: MIN_BUTTON_HEIGHT,
    paddingHorizontal: 2,
    height: MIN_BUTTON_HEIGHT,
    alignItems: 'center',
    borderWidth: 2,
    borderRadius: RADII.control,
  },
});

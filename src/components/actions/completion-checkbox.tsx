import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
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
      <Icon icon={Check} color={isChecked ? 'textOnPrimary' : color} size={30} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: {
    width: MIN_BUTTON_HEIGHT,
    height: MIN_BUTTON_HEIGHT,
    alignItems: 'center',
    borderWidth: 2,
    borderRadius: RADII.control,
  },
});

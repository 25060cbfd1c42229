import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/lib/state/context';
import { SPACING } from '@/lib/theme/tokens';

import { IconButton } from './icon-button';
import { Row } from './row';
import { Text } from './text';

interface StepperProps {
  label: string;
  /** Names the value in the buttons' labels: "Increase target age". */
  valueName: string;
  value: number;
  range: { min: number; max: number };
  onChange: (value: number) => void;
}

export function Stepper({ label, valueName, value, range, onChange }: StepperProps): ReactNode {
  const { playHaptic, screenReader } = useServices();

  function changeValue(nextValue: number): void {
    playHaptic('selection');
    screenReader.announce(`${label} ${nextValue}`);
    onChange(nextValue);
  }

  return (
    <Row spaced>
      <Text color="textSecondary">{label}</Text>
      <View style={styles.controls}>
        <IconButton
          filled
          icon={Minus}
          label={`Decrease ${valueName}`}
          disabled={value <= range.min}
          onPress={() => changeValue(value - 1)}
        />
        <Text variant="numberLarge">{value}</Text>
        <IconButton
          filled
          icon={Plus}
          label={`Increase ${valueName}`}
          disabled={value >= range.max}
          onPress={() => changeValue(value + 1)}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});

import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_BUTTON_HEIGHT, SPACING } from '@/lib/theme/tokens';

import { Icon } from './icon';
import { navigateBack } from './navigation';
import { ProgressBar } from './progress-bar';
import { Text } from './text';
import { Touchable } from './touchable';

export interface NavigationBarProps {
  onBack?: () => void;
  /** The one-based position in a flow, shown as text and a progress bar. */
  step?: { number: number; count: number };
}

export function NavigationBar({ onBack = navigateBack, step }: NavigationBarProps): ReactNode {
  return (
    <View style={step && styles.withProgress}>
      <View style={styles.bar}>
        <Touchable label="Back" onPress={onBack} style={styles.back}>
          <Icon icon={ChevronLeft} color="primary" size={28} />
          <Text variant="button" color="primary">
            Back
          </Text>
        </Touchable>
        {step && (
          <Text
            variant="numberSmall"
            color="textSecondary"
          >{`Step ${step.number} of ${step.count}`}</Text>
        )}
      </View>
      {step && <ProgressBar fraction={step.number / step.count} />}
    </View>
  );
}

const styles = StyleSheet.create({
  withProgress: { gap: SPACING.xs, paddingBottom: SPACING.sm },
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  back: {
    minHeight: MIN_BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: -6,
    paddingRight: SPACING.lg,
  },
});

import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '@/lib/theme/palettes';
import { createStylesHook, useTheme } from '@/lib/theme/theme';
import { MIN_BUTTON_HEIGHT, RADII, SPACING } from '@/lib/theme/tokens';

import { Text } from './text';
import { Touchable } from './touchable';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  /** Replaces `label` for the screen reader. */
  accessibilityLabel?: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly SegmentOption<Value>[];
  /** Undefined selects nothing. */
  value: Value | undefined;
  color?: ColorToken;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  color = 'primary',
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.accessibilityLabel ?? option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isSelected && { backgroundColor: colors[color], borderColor: colors[color] },
            ]}
          >
            <Text variant="label" color={isSelected ? 'textOnPrimary' : 'textPrimary'} centered>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, isLargeText }) => ({
  group: {
    flexDirection: isLargeText ? 'column' : 'row',
    flexWrap: isLargeText ? 'nowrap' : 'wrap',
    gap: SPACING.sm,
  },
  segment: {
    flexGrow: 1,
    minHeight: MIN_BUTTON_HEIGHT,
    padding: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADII.control,
    borderColor: colors.cardBorder,
    backgroundColor: colors.controlBackground,
  },
}));

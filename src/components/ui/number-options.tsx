import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '@/lib/theme/palettes';
import { createStylesHook, useTheme } from '@/lib/theme/theme';
import { RADII, SPACING } from '@/lib/theme/tokens';

import { Text } from './text';
import { Touchable } from './touchable';

export interface AnswerInputProps {
  label: string;
  color: ColorToken;
  value: number | undefined;
  onChange: (value: number) => void;
}

interface NumberOptionsProps extends AnswerInputProps {
  options: readonly number[];
  getOptionLabel?: (option: number) => string;
}

/** Radio buttons for whole numbers: one row of five, or else rows of four. */
export function NumberOptions({
  label,
  color,
  options,
  value,
  getOptionLabel = String,
  onChange,
}: NumberOptionsProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          label={getOptionLabel(option)}
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[
            styles.option,
            options.length === 5 ? styles.fifth : styles.quarter,
            option === value && { backgroundColor: colors[color] },
          ]}
        >
          <Text variant="number" color={option === value ? 'textOnPrimary' : 'textPrimary'}>
            {option}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: SPACING.sm,
  },
  option: {
    alignItems: 'center',
    borderRadius: RADII.control,
    backgroundColor: colors.controlBackground,
  },
  fifth: { width: '18%', minHeight: 58 },
  quarter: { width: '23%', minHeight: 72 },
}));

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { WEEKDAY_INDEXES, WEEKDAY_NAMES, type WeekdayIndex } from '@/lib/domain/calendar';
import { createStylesHook } from '@/lib/theme/theme';
import { MIN_BUTTON_HEIGHT, RADII, SPACING } from '@/lib/theme/tokens';

interface WeekdayPickerProps {
  value: WeekdayIndex;
  onChange: (weekday: WeekdayIndex) => void;
}

export function WeekdayPicker({ value, onChange }: WeekdayPickerProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Reminder day" style={styles.grid}>
      {WEEKDAY_INDEXES.map((weekday) => (
        <Touchable
          key={weekday}
          role="radio"
          label={WEEKDAY_NAMES[weekday]}
          aria-checked={weekday === value}
          onPress={() => onChange(weekday)}
          style={[styles.day, weekday === value && styles.selected]}
        >
          <Text
            variant="button"
            color={weekday === value ? 'textOnPrimary' : 'textPrimary'}
            centered
          >
            {WEEKDAY_NAMES[weekday].slice(0, 3)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, isLargeText }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  day: {
    flexBasis: isLargeText ? '45%' : '22%',
    flexGrow: 1,
    minHeight: MIN_BUTTON_HEIGHT,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    backgroundColor: colors.controlBackground,
  },
  selected: { backgroundColor: colors.primary },
}));

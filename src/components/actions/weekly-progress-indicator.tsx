import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getImageProps } from '@/components/ui/accessibility';
import { Text } from '@/components/ui/text';
import { WEEKDAY_INDEXES, WEEKDAY_NAMES, type WeekdayIndex } from '@/lib/domain/calendar';
import { formatList } from '@/lib/domain/format';
import type { ColorToken } from '@/lib/theme/palettes';
import { createStylesHook, useTheme } from '@/lib/theme/theme';
import { RADII, SPACING } from '@/lib/theme/tokens';

interface WeeklyProgressIndicatorProps {
  loggedWeekdays: readonly WeekdayIndex[];
  color: ColorToken;
  /** Omit it for a past week. */
  today?: WeekdayIndex;
}

export function WeeklyProgressIndicator({
  loggedWeekdays,
  color,
  today,
}: WeeklyProgressIndicatorProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const loggedNames = formatList(loggedWeekdays.map((weekday) => WEEKDAY_NAMES[weekday]));

  return (
    <View
      {...getImageProps(loggedNames ? `Logged on ${loggedNames}` : 'No days logged')}
      style={styles.week}
    >
      {WEEKDAY_INDEXES.map((weekday) => (
        <View key={weekday} style={styles.day}>
          <View
            style={[
              styles.bar,
              loggedWeekdays.includes(weekday) && { backgroundColor: colors[color] },
            ]}
          />
          <Text
            variant="chartNumber"
            color={weekday === today ? 'primary' : 'textSecondary'}
            centered
          >
            {WEEKDAY_NAMES[weekday].charAt(0)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  week: { flexDirection: 'row', gap: 6 },
  day: { flex: 1, gap: SPACING.xs },
  bar: { height: 7, borderRadius: RADII.pill, backgroundColor: colors.cardBorder },
}));

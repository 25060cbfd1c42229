import type { ReactNode } from 'react';
import { View } from 'react-native';
import { chunk } from 'simple-statistics';

import { Text } from '@/components/ui/text';
import {
  getWeekdayIndex,
  type LocalDate,
  parseLocalDate,
  WEEKDAY_INDEXES,
  WEEKDAY_NAMES,
} from '@/lib/domain/calendar';
import type { EffortDay } from '@/lib/domain/reports/effort';
import { applyOpacity } from '@/lib/theme/palettes';
import { createStylesHook, useTheme } from '@/lib/theme/theme';
import { RADII, SPACING } from '@/lib/theme/tokens';

import { getCategoryColor } from './category-color';

/** Splits `days` into rows that start on Monday. Null fills the cells before the first day. */
function splitIntoWeeks(days: readonly EffortDay[]): (EffortDay | null)[][] {
  const [firstDay] = days;
  const emptyCellCount = firstDay ? getWeekdayIndex(parseLocalDate(firstDay.date)) : 0;
  return chunk([...Array.from({ length: emptyCellCount }, () => null), ...days], 7);
}

function DayCell({ day, isToday }: { day: EffortDay; isToday: boolean }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const isRecorded = day.categories.length > 0;
  return (
    <View style={[styles.day, isRecorded && styles.recordedDay, isToday && styles.today]}>
      <Text variant="chartNumber" color={isRecorded ? 'textPrimary' : 'textSecondary'} centered>
        {parseLocalDate(day.date).getDate()}
      </Text>
      <View style={styles.bar}>
        {day.categories.map((category) => (
          <View
            key={category}
            style={[styles.fill, { backgroundColor: colors[getCategoryColor(category)] }]}
          />
        ))}
      </View>
    </View>
  );
}

interface MonthCalendarProps {
  days: readonly EffortDay[];
  today: LocalDate;
}

/** A calendar that marks each recorded day. The parent supplies the text equivalent. */
export function MonthCalendar({ days, today }: MonthCalendarProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.calendar}>
      <View style={styles.week}>
        {WEEKDAY_NAMES.map((name) => (
          <Text key={name} variant="chartLabel" color="textSecondary" centered style={styles.fill}>
            {name.charAt(0)}
          </Text>
        ))}
      </View>
      {splitIntoWeeks(days).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {WEEKDAY_INDEXES.map((weekday) => {
            const day = week[weekday];
            return (
              <View key={weekday} style={styles.fill}>
                {day && <DayCell day={day} isToday={day.date === today} />}
              </View>
            );
          })}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, cardPadding }) => ({
  calendar: { gap: SPACING.xs, padding: cardPadding, paddingBottom: SPACING.md },
  week: { flexDirection: 'row', gap: SPACING.xs },
  fill: { flex: 1 },
  day: {
    gap: 3,
    paddingVertical: 6,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: RADII.control,
  },
  recordedDay: { backgroundColor: applyOpacity(colors.primary, 0.14) },
  today: { borderColor: colors.primary },
  bar: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '64%',
    height: 6,
    borderRadius: RADII.pill,
    overflow: 'hidden',
  },
}));

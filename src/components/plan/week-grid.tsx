import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getActionIcon } from '@/components/icons';
import { getImageProps, joinLabel } from '@/components/ui/accessibility';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { WEEKDAY_INDEXES, WEEKDAY_NAMES, type WeekdayIndex } from '@/lib/domain/calendar';
import { formatWeekdays } from '@/lib/domain/plan/plan-text';
import type { ActionSchedule } from '@/lib/domain/plan/schedule-week';
import { createStylesHook, useTheme } from '@/lib/theme/theme';
import { RADII, SPACING } from '@/lib/theme/tokens';

const CELL_SIZE = 32;

interface GridCellProps {
  schedule: ActionSchedule;
  weekday: WeekdayIndex;
}

function GridCell({ schedule, weekday }: GridCellProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const icon = getActionIcon(schedule.definition);

  if (schedule.action.loggedWeekdays.includes(weekday)) {
    return (
      <View style={[styles.cell, { backgroundColor: colors[icon.color] }]}>
        <Icon icon={Check} color="textOnPrimary" size={20} />
      </View>
    );
  }
  if (schedule.weekdays.includes(weekday)) return <IconTile {...icon} size={CELL_SIZE} />;
  return (
    <View style={styles.cell}>
      <View style={styles.emptyMarker} />
    </View>
  );
}

interface WeekGridProps {
  schedules: readonly ActionSchedule[];
  today: WeekdayIndex;
}

/** The whole week: a column for each day and a row for each action. */
export function WeekGrid({ schedules, today }: WeekGridProps): ReactNode {
  const styles = useStyles();
  const rowTexts = schedules.map(
    ({ definition, weekdays }) => `${definition.title}: ${formatWeekdays(weekdays) || 'no days'}`,
  );

  return (
    <View {...getImageProps(joinLabel('Chart of your week', ...rowTexts))} style={styles.grid}>
      {WEEKDAY_INDEXES.map((weekday) => (
        <View key={weekday} style={[styles.column, weekday === today && styles.todayColumn]}>
          <Text variant="chartLabel" color={weekday === today ? 'primary' : 'textSecondary'}>
            {WEEKDAY_NAMES[weekday].slice(0, 2)}
          </Text>
          {schedules.map((schedule) => (
            <GridCell key={schedule.action.id} schedule={schedule} weekday={weekday} />
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  grid: { flexDirection: 'row' },
  column: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADII.control,
    borderColor: 'transparent',
  },
  todayColumn: { borderColor: colors.primary },
  cell: {
    width: CELL_SIZE,
    height: CELL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  emptyMarker: { width: 6, height: 6, borderRadius: 3, backgroundColor: colors.cardBorder },
}));

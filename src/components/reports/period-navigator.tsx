import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getGroupProps, joinLabel } from '@/components/ui/accessibility';
import { Column } from '@/components/ui/column';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { toLocalDate } from '@/lib/domain/calendar';
import {
  formatPeriod,
  formatRelativePeriod,
  getNextPeriod,
  getPreviousPeriod,
  type ReportPeriod,
} from '@/lib/domain/reports/report-period';
import { useAppState, useServices, useUser } from '@/lib/state/context';
import { useTheme } from '@/lib/theme/theme';

interface PeriodNavigatorProps {
  period: ReportPeriod;
  onChange: (period: ReportPeriod) => void;
}

/** Steps through the periods from the creation of the profile to today. */
export function PeriodNavigator({ period, onChange }: PeriodNavigatorProps): ReactNode {
  const { isLargeText } = useTheme();
  const { screenReader } = useServices();
  const today = useAppState((state) => state.today);
  const firstDate = toLocalDate(useUser().records.profile.createdAt);

  function getPeriodLabel(labeledPeriod: ReportPeriod): string {
    return joinLabel(formatPeriod(labeledPeriod), formatRelativePeriod(labeledPeriod, today));
  }

  function selectPeriod(selectedPeriod: ReportPeriod): void {
    onChange(selectedPeriod);
    screenReader.announce(getPeriodLabel(selectedPeriod));
  }

  const label = (
    <Column gap="none" fill {...getGroupProps(getPeriodLabel(period))}>
      <Text variant="cardTitle" centered>
        {formatPeriod(period)}
      </Text>
      <Text variant="secondary" centered>
        {formatRelativePeriod(period, today)}
      </Text>
    </Column>
  );

  return (
    <Column gap="sm">
      <View style={styles.controls}>
        <IconButton
          filled
          icon={ChevronLeft}
          label={`Previous ${period.kind}`}
          disabled={period.start <= firstDate}
          onPress={() => selectPeriod(getPreviousPeriod(period))}
        />
        {!isLargeText && label}
        <IconButton
          filled
          icon={ChevronRight}
          label={`Next ${period.kind}`}
          disabled={period.end > today}
          onPress={() => selectPeriod(getNextPeriod(period))}
        />
      </View>
      {isLargeText && label}
    </Column>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});

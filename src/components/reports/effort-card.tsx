import type { ReactNode } from 'react';

import { joinLabel } from '@/components/ui/accessibility';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/column';
import { Text } from '@/components/ui/text';
import { isDateInRange } from '@/lib/domain/calendar';
import type { Effort } from '@/lib/domain/reports/effort';
import type { ReportPeriod } from '@/lib/domain/reports/report-period';
import { describeEffort, describeEffortDays } from '@/lib/domain/reports/report-text';
import { useAppState } from '@/lib/state/context';
import { createStylesHook } from '@/lib/theme/theme';

import { EffortLegend } from './effort-legend';
import { MonthCalendar } from './month-calendar';
import { WeekRadialChart } from './week-radial-chart';

interface EffortCardProps {
  period: ReportPeriod;
  effort: Effort;
}

/** The chart and totals of what the user did in `period`. */
export function EffortCard({ period, effort }: EffortCardProps): ReactNode {
  const styles = useStyles();
  const today = useAppState((state) => state.today);
  const { headline, detail } = describeEffort(effort, isDateInRange(today, period));
  const Chart = period.kind === 'week' ? WeekRadialChart : MonthCalendar;

  return (
    <Card label={joinLabel(headline, detail, describeEffortDays(effort.days))} style={styles.card}>
      <Chart days={effort.days} today={today} />
      <Column gap="sm" style={styles.text}>
        <Column gap="none">
          <Text variant="headline">{headline}</Text>
          <Text variant="secondary">{detail}</Text>
        </Column>
        <EffortLegend days={effort.days} />
      </Column>
    </Card>
  );
}

const useStyles = createStylesHook(({ cardPadding }) => ({
  card: { gap: 0, padding: 0 },
  text: { paddingHorizontal: cardPadding, paddingBottom: cardPadding },
}));

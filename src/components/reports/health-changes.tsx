import type { ReactNode } from 'react';

import { HistoryChart } from '@/components/charts/history-chart';
import { createHistoryPoint } from '@/components/charts/history-series';
import { METRIC_ICONS } from '@/components/icons';
import { useHealthChanges } from '@/components/trends/use-health-changes';
import { Card } from '@/components/ui/card';
import { CardHeader } from '@/components/ui/card-header';
import { Notice } from '@/components/ui/notice';
import { isDateInRange } from '@/lib/domain/calendar';
import { formatNumber } from '@/lib/domain/format';
import type { PeriodReport } from '@/lib/domain/reports/period-report';
import { formatComparisonCaption } from '@/lib/domain/reports/report-text';
import { describeHealthChange } from '@/lib/domain/trends/change-text';
import { useAppState, useUser } from '@/lib/state/context';

import { MetricTiles } from './metric-tiles';

/** The report's health data. Detected changes describe today, so only the current period has them. */
export function HealthChanges({ report }: { report: PeriodReport }): ReactNode {
  const { period, healthMetrics, dailySteps } = report;
  const { profile } = useUser().records;
  const today = useAppState((state) => state.today);
  const detectedChanges = useHealthChanges();
  const changes = isDateInRange(today, period) ? detectedChanges : [];

  return (
    <>
      <MetricTiles
        caption={formatComparisonCaption('A usual day', healthMetrics, period.kind)}
        comparisons={healthMetrics}
      />
      {changes.map((change) => (
        <Notice
          key={change.metric}
          {...METRIC_ICONS[change.metric]}
          message={describeHealthChange(change, profile.units)}
        />
      ))}
      {dailySteps.length > 1 && (
        <Card>
          <CardHeader {...METRIC_ICONS.steps} title="Steps, day by day" />
          <HistoryChart
            name="daily steps"
            color="walking"
            maxGapDays={1}
            formatValue={(value) => formatNumber(value)}
            points={dailySteps.map(({ dayDate, value }) => createHistoryPoint(dayDate, value))}
          />
        </Card>
      )}
    </>
  );
}

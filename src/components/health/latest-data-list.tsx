import type { ReactNode } from 'react';

import { joinLabel } from '@/components/ui/accessibility';
import { HEALTH_METRICS, type HealthMetric } from '@/lib/content/taxonomy';
import { findLatestHealthDate } from '@/lib/db/repositories/health-samples';
import { addLocalDays, type LocalDate } from '@/lib/domain/calendar';
import { createRecord } from '@/lib/domain/collections';
import { formatDate } from '@/lib/domain/format';
import { useAppState } from '@/lib/state/context';
import { useHistoryQuery } from '@/lib/state/use-history-query';

import { HealthMetricList } from './health-metric-list';

interface LatestDataListProps {
  readableMetrics?: readonly HealthMetric[];
  isImporting: boolean;
}

function formatLatestDate(date: LocalDate, today: LocalDate): string {
  if (date === today) return 'Latest: today';
  if (date === addLocalDays(today, -1)) return 'Latest: yesterday';
  return `Latest: ${formatDate(date, 'shortMonthDayYear')}`;
}

export function LatestDataList({
  readableMetrics = HEALTH_METRICS,
  isImporting,
}: LatestDataListProps): ReactNode {
  const today = useAppState((state) => state.today);
  const latestDates = useHistoryQuery(['latestHealthDates'], (database) =>
    createRecord(HEALTH_METRICS, (metric) => findLatestHealthDate(database, metric)),
  );

  function describeMetric(metric: HealthMetric): string {
    const latestDate = latestDates[metric];
    const dateText = latestDate && formatLatestDate(latestDate, today);
    if (!readableMetrics.includes(metric)) return joinLabel('Turned off', dateText);
    return dateText ?? (isImporting ? 'Checking…' : 'No data yet');
  }

  return (
    <HealthMetricList
      descriptions={createRecord(HEALTH_METRICS, describeMetric)}
      importedMetrics={readableMetrics.filter((metric) => latestDates[metric] !== null)}
    />
  );
}

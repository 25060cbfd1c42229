import Activity from 'lucide-react-native/icons/activity';
import Unplug from 'lucide-react-native/icons/unplug';
import { type ReactNode, useState } from 'react';

import { InputStepButton } from '@/components/abilities/input-step-button';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { METRIC_LABELS } from '@/lib/content/labels';
import { HEALTH_METRICS } from '@/lib/content/taxonomy';
import { listHealthValues } from '@/lib/db/repositories/health-samples';
import { createRecord } from '@/lib/domain/collections';
import { formatList } from '@/lib/domain/format';
import { isUsableHealthValue } from '@/lib/domain/scoring/input-scores';
import { getPeriodStart, type HistoryPeriod } from '@/lib/domain/trends/history-period';
import { getMovingAverages } from '@/lib/domain/trends/trend-series';
import { useAppState } from '@/lib/state/context';
import { useHistoryQuery } from '@/lib/state/use-history-query';

import { ChangeSummary } from './change-summary';
import { MetricTrendCard } from './metric-trend-card';
import { PeriodControl } from './period-control';

export function HealthTrends(): ReactNode {
  const today = useAppState((state) => state.today);
  const isConnected = useAppState((state) => state.settings.healthConnection === 'connected');
  const [period, setPeriod] = useState<HistoryPeriod>('quarter');
  const series = useHistoryQuery(['healthTrends', today], (database) => {
    const range = { start: getPeriodStart('year', today), end: today };
    const values = listHealthValues(database, range).filter(isUsableHealthValue);
    return createRecord(HEALTH_METRICS, (metric) =>
      getMovingAverages(values.filter((sample) => sample.metric === metric)),
    );
  });
  const recordedMetrics = HEALTH_METRICS.filter((metric) => series[metric].length > 0);

  if (recordedMetrics.length === 0) {
    return (
      <Screen footer={<InputStepButton step="health" />}>
        <EmptyState
          icon={Activity}
          color="walking"
          title="No health data yet"
          message="Once your phone shares your steps, sleep or heart rate, we chart them here and tell you when they change."
        />
      </Screen>
    );
  }

  const periodStart = getPeriodStart(period, today);
  const missingLabels = HEALTH_METRICS.filter((metric) => series[metric].length === 0).map(
    (metric) => METRIC_LABELS[metric].toLowerCase(),
  );

  return (
    <Screen title="Health trends" subtitle="From your phone or watch">
      {!isConnected && (
        <Notice icon={Unplug} message="Health data is not connected, so no new days are added.">
          <InputStepButton step="health" />
        </Notice>
      )}
      <ChangeSummary />
      <PeriodControl periods={['month', 'quarter', 'year']} value={period} onChange={setPeriod} />
      {recordedMetrics.map((metric) => (
        <MetricTrendCard
          key={metric}
          metric={metric}
          values={series[metric].filter(({ dayDate }) => dayDate >= periodStart)}
        />
      ))}
      {missingLabels.length > 0 && (
        <Notice
          message={`Nothing has come in for ${formatList(missingLabels)}. Some measures need a watch, or their own permission.`}
        />
      )}
    </Screen>
  );
}

import type { ReactNode } from 'react';

import { SegmentedControl } from '@/components/ui/segmented-control';
import { HISTORY_PERIODS, type HistoryPeriod } from '@/lib/domain/trends/history-period';

interface PeriodControlProps {
  periods: readonly HistoryPeriod[];
  value: HistoryPeriod;
  onChange: (period: HistoryPeriod) => void;
}

export function PeriodControl({ periods, value, onChange }: PeriodControlProps): ReactNode {
  return (
    <SegmentedControl
      label="Time period"
      options={periods.map((period) => ({ value: period, label: HISTORY_PERIODS[period].label }))}
      value={value}
      onChange={onChange}
    />
  );
}

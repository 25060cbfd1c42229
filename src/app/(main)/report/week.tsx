import type { ReactNode } from 'react';

import { PeriodReportScreen } from '@/components/reports/period-report-screen';

export default function WeeklySummaryScreen(): ReactNode {
  return <PeriodReportScreen kind="week" title="Weekly summary" />;
}

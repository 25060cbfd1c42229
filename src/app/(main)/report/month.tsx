import type { ReactNode } from 'react';

import { ProGate } from '@/components/billing/pro-gate';
import { PeriodReportScreen } from '@/components/reports/period-report-screen';

export default function MonthlyReportScreen(): ReactNode {
  return (
    <ProGate feature="monthlyReport">
      <PeriodReportScreen kind="month" title="Monthly report" />
    </ProGate>
  );
}

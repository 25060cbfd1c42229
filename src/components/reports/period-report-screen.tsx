import { type ReactNode, useState } from 'react';

import { Screen } from '@/components/ui/screen';
import { loadPeriodRecords } from '@/lib/db/load-report-records';
import { buildPeriodReport } from '@/lib/domain/reports/period-report';
import { getReportPeriod, type PeriodKind } from '@/lib/domain/reports/report-period';
import { useAppState } from '@/lib/state/context';
import { useHistoryQuery } from '@/lib/state/use-history-query';

import { ChangesSection } from './changes-section';
import { EffortCard } from './effort-card';
import { LoggedActionsSection } from './logged-actions-section';
import { NextStepsSection } from './next-steps-section';
import { PeriodNavigator } from './period-navigator';

/** The weekly summary or the monthly report. It opens on the period that contains today. */
export function PeriodReportScreen({
  kind,
  title,
}: {
  kind: PeriodKind;
  title: string;
}): ReactNode {
  const today = useAppState((state) => state.today);
  const canSeeHealthTrends = useAppState((state) => state.access.healthTrends);
  const [period, setPeriod] = useState(() => getReportPeriod(kind, today));
  const records = useHistoryQuery(['periodRecords', period], (database) =>
    loadPeriodRecords(database, period),
  );
  const report = buildPeriodReport(records, period, { today, canSeeHealthTrends });

  return (
    <Screen title={title}>
      <PeriodNavigator period={period} onChange={setPeriod} />
      <EffortCard period={period} effort={report.effort} />
      <LoggedActionsSection domains={report.effort.domains} />
      <ChangesSection report={report} />
      <NextStepsSection />
    </Screen>
  );
}

import ChartSpline from 'lucide-react-native/icons/chart-spline';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';

import { ListCard } from '@/components/ui/list-card';
import { Section } from '@/components/ui/section';
import { SAFETY_TRIGGER_LABELS } from '@/lib/content/labels';
import { formatDate } from '@/lib/domain/format';
import { hasChangeData, type PeriodReport } from '@/lib/domain/reports/period-report';
import { formatComparisonCaption } from '@/lib/domain/reports/report-text';

import { CheckComparisonCard } from './check-comparison-card';
import { HealthChanges } from './health-changes';
import { MetricTiles } from './metric-tiles';
import { ScoreChangesCard } from './score-changes-card';

export function ChangesSection({ report }: { report: PeriodReport }): ReactNode {
  const { safetyEvents, checks, scores, checkInMetrics } = report;
  const { kind } = report.period;
  const checkInSubject = kind === 'week' ? 'Your check-in' : 'An average week';

  return (
    <Section title="What changed">
      {safetyEvents.map(({ id, trigger, reportedDate }) => (
        <ListCard
          key={id}
          icon={ShieldAlert}
          color="critical"
          title={`You told us about ${SAFETY_TRIGGER_LABELS[trigger]}`}
          subtitle={formatDate(reportedDate, 'weekdayMonthDay')}
        />
      ))}
      {checks.map((comparison) => (
        <CheckComparisonCard key={comparison.current.id} {...comparison} />
      ))}
      <ScoreChangesCard
        caption={formatComparisonCaption('Out of 100', scores, kind)}
        comparisons={scores}
      />
      <MetricTiles
        caption={formatComparisonCaption(checkInSubject, checkInMetrics, kind)}
        comparisons={checkInMetrics}
      />
      <HealthChanges report={report} />
      {!hasChangeData(report) && (
        <ListCard
          icon={ChartSpline}
          color="textSecondary"
          title="Nothing to compare"
          subtitle="Check-ins and ability checks show up here."
        />
      )}
    </Section>
  );
}

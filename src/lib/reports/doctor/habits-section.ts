import { METRIC_LABELS } from '@/lib/content/labels';
import { CHECK_IN_METRICS, HEALTH_METRICS, type NormMetric } from '@/lib/content/taxonomy';
import { formatMetricValue } from '@/lib/domain/explanations/metric-text';
import { formatNumber } from '@/lib/domain/format';
import type { SummaryBlock, SummarySection } from '@/lib/domain/reports/doctor-summary-model';
import type { InputScores } from '@/lib/domain/scoring/evaluation';

const METRIC_GROUPS: { caption: string; metrics: readonly NormMetric[] }[] = [
  {
    caption: 'Self-reported, per week: average of up to 4 recent check-ins. A rating of 5 is best.',
    metrics: CHECK_IN_METRICS,
  },
  { caption: 'From a phone or watch: daily median of the last 28 days.', metrics: HEALTH_METRICS },
];

/** Uses the clinical units, whatever the user's unit system. */
function formatClinicalValue(metric: NormMetric, value: number): string {
  if (metric === 'walkSpeed') return `${formatNumber(value, 2)} m/s`;
  if (metric === 'restingHr') return `${formatNumber(value)} bpm`;
  return formatMetricValue(metric, value, 'metric');
}

export function buildHabitsSection(inputs: InputScores): SummarySection {
  const blocks = METRIC_GROUPS.flatMap(({ caption, metrics }): SummaryBlock[] => {
    const figures = metrics.flatMap((metric) => {
      const input = inputs[metric];
      if (!input) return [];
      return { label: METRIC_LABELS[metric], value: formatClinicalValue(metric, input.value) };
    });
    if (figures.length === 0) return [];
    return [
      { kind: 'caption', text: caption },
      { kind: 'figures', figures },
    ];
  });
  return {
    key: 'habits',
    title: 'Activity, sleep and mood',
    blocks:
      blocks.length > 0
        ? blocks
        : [{ kind: 'paragraph', text: 'No recent check-ins or health data.' }],
  };
}

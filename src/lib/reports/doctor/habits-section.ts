import { METRIC_LABELS } from '@/lib/content/labels';
import {
  CHECK_IN_METRICS,
  HEALTH_METRICS,
  type NormMetric,
  type UnitSystem,
} from '@/lib/content/taxonomy';
import { formatMetricValue } from '@/lib/domain/explanations/metric-text';
import type { InputScores } from '@/lib/domain/scoring/evaluation';

import type { SummaryBlock, SummarySection } from './summary-section';

const METRIC_GROUPS: { caption: string; metrics: readonly NormMetric[] }[] = [
  {
    caption:
      'Self-reported for a week: average of up to 4 recent check-ins. A rating of 5 is best.',
    metrics: CHECK_IN_METRICS,
  },
  { caption: 'From a phone or watch: daily median of the last 28 days.', metrics: HEALTH_METRICS },
];

export function buildHabitsSection(inputs: InputScores, units: UnitSystem): SummarySection {
  const blocks = METRIC_GROUPS.flatMap(({ caption, metrics }): SummaryBlock[] => {
    const figures = metrics.flatMap((metric) => {
      const input = inputs[metric];
      if (!input) return [];
      return { label: METRIC_LABELS[metric], value: formatMetricValue(metric, input.value, units) };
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

import type { ReactNode } from 'react';

import { METRIC_ICONS } from '@/components/icons';
import { SourceLink } from '@/components/sources/source-link';
import { Card } from '@/components/ui/card';
import { CardHeader } from '@/components/ui/card-header';
import { Divider } from '@/components/ui/divider';
import { METRIC_LABELS } from '@/lib/content/labels';
import type { NormMetric } from '@/lib/content/taxonomy';
import { formatMetricValue } from '@/lib/domain/explanations/metric-text';
import { getInputStep } from '@/lib/domain/input-steps';
import { getMetricSourceKey } from '@/lib/domain/scoring/typical-range';
import { useUser } from '@/lib/state/context';

import { InputStepButton } from './input-step-button';
import { NormComparison } from './norm-comparison';

/** One input of a domain score, with its range and source. */
export function InputCard({ metric }: { metric: NormMetric }): ReactNode {
  const { evaluation, records } = useUser();
  const input = evaluation.inputs[metric];
  const subtitle = input
    ? `${formatMetricValue(metric, input.value, records.profile.units)}, which scores ${input.score}`
    : 'No recent result';

  return (
    <Card>
      <CardHeader {...METRIC_ICONS[metric]} title={METRIC_LABELS[metric]} subtitle={subtitle} />
      {input ? (
        <NormComparison metric={metric} value={input.value} />
      ) : (
        <InputStepButton step={getInputStep(metric)} />
      )}
      <Divider />
      <SourceLink sourceKey={getMetricSourceKey(metric)} />
    </Card>
  );
}

import type { PropsWithChildren, ReactNode } from 'react';

import { RangeBar } from '@/components/charts/range-bar';
import { StageIndicator } from '@/components/charts/stage-indicator';
import { METRIC_ICONS } from '@/components/icons';
import { getGroupProps, joinLabel } from '@/components/ui/accessibility';
import { Column } from '@/components/ui/column';
import { Text } from '@/components/ui/text';
import type { NormMetric } from '@/lib/content/taxonomy';
import {
  formatComparisonGroup,
  formatMetricNumber,
  formatMetricRange,
  getComparisonCaveat,
} from '@/lib/domain/explanations/metric-text';
import {
  isBelowAbsoluteThreshold,
  LOW_FUNCTION_MAX_SCORE,
} from '@/lib/domain/scoring/score-measurement';
import {
  type ComparisonGroup,
  getBalancePassRate,
  getTypicalRanges,
  hasTypicalRange,
} from '@/lib/domain/scoring/typical-range';
import { useUser } from '@/lib/state/context';

function GroupSummary({
  group,
  summary,
  children,
}: PropsWithChildren<{ group: ComparisonGroup; summary: string }>): ReactNode {
  const title = formatComparisonGroup(group);
  const text = joinLabel(summary, getComparisonCaveat(group));
  return (
    <Column gap="sm" {...getGroupProps(joinLabel(title, text))}>
      <Column gap="none">
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="secondary">{text}</Text>
      </Column>
      {children}
    </Column>
  );
}

/** Compares `value`, in stored units, with the published figures for the user's age and sex. */
export function NormComparison({
  metric,
  value,
}: {
  metric: NormMetric;
  value: number;
}): ReactNode {
  const { evaluation, records } = useUser();
  const { sex, units } = records.profile;
  const { color } = METRIC_ICONS[metric];
  const passRate = metric === 'balance4' && getBalancePassRate(evaluation.age);
  const ranges = hasTypicalRange(metric)
    ? getTypicalRanges(metric, { age: evaluation.age, sex })
    : [];

  return (
    <>
      {passRate && (
        <GroupSummary
          group={passRate}
          summary={`About ${passRate.percentPassed} in 100 can hold stage 4, on one leg.`}
        >
          <StageIndicator passedCount={value} color={color} />
        </GroupSummary>
      )}
      {ranges.map((range) => (
        <GroupSummary
          key={range.band.sex}
          group={range}
          summary={`The ${metric === 'sleepMin' ? 'recommended' : 'typical'} range is ${formatMetricRange(metric, range, units)}.`}
        >
          <RangeBar
            value={value}
            low={range.low}
            high={range.high}
            color={color}
            formatValue={(tick) => formatMetricNumber(metric, tick, units)}
          />
        </GroupSummary>
      ))}
      {isBelowAbsoluteThreshold(metric, value, sex) && (
        <Text variant="secondary">{`At any age, this level leaves little in reserve, so it scores ${LOW_FUNCTION_MAX_SCORE} at most. It can improve with practice.`}</Text>
      )}
    </>
  );
}

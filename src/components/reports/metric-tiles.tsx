import type { ReactNode } from 'react';
import { View } from 'react-native';

import { METRIC_ICONS } from '@/components/icons';
import { joinLabel } from '@/components/ui/accessibility';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { METRIC_LABELS } from '@/lib/content/labels';
import { CHECK_IN_METRICS } from '@/lib/content/taxonomy';
import { isOneOf } from '@/lib/domain/collections';
import { formatMetricNumber, getMetricUnit } from '@/lib/domain/explanations/metric-text';
import type { MetricComparison } from '@/lib/domain/reports/period-report';
import { formatDifference, getMetricDifference } from '@/lib/domain/reports/report-text';
import { useUser } from '@/lib/state/context';
import { createStylesHook } from '@/lib/theme/theme';
import { SPACING } from '@/lib/theme/tokens';

import { DifferenceChip } from './difference-chip';

function MetricTile({ comparison }: { comparison: MetricComparison }): ReactNode {
  const styles = useStyles();
  const { units } = useUser().records.profile;
  const { key: metric, value } = comparison;
  const number = formatMetricNumber(metric, value, units);
  const unit = getMetricUnit(metric, value, units);
  const difference = getMetricDifference(comparison, units);

  return (
    <Card
      label={joinLabel(
        `${METRIC_LABELS[metric]}: ${number} ${unit}`,
        difference !== null && formatDifference(difference),
      )}
      style={styles.tile}
    >
      <View style={styles.content}>
        <Text variant="label">{METRIC_LABELS[metric]}</Text>
        <View style={styles.value}>
          <Text variant="numberLarge" color={METRIC_ICONS[metric].color}>
            {number}
          </Text>
          <Text variant="secondary">{unit}</Text>
        </View>
      </View>
      {difference !== null && (
        <DifferenceChip
          difference={difference}
          isHigherBetter={isOneOf(CHECK_IN_METRICS, metric)}
        />
      )}
    </Card>
  );
}

interface MetricTilesProps {
  caption: string;
  comparisons: readonly MetricComparison[];
}

/** A grid of values with their differences. Renders nothing without `comparisons`. */
export function MetricTiles({ caption, comparisons }: MetricTilesProps): ReactNode {
  const styles = useStyles();
  if (comparisons.length === 0) return null;
  return (
    <>
      <Text variant="secondary">{caption}</Text>
      <View style={styles.grid}>
        {comparisons.map((comparison) => (
          <MetricTile key={comparison.key} comparison={comparison} />
        ))}
      </View>
    </>
  );
}

const useStyles = createStylesHook(({ isLargeText }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    flexBasis: isLargeText ? '100%' : '45%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'space-between',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    padding: SPACING.md,
  },
  // The chip wraps under the content, except in a full-width tile.
  content: { flexGrow: 1, flexBasis: isLargeText ? '100%' : '55%', minWidth: 110 },
  value: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: isLargeText ? SPACING.lg : 6,
  },
}));

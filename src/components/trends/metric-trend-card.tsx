import type { ReactNode } from 'react';
import { View } from 'react-native';

import { HistoryChart } from '@/components/charts/history-chart';
import { createHistoryPoint } from '@/components/charts/history-series';
import { METRIC_ICONS } from '@/components/icons';
import { SourceLink } from '@/components/sources/source-link';
import { getGroupProps } from '@/components/ui/accessibility';
import { Card } from '@/components/ui/card';
import { CardHeader } from '@/components/ui/card-header';
import { Divider } from '@/components/ui/divider';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { METRIC_LABELS } from '@/lib/content/labels';
import type { HealthMetric } from '@/lib/content/taxonomy';
import type { DailyHealthValue } from '@/lib/domain/entities';
import {
  formatMetricNumber,
  formatMetricValue,
  getMetricUnit,
} from '@/lib/domain/explanations/metric-text';
import { getMetricSourceKey } from '@/lib/domain/scoring/typical-range';
import { compareHealthMetric } from '@/lib/domain/trends/detect-changes';
import {
  getAxisRange,
  METRIC_AXIS_STEPS,
  MOVING_AVERAGE_DAYS,
} from '@/lib/domain/trends/trend-series';
import { useAppState, useUser } from '@/lib/state/context';
import { createStylesHook } from '@/lib/theme/theme';
import { RADII, SPACING } from '@/lib/theme/tokens';

/** A weekend without the watch does not break the line. */
const MAX_GAP_DAYS = 3;

interface AverageTileProps {
  label: string;
  metric: HealthMetric;
  value: number;
}

function AverageTile({ label, metric, value }: AverageTileProps): ReactNode {
  const styles = useStyles();
  const { units } = useUser().records.profile;
  return (
    <View
      {...getGroupProps(`${label}: ${formatMetricValue(metric, value, units)} on average`)}
      style={styles.tile}
    >
      <Text variant="number">{formatMetricNumber(metric, value, units)}</Text>
      <Text variant="secondary">{label}</Text>
    </View>
  );
}

interface MetricTrendCardProps {
  metric: HealthMetric;
  /** The moving averages of `metric` to chart, oldest first. */
  values: readonly DailyHealthValue[];
}

export function MetricTrendCard({ metric, values }: MetricTrendCardProps): ReactNode {
  const { healthValues, profile } = useUser().records;
  const today = useAppState((state) => state.today);
  const comparison = compareHealthMetric(metric, healthValues, today);
  const icon = METRIC_ICONS[metric];
  const subtitle = `${MOVING_AVERAGE_DAYS}-day average, in ${getMetricUnit(metric, 0, profile.units)}`;
  const axisValues = values.map(({ value }) => value).concat(comparison?.baselineValue ?? []);

  return (
    <Card>
      <CardHeader {...icon} title={METRIC_LABELS[metric]} subtitle={subtitle} />
      {comparison && (
        <Row gap="sm">
          <AverageTile label="8 weeks before" metric={metric} value={comparison.baselineValue} />
          <AverageTile label="Last 2 weeks" metric={metric} value={comparison.recentValue} />
        </Row>
      )}
      <HistoryChart
        name={`${METRIC_LABELS[metric]}, ${subtitle}`}
        color={icon.color}
        points={values.map(({ dayDate, value }) => createHistoryPoint(dayDate, value))}
        formatValue={(value) => formatMetricNumber(metric, value, profile.units)}
        reference={
          comparison
            ? {
                value: comparison.baselineValue,
                label: `Your usual ${formatMetricValue(metric, comparison.baselineValue, profile.units)}`,
              }
            : undefined
        }
        valueRange={getAxisRange(axisValues, METRIC_AXIS_STEPS[metric])}
        maxGapDays={MAX_GAP_DAYS}
      />
      <Divider />
      <SourceLink sourceKey={getMetricSourceKey(metric)} />
    </Card>
  );
}

const useStyles = createStylesHook(({ colors, isLargeText }) => ({
  tile: {
    flex: isLargeText ? undefined : 1,
    alignSelf: 'stretch',
    padding: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: colors.controlBackground,
  },
}));

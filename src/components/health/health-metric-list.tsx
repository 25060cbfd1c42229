import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { METRIC_ICONS } from '@/components/icons';
import { getGroupProps, joinLabel } from '@/components/ui/accessibility';
import { Card } from '@/components/ui/card';
import { CardHeader } from '@/components/ui/card-header';
import { Divider } from '@/components/ui/divider';
import { Icon } from '@/components/ui/icon';
import { METRIC_LABELS } from '@/lib/content/labels';
import { HEALTH_METRICS, type HealthMetric } from '@/lib/content/taxonomy';
import { useTheme } from '@/lib/theme/theme';

interface HealthMetricListProps {
  descriptions: Record<HealthMetric, string>;
  /** These metrics get a check mark. */
  importedMetrics?: readonly HealthMetric[];
}

export function HealthMetricList({
  descriptions,
  importedMetrics = [],
}: HealthMetricListProps): ReactNode {
  const { isLargeText } = useTheme();
  return (
    <Card>
      {HEALTH_METRICS.map((metric, index) => (
        <Fragment key={metric}>
          {index > 0 && <Divider />}
          <View {...getGroupProps(joinLabel(METRIC_LABELS[metric], descriptions[metric]))}>
            <CardHeader
              {...METRIC_ICONS[metric]}
              title={METRIC_LABELS[metric]}
              subtitle={descriptions[metric]}
              trailing={
                importedMetrics.includes(metric) &&
                !isLargeText && <Icon icon={CircleCheck} color="Strong" />
              }
            />
          </View>
        </Fragment>
      ))}
    </Card>
  );
}

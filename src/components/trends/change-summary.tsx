import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';

import { joinLabel } from '@/components/ui/accessibility';
import { Card } from '@/components/ui/card';
import { CardHeader } from '@/components/ui/card-header';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { HEALTH_METRICS, type HealthMetric } from '@/lib/content/taxonomy';
import { describeHealthComparison, formatHealthChangeTitle } from '@/lib/domain/trends/change-text';
import { compareHealthMetric, type HealthChange } from '@/lib/domain/trends/detect-changes';
import { useAppState, useUser } from '@/lib/state/context';

import { getChangeIcon } from './change-icon';
import { useHealthChanges } from './use-health-changes';

const COMMON_CAUSES: Record<HealthMetric, string> = {
  steps: 'Weather, a cold or leaving your phone at home',
  walkSpeed: 'An ache, icy paths or a new route',
  sleepMin: 'Travel, stress or a new routine',
  restingHr: 'A cold, stress or a new watch',
  flights: 'Time away from home or a new routine',
};

function ChangeDetailCard({ change }: { change: HealthChange }): ReactNode {
  const title = formatHealthChangeTitle(change);
  const comparison = describeHealthComparison(change, useUser().records.profile.units);
  const advice = change.isImprovement
    ? 'That is more than your usual ups and downs.'
    : `${COMMON_CAUSES[change.metric]} can do this. If you can’t explain it, tell your doctor.`;
  const icon = getChangeIcon(change);

  return (
    <Card tint={icon.color} label={joinLabel(title, comparison, advice)}>
      <CardHeader {...icon} title={title} />
      <Text>{comparison}</Text>
      <Text variant="secondary">{advice}</Text>
    </Card>
  );
}

/** Each detected change, or why there is none. */
export function ChangeSummary(): ReactNode {
  const { healthValues } = useUser().records;
  const today = useAppState((state) => state.today);
  const changes = useHealthChanges();
  if (changes.length > 0)
    return changes.map((change) => <ChangeDetailCard key={change.metric} change={change} />);

  return HEALTH_METRICS.some((metric) => compareHealthMetric(metric, healthValues, today)) ? (
    <Notice
      icon={CircleCheck}
      color="Strong"
      title="No clear changes"
      message="Your last 2 weeks are within your usual ups and downs."
    />
  ) : (
    <Notice
      icon={Hourglass}
      title="Still learning what is usual for you"
      message="Spotting a change takes about 8 weeks of recent data, with most days recorded."
    />
  );
}

import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';

import { SourceLink } from '@/components/sources/source-link';
import { joinLabel } from '@/components/ui/accessibility';
import { Card } from '@/components/ui/card';
import { CardHeader } from '@/components/ui/card-header';
import { Divider } from '@/components/ui/divider';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { formatComparisonGroup, getComparisonCaveat } from '@/lib/domain/explanations/metric-text';
import { getIndependenceTargets } from '@/lib/domain/scoring/typical-range';
import { useUser } from '@/lib/state/context';

/** Shows the published chair stand level for staying independent, which exists from age 60. */
export function IndependenceTargetCard({ standCount }: { standCount: number }): ReactNode {
  const { evaluation, records } = useUser();
  const targets = getIndependenceTargets(evaluation.age, records.profile.sex);
  if (targets.length === 0) return null;

  const targetCount = Math.max(...targets.map(({ minimumStands }) => minimumStands));
  return (
    <Card>
      <CardHeader
        icon={Target}
        title={`Your target: ${targetCount} stands`}
        subtitle={
          standCount >= targetCount
            ? 'You’re there. Keep it up.'
            : `${targetCount - standCount} more to go`
        }
      />
      <ProgressBar fraction={Math.min(1, standCount / targetCount)} />
      {targets.map((target) => (
        <Text key={target.band.sex} variant="secondary">
          {joinLabel(
            `For ${formatComparisonGroup(target).toLowerCase()}, ${target.minimumStands} or more is linked with staying independent in later life.`,
            getComparisonCaveat(target),
          )}
        </Text>
      ))}
      <Divider />
      <SourceLink sourceKey="rikli_jones_2013" />
    </Card>
  );
}

import Archive from 'lucide-react-native/icons/archive';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';

import { getGoalIcon } from '@/components/icons';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { CardHeader } from '@/components/ui/card-header';
import { Row } from '@/components/ui/row';
import { DOMAIN_LABELS } from '@/lib/content/labels';
import type { Goal } from '@/lib/domain/entities';
import { getGoalTitle, getGoalWeights } from '@/lib/domain/goals/goal-rules';
import { moveGoalUp, removeGoal } from '@/lib/state/commands/goals';
import { useCommand } from '@/lib/state/use-command';

import { GoalControls } from './goal-controls';
import { useGoalContext } from './use-goal-context';

export function ActiveGoalCard({ goal }: { goal: Goal }): ReactNode {
  const { goals, units } = useGoalContext();
  const moveUp = useCommand(moveGoalUp);
  const archive = useCommand(removeGoal);
  const icon = getGoalIcon(goal.presetKey);
  const title = getGoalTitle(goal, units);
  const weights = getGoalWeights(goal).map(
    ({ domain, weight }) => `${DOMAIN_LABELS[domain]} ${Math.round(weight)}%`,
  );

  return (
    <Card tint={icon.color}>
      <CardHeader {...icon} title={title} subtitle={weights.join(', ')} />
      <GoalControls goal={goal} />
      {goals.length > 1 && (
        <Row spaced>
          <Button
            variant="text"
            icon={Archive}
            label="Archive"
            aria-label={`Archive ${title}`}
            onPress={() => archive(goal.id)}
          />
          {goal !== goals[0] && (
            <Button
              variant="text"
              icon={ArrowUp}
              label="Move up"
              aria-label={`Move up ${title}`}
              onPress={() => moveUp(goal.id)}
            />
          )}
        </Row>
      )}
    </Card>
  );
}

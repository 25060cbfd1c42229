import PartyPopper from 'lucide-react-native/icons/party-popper';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import type { Goal } from '@/lib/domain/entities';
import { getDefaultTargetAge, getGoalTitle } from '@/lib/domain/goals/goal-rules';
import { editGoal, removeGoal } from '@/lib/state/commands/goals';
import { useCommand } from '@/lib/state/use-command';

import { useGoalContext } from './use-goal-context';

/** Offers to extend or archive a goal whose target age the user has reached. */
export function ReachedGoalCard({ goal }: { goal: Goal }): ReactNode {
  const { goals, age, units } = useGoalContext();
  const edit = useCommand(editGoal);
  const archive = useCommand(removeGoal);
  const targetAge = getDefaultTargetAge(age);

  return (
    <Notice
      icon={PartyPopper}
      color="Strong"
      title={`You reached ${goal.targetAge}`}
      message={`That was your target for “${getGoalTitle(goal, units)}.” Would you like to keep going?`}
    >
      <Button
        variant="tonal"
        label={`Extend to age ${targetAge}`}
        onPress={() => edit(goal.id, { ...goal, targetAge })}
      />
      {goals.length > 1 && (
        <Button variant="outline" label="Archive this goal" onPress={() => archive(goal.id)} />
      )}
    </Notice>
  );
}

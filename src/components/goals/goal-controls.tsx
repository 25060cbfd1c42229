import type { ReactNode } from 'react';

import { Stepper } from '@/components/ui/stepper';
import type { Goal } from '@/lib/domain/entities';
import { getGoalTitle, getTargetAgeRule } from '@/lib/domain/goals/goal-rules';
import { editGoal } from '@/lib/state/commands/goals';
import { useCommand } from '@/lib/state/use-command';

import { CustomGoalButton } from './custom-goal-button';
import { useGoalContext } from './use-goal-context';

/** Edits an active goal. Each change is saved at once. */
export function GoalControls({ goal }: { goal: Goal }): ReactNode {
  const { age, units } = useGoalContext();
  const edit = useCommand(editGoal);
  const range = getTargetAgeRule(age);
  return (
    <>
      <Stepper
        label="Until age"
        valueName={`target age for ${getGoalTitle(goal, units)}`}
        value={goal.targetAge}
        range={range}
        onChange={(targetAge) =>
          edit(goal.id, { ...goal, targetAge: Math.max(range.min, targetAge) })
        }
      />
      {goal.presetKey === null && <CustomGoalButton goal={goal} />}
    </>
  );
}

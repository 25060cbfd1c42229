import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import type { Goal } from '@/lib/domain/entities';
import {
  getDefaultTargetAge,
  getGoalTitle,
  type GoalInput,
  MAX_GOAL_COUNT,
} from '@/lib/domain/goals/goal-rules';
import { addGoal, editGoal } from '@/lib/state/commands/goals';
import { useCommand } from '@/lib/state/use-command';

import { CustomGoalSheet } from './custom-goal-sheet';
import { useGoalContext } from './use-goal-context';

/** Opens the custom goal form: to edit `goal`, or without it to add one. */
export function CustomGoalButton({ goal }: { goal?: Goal }): ReactNode {
  const { goals, age, units } = useGoalContext();
  const add = useCommand(addGoal);
  const edit = useCommand(editGoal);
  const [isOpen, setIsOpen] = useState(false);
  const [draft, setDraft] = useState<GoalInput | null>(null);
  const initialDraft: GoalInput = {
    presetKey: null,
    customTitle: goal?.customTitle ?? '',
    linkedDomains: goal?.linkedDomains ?? [],
    targetAge: goal && goal.targetAge > age ? goal.targetAge : getDefaultTargetAge(age),
  };

  function saveGoal(input: GoalInput): void {
    if (!(goal ? edit(goal.id, input) : add(input)).ok) return;
    setIsOpen(false);
    setDraft(null);
  }

  return (
    <>
      {goal ? (
        <Button
          variant="text"
          icon={Pencil}
          label="Edit this goal"
          onPress={() => setIsOpen(true)}
        />
      ) : (
        <Button
          variant="outline"
          icon={Plus}
          label="Add your own goal"
          disabled={goals.length >= MAX_GOAL_COUNT}
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && (
        <CustomGoalSheet
          draft={draft ?? initialDraft}
          age={age}
          otherTitles={goals
            .filter(({ id }) => id !== goal?.id)
            .map((other) => getGoalTitle(other, units))}
          onChange={setDraft}
          onSubmit={saveGoal}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

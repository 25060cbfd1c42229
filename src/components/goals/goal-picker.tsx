import type { ReactNode } from 'react';

import { getGoalIcon } from '@/components/icons';
import { Notice } from '@/components/ui/notice';
import { OptionCard } from '@/components/ui/option-card';
import { GOAL_PRESET_KEYS } from '@/lib/content/taxonomy';
import {
  createPresetGoalInput,
  getDefaultTargetAge,
  getGoalTitle,
  type GoalInput,
  isSameGoal,
  MAX_GOAL_COUNT,
} from '@/lib/domain/goals/goal-rules';
import { addGoal, removeGoal } from '@/lib/state/commands/goals';
import { useCommand } from '@/lib/state/use-command';

import { CustomGoalButton } from './custom-goal-button';
import { GoalControls } from './goal-controls';
import { useGoalContext } from './use-goal-context';

interface GoalPickerProps {
  /** Listed after the presets. */
  customGoals: readonly GoalInput[];
  hidesActiveGoals?: boolean;
}

export function GoalPicker({ customGoals, hidesActiveGoals = false }: GoalPickerProps): ReactNode {
  const { goals, age, units } = useGoalContext();
  const add = useCommand(addGoal);
  const remove = useCommand(removeGoal);
  const isAtLimit = goals.length >= MAX_GOAL_COUNT;
  const targetAge = getDefaultTargetAge(age);
  const options = [
    ...GOAL_PRESET_KEYS.map((presetKey) => createPresetGoalInput(presetKey, targetAge)),
    ...customGoals,
  ];

  return (
    <>
      {options.map((option) => {
        const goal = goals.find((activeGoal) => isSameGoal(activeGoal, option));
        if (goal && hidesActiveGoals) return null;
        return (
          <OptionCard
            key={option.presetKey ?? `custom:${option.customTitle ?? ''}`}
            role="checkbox"
            title={getGoalTitle(option, units)}
            {...getGoalIcon(option.presetKey)}
            isSelected={goal !== undefined}
            disabled={!goal && isAtLimit}
            onPress={() => (goal ? remove(goal.id) : add({ ...option, targetAge }))}
          >
            {goal && <GoalControls goal={goal} />}
          </OptionCard>
        );
      })}
      {isAtLimit && (
        <Notice
          isAnnounced
          message={`You have ${MAX_GOAL_COUNT} goals, which is the limit. A short list keeps each week focused. Remove one to add another.`}
        />
      )}
      <CustomGoalButton />
    </>
  );
}

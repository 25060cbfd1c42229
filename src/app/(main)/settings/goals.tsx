import type { ReactNode } from 'react';

import { ActiveGoalCard } from '@/components/goals/active-goal-card';
import { GoalPicker } from '@/components/goals/goal-picker';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { listGoals } from '@/lib/db/repositories/goals';
import { MAX_GOAL_COUNT } from '@/lib/domain/goals/goal-rules';
import { useAppState } from '@/lib/state/context';
import { useHistoryQuery } from '@/lib/state/use-history-query';

export default function GoalSettingsScreen(): ReactNode {
  const goals = useAppState((state) => state.goals);
  const archivedGoals = useHistoryQuery(['archivedGoals'], (database) =>
    listGoals(database, { archived: true }),
  );

  return (
    <Screen
      title="Your goals"
      subtitle={`Keep 1 to ${MAX_GOAL_COUNT}. Changes are saved as you go.`}
    >
      {goals.map((goal) => (
        <ActiveGoalCard key={goal.id} goal={goal} />
      ))}
      <Section title="Add a goal">
        <GoalPicker
          hidesActiveGoals
          customGoals={archivedGoals.filter(({ presetKey }) => presetKey === null)}
        />
      </Section>
    </Screen>
  );
}

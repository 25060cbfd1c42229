import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { GoalPicker } from '@/components/goals/goal-picker';
import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/error-text';
import { Screen } from '@/components/ui/screen';
import { MAX_GOAL_COUNT } from '@/lib/domain/goals/goal-rules';
import { saveSettings } from '@/lib/state/commands/settings';
import { useAppState } from '@/lib/state/context';
import { useCommand } from '@/lib/state/use-command';

export default function GoalSetupScreen(): ReactNode {
  const goals = useAppState((state) => state.goals);
  const changeSettings = useCommand(saveSettings);
  const [showsError, setShowsError] = useState(false);
  const countText =
    goals.length === MAX_GOAL_COUNT ? 'Remove one to add another.' : `You have ${goals.length}.`;

  function confirmGoals(): void {
    if (goals.length === 0) setShowsError(true);
    else if (changeSettings({ goalsConfirmed: true }).ok) router.navigate('/setup/health');
  }

  return (
    <Screen
      title="What do you want to keep doing?"
      subtitle={`Choose up to ${MAX_GOAL_COUNT}. ${countText}`}
      step={{ number: 2, count: 3 }}
      onBack={() => router.dismissTo('/setup/profile')}
      footer={
        <>
          {showsError && goals.length === 0 && (
            <ErrorText message={`Choose 1 to ${MAX_GOAL_COUNT} goals to continue.`} />
          )}
          <Button label="Continue" onPress={confirmGoals} />
        </>
      }
    >
      <GoalPicker customGoals={goals.filter(({ presetKey }) => presetKey === null)} />
    </Screen>
  );
}

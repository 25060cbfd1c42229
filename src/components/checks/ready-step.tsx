import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';

import { StageIndicator } from '@/components/charts/stage-indicator';
import { ReadAloudButton } from '@/components/speech/read-aloud-button';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { getCurrentTrial } from '@/lib/domain/checks/runner-state';
import { useAppState } from '@/lib/state/context';

import type { RunnerStepProps } from './runner-step-props';
import { StopButton } from './stop-button';
import { LEAD_IN_SECONDS } from './timer-cues';
import { TrialIllustration } from './trial-illustration';

/** Shows the position of the next trial and waits for the user to start it. */
export function ReadyStep({ state, dispatch, navigationBar }: RunnerStepProps): ReactNode {
  const spokenCuesEnabled = useAppState(({ settings }) => settings.spokenCuesEnabled);
  const { title, instruction } = getCurrentTrial(state);
  const isBalanceStage = state.type === 'balance4';

  return (
    <Screen
      {...navigationBar}
      title={title}
      subtitle={instruction}
      footer={
        <>
          <Button icon={Play} label="Start the timer" onPress={() => dispatch({ name: 'start' })} />
          <StopButton dispatch={dispatch} />
        </>
      }
    >
      <Card>
        {isBalanceStage && <StageIndicator passedCount={state.trialIndex} color="balance" />}
        <TrialIllustration {...state} />
        <Text color="textSecondary">{`You get ${LEAD_IN_SECONDS} seconds to settle. Hold the counter until you hear “Go.”`}</Text>
        <ReadAloudButton text={instruction} autoPlay={spokenCuesEnabled && isBalanceStage} />
      </Card>
    </Screen>
  );
}

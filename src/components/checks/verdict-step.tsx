import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';

import type { RunnerStepProps } from './runner-step-props';
import { StopButton } from './stop-button';
import { TrialIllustration } from './trial-illustration';

/** Asks whether the user passed the balance stage that has just been timed. */
export function VerdictStep({ state, dispatch, navigationBar }: RunnerStepProps): ReactNode {
  return (
    <Screen
      {...navigationBar}
      title="Did you hold it for 10 seconds?"
      subtitle="That means without moving your feet or holding on."
      footer={<StopButton dispatch={dispatch} />}
    >
      <Card>
        <TrialIllustration {...state} />
      </Card>
      <Button
        label="Yes, I held it"
        onPress={() => dispatch({ name: 'stageJudged', isPassed: true })}
      />
      <Button
        variant="tonal"
        label="No, I moved or held on"
        onPress={() => dispatch({ name: 'stageJudged', isPassed: false })}
      />
    </Screen>
  );
}

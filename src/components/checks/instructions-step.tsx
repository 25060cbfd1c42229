import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';

import { METRIC_ICONS } from '@/components/icons';
import { ReadAloudButton } from '@/components/speech/read-aloud-button';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { TextList } from '@/components/ui/text-list';
import { CHECK_DEFINITIONS } from '@/lib/content/checks';
import { useAppState } from '@/lib/state/context';

import type { RunnerStepProps } from './runner-step-props';
import { TrialIllustration } from './trial-illustration';
import { UnableButton } from './unable-button';

export function InstructionsStep({
  state: { type, wasDiscarded },
  dispatch,
  navigationBar,
  onSave,
}: RunnerStepProps): ReactNode {
  const spokenCuesEnabled = useAppState((state) => state.settings.spokenCuesEnabled);
  const { steps, trials } = CHECK_DEFINITIONS[type];
  const isTimed = trials.length > 0;
  const showEntry = (): void => dispatch({ name: 'reset', phase: 'entry' });

  return (
    <Screen
      {...navigationBar}
      title="How to do it"
      footer={
        isTimed ? (
          <Button icon={Play} label="Start" onPress={() => dispatch({ name: 'start' })} />
        ) : (
          <Button label="Enter my result" onPress={showEntry} />
        )
      }
    >
      {wasDiscarded && (
        <Notice
          isAnnounced
          color="primary"
          message="The check was stopped and nothing was saved. Start again when you are ready."
        />
      )}
      <Card>
        <TrialIllustration type={type} trialIndex={0} />
        <TextList numbered items={steps} color={METRIC_ICONS[type].color} />
        <ReadAloudButton text={steps.join(' ')} autoPlay={spokenCuesEnabled && !wasDiscarded} />
      </Card>
      {isTimed && <Button variant="outline" label="I already have a result" onPress={showEntry} />}
      <UnableButton onConfirm={() => onSave({ type, value: null })} />
    </Screen>
  );
}

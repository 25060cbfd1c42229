import Feather from 'lucide-react-native/icons/feather';
import Hand from 'lucide-react-native/icons/hand';
import type { ReactNode } from 'react';

import { ExerciseIllustration } from '@/components/illustrations/exercise-illustration';
import { ReadAloudButton } from '@/components/speech/read-aloud-button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { TextList } from '@/components/ui/text-list';
import { type ActionDefinition, isExercise } from '@/lib/content/actions/action-definition';

export function ActionInstructions({ action }: { action: ActionDefinition }): ReactNode {
  return (
    <Section title="How to do it">
      <Card>
        <ExerciseIllustration actionKey={action.key} />
        <TextList numbered items={action.steps} color={action.domains[0]} />
        <ReadAloudButton text={[...action.steps, action.whenToStop].join(' ')} />
      </Card>
      <Notice icon={Feather} title="An easier way" message={action.easierOption} />
      <Notice
        icon={Hand}
        title={isExercise(action) ? 'When to stop' : 'Keep in mind'}
        message={action.whenToStop}
      />
    </Section>
  );
}

import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import { ASSESSMENT_STEP_DETAILS } from '@/components/assessment/assessment-steps';
import { NextStepButton } from '@/components/assessment/next-step-button';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { ListCard } from '@/components/ui/list-card';
import { Screen } from '@/components/ui/screen';
import {
  type AssessmentStepState,
  findNextAssessmentStep,
  getAssessmentStepState,
} from '@/lib/domain/checks/assessment';
import { ASSESSMENT_STEPS } from '@/lib/domain/entities';
import { skipAssessmentStep } from '@/lib/state/commands/settings';
import { useUser } from '@/lib/state/context';
import { useCommand } from '@/lib/state/use-command';

const STATE_LABELS: Partial<Record<AssessmentStepState, string>> = {
  done: 'Done',
  skipped: 'Skipped. You can still do it',
  closed: 'Closed for your safety',
};

export default function AssessmentScreen(): ReactNode {
  const user = useUser();
  const skipStep = useCommand(skipAssessmentStep);
  const nextStep = findNextAssessmentStep(user);

  return (
    <Screen
      title="Your first assessment"
      subtitle="Four short steps show where you are heading. Stop at any time, and we’ll keep your place."
      footer={
        <>
          <NextStepButton method="navigate" />
          {nextStep && (
            <Button variant="text" label="Skip this step" onPress={() => skipStep(nextStep)} />
          )}
        </>
      }
    >
      {ASSESSMENT_STEPS.map((step) => {
        const { path, subtitle, ...details } = ASSESSMENT_STEP_DETAILS[step];
        const state = getAssessmentStepState(step, user);
        return (
          <ListCard
            key={step}
            {...details}
            subtitle={STATE_LABELS[state] ?? subtitle}
            highlighted={step === nextStep}
            trailing={
              state === 'done' ? <Icon icon={CircleCheck} color="Strong" size={28} /> : undefined
            }
            onPress={() => router.navigate(path)}
          />
        );
      })}
    </Screen>
  );
}

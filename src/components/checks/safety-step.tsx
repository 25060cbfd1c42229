import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';

import { CheckIllustration, type CheckScene } from '@/components/illustrations/check-illustration';
import { SafetyQuestions, UNANSWERED_SAFETY_MESSAGE } from '@/components/safety/safety-questions';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { CardHeader } from '@/components/ui/card-header';
import { ErrorText } from '@/components/ui/error-text';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { TextList } from '@/components/ui/text-list';
import { CHECK_DEFINITIONS } from '@/lib/content/checks';
import { CHECK_LABELS } from '@/lib/content/labels';
import type { CheckType } from '@/lib/content/taxonomy';
import type { SafetyAnswers } from '@/lib/domain/entities';
import { completeSafetyAnswers } from '@/lib/domain/safety/safety-answers';
import { saveSafetyAnswers } from '@/lib/state/commands/safety';
import { useUser } from '@/lib/state/context';
import { useSubmitCommand } from '@/lib/state/use-command';

import type { RunnerStepProps } from './runner-step-props';
import { UnableButton } from './unable-button';

const SETUP_SCENES: Record<CheckType, CheckScene> = {
  chairStand: 'chairSetup',
  balance4: 'balanceSetup',
  singleLeg: 'balanceSetup',
  grip: 'grip',
};

export function SafetyStep({
  state: { type },
  dispatch,
  navigationBar,
  onSave,
}: RunnerStepProps): ReactNode {
  const { safety, eligibility } = useUser();
  const { hasRecentAnswers } = safety;
  const needsSupervision =
    (type === 'balance4' || type === 'singleLeg') &&
    (safety.recentEvents.length > 0 || eligibility.limitations.includes('walkingAid'));
  const [answers, setAnswers] = useState<Partial<SafetyAnswers>>({});
  const [showsError, setShowsError] = useState(false);
  const { summary, safetyAdvice } = CHECK_DEFINITIONS[type];
  const completeAnswers = completeSafetyAnswers(answers);

  function leaveStep(hasSafetyEvent: boolean): void {
    if (hasSafetyEvent) router.replace('/safety/emergency');
    else dispatch({ name: 'reset', phase: 'instructions' });
  }
  const submitAnswers = useSubmitCommand(saveSafetyAnswers, leaveStep);

  function submitStep(): void {
    if (hasRecentAnswers) leaveStep(false);
    else if (completeAnswers) submitAnswers(completeAnswers);
    else setShowsError(true);
  }

  return (
    <Screen
      {...navigationBar}
      title={CHECK_LABELS[type]}
      subtitle={summary}
      footer={
        <>
          {showsError && !completeAnswers && <ErrorText message={UNANSWERED_SAFETY_MESSAGE} />}
          <Button label="Continue" onPress={submitStep} />
        </>
      }
    >
      {!hasRecentAnswers && (
        <Section title="In the last 7 days">
          <SafetyQuestions answers={answers} onChange={setAnswers} />
        </Section>
      )}
      {needsSupervision && (
        <Notice
          icon={Users}
          color="critical"
          title="Only with someone beside you"
          message="This check asks you to let go of all support. If you are alone, leave it for another day."
        />
      )}
      <Card>
        <CardHeader icon={ShieldCheck} title="Set up safely" />
        <CheckIllustration scene={SETUP_SCENES[type]} />
        <TextList items={safetyAdvice} />
      </Card>
      <UnableButton onConfirm={() => onSave({ type, value: null })} />
    </Screen>
  );
}

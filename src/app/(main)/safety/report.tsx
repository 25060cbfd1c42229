import { router } from 'expo-router';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { type ReactNode, useRef, useState } from 'react';

import { CallButton } from '@/components/safety/call-button';
import { SafetyQuestions, UNANSWERED_SAFETY_MESSAGE } from '@/components/safety/safety-questions';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorText } from '@/components/ui/error-text';
import { navigateBack } from '@/components/ui/navigation';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { UnsavedChangesGuard } from '@/components/ui/unsaved-changes-guard';
import type { SafetyAnswers } from '@/lib/domain/entities';
import { completeSafetyAnswers } from '@/lib/domain/safety/safety-answers';
import { saveSafetyAnswers } from '@/lib/state/commands/safety';
import { useSubmitCommand } from '@/lib/state/use-command';

export default function SafetyReportScreen(): ReactNode {
  const [answers, setAnswers] = useState<Partial<SafetyAnswers>>({});
  const [status, setStatus] = useState<'editing' | 'incomplete' | 'noEvent'>('editing');
  const isSavedRef = useRef(false);
  const submit = useSubmitCommand(saveSafetyAnswers, (hasSafetyEvent) => {
    isSavedRef.current = true;
    if (hasSafetyEvent) router.replace('/safety/emergency');
    else setStatus('noEvent');
  });
  const hasYesAnswer = Object.values(answers).includes(true);
  const completeAnswers = completeSafetyAnswers(answers);

  if (status === 'noEvent') {
    return (
      <Screen key={status} footer={<Button label="Done" onPress={navigateBack} />}>
        <EmptyState
          icon={HeartHandshake}
          title="Take it easy today"
          message="Skip exercise while you feel unwell. If it lasts or gets worse, call your doctor."
        >
          <Button
            variant="outline"
            label="When to get help right away"
            onPress={() => router.navigate('/safety/emergency')}
          />
        </EmptyState>
        <Notice
          color="mind"
          title="If you feel hopeless"
          message="If you have thoughts of hurting yourself, someone is ready to talk now."
        >
          <CallButton line="crisis" />
        </Notice>
      </Screen>
    );
  }
  return (
    <Screen
      title="What happened?"
      subtitle="Any “yes” pauses exercise, to keep you safe."
      footer={
        <>
          {status === 'incomplete' && !completeAnswers && (
            <ErrorText message={UNANSWERED_SAFETY_MESSAGE} />
          )}
          <Button
            label="Continue"
            onPress={() => (completeAnswers ? submit(completeAnswers) : setStatus('incomplete'))}
          />
        </>
      }
    >
      <SafetyQuestions answers={answers} onChange={setAnswers} />
      <UnsavedChangesGuard
        hasChanges={hasYesAnswer}
        isSavedRef={isSavedRef}
        message="Exercise won’t be paused unless you continue."
      />
      {!hasYesAnswer && (
        <Section title="If this is an emergency">
          <CallButton line="emergency" />
        </Section>
      )}
    </Screen>
  );
}

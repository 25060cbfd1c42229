import { router } from 'expo-router';
import CircleArrowRight from 'lucide-react-native/icons/circle-arrow-right';
import type { ReactNode } from 'react';

import { CallButton } from '@/components/safety/call-button';
import { EmergencySignsList } from '@/components/safety/emergency-signs-list';
import { SourceLink } from '@/components/sources/source-link';
import { Button } from '@/components/ui/button';
import { Divider } from '@/components/ui/divider';
import { LinkRow } from '@/components/ui/link-row';
import { Section } from '@/components/ui/section';
import { SOURCES } from '@/lib/content/sources';
import { URGENT_ANSWERS } from '@/lib/domain/coach/urgent-answers';
import type { CoachMessage } from '@/lib/domain/entities';
import { getCrisisNumber, getEmergencyNumber } from '@/lib/domain/safety/emergency-contacts';
import { useServices, useUser } from '@/lib/state/context';

import { AnswerBubble } from './message-bubbles';
import { resolveNextStep } from './next-step';

interface CoachReplyProps {
  message: Pick<CoachMessage, 'text' | 'sourceKey' | 'nextStepKey'>;
  isLatest: boolean;
}

function MedicalReply({ message, isLatest }: CoachReplyProps): ReactNode {
  return (
    <>
      <AnswerBubble text={message.text} isUrgent>
        <CallButton line="emergency" />
        <Button
          variant="outline"
          label="Answer the safety questions"
          onPress={() => router.navigate('/safety/report')}
        />
      </AnswerBubble>
      {isLatest && (
        <Section title="Call now if any of these is true">
          <EmergencySignsList reportedTriggers={[]} />
        </Section>
      )}
    </>
  );
}

function SelfHarmReply({ text }: { text: string }): ReactNode {
  const regionCode = useServices().getRegionCode();
  const hasCrisisLine = getCrisisNumber(regionCode) !== getEmergencyNumber(regionCode);
  return (
    <AnswerBubble text={text} isUrgent>
      {hasCrisisLine && (
        <Section title="Crisis line">
          <CallButton line="crisis" />
        </Section>
      )}
      <Section title="Emergency help">
        <CallButton line="emergency" />
      </Section>
    </AnswerBubble>
  );
}

export function CoachReply({ message, isLatest }: CoachReplyProps): ReactNode {
  const user = useUser();
  const { text, sourceKey, nextStepKey } = message;
  if (nextStepKey === URGENT_ANSWERS.medical.nextStepKey)
    return <MedicalReply message={message} isLatest={isLatest} />;
  if (nextStepKey === URGENT_ANSWERS.selfHarm.nextStepKey) return <SelfHarmReply text={text} />;

  const nextStep = resolveNextStep(nextStepKey, user);
  // A stored reply can cite a source that a later release has removed.
  const source = SOURCES.find(({ key }) => key === sourceKey);
  return (
    <AnswerBubble text={text}>
      {(nextStep ?? source) && <Divider />}
      {nextStep && (
        <LinkRow
          icon={CircleArrowRight}
          text={nextStep.label}
          label={`Next step: ${nextStep.label}`}
          onPress={() => router.navigate(nextStep.path)}
        />
      )}
      {source && <SourceLink sourceKey={source.key} label="See the research" />}
    </AnswerBubble>
  );
}

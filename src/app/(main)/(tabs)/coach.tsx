import History from 'lucide-react-native/icons/history';
import { type ReactNode, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { CoachIntroduction, PauseNotice, QuotaNotice } from '@/components/coach/coach-notices';
import { MessageList } from '@/components/coach/message-list';
import { QuestionInput } from '@/components/coach/question-input';
import { QuestionPicker } from '@/components/coach/question-picker';
import { ReportSafetyButton } from '@/components/safety/report-safety-button';
import { Button } from '@/components/ui/button';
import { TabScreen } from '@/components/ui/tab-screen';
import { formatQuota } from '@/lib/domain/coach/quota';
import { useCoachConversation } from '@/lib/state/use-coach-conversation';
import { useModelAvailable } from '@/lib/state/use-model-available';

export default function CoachScreen(): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const isReducedMotion = useReducedMotion();
  const canType = useModelAvailable();
  const conversation = useCoachConversation();
  const { messages, pendingText, remainingCount } = conversation;
  const isInputDisabled = remainingCount === 0 || pendingText !== null;

  return (
    <TabScreen
      title="Coach"
      subtitle={formatQuota(remainingCount)}
      scrollRef={scrollRef}
      footer={
        canType && (
          <QuestionInput disabled={isInputDisabled} onSend={conversation.sendTypedQuestion} />
        )
      }
    >
      {messages.length === 0 && pendingText === null && <CoachIntroduction />}
      {conversation.hasEarlierMessages && (
        <Button
          variant="text"
          icon={History}
          label="Show earlier messages"
          onPress={conversation.loadEarlierMessages}
        />
      )}
      <MessageList
        conversation={conversation}
        onScrollRequest={(y) => scrollRef.current?.scrollTo({ y, animated: !isReducedMotion })}
      />
      <PauseNotice />
      {remainingCount === 0 && <QuotaNotice />}
      <QuestionPicker
        askedTexts={conversation.askedTexts}
        remainingCount={remainingCount}
        disabled={isInputDisabled}
        onSelect={conversation.sendSelectedQuestion}
      />
      <ReportSafetyButton />
    </TabScreen>
  );
}

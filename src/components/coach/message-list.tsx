import { type ReactNode, useEffect, useRef } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { CoachExchange } from '@/lib/state/commands/coach';
import { useServices } from '@/lib/state/context';
import type { CoachConversation } from '@/lib/state/use-coach-conversation';
import { SPACING } from '@/lib/theme/tokens';

import { CoachReply } from './coach-reply';
import { PendingAnswerBubble, QuestionBubble } from './message-bubbles';

/** A question above this offset is readable with the screen's header and its counter in view. */
const MIN_SCROLL_OFFSET = 160;

interface MessageListProps {
  conversation: CoachConversation;
  /** Called once for each new question, with the offset that brings it to the top of the screen. */
  onScrollRequest: (offset: number) => void;
}

export function MessageList({ conversation, onScrollRequest }: MessageListProps): ReactNode {
  const { messages, pendingText, newExchange, unsavedExchange } = conversation;
  const { screenReader } = useServices();
  const reportedExchangeRef = useRef<CoachExchange | null>(null);
  const latestQuestion = messages.findLast(({ role }) => role === 'user');

  // Depends on the exchange, not its text, so that a repeated answer is announced again.
  useEffect(() => {
    if (newExchange) screenReader.announce(newExchange.answer.text);
  }, [newExchange, screenReader]);

  function reportLayout({ nativeEvent }: LayoutChangeEvent): void {
    const offset = nativeEvent.layout.y - SPACING.md;
    onScrollRequest(offset < MIN_SCROLL_OFFSET ? 0 : offset);
  }

  function reportFirstLayout(event: LayoutChangeEvent): void {
    if (reportedExchangeRef.current !== newExchange) reportLayout(event);
    reportedExchangeRef.current = newExchange;
  }

  return (
    <>
      {messages.map((message) =>
        message.role === 'user' ? (
          <QuestionBubble
            key={message.id}
            text={message.text}
            onLayout={message === latestQuestion ? reportFirstLayout : undefined}
          />
        ) : (
          <CoachReply key={message.id} message={message} isLatest={message === messages.at(-1)} />
        ),
      )}
      {unsavedExchange && (
        <>
          <QuestionBubble text={unsavedExchange.questionText} onLayout={reportLayout} />
          <CoachReply message={unsavedExchange.answer} isLatest />
        </>
      )}
      {pendingText !== null && (
        <>
          <QuestionBubble text={pendingText} onLayout={reportLayout} />
          <PendingAnswerBubble />
        </>
      )}
    </>
  );
}

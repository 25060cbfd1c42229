import { type ReactNode, useEffect, useRef } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { CoachMessage } from '@/lib/domain/entities';
import type { CoachExchange } from '@/lib/state/commands/coach';
import { useServices } from '@/lib/state/context';
import { SPACING } from '@/lib/theme/tokens';

import { CoachReply } from './coach-reply';
import { PendingAnswerBubble, QuestionBubble } from './message-bubbles';

interface MessageListProps {
  messages: readonly CoachMessage[];
  pendingText: string | null;
  newExchange: CoachExchange | null;
  /** Called once for each new question, with the offset that brings it to the top of the screen. */
  onScrollRequest: (offset: number) => void;
}

export function MessageList({
  messages,
  pendingText,
  newExchange,
  onScrollRequest,
}: MessageListProps): ReactNode {
  const { screenReader } = useServices();
  const reportedExchangeRef = useRef<CoachExchange | null>(null);
  const latestQuestion = messages.findLast(({ role }) => role === 'user');

  // Depends on the exchange, not its text, so that a repeated answer is announced again.
  useEffect(() => {
    if (newExchange) screenReader.announce(newExchange.answer.text);
  }, [newExchange, screenReader]);

  function reportLayout({ nativeEvent }: LayoutChangeEvent): void {
    // The screen's header, which has the counter, stays in view above the first question.
    const isFirstQuestion = pendingText === null ? latestQuestion === messages[0] : !latestQuestion;
    onScrollRequest(isFirstQuestion ? 0 : nativeEvent.layout.y - SPACING.md);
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
      {pendingText !== null && (
        <>
          <QuestionBubble text={pendingText} onLayout={reportLayout} />
          <PendingAnswerBubble />
        </>
      )}
    </>
  );
}

import { useRef, useState } from 'react';

import {
  type CoachMessagePage,
  listCountedQuestionTexts,
  listLatestCoachMessages,
} from '@/lib/db/repositories/coach-messages';
import type { CoachQuestion } from '@/lib/domain/coach/coach-types';
import { getRemainingMessageCount } from '@/lib/domain/coach/quota';

import {
  answerSelectedQuestion,
  answerTypedQuestion,
  type CoachExchange,
  saveCoachExchange,
} from './commands/coach';
import { useAppState, useRuntime, useUser } from './context';
import { setErrorMessage } from './runtime';
import { SAVE_ERROR_MESSAGE, useCommand } from './use-command';
import { useHistoryQuery } from './use-history-query';

const EXCHANGE_MESSAGE_COUNT = 2;
const PAGE_MESSAGE_COUNT = 10;
/** The suggestions change after a tap, so the second tap of a double tap can hit another question. */
const DOUBLE_TAP_INTERVAL_MS = 500;

export interface CoachConversation extends CoachMessagePage {
  /** The questions that count toward this week's quota. */
  askedTexts: string[];
  remainingCount: number;
  /** The typed question that is waiting for the model. */
  pendingText: string | null;
  /** The exchange that was stored last since the screen mounted. */
  newExchange: CoachExchange | null;
  /** An urgent exchange whose write failed. Its safety advice is shown regardless. */
  unsavedExchange: CoachExchange | null;
  sendSelectedQuestion: (question: CoachQuestion) => void;
  /** Resolves to true once the question and its answer are stored. */
  sendTypedQuestion: (text: string) => Promise<boolean>;
  loadEarlierMessages: () => void;
}

/** Starts with the latest exchange, and keeps each new one and each requested page on screen. */
export function useCoachConversation(): CoachConversation {
  const runtime = useRuntime();
  const { weekStart } = useUser();
  const isUnlimited = useAppState((state) => state.access.unlimitedCoach);
  const [messageLimit, setMessageLimit] = useState(EXCHANGE_MESSAGE_COUNT);
  const [newExchange, setNewExchange] = useState<CoachExchange | null>(null);
  const [unsavedExchange, setUnsavedExchange] = useState<CoachExchange | null>(null);
  const [pendingText, setPendingText] = useState<string | null>(null);
  const lastTapTimeRef = useRef(-Infinity);
  const executeSave = useCommand(saveCoachExchange);
  const history = useHistoryQuery(['coach', weekStart, messageLimit], (database) => ({
    ...listLatestCoachMessages(database, messageLimit),
    askedTexts: listCountedQuestionTexts(database, weekStart),
  }));

  function saveExchange(exchange: CoachExchange): boolean {
    const outcome = executeSave(exchange);
    const isSaved = outcome.ok && outcome.value;
    setUnsavedExchange(isSaved || exchange.countsTowardQuota ? null : exchange);
    if (!isSaved) return false;
    setMessageLimit((limit) => limit + EXCHANGE_MESSAGE_COUNT);
    setNewExchange(exchange);
    return true;
  }

  /** Records a tap. Returns false for the second tap of a double tap, and while an answer is pending. */
  function acceptTap(): boolean {
    const time = runtime.services.clock.getNow().getTime();
    if (pendingText !== null || Math.abs(time - lastTapTimeRef.current) < DOUBLE_TAP_INTERVAL_MS)
      return false;
    lastTapTimeRef.current = time;
    return true;
  }

  // useMutation would clear its pending state one render after the save, showing the question twice.
  async function sendTypedQuestion(text: string): Promise<boolean> {
    if (!acceptTap()) return false;
    setPendingText(text);
    try {
      const exchange = await answerTypedQuestion(runtime, text);
      return exchange !== null && saveExchange(exchange);
    } catch (error) {
      console.warn('Command answerTypedQuestion failed', error);
      setErrorMessage(runtime, SAVE_ERROR_MESSAGE);
      return false;
    } finally {
      setPendingText(null);
    }
  }

  return {
    ...history,
    unsavedExchange,
    newExchange,
    remainingCount: getRemainingMessageCount(history.askedTexts.length, isUnlimited),
    pendingText,
    sendSelectedQuestion: (question) => {
      if (acceptTap()) saveExchange(answerSelectedQuestion(runtime, question));
    },
    sendTypedQuestion,
    loadEarlierMessages: () => setMessageLimit((limit) => limit + PAGE_MESSAGE_COUNT),
  };
}

import { once } from 'es-toolkit/function/once';
import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { useActiveSession } from '@/data';
import { useDraftStorage, useOnlineSubmit } from '@/features/common';
import { coachText } from '@/i18n/coach';
import { useServices } from '@/services';
import { postQuestion, type Question } from './postQuestion';
import type { Conversation } from './useConversation';

interface StoredDraft {
  text: string;
  /** Sent without a reply. Its id survives a restart, so that a retry is not a second question. */
  unconfirmedQuestion: Question | null;
}

export interface QuestionDraft {
  text: string;
  setText: (text: string) => void;
  sendQuestion: (text: string) => Promise<void>;
  /** No other question can be sent. It outlasts `pendingText` while a shown reply is stored. */
  isPending: boolean;
  /** The question that awaits a reply. */
  pendingText: string | null;
  failure: { error: unknown; retryQuestion: () => Promise<void> } | null;
}

export function useQuestionDraft({ items, addExchange }: Conversation): QuestionDraft {
  const session = useActiveSession();
  const { system } = useServices();
  const [restoredDraft, { storeDraft, deleteDraft }] = useDraftStorage<StoredDraft>('coachDraft');
  const [text, setText] = useState(restoredDraft?.text ?? '');
  const [unconfirmedQuestion, setUnconfirmedQuestion] = useState(
    restoredDraft?.unconfirmedQuestion ?? null,
  );
  const hasMounted = useRef(false);
  useEffect(() => {
    if (!hasMounted.current) hasMounted.current = true;
    else if (text || unconfirmedQuestion) storeDraft({ text, unconfirmedQuestion });
    else void deleteDraft();
  }, [storeDraft, deleteDraft, text, unconfirmedQuestion]);

  const { submitRequest, isPending, error } = useOnlineSubmit(async (questionText: string) => {
    // A retry repeats the id, so a question whose response was lost is not posted twice.
    const question =
      unconfirmedQuestion?.text === questionText
        ? unconfirmedQuestion
        : { id: system.createId(), text: questionText };
    setUnconfirmedQuestion(question);
    if (!text.trim()) setText(questionText);
    Keyboard.dismiss();
    const announceReply = once(() => AccessibilityInfo.announceForAccessibility(coachText.replied));
    await postQuestion(session, question, (exchange) => addExchange(exchange).then(announceReply));
  });

  // The history confirms delivery, whether it came from the response or from a later refetch.
  if (unconfirmedQuestion && items.some(({ question }) => question.id === unconfirmedQuestion.id)) {
    setUnconfirmedQuestion(null);
    if (text.trim() === unconfirmedQuestion.text) setText('');
  }

  return {
    text,
    setText,
    sendQuestion: submitRequest,
    isPending,
    pendingText: isPending ? (unconfirmedQuestion?.text ?? null) : null,
    failure:
      error && unconfirmedQuestion
        ? { error, retryQuestion: () => submitRequest(text.trim() || unconfirmedQuestion.text) }
        : null,
  };
}

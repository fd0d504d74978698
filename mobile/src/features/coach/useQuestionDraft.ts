import { postCoachMessageEndpoint, type CoachExchange } from '@cairnwell/core/coach';
import { toLocalDate } from '@cairnwell/core/time';
import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { hasErrorCode, selectUnsyncedCount, useActiveSession, type ActiveSession } from '@/data';
import { useDraftStorage, useOnlineSubmit } from '@/features/common';
import { coachText } from '@/i18n/coach';
import { useServices } from '@/services';
import type { Conversation } from './useConversation';

interface Question {
  id: string;
  text: string;
}

interface StoredDraft {
  text: string;
  /** Sent without a reply. Its id survives a restart, so that a retry is not a second question. */
  unconfirmedQuestion: Question | null;
}

export interface QuestionDraft {
  text: string;
  setText: (text: string) => void;
  sendQuestion: (text: string) => Promise<void>;
  /** The question that awaits a reply. */
  pendingText: string | null;
  failure: { error: unknown; retryQuestion: () => Promise<void> } | null;
}

/** Short, because the question may be an emergency. */
const MAX_SYNC_WAIT_MS = 3000;

async function postQuestion(
  { api, store, syncEngine }: ActiveSession,
  question: Question,
): Promise<CoachExchange> {
  const body = { ...question, today: toLocalDate(Date.now()) };
  // Consent can still be in the outbox, and the server stores no exchange without it.
  if (selectUnsyncedCount(store.state.getState()) > 0)
    await syncEngine.waitForSync(MAX_SYNC_WAIT_MS);
  try {
    return await api.sendRequest(postCoachMessageEndpoint, { body });
  } catch (error) {
    if (!hasErrorCode(error, 'coach_consent_required')) throw error;
    await syncEngine.requestSync();
    return api.sendRequest(postCoachMessageEndpoint, { body });
  }
}

export function useQuestionDraft({ exchanges, addExchange }: Conversation): QuestionDraft {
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
    await addExchange(await postQuestion(session, question));
    AccessibilityInfo.announceForAccessibility(coachText.replied);
  });

  // The history confirms delivery, whether it came from the response or from a later refetch.
  if (
    unconfirmedQuestion &&
    exchanges.some(({ question }) => question.id === unconfirmedQuestion.id)
  ) {
    setUnconfirmedQuestion(null);
    if (text.trim() === unconfirmedQuestion.text) setText('');
  }

  return {
    text,
    setText,
    sendQuestion: submitRequest,
    pendingText: isPending ? (unconfirmedQuestion?.text ?? null) : null,
    failure:
      error && unconfirmedQuestion
        ? { error, retryQuestion: () => submitRequest(text.trim() || unconfirmedQuestion.text) }
        : null,
  };
}

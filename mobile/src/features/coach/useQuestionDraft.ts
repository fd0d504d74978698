import { postCoachMessageEndpoint, type CoachExchange } from '@cairnwell/core/coach';
import { useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { hasErrorCode, useActiveSession, type ActiveSession } from '@/data';
import { useOnlineSubmit } from '@/features/common';
import { coachText } from '@/i18n/coach';
import { useServices } from '@/services';
import type { Conversation } from './useConversation';

interface Question {
  id: string;
  text: string;
}

export interface QuestionDraft {
  text: string;
  setText: (text: string) => void;
  sendQuestion: (text: string) => Promise<void>;
  /** The question that awaits a reply. */
  pendingText: string | null;
  failure: { error: unknown; retryQuestion: () => Promise<void> } | null;
}

async function postQuestion(
  { api, syncEngine }: ActiveSession,
  body: Question,
): Promise<CoachExchange> {
  try {
    return await api.sendRequest(postCoachMessageEndpoint, { body });
  } catch (error) {
    if (!hasErrorCode(error, 'coach_consent_required')) throw error;
    // Consent is part of the profile, so it can still be in the outbox.
    await syncEngine.requestSync();
    return api.sendRequest(postCoachMessageEndpoint, { body });
  }
}

export function useQuestionDraft({ exchanges, addExchange }: Conversation): QuestionDraft {
  const session = useActiveSession();
  const { system } = useServices();
  const [text, setText] = useState('');
  const [unconfirmedQuestion, setUnconfirmedQuestion] = useState<Question | null>(null);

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

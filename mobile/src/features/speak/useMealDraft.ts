import { mergePhraseReviews, type PhraseReview } from '@cairnwell/core/food';
import { parseMeal } from '@cairnwell/core/mealParser';
import { useState } from 'react';
import { useFoodHistory } from '@/features/food';
import { speakText } from '@/i18n/speak';

interface MealDraft {
  transcript: string;
  transcriptError: string | undefined;
  /** Null unless the current transcript has been parsed and still has a phrase to show. */
  reviews: PhraseReview[] | null;
  editTranscript: (transcript: string) => void;
  /** Replaces the transcript and matches its phrases to foods. */
  parseTranscript: (transcript: string) => void;
  setReviews: (reviews: PhraseReview[]) => void;
}

export function useMealDraft(): MealDraft {
  const history = useFoodHistory();
  const [transcript, setTranscript] = useState('');
  const [parsedTranscript, setParsedTranscript] = useState<string | null>(null);
  const [transcriptError, setTranscriptError] = useState<string>();
  const [reviews, setReviews] = useState<PhraseReview[]>([]);
  const hasVisiblePhrase = reviews.some(({ items }) => items?.length !== 0);

  function editTranscript(text: string): void {
    setTranscript(text);
    setTranscriptError(undefined);
  }

  function parseTranscript(text: string): void {
    editTranscript(text);
    const result = parseMeal(text, history);
    if (result.status === 'parsed') {
      setReviews(mergePhraseReviews(result.phrases, hasVisiblePhrase ? reviews : []));
      setParsedTranscript(text);
    } else if (result.status === 'tooLong') {
      setTranscriptError(speakText.transcript.formatTooLong(result.length, result.maxLength));
    } else {
      setTranscriptError(speakText.transcript.empty);
    }
  }

  return {
    transcript,
    transcriptError,
    reviews: hasVisiblePhrase && transcript === parsedTranscript ? reviews : null,
    editTranscript,
    parseTranscript,
    setReviews,
  };
}

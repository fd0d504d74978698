import type { MealItem } from '@cairnwell/core/entities';
import {
  findSpokenTarget,
  mergePhraseReviews,
  toSavedMealFood,
  type FoodLibrary,
  type PhraseReview,
} from '@cairnwell/core/food';
import { parseMeal } from '@cairnwell/core/mealParser';
import type { LocalDate } from '@cairnwell/core/time';
import { useMemo, useState } from 'react';
import { useRecords, useToday } from '@/data';
import { useFoodHistory, useMealForm, type MealForm } from '@/features/food';
import { speakText } from '@/i18n/speak';

interface SpokenInput {
  transcript: string;
  /** The transcript from which `reviews` were made. */
  parsedTranscript: string | null;
  reviews: PhraseReview[];
  viaVoice: boolean;
  /** The day on which the transcript was begun, from which "yesterday" counts. */
  startDate?: LocalDate;
}

const EMPTY_INPUT: SpokenInput = {
  transcript: '',
  parsedTranscript: null,
  reviews: [],
  viaVoice: false,
};

export interface SpokenMeal extends Pick<
  MealForm<SpokenInput>,
  'target' | 'setTarget' | 'isRestored'
> {
  transcript: string;
  transcriptError: string | undefined;
  /** Null unless the current transcript has been parsed. */
  reviews: PhraseReview[] | null;
  library: FoodLibrary;
  editTranscript: (transcript: string) => void;
  /** Matches the transcript's phrases to foods. */
  parseTranscript: () => void;
  /** Adds the words heard so far to the draft, but not to the screen. */
  storeInterimSpeech: (spokenText: string) => void;
  /** Appends `spokenText` and parses the result. An empty one only drops the interim speech. */
  appendSpeech: (spokenText: string) => void;
  setReviews: (reviews: PhraseReview[]) => void;
  discardDraft: () => Promise<void>;
  saveItems: (items: readonly MealItem[]) => Promise<boolean>;
}

function joinSpeech(input: SpokenInput, spokenText: string): SpokenInput {
  const earlierText = input.transcript.trim();
  const transcript = earlierText ? `${earlierText}, ${spokenText}` : spokenText;
  return { ...input, transcript, viaVoice: true };
}

export function useSpokenMeal(): SpokenMeal {
  const today = useToday();
  const { customFoods, ownFoods, usageCounts } = useFoodHistory();
  const savedMeals = useRecords('savedMeal').records;
  const library = useMemo(() => {
    const mealFoods = savedMeals.map((savedMeal) =>
      toSavedMealFood(savedMeal, { customFoods, ownFoods }),
    );
    return { customFoods, ownFoods: [...ownFoods, ...mealFoods] };
  }, [customFoods, ownFoods, savedMeals]);
  const form = useMealForm<SpokenInput>('spokenMealDraft', ({ transcript, startDate = today }) =>
    findSpokenTarget(transcript, startDate),
  );
  // A blank transcript is not a draft, but keeps its reviews for the phrases that are typed again.
  const [blankInput, setBlankInput] = useState(EMPTY_INPUT);
  const [transcriptError, setTranscriptError] = useState<string>();
  const input = form.input ?? { ...blankInput, startDate: today };
  const { transcript, parsedTranscript, reviews, viaVoice } = input;

  function setInput(nextInput: SpokenInput, error?: string): void {
    const isBlank = nextInput.transcript.trim() === '';
    form.setInput(isBlank ? undefined : nextInput);
    setBlankInput(isBlank ? { ...nextInput, parsedTranscript: null } : EMPTY_INPUT);
    setTranscriptError(error);
  }

  function parseInput(nextInput: SpokenInput): void {
    const result = parseMeal(nextInput.transcript, { ownFoods: library.ownFoods, usageCounts });
    if (result.status === 'parsed') {
      const isAppended =
        parsedTranscript !== null && nextInput.transcript.startsWith(parsedTranscript.trim());
      setInput({
        ...nextInput,
        parsedTranscript: nextInput.transcript,
        reviews: mergePhraseReviews(result, { reviews, isAppended }, library),
      });
    } else if (result.status === 'tooLong') {
      setInput(nextInput, speakText.transcript.formatTooLong(result.length, result.maxLength));
    } else {
      setInput(nextInput, speakText.transcript.empty);
    }
  }

  function discardDraft(): Promise<void> {
    setTranscriptError(undefined);
    return form.discardDraft();
  }

  return {
    target: form.target,
    setTarget: form.setTarget,
    isRestored: form.isRestored,
    transcript,
    transcriptError,
    reviews: transcript === parsedTranscript ? reviews : null,
    library,
    editTranscript: (text) => setInput({ ...input, transcript: text }),
    parseTranscript: () => parseInput(input),
    storeInterimSpeech(spokenText) {
      if (spokenText) form.storeInterimInput(joinSpeech(input, spokenText));
    },
    appendSpeech: (spokenText) =>
      spokenText ? parseInput(joinSpeech(input, spokenText)) : setInput(input, transcriptError),
    setReviews: (nextReviews) => setInput({ ...input, reviews: nextReviews }),
    discardDraft,
    saveItems: (items) => form.saveItems(items, { viaVoice }),
  };
}

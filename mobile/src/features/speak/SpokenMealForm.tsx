import { findSpokenMeal, type MealTarget } from '@cairnwell/core/food';
import Mic from 'lucide-react-native/icons/mic';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import {
  ActionButton,
  createThemedStyles,
  NoticeBanner,
  ScreenLayout,
  SectionTitle,
  TextField,
} from '@/design';
import { useSaveAndClose } from '@/features/common';
import { logMealItems, MealTargetPicker, useMealTarget } from '@/features/food';
import { speakText } from '@/i18n/speak';
import type { SpeechErrorCode } from '@/services';
import { ConfirmMealFooter } from './ConfirmMealFooter';
import { ListeningSheet } from './ListeningSheet';
import { PermissionDeniedCard } from './PermissionDeniedCard';
import { PhraseEditor } from './PhraseEditor';
import { useMealDraft } from './useMealDraft';
import type { SpeechPermission } from './useSpeechPermission';

/** `ready` waits for Start, since a permission prompt leaves the user unprepared to speak. */
export type ListeningSheetState = 'closed' | 'ready' | 'listening';

interface SpokenMealFormProps {
  permission: SpeechPermission;
  initialSheetState: ListeningSheetState;
}

export function SpokenMealForm({
  permission,
  initialSheetState,
}: SpokenMealFormProps): ReactElement {
  const styles = useStyles();
  const [initialTarget] = useMealTarget();
  const [chosenTarget, setChosenTarget] = useState<MealTarget>();
  const { transcript, transcriptError, reviews, editTranscript, parseTranscript, setReviews } =
    useMealDraft();
  const [sheetState, setSheetState] = useState(initialSheetState);
  const [errorCode, setErrorCode] = useState<SpeechErrorCode | null>(null);
  const [viaVoice, setViaVoice] = useState(false);
  const target = chosenTarget ?? {
    ...initialTarget,
    meal: findSpokenMeal(transcript) ?? initialTarget.meal,
  };
  const hasTranscript = transcript.trim() !== '';
  const saveAndClose = useSaveAndClose(hasTranscript);
  const isDenied = permission.status === 'denied';

  async function openSheet(): Promise<void> {
    Keyboard.dismiss();
    setErrorCode(null);
    if (permission.status === 'granted') setSheetState('listening');
    else if ((await permission.requestPermission()) === 'granted') setSheetState('ready');
  }

  function finishListening(spokenText: string, endErrorCode: SpeechErrorCode | null): void {
    setSheetState('closed');
    setErrorCode(endErrorCode);
    if (endErrorCode === 'permissionDenied') void permission.refreshStatus();
    if (!spokenText) return;
    setViaVoice(true);
    parseTranscript(hasTranscript ? `${transcript.trim()}, ${spokenText}` : spokenText);
  }

  function findFoods(): void {
    Keyboard.dismiss();
    setErrorCode(null);
    parseTranscript(transcript);
  }

  return (
    <ScreenLayout
      title={speakText.title}
      headerTrailing={<MealTargetPicker target={target} onChange={setChosenTarget} />}
      footer={
        reviews ? (
          <ConfirmMealFooter
            reviews={reviews}
            meal={target.meal}
            onConfirm={(items) => logMealItems(saveAndClose, items, target, { viaVoice })}
          />
        ) : (
          <ActionButton label={speakText.transcript.find} onPress={findFoods} />
        )
      }
    >
      {isDenied && !reviews && <PermissionDeniedCard />}
      {errorCode && <NoticeBanner tone="error" message={speakText.errors[errorCode]} />}
      <TextField
        label={speakText.transcript.label}
        placeholder={speakText.transcript.placeholder}
        value={transcript}
        onChangeText={editTranscript}
        error={transcriptError}
        multiline
        style={styles.transcript}
      />
      {!isDenied && (
        <ActionButton
          label={hasTranscript ? speakText.listening.more : speakText.listening.open}
          icon={Mic}
          variant="tonal"
          size="compact"
          onPress={openSheet}
        />
      )}
      {reviews && <SectionTitle>{speakText.review.title}</SectionTitle>}
      {reviews?.map((review, index) => (
        <PhraseEditor
          key={index}
          review={review}
          onChange={(editedReview) =>
            setReviews(reviews.map((other) => (other === review ? editedReview : other)))
          }
        />
      ))}
      {sheetState !== 'closed' && (
        <ListeningSheet startsImmediately={sheetState === 'listening'} onFinish={finishListening} />
      )}
    </ScreenLayout>
  );
}

// The maximum keeps the error of a very long transcript on screen.
const useStyles = createThemedStyles(({ textScale }) => ({
  transcript: { minHeight: 92 * textScale, maxHeight: 200 },
}));

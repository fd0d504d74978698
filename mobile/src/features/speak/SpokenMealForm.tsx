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
import type { DevicePermission } from '@/features/common';
import { MealDraftNotice, MealTargetPicker } from '@/features/food';
import { speakText } from '@/i18n/speak';
import type { SpeechErrorCode } from '@/services';
import { ConfirmMealFooter } from './ConfirmMealFooter';
import { ListeningSheet } from './ListeningSheet';
import { PermissionDeniedCard } from './PermissionDeniedCard';
import { PhraseEditor } from './PhraseEditor';
import type { SpokenMeal } from './useSpokenMeal';

/** `ready` waits for Start, since a permission prompt leaves the user unprepared to speak. */
export type ListeningSheetState = 'closed' | 'ready' | 'listening';

interface SpokenMealFormProps {
  spokenMeal: SpokenMeal;
  permission: DevicePermission;
  initialSheetState: ListeningSheetState;
}

export function SpokenMealForm({
  spokenMeal,
  permission,
  initialSheetState,
}: SpokenMealFormProps): ReactElement {
  const styles = useStyles();
  const { target, transcript, transcriptError, reviews, editTranscript, setReviews } = spokenMeal;
  const [sheetState, setSheetState] = useState(initialSheetState);
  const [errorCode, setErrorCode] = useState<SpeechErrorCode | null>(null);
  const hasTranscript = transcript.trim() !== '';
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
    spokenMeal.appendSpeech(spokenText);
  }

  function findFoods(): void {
    Keyboard.dismiss();
    setErrorCode(null);
    spokenMeal.parseTranscript();
  }

  return (
    <ScreenLayout
      title={speakText.title}
      headerTrailing={<MealTargetPicker target={target} onChange={spokenMeal.setTarget} />}
      footer={
        reviews ? (
          <ConfirmMealFooter
            reviews={reviews}
            meal={target.meal}
            onConfirm={spokenMeal.saveItems}
          />
        ) : (
          <ActionButton label={speakText.transcript.find} onPress={findFoods} />
        )
      }
    >
      {spokenMeal.isRestored && (
        <MealDraftNotice target={target} onDiscard={spokenMeal.discardDraft} />
      )}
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
          library={spokenMeal.library}
          onChange={(editedReview) =>
            setReviews(reviews.map((other) => (other === review ? editedReview : other)))
          }
        />
      ))}
      {sheetState !== 'closed' && (
        <ListeningSheet
          startsImmediately={sheetState === 'listening'}
          onTranscript={spokenMeal.storeInterimSpeech}
          onFinish={finishListening}
        />
      )}
    </ScreenLayout>
  );
}

// The maximum keeps the error of a very long transcript on screen.
const useStyles = createThemedStyles(({ textScale }) => ({
  transcript: { minHeight: 92 * textScale, maxHeight: 200 },
}));

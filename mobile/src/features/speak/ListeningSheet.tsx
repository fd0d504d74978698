import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  ActionButton,
  AdaptiveRow,
  BottomSheet,
  NoticeBanner,
  requestConfirmation,
  Typography,
} from '@/design';
import { commonText } from '@/i18n/common';
import { speakText } from '@/i18n/speak';
import type { SpeechErrorCode } from '@/services';
import { LevelIndicator } from './LevelIndicator';
import { useSpeechSession } from './useSpeechSession';

/** Starting again cannot resolve these, so the sheet closes and leaves the text field. */
const PERSISTENT_ERROR_CODES: readonly (SpeechErrorCode | null)[] = [
  'permissionDenied',
  'unavailable',
  'languageUnsupported',
];

interface ListeningSheetProps {
  startsImmediately: boolean;
  /** Receives the words heard so far. */
  onTranscript: (transcript: string) => void;
  /** `transcript` is empty when nothing was heard or the user discarded it. */
  onFinish: (transcript: string, errorCode: SpeechErrorCode | null) => void;
}

export function ListeningSheet({
  startsImmediately,
  onTranscript,
  onFinish,
}: ListeningSheetProps): ReactElement {
  const [phase, setPhase] = useState<'idle' | 'listening' | 'stopping'>(
    startsImmediately ? 'listening' : 'idle',
  );
  const [errorCode, setErrorCode] = useState<SpeechErrorCode | null>(null);
  const isListening = phase !== 'idle';
  const { transcript, levelStore, stopListening } = useSpeechSession(
    isListening,
    onTranscript,
    (finalTranscript, endErrorCode) => {
      if (finalTranscript || PERSISTENT_ERROR_CODES.includes(endErrorCode)) {
        onFinish(finalTranscript, endErrorCode);
        return;
      }
      setErrorCode(endErrorCode ?? 'noSpeech');
      setPhase('idle');
    },
  );
  const text = speakText.listening;

  function handleStart(): void {
    setErrorCode(null);
    setPhase('listening');
  }

  function handleStop(): void {
    setPhase('stopping');
    stopListening();
  }

  async function handleCancel(): Promise<void> {
    setPhase('idle');
    const isDiscarded =
      !transcript ||
      (await requestConfirmation({
        ...text.discard,
        message: speakText.review.quotePhrase(transcript),
        isDestructive: true,
      }));
    onFinish(isDiscarded ? '' : transcript, null);
  }

  return (
    <BottomSheet
      title={isListening ? text.title : text.idleTitle}
      onClose={() => void handleCancel()}
      footer={
        <AdaptiveRow>
          <ActionButton label={commonText.cancel} variant="outlined" onPress={handleCancel} />
          <ActionButton
            label={isListening ? text.stop : text.start}
            icon={isListening ? Square : Mic}
            isBusy={phase === 'stopping'}
            onPress={isListening ? handleStop : handleStart}
          />
        </AdaptiveRow>
      }
    >
      <LevelIndicator levelStore={levelStore} isActive={isListening} />
      <View style={styles.message}>
        {errorCode ? (
          <NoticeBanner tone="error" message={speakText.errors[errorCode]} />
        ) : (
          <Typography
            variant={transcript ? 'title' : 'body'}
            color={transcript ? 'text' : 'textSecondary'}
            isCentered
          >
            {transcript || text.prompt}
          </Typography>
        )}
      </View>
    </BottomSheet>
  );
}

// Room for three lines, so that the sheet keeps its height as words arrive.
const styles = StyleSheet.create({ message: { minHeight: 96, justifyContent: 'center' } });

import { MINUTE_MS } from '@cairnwell/core/time';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand';
import { useServices, type SpeechErrorCode, type SpeechSession } from '@/services';

const MAX_LISTENING_DURATION_MS = 2 * MINUTE_MS;
/** One level per bar of the indicator. */
const SILENT_LEVELS: readonly number[] = Array.from({ length: 25 }, () => 0);

interface SpeechSessionState {
  transcript: string;
  /** The latest volume levels, oldest first. A store, so that only the indicator re-renders. */
  levelStore: StoreApi<readonly number[]>;
  stopListening: () => void;
}

/** Listens while `isListening` is true, the component is mounted and the app is in the foreground. */
export function useSpeechSession(
  isListening: boolean,
  onTranscript: (transcript: string) => void,
  onEnd: (transcript: string, errorCode: SpeechErrorCode | null) => void,
): SpeechSessionState {
  const { speech } = useServices();
  const [transcript, setTranscript] = useState('');
  const [levelStore] = useState(() => createStore(() => SILENT_LEVELS));
  const sessionRef = useRef<SpeechSession>(null);
  const handleTranscript = useEffectEvent(onTranscript);
  const handleEnd = useEffectEvent(onEnd);

  useEffect(() => {
    if (!isListening) return;
    let latestTranscript = '';
    const session = speech.startListening({
      onTranscript(text) {
        latestTranscript = text;
        setTranscript(text);
        handleTranscript(text);
      },
      onLevel: (level) => levelStore.setState((levels) => [...levels.slice(1), level], true),
      onEnd: (errorCode) => handleEnd(latestTranscript, errorCode),
    });
    sessionRef.current = session;
    const stopTimer = setTimeout(() => session.stop(), MAX_LISTENING_DURATION_MS);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') session.stop();
    });
    return () => {
      clearTimeout(stopTimer);
      subscription.remove();
      session.cancel();
      levelStore.setState(SILENT_LEVELS, true);
    };
  }, [isListening, speech, levelStore]);

  return { transcript, levelStore, stopListening: () => sessionRef.current?.stop() };
}

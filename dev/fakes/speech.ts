import type { StoreApi } from 'zustand/vanilla';
import type { SpeechErrorCode, SpeechListener, SpeechService, SpeechSession } from '@/services';
import type { FakePermissions } from './permissions';
import { createPersistedStore, type StateStorage } from './stateStorage';

const TICK_INTERVAL_MS = 100;
/** The volume at each tick of one word. */
const WORD_LEVELS = [0.6, 1, 0.35];
const BACKGROUND_LEVEL = 0.04;
const DEFAULT_PHRASE = 'two Weetabix with semi-skimmed milk and a banana';

interface SpeechScript {
  phrase: string;
  /** Ends the session after the last word. Without it the session runs until it is stopped. */
  errorCode: SpeechErrorCode | null;
}

export interface FakeSpeech extends SpeechService {
  /** What the next session hears. */
  script: StoreApi<SpeechScript>;
}

function playScript({ phrase, errorCode }: SpeechScript, listener: SpeechListener): SpeechSession {
  const words = phrase.split(/\s+/).filter(Boolean);
  let tickCount = 0;
  let isActive = true;
  const timer = setInterval(playTick, TICK_INTERVAL_MS);

  function cancelSession(): void {
    isActive = false;
    clearInterval(timer);
  }

  /** Like a real recogniser, delivers the words that are still in flight. */
  function stopSession(): void {
    if (!isActive) return;
    cancelSession();
    if (words.length > 0) listener.onTranscript(words.join(' '));
    listener.onEnd(errorCode);
  }

  function playTick(): void {
    const wordIndex = Math.floor(tickCount / WORD_LEVELS.length);
    const wordLevel = WORD_LEVELS[tickCount++ % WORD_LEVELS.length] ?? 0;
    const word = words[wordIndex];
    if (word) {
      listener.onLevel(wordLevel * Math.min(1, 0.3 + word.length / 10));
      listener.onTranscript(words.slice(0, wordIndex + 1).join(' '));
    } else if (errorCode) stopSession();
    else listener.onLevel(BACKGROUND_LEVEL);
  }

  return { stop: stopSession, cancel: cancelSession };
}

/** The other errors occur before any word is heard. */
const MID_SESSION_ERROR_CODES: readonly SpeechErrorCode[] = ['network', 'interrupted', 'unknown'];

export function createFakeSpeech(storage: StateStorage, permissions: FakePermissions): FakeSpeech {
  const script = createPersistedStore<SpeechScript>(storage, 'speech', {
    phrase: DEFAULT_PHRASE,
    errorCode: null,
  });
  return {
    script,
    getPermission: async () => permissions.getStatus('microphone'),
    requestPermission: async () => permissions.requestPermission('microphone'),
    startListening(listener) {
      const { phrase, errorCode: scriptedErrorCode } = script.getState();
      const errorCode =
        permissions.getStatus('microphone') === 'granted' ? scriptedErrorCode : 'permissionDenied';
      const isHeard = errorCode === null || MID_SESSION_ERROR_CODES.includes(errorCode);
      return playScript({ phrase: isHeard ? phrase : '', errorCode }, listener);
    },
  };
}

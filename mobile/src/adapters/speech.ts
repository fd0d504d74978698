import { clampNumber } from '@cairnwell/core/numbers';
import {
  ExpoSpeechRecognitionModule,
  type ExpoSpeechRecognitionErrorCode,
  type ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';
import type {
  CrashReporter,
  SpeechErrorCode,
  SpeechListener,
  SpeechService,
  SpeechSession,
} from '@/services';
import { createPermissionService } from './permissionService';

const LOCALE = 'en-GB';
const MIN_CONTINUOUS_API_LEVEL = 33;
const VOLUME_INTERVAL_MS = 100;
/** Volume events run from -2 to this value, and beyond both on Android. Below 0 is inaudible. */
const MAX_VOLUME = 10;
/** After `stop`, the latest transcript is used if no `end` event arrives within this time. */
const STOP_TIMEOUT_MS = 3000;
const MIN_RESTART_PAUSE_MS = 1000;

const ERROR_CODES: Partial<Record<ExpoSpeechRecognitionErrorCode, SpeechErrorCode>> = {
  aborted: 'interrupted',
  'audio-capture': 'audioCapture',
  busy: 'busy',
  interrupted: 'interrupted',
  'language-not-supported': 'languageUnsupported',
  network: 'network',
  'no-speech': 'noSpeech',
  'not-allowed': 'permissionDenied',
  'service-not-allowed': 'unavailable',
  'speech-timeout': 'noSpeech',
  'too-many-requests': 'busy',
};

async function isOnDeviceModelInstalled(crashReporter: CrashReporter): Promise<boolean> {
  if (!ExpoSpeechRecognitionModule.supportsOnDeviceRecognition()) return false;
  try {
    const { installedLocales } = await ExpoSpeechRecognitionModule.getSupportedLocales({});
    return installedLocales.some((locale) => locale.replace('_', '-') === LOCALE);
  } catch (error) {
    // Some Android recognition services reject this query and still recognise speech.
    crashReporter.reportError(error);
    return false;
  }
}

function buildOptions(requiresOnDeviceRecognition: boolean): ExpoSpeechRecognitionOptions {
  return {
    lang: LOCALE,
    interimResults: true,
    maxAlternatives: 1,
    continuous: Platform.OS !== 'android' || Platform.Version >= MIN_CONTINUOUS_API_LEVEL,
    requiresOnDeviceRecognition,
    iosTaskHint: 'dictation',
    volumeChangeEventOptions: { enabled: true, intervalMillis: VOLUME_INTERVAL_MS },
  };
}

/** Each final result ends a segment, and later results hold only the words after it. */
function createTranscriptBuilder(): (text: string, isFinal: boolean) => string {
  const segments: string[] = [];
  let isSegmentOpen = false;
  let changedAt = 0;
  return (text, isFinal) => {
    const lastSegment = segments.at(-1) ?? '';
    // A final result that is delivered twice must not double the meal.
    const isRepeat = text === lastSegment && (isFinal || isSegmentOpen);
    if (text && !isRepeat) {
      // On iOS 16 and 17, on-device recognition can restart after a pause without a final result.
      const hasRestarted =
        Date.now() - changedAt >= MIN_RESTART_PAUSE_MS && text.length * 2 < lastSegment.length;
      if (isSegmentOpen && !hasRestarted) segments.pop();
      segments.push(text);
      isSegmentOpen = true;
      changedAt = Date.now();
    }
    if (isFinal) isSegmentOpen = false;
    return segments.join(' ');
  };
}

function startSession(listener: SpeechListener, crashReporter: CrashReporter): SpeechSession {
  let phase: 'preparing' | 'starting' | 'listening' | 'stopping' | 'closed' = 'preparing';
  const appendResult = createTranscriptBuilder();
  let transcript = '';
  let stopTimer: ReturnType<typeof setTimeout> | undefined;

  const subscriptions = [
    ExpoSpeechRecognitionModule.addListener('start', () => {
      if (phase === 'starting') phase = 'listening';
    }),
    ExpoSpeechRecognitionModule.addListener('result', ({ isFinal, results }) => {
      const nextTranscript = appendResult(results[0]?.transcript.trim() ?? '', isFinal);
      if (nextTranscript === transcript) return;
      transcript = nextTranscript;
      listener.onTranscript(transcript);
    }),
    ExpoSpeechRecognitionModule.addListener('volumechange', ({ value }) =>
      listener.onLevel(clampNumber(value / MAX_VOLUME, 0, 1)),
    ),
    // Before `start`, an `aborted` error or an `end` event belongs to the previous session.
    ExpoSpeechRecognitionModule.addListener('error', ({ error }) => {
      if (error === 'aborted' && !hasStarted()) return;
      const errorCode = ERROR_CODES[error] ?? 'unknown';
      // Silence after the last word, and stopping on Android, are both reported as errors.
      const isNormalEnd =
        transcript !== '' &&
        (errorCode === 'noSpeech' || (phase === 'stopping' && error === 'client'));
      endSession(isNormalEnd ? null : errorCode);
    }),
    ExpoSpeechRecognitionModule.addListener('end', () => {
      if (hasStarted()) endSession(null);
    }),
  ];

  function hasStarted(): boolean {
    return phase === 'listening' || phase === 'stopping';
  }

  function closeSession(): void {
    phase = 'closed';
    clearTimeout(stopTimer);
    for (const subscription of subscriptions) subscription.remove();
  }

  function endSession(errorCode: SpeechErrorCode | null): void {
    if (phase === 'closed') return;
    closeSession();
    listener.onEnd(errorCode);
  }

  function cancelSession(): void {
    const isRecognizerActive = phase !== 'preparing' && phase !== 'closed';
    closeSession();
    if (isRecognizerActive) ExpoSpeechRecognitionModule.abort();
  }

  function forceStop(): void {
    cancelSession();
    listener.onEnd(null);
  }

  function stopSession(): void {
    if (phase === 'preparing' || phase === 'starting') forceStop();
    if (phase !== 'listening') return;
    phase = 'stopping';
    stopTimer = setTimeout(forceStop, STOP_TIMEOUT_MS);
    ExpoSpeechRecognitionModule.stop();
  }

  async function startRecognizer(): Promise<void> {
    const isOnDevice = await isOnDeviceModelInstalled(crashReporter);
    if (phase !== 'preparing') return;
    if (!isOnDevice && !ExpoSpeechRecognitionModule.isRecognitionAvailable()) {
      endSession('unavailable');
      return;
    }
    phase = 'starting';
    ExpoSpeechRecognitionModule.start(buildOptions(isOnDevice));
  }

  startRecognizer().catch((error: unknown) => {
    crashReporter.reportError(error);
    endSession('unknown');
  });
  return { stop: stopSession, cancel: cancelSession };
}

export function createSpeechService(crashReporter: CrashReporter): SpeechService {
  return {
    ...createPermissionService(
      () => ExpoSpeechRecognitionModule.getPermissionsAsync(),
      () => ExpoSpeechRecognitionModule.requestPermissionsAsync(),
    ),
    startListening: (listener) => startSession(listener, crashReporter),
  };
}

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
import { createAudioSession, type AudioSession } from './speechAudioSession';
import { createTranscriptBuilder } from './speechTranscript';

const LOCALE = 'en-GB';
const MIN_CONTINUOUS_API_LEVEL = 33;
const VOLUME_INTERVAL_MS = 100;
/** Volume events run from -2 to this value, and beyond both on Android. Below 0 is inaudible. */
const MAX_VOLUME = 10;
/** After `stop`, the latest transcript is used if no `end` event arrives within this time. */
const STOP_TIMEOUT_MS = 3000;
/** How a missing or broken on-device model fails. iOS reports its codes 102, 300 and 1101 as these. */
const MODEL_FAILURES: readonly ExpoSpeechRecognitionErrorCode[] = [
  'service-not-allowed',
  'audio-capture',
  'network',
  'language-not-supported',
];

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

/** iOS lists every supported locale as installed, so only an attempt reveals a missing model. */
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

function startSession(
  listener: SpeechListener,
  audioSession: AudioSession,
  crashReporter: CrashReporter,
): SpeechSession {
  let phase: 'preparing' | 'starting' | 'listening' | 'retrying' | 'stopping' | 'closed' =
    'preparing';
  let recognizerState: 'unused' | 'onDevice' | 'online' | 'ended' = 'unused';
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
      const canRetry = recognizerState === 'onDevice' && transcript === '' && phase !== 'stopping';
      if (canRetry && MODEL_FAILURES.includes(error)) {
        phase = 'retrying';
        return;
      }
      const errorCode = ERROR_CODES[error] ?? 'unknown';
      // Silence after the last word, and stopping on Android, are both reported as errors.
      const isNormalEnd =
        transcript !== '' &&
        (errorCode === 'noSpeech' || (phase === 'stopping' && error === 'client'));
      endSession(isNormalEnd ? null : errorCode);
    }),
    ExpoSpeechRecognitionModule.addListener('end', () => {
      if (phase === 'retrying') {
        recognizerState = 'ended';
        startRecognizer(false);
      } else if (hasStarted()) {
        recognizerState = 'ended';
        endSession(null);
      }
    }),
  ];

  function hasStarted(): boolean {
    return phase === 'listening' || phase === 'stopping';
  }

  function closeSession(): void {
    if (phase === 'closed') return;
    phase = 'closed';
    clearTimeout(stopTimer);
    for (const subscription of subscriptions) subscription.remove();
    if (recognizerState !== 'unused') audioSession.releaseSession(recognizerState !== 'ended');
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

  function startRecognizer(isOnDevice: boolean): void {
    if (!isOnDevice && !ExpoSpeechRecognitionModule.isRecognitionAvailable()) {
      endSession('unavailable');
      return;
    }
    phase = 'starting';
    recognizerState = isOnDevice ? 'onDevice' : 'online';
    audioSession.cancelPendingRelease();
    ExpoSpeechRecognitionModule.start(buildOptions(isOnDevice));
  }

  isOnDeviceModelInstalled(crashReporter)
    .then((isOnDevice) => {
      if (phase === 'preparing') startRecognizer(isOnDevice);
    })
    .catch((error: unknown) => {
      crashReporter.reportError(error);
      endSession('unknown');
    });
  return { stop: stopSession, cancel: cancelSession };
}

export function createSpeechService(crashReporter: CrashReporter): SpeechService {
  const audioSession = createAudioSession(crashReporter);
  return {
    ...createPermissionService(
      () => ExpoSpeechRecognitionModule.getPermissionsAsync(),
      () => ExpoSpeechRecognitionModule.requestPermissionsAsync(),
    ),
    startListening: (listener) => startSession(listener, audioSession, crashReporter),
  };
}

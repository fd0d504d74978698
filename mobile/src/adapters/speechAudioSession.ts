import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import type { CrashReporter } from '@/services';

/** The library activates the iOS audio session and never deactivates it, so other apps stay silent. */
export interface AudioSession {
  /** Deactivation fails while the recogniser runs, so it then waits for the `end` event. */
  releaseSession(isRecognizerRunning: boolean): void;
  cancelPendingRelease(): void;
}

export function createAudioSession(crashReporter: CrashReporter): AudioSession {
  let endSubscription: { remove(): void } | undefined;

  function cancelPendingRelease(): void {
    endSubscription?.remove();
    endSubscription = undefined;
  }

  function deactivateSession(): void {
    cancelPendingRelease();
    try {
      ExpoSpeechRecognitionModule.setAudioSessionActiveIOS(false, {
        notifyOthersOnDeactivation: true,
      });
    } catch (error) {
      crashReporter.reportError(error);
    }
  }

  return {
    cancelPendingRelease,
    releaseSession(isRecognizerRunning) {
      if (Platform.OS !== 'ios') return;
      if (isRecognizerRunning)
        endSubscription ??= ExpoSpeechRecognitionModule.addListener('end', deactivateSession);
      else deactivateSession();
    },
  };
}

import type { PermissionService } from './system';

export type SpeechErrorCode =
  | 'permissionDenied'
  | 'unavailable'
  | 'languageUnsupported'
  | 'noSpeech'
  | 'network'
  | 'audioCapture'
  | 'interrupted'
  | 'busy'
  | 'unknown';

export interface SpeechListener {
  /** Receives the whole text of the session so far, which a later call may revise. */
  onTranscript(transcript: string): void;
  /** Receives the input volume, from 0 to 1. */
  onLevel(level: number): void;
  /** The last call of a session that was not cancelled. */
  onEnd(errorCode: SpeechErrorCode | null): void;
}

export interface SpeechSession {
  /** Closes the microphone. The final transcript and `onEnd` follow. */
  stop(): void;
  /** Closes the microphone, and makes no further call to the listener. */
  cancel(): void;
}

/** British English speech recognition, on the device where it is supported. No audio is stored. */
export interface SpeechService extends PermissionService {
  startListening(listener: SpeechListener): SpeechSession;
}

/** The quickest check that the device offers. Each biometric falls back to the passcode. */
export type UnlockMethod = 'faceId' | 'touchId' | 'biometrics' | 'passcode' | 'none';

export type AuthenticationOutcome =
  | 'confirmed'
  | 'cancelled'
  | 'failed'
  /** The device has no passcode, so it cannot check anyone. */
  | 'noScreenLock';

export interface DeviceSecurityService {
  getUnlockMethod(): Promise<UnlockMethod>;
  /** Shows the system's prompt. It can stay pending for as long as the prompt is open. */
  authenticateOwner(promptMessage: string): Promise<AuthenticationOutcome>;
  /** Hides the app's picture in the app switcher. On Android this also prevents screenshots. */
  setAppSwitcherProtection(isEnabled: boolean): Promise<void>;
}

import { MINUTE_MS, type Timestamp } from '@cairnwell/core/time';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AppServices, AuthenticationOutcome } from '@/services';

/** Outside the account's store, so that signing out and in again does not remove the lock. */
const STORAGE_KEY = 'appLock';
/** Android's passcode prompt sends the app to the background, and may answer before it returns. */
const PROMPT_RETURN_MS = 2000;

export const LOCK_DELAY_MINUTES = [0, 1, 5, 15] as const;

export interface AppLockSettings {
  isEnabled: boolean;
  delayMinutes: (typeof LOCK_DELAY_MINUTES)[number];
  /** `pending` once this phone has seen an account without a plan; the offer follows its first. */
  offer?: 'pending' | 'answered';
}

const DEFAULT_SETTINGS: AppLockSettings = { isEnabled: false, delayMinutes: 1 };

export interface AppLockState {
  settings: AppLockSettings;
  isLoaded: boolean;
  isLocked: boolean;
  isForeground: boolean;
  /** The lock screen opens the system's prompt once per return, so that cancelling cannot loop. */
  isPromptDue: boolean;
  /** Of the latest attempt to unlock. */
  outcome?: AuthenticationOutcome;
}

type LockServices = Pick<AppServices, 'secureStorage' | 'deviceSecurity' | 'crashReporter'>;

/** Decides when the app is locked. It hides screens and encrypts nothing. */
export class AppLock {
  readonly state: StoreApi<AppLockState> = createStore<AppLockState>(() => ({
    settings: DEFAULT_SETTINGS,
    isLoaded: false,
    isLocked: true,
    isForeground: true,
    isPromptDue: true,
  }));
  private readonly enqueueTask = pLimit(1);
  private absence: { startedAt: Timestamp; minDelayMs: number; isFromPrompt: boolean } | null =
    null;
  private isPromptOpen = false;
  private hasReadFailed = false;

  constructor(private readonly services: LockServices) {}

  /**
   * Never rejects. A setting that cannot be read, as before the phone's first unlock, counts as
   * enabled and is read again on each return to the app.
   */
  loadSettings(): Promise<void> {
    return this.enqueueTask(async () => {
      let settings: AppLockSettings;
      try {
        const text = await this.services.secureStorage.getItem(STORAGE_KEY);
        // Only `updateSettings` writes the value, so the launch path loads no schema.
        settings = text ? (JSON.parse(text) as AppLockSettings) : DEFAULT_SETTINGS;
        this.hasReadFailed = false;
      } catch (error) {
        this.hasReadFailed = true;
        this.services.crashReporter.reportError(error);
        settings = { ...DEFAULT_SETTINGS, isEnabled: true };
      }
      this.applySettings(settings);
    });
  }

  /** Takes effect only once stored, so that the switch never shows a lock that a restart drops. */
  updateSettings(changes: Partial<AppLockSettings>): Promise<void> {
    return this.enqueueTask(async () => {
      const settings = { ...this.state.getState().settings, ...changes };
      await this.services.secureStorage.setItem(STORAGE_KEY, JSON.stringify(settings));
      this.applySettings(settings);
    });
  }

  private applySettings(settings: AppLockSettings): void {
    this.state.setState(({ isLocked }) => ({
      settings,
      isLoaded: true,
      isLocked: isLocked && settings.isEnabled,
    }));
  }

  async scheduleOffer(): Promise<void> {
    const { offer, isEnabled } = await this.enqueueTask(() => this.state.getState().settings);
    if (!offer && !isEnabled) await this.updateSettings({ offer: 'pending' });
  }

  /** iOS is `inactive` under a system dialog and in the app switcher, which is not time away. */
  handleAppState(appState: string): void {
    const now = Date.now();
    if (appState === 'background')
      this.absence ??= { startedAt: now, minDelayMs: 0, isFromPrompt: this.isPromptOpen };
    if (appState !== 'active' || !this.absence) {
      this.state.setState({ isForeground: appState === 'active' });
      return;
    }
    const { startedAt, minDelayMs, isFromPrompt } = this.absence;
    this.absence = null;
    if (this.hasReadFailed) void this.loadSettings();
    this.state.setState(({ settings, isLocked }) => {
      const delayMs = Math.max(settings.delayMinutes * MINUTE_MS, minDelayMs);
      const isDue = now < startedAt || now - startedAt >= delayMs;
      return {
        isForeground: true,
        isLocked: isLocked || (settings.isEnabled && isDue),
        isPromptDue: !isFromPrompt,
      };
    });
  }

  /** Shows the system's prompt and unlocks on success. Never rejects; a hung call blocks no other. */
  async authenticateOwner(promptMessage: string): Promise<AuthenticationOutcome> {
    const { deviceSecurity, crashReporter } = this.services;
    this.isPromptOpen = true;
    this.state.setState({ isPromptDue: false, outcome: undefined });
    const outcome = await deviceSecurity
      .authenticateOwner(promptMessage)
      .catch((error: unknown): AuthenticationOutcome => {
        crashReporter.reportError(error);
        return 'failed';
      });
    this.isPromptOpen = false;
    if (outcome === 'confirmed') {
      this.absence &&= { startedAt: Date.now(), minDelayMs: PROMPT_RETURN_MS, isFromPrompt: false };
      this.state.setState({ isLocked: false });
    } else if (this.state.getState().isLocked) this.state.setState({ outcome });
    return outcome;
  }
}

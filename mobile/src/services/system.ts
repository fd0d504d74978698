import type { VolumeUnit, WeightUnit } from '@cairnwell/core/entities';
import type { ComponentType } from 'react';

export type Unsubscribe = () => void;

export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface PermissionService {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}

export interface NetworkService {
  /** Base address of the API, without a trailing slash. */
  apiUrl: string;
  fetch(url: string, init: RequestInit): Promise<Response>;
  /** Calls `listener` with the current connectivity and again on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface SystemService {
  /** Returns a random lower-case UUID. */
  createId(): string;
  getDefaultUnits(): { weightUnit: WeightUnit; volumeUnit: VolumeUnit };
  openAppSettings(): Promise<void>;
  /** Opens an `https:`, `tel:` or `mailto:` address outside the app. */
  openUrl(url: string): Promise<void>;
  playHaptic(kind: 'selection' | 'success'): void;
  /** Themes what the system draws: its bars, dialogs and keyboard, and the root view. */
  setAppearance(colorScheme: 'light' | 'dark' | 'auto', backgroundColor: string): void;
}

export interface CrashReporter {
  /** Reports the error's type and stack. Messages are never sent: they may hold health values. */
  reportError(error: unknown): void;
}

export interface DateTimePickerProps {
  /** Accessible name and title of the picker. */
  label: string;
  mode: 'date' | 'time';
  value: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onDismiss: () => void;
}

/** The platform's modal picker. It is open while mounted. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;

import type { ReminderTrigger } from '@cairnwell/core/reminders';
import type { PermissionStatus, Unsubscribe } from './system';

export interface NotificationText {
  title: string;
  body: string;
}

export interface LocalNotification extends NotificationText {
  id: string;
  trigger: ReminderTrigger;
}

export interface PendingNotification extends NotificationText {
  id: string;
  /** The system lists the notification but may have dropped its alarm. */
  needsRescheduling: boolean;
}

export interface NotificationAccess {
  status: PermissionStatus;
  /** False when Android may delay delivery because "Alarms & reminders" is not allowed. */
  hasExactTiming: boolean;
}

/** Notifications that the device schedules itself. None passes through a server. */
export interface NotificationService {
  getAccess(): Promise<NotificationAccess>;
  /** Shows the system prompt, if the system still offers it. */
  requestPermission(): Promise<PermissionStatus>;
  /** Opens the system page for exact timing, and resolves when the user returns. */
  requestExactTiming(): Promise<void>;
  /** Calls `listener` when access changes while the app is in the foreground. */
  subscribeToAccess(listener: () => void): Unsubscribe;
  listPending(): Promise<PendingNotification[]>;
  /** Replaces a pending notification that has the same id. */
  scheduleNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  /** Removes the matching delivered notifications from the lock screen and the tray. */
  dismissDelivered(isMatch: (id: string) => boolean): Promise<void>;
  /** Removes every pending and delivered notification, and any tap not yet reported. */
  clearNotifications(): Promise<void>;
  /** Reports the id of each tapped notification once, including one that launched the app. */
  subscribeToTaps(listener: (id: string) => void): Unsubscribe;
}

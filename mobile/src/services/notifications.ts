import type { ReminderTrigger } from '@cairnwell/core/reminders';
import type { PermissionStatus, Unsubscribe } from './system';

export interface NotificationText {
  title: string;
  body: string;
}

export interface NotificationContent extends NotificationText {
  id: string;
  /** Offers Taken and Snooze. */
  hasActions: boolean;
}

export interface LocalNotification extends NotificationContent {
  trigger: ReminderTrigger;
}

export interface ReminderResponse {
  id: string;
  /** `open` is a tap on the notification itself. */
  action: 'open' | 'taken' | 'snooze';
  /** Equal when the system reports one press more than once. */
  deliveryId: string;
  /** False when the app stays out of sight, so that no screen or toast can answer. */
  isForeground: boolean;
}

export interface PendingNotification extends NotificationContent {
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
  /** Shows a notification at once. */
  presentNotification(notification: NotificationContent): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  /** The notifications on the lock screen and in the tray. */
  listDelivered(): Promise<NotificationContent[]>;
  /** Changes the text of a delivered notification, without a sound or a banner. */
  updateDelivered(notification: NotificationContent): Promise<void>;
  dismissDelivered(id: string): Promise<void>;
  /** Removes every pending and delivered notification, and any tap not yet reported. */
  clearNotifications(): Promise<void>;
  /** Reports each tap and action, including one that launched the app. */
  subscribeToResponses(listener: (response: ReminderResponse) => void): Unsubscribe;
  /**
   * Receives an action that does not open the app; subscribers may receive it too. Set it while
   * the entry module is evaluated. The system keeps the process alive until `handler` settles.
   */
  setBackgroundResponseHandler(handler: (response: ReminderResponse) => Promise<void>): void;
}

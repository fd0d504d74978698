import type { ReminderTrigger } from '@cairnwell/core/reminders';
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  dismissNotificationAsync,
  getAllScheduledNotificationsAsync,
  getExactAlarmPermissionsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  getPresentedNotificationsAsync,
  requestExactAlarmPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationChannel,
  type NotificationResponse,
  type SchedulableNotificationTriggerInput,
} from 'expo-notifications';
import { Platform } from 'react-native';
import { remindersText } from '@/i18n/reminders';
import type { NotificationService, PermissionStatus } from '@/services';

const CHANNEL_ID = 'reminders';

/** Idempotent. Returns the Android channel with the importance that the user has given it. */
async function configureDelivery(): Promise<NotificationChannel | null> {
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  if (Platform.OS !== 'android') return null;
  return setNotificationChannelAsync(CHANNEL_ID, {
    name: remindersText.title,
    importance: AndroidImportance.HIGH,
  });
}

/**
 * From Android 13, `status` is `denied` before the first prompt, and `granted` can be true while
 * the app's notifications are switched off.
 */
function toPermissionStatus(response: {
  status: string;
  granted: boolean;
  canAskAgain: boolean;
}): PermissionStatus {
  if (response.status === 'granted') return 'granted';
  return response.canAskAgain && !response.granted ? 'undetermined' : 'denied';
}

function toTriggerInput(trigger: ReminderTrigger): SchedulableNotificationTriggerInput {
  const { DATE, DAILY, WEEKLY } = SchedulableTriggerInputTypes;
  if (trigger.type === 'date') return { type: DATE, date: trigger.timestamp };
  const time = { hour: Number(trigger.time.slice(0, 2)), minute: Number(trigger.time.slice(3)) };
  // The library numbers weekdays from 1 for Sunday.
  return trigger.type === 'daily'
    ? { type: DAILY, ...time }
    : { type: WEEKLY, weekday: (trigger.weekday % 7) + 1, ...time };
}

function subscribeToTaps(listener: (id: string) => void): () => void {
  function reportTap(response: NotificationResponse): void {
    clearLastNotificationResponse();
    listener(response.notification.request.identifier);
  }
  const subscription = addNotificationResponseReceivedListener(reportTap);
  const launchResponse = getLastNotificationResponse();
  if (launchResponse) reportTap(launchResponse);
  return () => subscription.remove();
}

export function createNotificationService(): NotificationService {
  const accessListeners = new Set<() => void>();
  // Android drops alarms on a force stop or a revoked exact-alarm permission, but the library
  // keeps listing them. Only those set by this process under the current permission are certain.
  const confirmedIds = new Set<string>();
  let hasExactTiming: boolean | undefined;

  return {
    async getAccess() {
      const [channel, permission, exactPermission] = await Promise.all([
        configureDelivery(),
        getPermissionsAsync(),
        getExactAlarmPermissionsAsync(),
      ]);
      if (hasExactTiming !== exactPermission.granted) confirmedIds.clear();
      hasExactTiming = exactPermission.granted;
      const isChannelBlocked = channel?.importance === AndroidImportance.NONE;
      return {
        status: isChannelBlocked ? 'denied' : toPermissionStatus(permission),
        hasExactTiming,
      };
    },
    async requestPermission() {
      await configureDelivery();
      const response = await requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
      accessListeners.forEach((listener) => listener());
      return toPermissionStatus(response);
    },
    async requestExactTiming() {
      await requestExactAlarmPermissionsAsync();
      accessListeners.forEach((listener) => listener());
    },
    subscribeToAccess(listener) {
      accessListeners.add(listener);
      return () => void accessListeners.delete(listener);
    },
    async listPending() {
      return (await getAllScheduledNotificationsAsync()).map(({ identifier, content }) => ({
        id: identifier,
        title: content.title ?? '',
        body: content.body ?? '',
        needsRescheduling: Platform.OS === 'android' && !confirmedIds.has(identifier),
      }));
    },
    async scheduleNotification({ id, title, body, trigger }) {
      await scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true },
        trigger: { ...toTriggerInput(trigger), channelId: CHANNEL_ID },
      });
      confirmedIds.add(id);
    },
    cancelNotification: (id) => cancelScheduledNotificationAsync(id),
    async dismissDelivered(isMatch) {
      const ids = (await getPresentedNotificationsAsync()).map(({ request }) => request.identifier);
      await Promise.all(ids.filter(isMatch).map((id) => dismissNotificationAsync(id)));
    },
    async clearNotifications() {
      clearLastNotificationResponse();
      await Promise.all([cancelAllScheduledNotificationsAsync(), dismissAllNotificationsAsync()]);
    },
    subscribeToTaps,
  };
}

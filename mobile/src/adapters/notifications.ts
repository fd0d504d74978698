import type { ReminderTrigger } from '@cairnwell/core/reminders';
import {
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  dismissNotificationAsync,
  getAllScheduledNotificationsAsync,
  getExactAlarmPermissionsAsync,
  getPermissionsAsync,
  getPresentedNotificationsAsync,
  requestExactAlarmPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationChannel,
  type NotificationContentInput,
  type NotificationRequest,
  type SchedulableNotificationTriggerInput,
} from 'expo-notifications';
import { Platform } from 'react-native';
import { remindersText } from '@/i18n/reminders';
import type { NotificationContent, NotificationService, PermissionStatus } from '@/services';
import {
  ACTION_CATEGORY_ID,
  createResponseService,
  registerActions,
} from './notificationResponses';

const CHANNEL_ID = 'reminders';

/** Idempotent. Returns the Android channel with the importance that the user has given it. */
async function configureDelivery(): Promise<NotificationChannel | null> {
  setNotificationHandler({
    async handleNotification({ request }) {
      const isAlerting = request.content.data?.isUpdate !== true;
      return {
        shouldShowBanner: isAlerting,
        shouldShowList: true,
        shouldPlaySound: isAlerting,
        shouldSetBadge: false,
      };
    },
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

function toContent({ identifier, content }: NotificationRequest): NotificationContent {
  return {
    id: identifier,
    title: content.title ?? '',
    body: content.body ?? '',
    hasActions: content.categoryIdentifier === ACTION_CATEGORY_ID,
  };
}

function toContentInput({
  title,
  body,
  hasActions,
}: NotificationContent): NotificationContentInput {
  return {
    title,
    body,
    sound: true,
    ...(hasActions && { categoryIdentifier: ACTION_CATEGORY_ID }),
  };
}

/** Replaces a delivered notification that has the same `identifier`. */
async function presentContent(
  identifier: string,
  content: NotificationContentInput,
): Promise<void> {
  const trigger = Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null;
  await scheduleNotificationAsync({ identifier, content, trigger });
}

/** Call it while the entry module is evaluated: a headless launch looks the task up right after. */
export function createNotificationService(): NotificationService {
  const accessListeners = new Set<() => void>();
  // Android drops alarms on a force stop or a revoked exact-alarm permission, but the library
  // keeps listing them. Only those set by this process under the current permission are certain.
  const confirmedIds = new Set<string>();
  let hasExactTiming: boolean | undefined;
  let actionRegistration: Promise<void> | undefined;

  function registerActionsOnce(): Promise<void> {
    return (actionRegistration ??= registerActions().catch((error: unknown) => {
      actionRegistration = undefined;
      throw error;
    }));
  }

  return {
    ...createResponseService(),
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
      return (await getAllScheduledNotificationsAsync()).map((request) => ({
        ...toContent(request),
        needsRescheduling: Platform.OS === 'android' && !confirmedIds.has(request.identifier),
      }));
    },
    async scheduleNotification(notification) {
      // In parallel, so that a failed registration costs the buttons and not the reminder.
      await Promise.all([
        notification.hasActions && registerActionsOnce(),
        scheduleNotificationAsync({
          identifier: notification.id,
          content: toContentInput(notification),
          trigger: { ...toTriggerInput(notification.trigger), channelId: CHANNEL_ID },
        }),
      ]);
      confirmedIds.add(notification.id);
    },
    presentNotification: (notification) =>
      presentContent(notification.id, toContentInput(notification)),
    cancelNotification: (id) => cancelScheduledNotificationAsync(id),
    listDelivered: async () =>
      (await getPresentedNotificationsAsync()).map(({ request }) => toContent(request)),
    updateDelivered: (notification) =>
      presentContent(notification.id, {
        ...toContentInput(notification),
        sound: false,
        interruptionLevel: 'passive',
        data: { isUpdate: true },
      }),
    dismissDelivered: (id) => dismissNotificationAsync(id),
    async clearNotifications() {
      clearLastNotificationResponse();
      await Promise.all([cancelAllScheduledNotificationsAsync(), dismissAllNotificationsAsync()]);
    },
  };
}

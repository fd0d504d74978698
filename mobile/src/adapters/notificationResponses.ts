import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  registerTaskAsync,
  setNotificationCategoryAsync,
  type NotificationResponse,
  type NotificationTaskPayload,
} from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { AppState, Platform } from 'react-native';
import { remindersText } from '@/i18n/reminders';
import type { NotificationService, ReminderResponse } from '@/services';

export const ACTION_CATEGORY_ID = 'doseActions';
const ACTIONS = ['taken', 'snooze'] as const;
const TASK_NAME = 'reminder-action';

/**
 * The library runs a task for an action only on Android. On iOS it reports the action as handled
 * before JavaScript has run, so one that left a closed app in the background could be lost.
 */
function shouldActionsOpenApp(): boolean {
  return Platform.OS !== 'android';
}

/** Idempotent. The system keeps both registrations across launches. */
export async function registerActions(): Promise<void> {
  const opensAppToForeground = shouldActionsOpenApp();
  // First, so that no button exists without the task that answers it.
  if (!opensAppToForeground) await registerTaskAsync(TASK_NAME);
  await setNotificationCategoryAsync(
    ACTION_CATEGORY_ID,
    ACTIONS.map((identifier) => ({
      identifier,
      buttonTitle: remindersText.actions[identifier],
      options: { opensAppToForeground },
    })),
  );
}

function toReminderResponse({
  actionIdentifier,
  notification,
}: NotificationResponse): ReminderResponse {
  const id = notification.request.identifier;
  const action = ACTIONS.find((candidate) => candidate === actionIdentifier) ?? 'open';
  return {
    id,
    action,
    deliveryId: `${id}@${notification.date}`,
    isForeground: action === 'open' || shouldActionsOpenApp() || AppState.currentState === 'active',
  };
}

export function createResponseService(): Pick<
  NotificationService,
  'subscribeToResponses' | 'setBackgroundResponseHandler'
> {
  let handleResponse: ((response: ReminderResponse) => Promise<void>) | undefined;

  defineTask<NotificationTaskPayload>(TASK_NAME, async ({ data }) => {
    if ('actionIdentifier' in data)
      await handleResponse?.({ ...toReminderResponse(data), isForeground: false });
  });

  return {
    setBackgroundResponseHandler(handler) {
      handleResponse = handler;
    },
    subscribeToResponses(listener) {
      function reportResponse(response: NotificationResponse): void {
        clearLastNotificationResponse();
        listener(toReminderResponse(response));
      }
      const subscription = addNotificationResponseReceivedListener(reportResponse);
      const launchResponse = getLastNotificationResponse();
      if (launchResponse) reportResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}

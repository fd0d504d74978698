import type { EntityName } from '@cairnwell/core/entities';
import {
  calculateReminders,
  findReminderTopic,
  isObsoleteDoseReminder,
  type ReminderTopic,
} from '@cairnwell/core/reminders';
import { router, type Href } from 'expo-router';
import pLimit from 'p-limit';
import {
  commitChanges,
  reportTaskError,
  selectDeviceValue,
  subscribeToRecords,
  subscribeToResume,
  type LocalStore,
} from '@/data';
import { showToast } from '@/design';
import { openAppSettings, type BackgroundTask } from '@/features/common';
import { commonText } from '@/i18n/common';
import { remindersText } from '@/i18n/reminders';
import type { AppServices } from '@/services';
import { describeReminder } from './describeReminder';
import { readReminderSources } from './readReminderSources';
import { reconcileNotifications } from './reconcileNotifications';

/** Lets the tap that caused a change paint first, and joins a burst of changes. */
const RECONCILE_DELAY_MS = 100;
export const HAS_PROMPTED_KEY = 'hasPromptedForNotifications';
const SOURCE_ENTITIES: readonly EntityName[] = [
  'profile',
  'medicationPlan',
  'doseEntry',
  'supplyPack',
  'appointment',
  'reminderSetting',
];
const TOPIC_ROUTES: Record<ReminderTopic, Href> = {
  dose: '/medication/dose',
  reorder: '/medication',
  appointment: '/medication/reviews',
  water: '/water',
  weighIn: '/weight/entry',
  checkIn: '/wellbeing/check-in',
};

/** Shared by all sessions, so that a reconciliation in progress cannot outlast a sign-out. */
const enqueueTask = pLimit(1);

function openReminder(reminderId: string): void {
  const topic = findReminderTopic(reminderId);
  if (topic) router.navigate(TOPIC_ROUTES[topic]);
}

/** Prompts once per account and device. After that, only the user's own tap prompts. */
async function promptOnce(store: LocalStore, services: AppServices): Promise<void> {
  if (selectDeviceValue(store.state.getState(), HAS_PROMPTED_KEY)) return;
  const status = await services.notifications.requestPermission();
  // Stored after the answer, so that a prompt interrupted by closing the app is shown again.
  await commitChanges(store, [], { deviceValues: { [HAS_PROMPTED_KEY]: true } });
  if (status === 'granted') return;
  showToast({
    message: remindersText.access.denied,
    action: { label: commonText.openSettings, onPress: () => openAppSettings(services) },
  });
}

/**
 * Keeps the pending notifications equal to the user's reminders, and opens the screen of a tapped
 * one. It asks for permission when the first reminder exists, whether saved here or synchronised.
 */
export const reminderTask: BackgroundTask = {
  startTask({ store }, services) {
    const { notifications, crashReporter } = services;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let isStopped = false;
    let hasPrompted = false;

    const reportError = (error: unknown): void => reportTaskError(crashReporter, error);

    async function reconcileReminders(): Promise<void> {
      const { status } = await notifications.getAccess();
      const sources = await readReminderSources(store);
      const reminders = calculateReminders(sources, Date.now());
      if (isStopped) return;
      if (status === 'undetermined' && reminders.length > 0 && !hasPrompted) {
        hasPrompted = true;
        // Not awaited: the queue must not wait for the user's answer.
        promptOnce(store, services).catch(reportError);
      }
      await reconcileNotifications(
        notifications,
        reminders.map(({ id, trigger, ...subject }) => ({
          id,
          trigger,
          ...describeReminder(subject),
        })),
        status === 'granted',
      );
      await notifications.dismissDelivered((id) =>
        isObsoleteDoseReminder(id, sources.doseSchedule),
      );
    }

    function requestReconciliation(): void {
      timer ??= setTimeout(() => {
        timer = undefined;
        enqueueTask(reconcileReminders).catch(reportError);
      }, RECONCILE_DELAY_MS);
    }

    requestReconciliation();
    const subscriptions = [
      subscribeToRecords(store, SOURCE_ENTITIES, requestReconciliation),
      subscribeToResume(requestReconciliation),
      notifications.subscribeToAccess(requestReconciliation),
      notifications.subscribeToTaps(openReminder),
    ];
    return () => {
      isStopped = true;
      clearTimeout(timer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
    };
  },

  clearUserData: ({ notifications }) => enqueueTask(() => notifications.clearNotifications()),
};

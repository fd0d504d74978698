import type { EntityName } from '@cairnwell/core/entities';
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
import { answerReminder } from './answerReminder';
import { clearReminders, renewReminders } from './renewReminders';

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
  'medicineSchedule',
  'medicineDose',
  'weightReading',
  'wellbeingCheckin',
];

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
 * Keeps the pending notifications equal to the user's reminders, and answers their taps and
 * actions. It asks for permission when the first reminder exists, whether saved here or synchronised.
 */
export const reminderTask: BackgroundTask = {
  startTask(session, services) {
    const { store } = session;
    const { notifications, crashReporter } = services;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let isStopped = false;
    let hasPrompted = false;

    const reportError = (error: unknown): void => reportTaskError(crashReporter, error);

    async function reconcileReminders(): Promise<void> {
      const { needsPermission } = await renewReminders(store, services, () => isStopped);
      if (!needsPermission || hasPrompted) return;
      hasPrompted = true;
      await promptOnce(store, services);
    }

    function requestReconciliation(): void {
      timer ??= setTimeout(() => {
        timer = undefined;
        reconcileReminders().catch(reportError);
      }, RECONCILE_DELAY_MS);
    }

    requestReconciliation();
    const subscriptions = [
      subscribeToRecords(store, SOURCE_ENTITIES, requestReconciliation),
      subscribeToResume(requestReconciliation),
      notifications.subscribeToAccess(requestReconciliation),
      notifications.subscribeToResponses((response) => {
        answerReminder(session, services, response).then(reconcileReminders).catch(reportError);
      }),
    ];
    return () => {
      isStopped = true;
      clearTimeout(timer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
    };
  },

  clearUserData: clearReminders,
};

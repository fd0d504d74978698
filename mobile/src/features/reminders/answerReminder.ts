import {
  addSnooze,
  getFollowUpId,
  parseDoseNotificationId,
  resolveTakenDose,
  resolveTakenMedicines,
  SNOOZE_MINUTES,
  updateReminderZone,
  type DoseNotification,
} from '@cairnwell/core/reminders';
import { SECOND_MS, toLocalDate, type Timestamp } from '@cairnwell/core/time';
import { withTimeout } from 'es-toolkit/promise/withTimeout';
import { router } from 'expo-router';
import pLimit from 'p-limit';
import {
  insertRecord,
  putRecord,
  readTreatmentRecords,
  reportTaskError,
  selectDeviceValue,
  selectIsHistoryComplete,
  hasStoredVersion,
  type ActiveSession,
  type LocalStore,
  type RecordChange,
} from '@/data';
import { showToast } from '@/design';
import { saveChanges } from '@/features/common';
import { receiveWatchEntries } from '@/features/companion';
import { notificationText, remindersText as text } from '@/i18n/reminders';
import type { AppServices, ReminderResponse } from '@/services';
import {
  getReminderZone,
  getSnoozes,
  readOtherMedicines,
  SNOOZES_KEY,
} from './readReminderSources';
import { findReminderRoute } from './reminderRoutes';

/** Android reports a press to the task, and again to the next launch, even after an Undo. */
const HANDLED_IDS_KEY = 'handledReminderDeliveryIds';
const MAX_HANDLED_ID_COUNT = 200;
/** How long Taken waits to learn that the watch or another phone has logged the dose. */
const RECEIVE_TIMEOUT_MS = 2 * SECOND_MS;

/** One at a time, so that a second delivery sees the result of the first. */
const enqueueTask = pLimit(1);

async function receiveOtherEntries(session: ActiveSession, services: AppServices): Promise<void> {
  await Promise.all([
    session.syncEngine.waitForSync(RECEIVE_TIMEOUT_MS),
    withTimeout(() => receiveWatchEntries(session, services), RECEIVE_TIMEOUT_MS).catch(
      (error: unknown) => reportTaskError(services.crashReporter, error),
    ),
  ]);
}

/** Returns no changes for a logged dose, and null when the user must confirm it in the form. */
async function buildTakenChanges(
  session: ActiveSession,
  services: AppServices,
  notification: DoseNotification,
  now: Timestamp,
): Promise<RecordChange[] | null> {
  const { store } = session;
  if (!selectIsHistoryComplete(store.state.getState())) return null;
  await receiveOtherEntries(session, services);
  if (notification.topic === 'medicine') {
    // After travel, `dueAt` can be the local time of a medicine that the notification did not cover.
    if (notification.triggerAt <= updateReminderZone(getReminderZone(store), now).changedAt)
      return null;
    const medicines = await readOtherMedicines(store, toLocalDate(notification.dueAt));
    const { needsReview, records } = resolveTakenMedicines(notification, medicines, now);
    return needsReview
      ? null
      : records.map(({ id, fields }) => putRecord('medicineDose', id, fields));
  }
  const {
    needsReview,
    records: [record],
  } = resolveTakenDose(notification, await readTreatmentRecords(store), now);
  if (!record) return needsReview ? null : [];
  // Another phone answered this notification, and that dose was then moved or deleted.
  if (await hasStoredVersion(store, 'doseEntry', record.id)) return null;
  return [insertRecord('doseEntry', record.id, record.fields)];
}

async function openReminder(store: LocalStore, reminderId: string): Promise<void> {
  const route = await findReminderRoute(store, reminderId);
  if (route) router.navigate(route);
}

/** Resolves with false when the action had no effect that the user can rely on. */
async function applyAction(
  session: ActiveSession,
  services: AppServices,
  { action, deliveryId, isForeground }: ReminderResponse,
  notification: DoseNotification,
): Promise<boolean> {
  const { store } = session;
  const handledIds = selectDeviceValue<string[]>(store.state.getState(), HANDLED_IDS_KEY) ?? [];
  if (handledIds.includes(deliveryId)) return true;

  function saveAnswer(changes: RecordChange[], message?: string, values = {}): Promise<boolean> {
    return saveChanges(store, services, changes, {
      message: isForeground ? message : undefined,
      canUndo: changes.length > 0,
      deviceValues: {
        ...values,
        [HANDLED_IDS_KEY]: [...handledIds, deliveryId].slice(-MAX_HANDLED_ID_COUNT),
      },
    });
  }

  const now = store.options.getNow();
  if (action === 'snooze') {
    const snoozes = addSnooze(getSnoozes(store), notification, now);
    return saveAnswer([], text.formatSnoozed(SNOOZE_MINUTES), { [SNOOZES_KEY]: snoozes });
  }
  const changes = await buildTakenChanges(session, services, notification, now);
  if (changes)
    return saveAnswer(
      changes,
      changes.length > 0 ? text.formatLogged(changes.length) : text.alreadyLogged,
    );
  await saveAnswer([]);
  return false;
}

/**
 * Handles a tap or an action. An action that cannot be stored opens the form or, while the app is
 * out of sight, leaves a notification that opens it.
 */
export async function answerReminder(
  session: ActiveSession,
  services: AppServices,
  response: ReminderResponse,
): Promise<void> {
  const { store } = session;
  const notification = parseDoseNotificationId(response.id);
  if (!notification || response.action === 'open') return openReminder(store, response.id);
  // Android leaves a notification in the tray after one of its buttons is pressed.
  services.notifications
    .dismissDelivered(response.id)
    .catch((error: unknown) => services.crashReporter.reportError(error));
  if (await enqueueTask(() => applyAction(session, services, response, notification))) return;
  if (response.isForeground) {
    await openReminder(store, response.id);
    showToast({ message: text.needsReview });
    return;
  }
  await services.notifications.presentNotification({
    id: getFollowUpId(notification, 'review', store.options.getNow()),
    hasActions: false,
    ...notificationText.notSaved,
  });
}

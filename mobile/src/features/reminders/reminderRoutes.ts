import {
  findReminderTopic,
  listCoveredDoses,
  parseDoseNotificationId,
  type ReminderTopic,
} from '@cairnwell/core/reminders';
import { toLocalDate } from '@cairnwell/core/time';
import type { Href } from 'expo-router';
import type { LocalStore } from '@/data';
import { readOtherMedicines } from './readReminderSources';

const TOPIC_ROUTES: Record<ReminderTopic, Href> = {
  dose: '/medication/dose',
  medicine: '/medicines',
  reorder: '/medication',
  appointment: '/medication/reviews',
  water: '/water',
  weighIn: '/weight/entry',
  checkIn: '/wellbeing/check-in',
};

/** A reminder of one other medicine opens its prefilled form, and one of several their checklist. */
export async function findReminderRoute(
  store: LocalStore,
  reminderId: string,
): Promise<Href | undefined> {
  const topic = findReminderTopic(reminderId);
  const notification = parseDoseNotificationId(reminderId);
  if (notification?.topic !== 'medicine') return topic && TOPIC_ROUTES[topic];
  const date = toLocalDate(notification.dueAt);
  if (date > toLocalDate(store.options.getNow())) return TOPIC_ROUTES.medicine;
  const [dose, ...otherDoses] = listCoveredDoses(
    await readOtherMedicines(store, date),
    notification.dueAt,
  );
  return dose && otherDoses.length === 0
    ? { pathname: '/medicines/entry', params: { id: dose.id, date } }
    : { pathname: '/medicines', params: { date } };
}

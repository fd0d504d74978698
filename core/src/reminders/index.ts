export {
  addSnooze,
  DEFAULT_REPEAT_MINUTES,
  getFollowUpStartDate,
  REPEAT_MINUTE_OPTIONS,
  SNOOZE_MINUTES,
} from './followUps';
export { listCoveredDoses } from './medicineSeries';
export {
  canNameMedicines,
  type OtherMedicineRecords,
  type Reminder,
  type ReminderProfile,
  type ReminderSources,
  type ReminderTrigger,
  type Snooze,
} from './reminder';
export {
  findReminderTopic,
  getDoseReminderId,
  getFollowUpId,
  isAwaitingDelivery,
  parseDoseNotificationId,
  type DoseNotification,
  type ReminderTopic,
} from './reminderId';
export { updateReminderZone, type ReminderZone } from './reminderZone';
export { calculateReorderReminderDate } from './reorder';
export { calculateReminders, isObsoleteReminder } from './schedule';
export {
  addReminderTime,
  getHabitSettingId,
  HABIT_TRACKERS,
  ISO_WEEKDAYS,
  listHabitSettings,
  MAX_REMINDER_TIME_COUNT,
  toggleWeekday,
  type HabitSetting,
} from './settings';
export { resolveTakenDose, resolveTakenMedicines } from './takenAction';

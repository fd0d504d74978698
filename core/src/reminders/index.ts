export {
  findReminderTopic,
  getDoseReminderId,
  isObsoleteDoseReminder,
  type ReminderTopic,
} from './reminderId';
export { calculateReorderReminderDate } from './reorder';
export {
  calculateReminders,
  type Reminder,
  type ReminderSources,
  type ReminderTrigger,
} from './schedule';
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

export { answerReminder } from './answerReminder';
export { NotificationAccessNotice } from './NotificationAccessNotice';
export { RemindersRow } from './RemindersRow';
export { RemindersScreen } from './RemindersScreen';
export { reminderTask } from './reminderTask';
export { renewReminders } from './renewReminders';

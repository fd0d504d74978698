import * as z from 'zod';
import { REMINDER_KINDS } from '../constants';
import { localTimeSchema, recordShape } from '../fields';

export const reminderSettingSchema = z.object({
  ...recordShape,
  kind: z.enum(REMINDER_KINDS),
  enabled: z.boolean(),
  times: z.array(localTimeSchema).min(1).max(8),
  /** ISO weekdays: 1 is Monday and 7 is Sunday. */
  weekdays: z.array(z.int().min(1).max(7)).min(1).max(7),
});
export type ReminderSetting = z.infer<typeof reminderSettingSchema>;

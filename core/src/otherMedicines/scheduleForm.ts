import * as z from 'zod';
import { localDateSchema, medicineScheduleSchema, type MedicineSchedule } from '../entities';
import { createTypedNumberSchema } from '../forms';
import { addDays, countDaysBetween, type LocalDate, type LocalTime } from '../time';
import { createAmountSchema, formatAmountInput } from './amountInput';
import type { ScheduleSettings } from './scheduleChanges';

export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
export const FREQUENCY_OPTIONS = ['daily', 'weekdays', 'interval', 'asNeeded'] as const;
const MAX_INTERVAL_DAYS = 365;
/** In the order in which they are offered. The length is the stored limit of `times`. */
const SUGGESTED_HOURS = [8, 20, 13, 18, 22, 10, 16, 12, 14, 6, 7, 9];

export interface ScheduleFormValues extends Pick<
  ScheduleSettings,
  'name' | 'unit' | 'times' | 'weekdays' | 'anchorDate' | 'startDate' | 'endDate' | 'remindersOn'
> {
  amount: string;
  frequency: (typeof FREQUENCY_OPTIONS)[number];
  intervalDays: string;
}

/** Returns a time to add to `times`, or undefined when no more can be stored. */
export function suggestDoseTime(times: readonly LocalTime[]): LocalTime | undefined {
  if (times.length >= SUGGESTED_HOURS.length) return undefined;
  return SUGGESTED_HOURS.map((hour) => `${String(hour).padStart(2, '0')}:00`).find(
    (time) => !times.includes(time),
  );
}

function findNextIntervalDate(period: MedicineSchedule, date: LocalDate): LocalDate | null {
  if (period.intervalDays === null) return null;
  const anchorDate = period.anchorDate ?? period.startDate;
  const intervalCount = Math.ceil(countDaysBetween(anchorDate, date) / period.intervalDays);
  return addDays(anchorDate, intervalCount * period.intervalDays);
}

/** `period` is the medicine's last. The values of one that has ended start it again `today`. */
export function createScheduleFormValues(
  period: MedicineSchedule | undefined,
  today: LocalDate,
): ScheduleFormValues {
  const startDate = period && period.startDate > today ? period.startDate : today;
  const ongoingPeriod = (period?.endDate ?? today) >= today ? period : undefined;
  const isDaily = !period || period.weekdays.length === ISO_WEEKDAYS.length;
  return {
    name: period?.name ?? '',
    amount: formatAmountInput(period?.amount ?? null),
    unit: period?.unit ?? 'mg',
    frequency: isDaily ? 'daily' : period.frequency,
    times: period?.times.length ? period.times : ['08:00'],
    weekdays: isDaily ? [] : period.weekdays,
    intervalDays: String(period?.intervalDays ?? ''),
    anchorDate: ongoingPeriod ? findNextIntervalDate(ongoingPeriod, startDate) : null,
    startDate,
    endDate: ongoingPeriod?.endDate ?? null,
    remindersOn: period?.remindersOn ?? true,
  };
}

/** Validates and stores only the fields that the chosen frequency uses. */
export function createScheduleFormSchema(
  medicineId: string,
): z.ZodType<ScheduleSettings, ScheduleFormValues> {
  const { name, unit, times, weekdays } = medicineScheduleSchema.shape;
  const baseSchema = z.object({
    name,
    amount: createAmountSchema(),
    unit,
    times,
    weekdays,
    intervalDays: z.string().transform(() => null),
    anchorDate: localDateSchema.nullable(),
    startDate: localDateSchema,
    endDate: localDateSchema.nullable(),
    remindersOn: z.boolean(),
  });
  const timedSchema = baseSchema.extend({
    times: times
      .min(1, 'Add a time.')
      .refine((items) => new Set(items).size === items.length, 'Two of these times are the same.'),
  });
  return z
    .custom<ScheduleFormValues>()
    .pipe(
      z.discriminatedUnion('frequency', [
        baseSchema.extend({ frequency: z.literal('asNeeded') }),
        timedSchema.extend({ frequency: z.literal('daily') }),
        timedSchema.extend({
          frequency: z.literal('weekdays'),
          weekdays: weekdays.min(1, 'Choose at least one day.'),
        }),
        timedSchema.extend({
          frequency: z.literal('interval'),
          intervalDays: createTypedNumberSchema(
            z.int().min(1).max(MAX_INTERVAL_DAYS),
            `Enter a whole number of days, from 1 to ${MAX_INTERVAL_DAYS}.`,
          ),
        }),
      ]),
    )
    .refine(({ startDate, endDate }) => endDate === null || endDate >= startDate, {
      path: ['endDate'],
      message: 'The last day can’t be before the date above.',
    })
    .transform(({ frequency, ...values }) => {
      const isTimed = frequency !== 'asNeeded';
      const chosenWeekdays = frequency === 'weekdays' ? [...values.weekdays].sort() : [];
      return {
        ...values,
        medicineId,
        frequency: frequency === 'daily' ? 'weekdays' : frequency,
        times: isTimed ? [...values.times].sort() : [],
        weekdays: frequency === 'daily' ? ISO_WEEKDAYS : chosenWeekdays,
        anchorDate: frequency === 'interval' ? values.anchorDate : null,
        remindersOn: isTimed && values.remindersOn,
      };
    });
}

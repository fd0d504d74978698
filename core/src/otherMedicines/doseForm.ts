import * as z from 'zod';
import { MAX_NOTE_LENGTH, medicineDoseSchema } from '../entities';
import { createEntryTimeSchema, createOptionalTextSchema } from '../forms';
import {
  countDaysBetween,
  createEntryTime,
  toLocalDate,
  toTimestamp,
  type EntryTime,
  type Timestamp,
} from '../time';
import { createAmountSchema, formatAmountInput } from './amountInput';
import type { MedicineDoseFields } from './dueDoses';

interface DoseFormValues {
  status: MedicineDoseFields['status'];
  amount: string;
  entryTime: EntryTime | null;
  note: string;
}

export function createMedicineDoseFormValues(dose: MedicineDoseFields): DoseFormValues {
  return {
    status: dose.status,
    amount: formatAmountInput(dose.amount),
    entryTime: { timestamp: dose.at, utcOffsetMinutes: dose.utcOffsetMinutes },
    note: dose.note ?? '',
  };
}

/** A skip has no amount or time to enter: it takes those of the dose that was due. */
function resetHiddenValues(
  values: DoseFormValues,
  { amount, scheduledDate, scheduledTime }: MedicineDoseFields,
  now: Timestamp,
): DoseFormValues {
  if (values.status === 'taken' || !scheduledDate || !scheduledTime) return values;
  const entryTime = createEntryTime(Math.min(toTimestamp(scheduledDate, scheduledTime), now));
  return { ...values, amount: formatAmountInput(amount), entryTime };
}

/** A scheduled dose stays within a day of its date, which is as far as its readers look. */
export function createMedicineDoseFormSchema(
  dose: MedicineDoseFields,
  getNow: () => Timestamp,
): z.ZodType<MedicineDoseFields, DoseFormValues> {
  const { medicineId, name, unit, scheduledDate, scheduledTime } = dose;
  const isNearSchedule = ({ timestamp, utcOffsetMinutes }: EntryTime): boolean =>
    scheduledDate === null ||
    Math.abs(countDaysBetween(scheduledDate, toLocalDate(timestamp, utcOffsetMinutes))) <= 1;
  const valuesSchema = z
    .object({
      status: medicineDoseSchema.shape.status,
      amount: createAmountSchema(),
      entryTime: createEntryTimeSchema(getNow).refine(
        isNearSchedule,
        'That is more than a day from when this dose was due. Log it as an extra dose instead.',
      ),
      note: createOptionalTextSchema(MAX_NOTE_LENGTH),
    })
    .transform(({ entryTime, ...values }) => ({
      ...values,
      medicineId,
      name,
      unit,
      scheduledDate,
      scheduledTime,
      at: entryTime.timestamp,
      utcOffsetMinutes: entryTime.utcOffsetMinutes,
    }));
  return z
    .custom<DoseFormValues>()
    .transform((values) => resetHiddenValues(values, dose, getNow()))
    .pipe(valuesSchema);
}

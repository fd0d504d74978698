import { MEDICINE_AMOUNT_UNITS, MEDICINE_FREQUENCIES } from '@cairnwell/core/entities';
import {
  boolean,
  date,
  doublePrecision,
  integer,
  pgEnum,
  pgTable,
  text,
  time,
  uuid,
} from 'drizzle-orm/pg-core';
import { checkPositive, timestampMs } from '../columns';
import { createRecordKeys, recordColumns } from '../recordColumns';
import { doseStatusEnum } from './medication';

export const medicineAmountUnitEnum = pgEnum('medicine_amount_unit', MEDICINE_AMOUNT_UNITS);
export const medicineFrequencyEnum = pgEnum('medicine_frequency', MEDICINE_FREQUENCIES);

const medicineColumns = {
  medicineId: uuid().notNull(),
  name: text().notNull(),
  amount: doublePrecision(),
  unit: medicineAmountUnitEnum().notNull(),
};

export const medicineSchedules = pgTable(
  'medicine_schedules',
  {
    ...recordColumns,
    ...medicineColumns,
    frequency: medicineFrequencyEnum().notNull(),
    times: text().array().notNull(),
    weekdays: integer().array().notNull(),
    intervalDays: integer(),
    anchorDate: date(),
    startDate: date().notNull(),
    endDate: date(),
    remindersOn: boolean().notNull(),
    createdAt: timestampMs().notNull(),
  },
  (table) => [...createRecordKeys(table), ...[table.amount, table.intervalDays].map(checkPositive)],
);

export const medicineDoses = pgTable(
  'medicine_doses',
  {
    ...recordColumns,
    ...medicineColumns,
    scheduledDate: date(),
    scheduledTime: time(),
    status: doseStatusEnum().notNull(),
    at: timestampMs().notNull(),
    utcOffsetMinutes: integer().notNull(),
    note: text(),
  },
  (table) => [...createRecordKeys(table), checkPositive(table.amount)],
);

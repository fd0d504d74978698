import {
  DOSE_STATUSES,
  INJECTION_SITE_IDS,
  INTERVAL_DAYS_RANGE,
  MAX_DOSE_MG,
  MEDICINE_FORMS,
  PLAN_END_REASONS,
} from '@cairnwell/core/entities';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  doublePrecision,
  integer,
  pgEnum,
  pgTable,
  text,
  time,
  uuid,
  type CheckBuilder,
  type PgColumn,
} from 'drizzle-orm/pg-core';
import { checkNonNegative, checkPositive, checkRange, timestampMs } from '../columns';
import { createRecordKeys, recordColumns } from '../recordColumns';
import { entrySourceEnum } from './imports';

export const medicineFormEnum = pgEnum('medicine_form', MEDICINE_FORMS);
export const planEndReasonEnum = pgEnum('plan_end_reason', PLAN_END_REASONS);
export const doseStatusEnum = pgEnum('dose_status', DOSE_STATUSES);
export const injectionSiteEnum = pgEnum('injection_site', INJECTION_SITE_IDS);

const medicineColumns = { drugName: text().notNull(), doseMg: doublePrecision().notNull() };

function checkDoseRange(column: PgColumn): CheckBuilder {
  return check('dose_mg_range', sql`${column} > 0 and ${column} <= ${sql.raw(`${MAX_DOSE_MG}`)}`);
}

export const medicationPlans = pgTable(
  'medication_plans',
  {
    ...recordColumns,
    ...medicineColumns,
    form: medicineFormEnum().notNull(),
    intervalDays: integer().notNull(),
    startDate: date().notNull(),
    doseTime: time().notNull(),
    remindersOn: boolean().notNull(),
    active: boolean().notNull(),
    endDate: date(),
    endReason: planEndReasonEnum(),
    precedingDoseAt: timestampMs(),
    splitFromPlanId: uuid(),
    createdAt: timestampMs().notNull(),
  },
  (table) => [
    ...createRecordKeys(table),
    checkDoseRange(table.doseMg),
    checkRange(table.intervalDays, INTERVAL_DAYS_RANGE),
  ],
);

/** `planId`, `packId` and `importBatchId` are not foreign keys, because records sync in any order. */
export const doseEntries = pgTable(
  'dose_entries',
  {
    ...recordColumns,
    ...medicineColumns,
    planId: uuid(),
    takenAt: timestampMs().notNull(),
    utcOffsetMinutes: integer().notNull(),
    hasTime: boolean().notNull(),
    status: doseStatusEnum().notNull(),
    skipReason: text(),
    plannedDate: date(),
    injectionSite: injectionSiteEnum(),
    packId: uuid(),
    note: text(),
    source: entrySourceEnum().notNull(),
    importBatchId: uuid(),
    createdAt: timestampMs().notNull(),
  },
  (table) => [...createRecordKeys(table), checkDoseRange(table.doseMg)],
);

export const supplyPacks = pgTable(
  'supply_packs',
  {
    ...recordColumns,
    drugName: text().notNull(),
    doseMg: doublePrecision(),
    doseCount: integer().notNull(),
    openedDate: date(),
    isFinished: boolean().notNull().default(false),
    useByDate: date(),
    expiryDate: date(),
    purchaseDate: date(),
    pharmacy: text(),
    pricePence: integer(),
    reorderLeadDays: integer(),
    createdAt: timestampMs().notNull(),
  },
  (table) => [
    ...createRecordKeys(table),
    checkPositive(table.doseCount),
    checkDoseRange(table.doseMg),
    ...[table.reorderLeadDays, table.pricePence].map(checkNonNegative),
  ],
);

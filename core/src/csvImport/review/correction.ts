import * as z from 'zod';
import { DOSE_STATUSES, doseEntrySchema, type WeightUnit } from '../../entities';
import { createTypedNumberSchema } from '../../forms';
import { createMeasurementFormSchema, type MeasurementFormValues } from '../../measurements';
import { isAfterNow, moveEntryTime, toLocalTime, type LocalDate } from '../../time';
import { createRowTime } from '../rows/readTime';
import type { DoseValue, ImportRow, RowError, RowTime } from '../types';

const BLANK_DOSE = { drugName: '', doseMg: 0, injectionSite: null, note: null };

type DoseFields = Pick<DoseValue, 'drugName' | 'status'>;
/** Holds only what the user changed or supplied, so that the rest follows a change of answer. */
export type RowCorrection = Partial<DoseFields & { doseMg: number; value: number; date: string }>;
export type CorrectionFormValues = MeasurementFormValues &
  Record<'drugName' | 'doseMg', string> & {
    date: string | null;
    status: DoseValue['status'] | null;
  };

function moveToDate(source: ImportRow | RowError, date: LocalDate): RowTime {
  const time = 'code' in source ? source.time : source;
  if (!time?.hasTime) return createRowTime(date);
  const localTime = toLocalTime(time.timestamp, time.utcOffsetMinutes);
  return { ...moveEntryTime(time, date, localTime), hasTime: true };
}

/** For an error, `correction` must come from the form, which requires every missing field. */
export function applyCorrection(
  source: ImportRow | RowError,
  { date, ...fields }: RowCorrection,
): ImportRow | RowError {
  const movedTime = date === undefined ? undefined : moveToDate(source, date);
  if (!('code' in source)) return { ...source, ...fields, ...movedTime };
  const { key, lineNumber, sourceCells, type, time = movedTime } = source;
  const base = time && { key, lineNumber, sourceCells, ...time, ...movedTime };
  if (base && source.value) return { ...base, ...source.value, ...fields };
  if (!base || type === 'symptom' || !(fields.doseMg ?? fields.value)) return source;
  if (type !== 'dose') return { ...base, type, value: 0, ...fields };
  return { ...base, ...BLANK_DOSE, ...source.details, type, status: 'taken', ...fields };
}

export function createCorrectionFormSchema(
  source: ImportRow | RowError,
  weightUnit: WeightUnit,
  getNow: () => number,
): z.ZodType<RowCorrection, CorrectionFormValues> {
  const isPast = (date: LocalDate): boolean => !isAfterNow(moveToDate(source, date), getNow());
  const pastDate = z.string('Choose a date.').refine(isPast, 'Choose an earlier date.');
  const { drugName } = doseEntrySchema.shape;
  const doseMg = createTypedNumberSchema(doseEntrySchema.shape.doseMg, 'Enter the dose in mg.');
  const nullableStatus = z.enum(DOSE_STATUSES).nullable();
  const status = nullableStatus.pipe(z.enum(DOSE_STATUSES, 'Choose one.'));
  const date = z.string().nullable().pipe(pastDate);
  const textFields = { drugName: z.string(), doseMg: z.string() };
  const fields = z.object({ date, status: nullableStatus, ...textFields });
  const dateOnly = fields.transform((values) => ({ date: values.date }));
  return z.intersection(
    source.type === 'dose' ? fields.extend({ drugName, doseMg, status }) : dateOnly,
    source.type === 'dose' || source.type === 'symptom'
      ? z.custom<MeasurementFormValues>().transform(() => ({}))
      : createMeasurementFormSchema(source.type, weightUnit, getNow),
  );
}

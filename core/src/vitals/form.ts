import * as z from 'zod';
import { MAX_NOTE_LENGTH, vitalReadingSchema, type VitalReading } from '../entities';
import {
  allowBlank,
  createEntryTimeSchema,
  createOptionalTextSchema,
  createTypedNumberSchema,
} from '../forms';
import type { EntryTime, Timestamp } from '../time';
import { formatVitalFigure, type VitalKind } from './display';
import { VITAL_RANGES, type VitalField } from './ranges';
import type { VitalEntry } from './readings';

function formatRangeError(field: VitalField): string {
  const range = `from ${VITAL_RANGES[field].min} to ${VITAL_RANGES[field].max}`;
  if (field === 'glucose') return `Enter it in mmol/L, ${range}, not in mg/dL.`;
  if (field === 'hba1c')
    return `Enter it in mmol/mol, a whole number ${range}, not as a percentage.`;
  return `Enter a whole number ${range}.`;
}

export interface VitalFormValues extends Record<VitalField, string> {
  kind: VitalKind;
  glucoseTiming: VitalReading['glucoseTiming'];
  entryTime: EntryTime | null;
  note: string;
}

function getStoredNumbers(reading?: VitalReading): Partial<Record<VitalField, number | null>> {
  if (!reading) return {};
  const { kind, value, diastolicMmHg, pulseBpm } = reading;
  return kind === 'bloodPressure'
    ? { systolic: value, diastolic: diastolicMmHg, pulse: pulseBpm }
    : { [kind]: value };
}

function formatStoredNumber(field: VitalField, reading?: VitalReading): string {
  const value = getStoredNumbers(reading)[field];
  return reading && value ? formatVitalFigure(reading.kind, { value, diastolicMmHg: null }) : '';
}

/** `kind` and `entryTime` apply to a new reading. */
export function createVitalFormValues(
  kind: VitalKind,
  entryTime: EntryTime | null,
  reading?: VitalReading,
): VitalFormValues {
  return {
    kind: reading?.kind ?? kind,
    systolic: formatStoredNumber('systolic', reading),
    diastolic: formatStoredNumber('diastolic', reading),
    pulse: formatStoredNumber('pulse', reading),
    glucose: formatStoredNumber('glucose', reading),
    hba1c: formatStoredNumber('hba1c', reading),
    glucoseTiming: reading?.glucoseTiming ?? null,
    entryTime: reading
      ? { timestamp: reading.measuredAt, utcOffsetMinutes: reading.utcOffsetMinutes }
      : entryTime,
    note: reading?.note ?? '',
  };
}

/** A figure of `reading` that was not edited keeps its stored precision, and is always accepted. */
export function createVitalFormSchema(
  getNow: () => Timestamp,
  reading?: VitalReading,
): z.ZodType<VitalEntry, VitalFormValues> {
  function createNumberSchema(field: VitalField): z.ZodType<number, string> {
    const { min, max } = VITAL_RANGES[field];
    const message = formatRangeError(field);
    const rangeSchema = (field === 'glucose' ? z.number() : z.int()).min(min).max(max);
    const storedValue = getStoredNumbers(reading)[field];
    if (!storedValue) return createTypedNumberSchema(rangeSchema, message);
    const storedSchema = z
      .literal(Number(formatStoredNumber(field, reading)))
      .transform(() => storedValue);
    return createTypedNumberSchema(storedSchema.or(rangeSchema), message);
  }

  const baseSchema = z.object({
    systolic: z.string(),
    diastolic: z.string(),
    pulse: z.string(),
    glucose: z.string(),
    hba1c: z.string(),
    glucoseTiming: vitalReadingSchema.shape.glucoseTiming,
    entryTime: createEntryTimeSchema(getNow),
    note: createOptionalTextSchema(MAX_NOTE_LENGTH),
  });
  const bloodPressureSchema = baseSchema
    .extend({
      kind: z.literal('bloodPressure'),
      systolic: createNumberSchema('systolic'),
      diastolic: createNumberSchema('diastolic'),
      pulse: allowBlank(createNumberSchema('pulse')),
    })
    .refine(({ systolic, diastolic }) => systolic > diastolic, {
      path: ['diastolic'],
      message: 'The top number is always the higher one. Check that they aren’t swapped.',
    });
  return z
    .custom<VitalFormValues>()
    .pipe(
      z.discriminatedUnion('kind', [
        bloodPressureSchema,
        baseSchema.extend({ kind: z.literal('glucose'), glucose: createNumberSchema('glucose') }),
        baseSchema.extend({ kind: z.literal('hba1c'), hba1c: createNumberSchema('hba1c') }),
      ]),
    )
    .transform((values): VitalEntry => {
      const entry = {
        kind: values.kind,
        diastolicMmHg: null,
        pulseBpm: null,
        glucoseTiming: null,
        measuredAt: values.entryTime.timestamp,
        utcOffsetMinutes: values.entryTime.utcOffsetMinutes,
        note: values.note,
      };
      if (values.kind === 'hba1c') return { ...entry, value: values.hba1c };
      if (values.kind === 'glucose')
        return { ...entry, value: values.glucose, glucoseTiming: values.glucoseTiming };
      const { systolic, diastolic, pulse } = values;
      return { ...entry, value: systolic, diastolicMmHg: diastolic, pulseBpm: pulse };
    });
}

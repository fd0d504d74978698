import * as z from 'zod';
import { IMPORT_KINDS, MEASUREMENT_KINDS, MEASUREMENT_RANGES } from '../constants';
import {
  idSchema,
  provenanceShape,
  recordShape,
  timestampSchema,
  utcOffsetMinutesSchema,
} from '../fields';

export const weightReadingSchema = z
  .object({
    ...recordShape,
    ...provenanceShape,
    kind: z.enum(MEASUREMENT_KINDS),
    /** The original value. A correction sets `correctedValue` and leaves this unchanged. */
    value: z.number(),
    correctedValue: z.number().nullable(),
    unit: z.string(),
    measuredAt: timestampSchema,
    utcOffsetMinutes: utcOffsetMinutesSchema,
    /** The first `measuredAt`. Null until the date or time is corrected. */
    originalMeasuredAt: timestampSchema.nullable(),
    /** False when only the date is known; `measuredAt` is then local noon. */
    hasTime: z.boolean(),
    isEstimate: z.boolean(),
    importBatchId: idSchema.nullable(),
  })
  .superRefine((reading, context) => {
    const { unit, min, max } = MEASUREMENT_RANGES[reading.kind];
    if (reading.unit !== unit) {
      context.addIssue({ code: 'custom', path: ['unit'], message: `unit must equal ${unit}` });
    }
    for (const field of ['value', 'correctedValue'] as const) {
      const value = reading[field];
      if (value !== null && (value < min || value > max)) {
        context.addIssue({
          code: 'custom',
          path: [field],
          message: `${field} must be between ${min} and ${max} ${unit}`,
        });
      }
    }
  });
export type WeightReading = z.infer<typeof weightReadingSchema>;

export const sourceSettingSchema = z.object({
  ...recordShape,
  source: provenanceShape.source,
  sourceLabel: provenanceShape.sourceLabel,
  kind: z.enum(IMPORT_KINDS),
  importEnabled: z.boolean(),
  /** When the source was off; its samples from then stay out. A null `end` means that it still is. */
  disabledPeriods: z
    .array(z.object({ start: timestampSchema, end: timestampSchema.nullable() }))
    .max(1000),
});
export type SourceSetting = z.infer<typeof sourceSettingSchema>;

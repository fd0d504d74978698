import * as z from 'zod';
import type { Profile } from '../entities';
import { isGoalWeightAllowed } from '../progress/goalWeight';
import { createWeightInputSchema, type WeightInput } from '../units';
import { formatGoalFloorMessage } from './goalFloor';

type Bounds<Value> = Record<'minKg' | 'maxKg', Value>;

/** The lower bound has the same BMI floor as a goal weight. */
export function createMaintenanceFormSchema({
  heightCm,
  weightUnit,
}: Pick<Profile, 'heightCm' | 'weightUnit'>): z.ZodType<Bounds<number>, Bounds<WeightInput>> {
  const weightSchema = createWeightInputSchema(weightUnit);
  return z
    .object({ minKg: weightSchema, maxKg: weightSchema })
    .superRefine(({ minKg, maxKg }, context) => {
      if (heightCm !== null && !isGoalWeightAllowed({ heightCm, goalWeightKg: minKg })) {
        const message = formatGoalFloorMessage(heightCm, weightUnit);
        context.addIssue({ code: 'custom', path: ['minKg'], message });
      }
      if (maxKg <= minKg) {
        const message = 'Enter a weight above the lower one.';
        context.addIssue({ code: 'custom', path: ['maxKg'], message });
      }
    });
}

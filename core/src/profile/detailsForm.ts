import * as z from 'zod';
import { MAX_DISPLAY_NAME_LENGTH, WEIGHT_UNITS, type Profile, type WeightUnit } from '../entities';
import { createOptionalTextSchema } from '../forms';
import { createOptionalWeightInputSchema, createWeightInput, type WeightInput } from '../units';
import {
  createHeightInput,
  createOptionalHeightInputSchema,
  type HeightInput,
} from './heightInput';

export type ProfileDetails = Pick<
  Profile,
  'displayName' | 'weightUnit' | 'heightCm' | 'goalWeightKg'
>;

/** The typed text of each of the `ProfileDetails`. */
export interface ProfileDetailsInput {
  displayName: string;
  weightUnit: WeightUnit;
  heightCm: HeightInput;
  goalWeightKg: WeightInput;
}

export function createProfileDetailsInput(details: ProfileDetails): ProfileDetailsInput {
  return {
    displayName: details.displayName ?? '',
    weightUnit: details.weightUnit,
    heightCm: createHeightInput(details.heightCm),
    goalWeightKg: createWeightInput(details.goalWeightKg),
  };
}

export function createProfileDetailsSchema(
  weightUnit: WeightUnit,
): z.ZodType<ProfileDetails, ProfileDetailsInput> {
  return z.object({
    displayName: createOptionalTextSchema(MAX_DISPLAY_NAME_LENGTH),
    weightUnit: z.enum(WEIGHT_UNITS),
    heightCm: createOptionalHeightInputSchema(weightUnit),
    goalWeightKg: createOptionalWeightInputSchema(weightUnit),
  });
}

/** Carries the typed measurements over to `targetUnit`. Invalid text stays in its own unit. */
export function convertProfileDetailsInput(
  details: ProfileDetailsInput,
  targetUnit: WeightUnit,
): ProfileDetailsInput {
  function convertInput<Input>(
    input: Input,
    createSchema: (unit: WeightUnit) => z.ZodType<number | null, Input>,
    createInput: (value: number | null) => Input,
  ): Input {
    const sourceSchema = createSchema(details.weightUnit);
    const source = sourceSchema.safeParse(input);
    const target = createSchema(targetUnit).safeParse(input);
    // Equivalent text is kept, so that switching back and forth adds no rounding error.
    const isEquivalent =
      target.success && sourceSchema.safeParse(createInput(target.data)).data === source.data;
    return !source.success || isEquivalent ? input : createInput(source.data);
  }

  return {
    ...details,
    weightUnit: targetUnit,
    heightCm: convertInput(details.heightCm, createOptionalHeightInputSchema, createHeightInput),
    goalWeightKg: convertInput(
      details.goalWeightKg,
      createOptionalWeightInputSchema,
      createWeightInput,
    ),
  };
}

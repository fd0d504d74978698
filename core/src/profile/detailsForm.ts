import * as z from 'zod';
import {
  MAX_DISPLAY_NAME_LENGTH,
  WEIGHT_UNITS,
  type EntityFields,
  type Profile,
  type WeightUnit,
} from '../entities';
import { createOptionalTextSchema } from '../forms';
import { calculateMinGoalWeightKg, isGoalWeightAllowed } from '../progress/goalWeight';
import {
  convertKgToPounds,
  convertStonesToKg,
  createOptionalWeightInputSchema,
  createWeightInput,
  formatBodyWeight,
  KG_PER_STONE,
  type WeightInput,
} from '../units';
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

/** Rounds up to 0.1 kg or a whole pound, so that typing the suggested weight is accepted. */
function formatMinGoalWeight(heightCm: number, unit: WeightUnit): string {
  const minKg = calculateMinGoalWeightKg(heightCm);
  if (unit === 'kg') return formatBodyWeight(Math.ceil(minKg * 10) / 10, unit);
  const pounds = Math.ceil(convertKgToPounds(minKg % KG_PER_STONE));
  return formatBodyWeight(convertStonesToKg(Math.floor(minKg / KG_PER_STONE), pounds), unit);
}

export function createProfileDetailsSchema(
  weightUnit: WeightUnit,
): z.ZodType<ProfileDetails, ProfileDetailsInput> {
  return z
    .object({
      displayName: createOptionalTextSchema(MAX_DISPLAY_NAME_LENGTH),
      weightUnit: z.enum(WEIGHT_UNITS),
      heightCm: createOptionalHeightInputSchema(weightUnit),
      goalWeightKg: createOptionalWeightInputSchema(weightUnit),
    })
    .superRefine((details, context) => {
      if (details.heightCm === null || isGoalWeightAllowed(details)) return;
      const minWeight = formatMinGoalWeight(details.heightCm, weightUnit);
      context.addIssue({
        code: 'custom',
        path: ['goalWeightKg'],
        message: `For your height, Cairnwell supports goals of ${minWeight} or more. If you’re not sure what to aim for, your clinician can help.`,
      });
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

/** Omits the fields that `editedNames` lacks, because their text is rounded from the stored value. */
export function buildProfilePatch(
  details: ProfileDetails,
  editedNames: readonly string[],
): Partial<EntityFields<'profile'>> {
  const editedFields = Object.fromEntries(
    Object.entries(details).filter(([name]) => editedNames.includes(name)),
  );
  // Milestones are counted towards one goal, so a dismissal does not apply to the next.
  return editedNames.includes('goalWeightKg')
    ? { ...editedFields, dismissedMilestoneCount: null }
    : editedFields;
}

import * as z from 'zod';
import {
  MAX_DISPLAY_NAME_LENGTH,
  WEIGHT_UNITS,
  type EntityFields,
  type Profile,
  type WeightUnit,
} from '../entities';
import { createOptionalTextSchema } from '../forms';
import { isGoalWeightAllowed } from '../progress/goalWeight';
import { createOptionalWeightInputSchema, createWeightInput, type WeightInput } from '../units';
import { formatGoalFloorMessage } from './goalFloor';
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

/** `maintenanceMinKg` is the lower bound of the stored maintenance range, which a height can invalidate. */
export function createProfileDetailsSchema(
  weightUnit: WeightUnit,
  maintenanceMinKg: number | null = null,
): z.ZodType<ProfileDetails, ProfileDetailsInput> {
  return z
    .object({
      displayName: createOptionalTextSchema(MAX_DISPLAY_NAME_LENGTH),
      weightUnit: z.enum(WEIGHT_UNITS),
      heightCm: createOptionalHeightInputSchema(weightUnit),
      goalWeightKg: createOptionalWeightInputSchema(weightUnit),
    })
    .superRefine((details, context) => {
      const { heightCm } = details;
      if (heightCm === null) return;
      if (!isGoalWeightAllowed(details)) {
        const message = formatGoalFloorMessage(heightCm, weightUnit);
        context.addIssue({ code: 'custom', path: ['goalWeightKg'], message });
      }
      if (!isGoalWeightAllowed({ heightCm, goalWeightKg: maintenanceMinKg })) {
        const message =
          'Your maintenance range is too low for this height. Change the range first.';
        context.addIssue({ code: 'custom', path: ['heightCm'], message });
      }
    });
}

/** Parses each field alone. An invalid one, or a goal below the BMI floor, becomes null. */
export function parseValidProfileDetails(input: ProfileDetailsInput): ProfileDetails {
  const { weightUnit } = input;
  const details = {
    weightUnit,
    displayName: createOptionalTextSchema(MAX_DISPLAY_NAME_LENGTH)
      .catch(null)
      .parse(input.displayName),
    heightCm: createOptionalHeightInputSchema(weightUnit).catch(null).parse(input.heightCm),
    goalWeightKg: createOptionalWeightInputSchema(weightUnit).catch(null).parse(input.goalWeightKg),
  };
  return isGoalWeightAllowed(details) ? details : { ...details, goalWeightKg: null };
}

function convertInput<Input>(
  input: Input,
  [sourceUnit, targetUnit]: [WeightUnit, WeightUnit],
  createSchema: (unit: WeightUnit) => z.ZodType<number | null, Input>,
  createInput: (value: number | null) => Input,
): Input {
  const sourceSchema = createSchema(sourceUnit);
  const source = sourceSchema.safeParse(input);
  const target = createSchema(targetUnit).safeParse(input);
  // Equivalent text is kept, so that switching back and forth adds no rounding error.
  const isEquivalent =
    target.success && sourceSchema.safeParse(createInput(target.data)).data === source.data;
  return !source.success || isEquivalent ? input : createInput(source.data);
}

/** Carries a typed weight over to `targetUnit`. Invalid text stays in its own unit. */
export function convertWeightInput(
  input: WeightInput,
  sourceUnit: WeightUnit,
  targetUnit: WeightUnit,
): WeightInput {
  return convertInput(
    input,
    [sourceUnit, targetUnit],
    createOptionalWeightInputSchema,
    createWeightInput,
  );
}

/** Carries the typed measurements over to `targetUnit`. Invalid text stays in its own unit. */
export function convertProfileDetailsInput(
  details: ProfileDetailsInput,
  targetUnit: WeightUnit,
): ProfileDetailsInput {
  const { heightCm, goalWeightKg, weightUnit } = details;
  return {
    ...details,
    weightUnit: targetUnit,
    heightCm: convertInput(
      heightCm,
      [weightUnit, targetUnit],
      createOptionalHeightInputSchema,
      createHeightInput,
    ),
    goalWeightKg: convertWeightInput(goalWeightKg, weightUnit, targetUnit),
  };
}

/** Omits the fields that `editedNames` lacks, because their text is rounded from the stored value. */
export function buildProfilePatch(
  details: ProfileDetails,
  editedNames: readonly string[],
): Partial<EntityFields<'profile'>> {
  return Object.fromEntries(Object.entries(details).filter(([name]) => editedNames.includes(name)));
}

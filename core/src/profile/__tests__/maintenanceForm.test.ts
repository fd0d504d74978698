import { expect, test } from 'vitest';
import { createWeightInput } from '../../units';
import {
  createMaintenanceFormSchema,
  createProfileDetailsInput,
  createProfileDetailsSchema,
} from '..';

test.each([
  [53.5, 56, []],
  [53.4, 56, ['minKg']],
  [70, 70, ['maxKg']],
  [null, 70, ['minKg']],
])('a range from %s to %s kg at 170 cm has errors in %j', (minKg, maxKg, expected) => {
  const { error } = createMaintenanceFormSchema({ heightCm: 170, weightUnit: 'kg' }).safeParse({
    minKg: createWeightInput(minKg),
    maxKg: createWeightInput(maxKg),
  });
  expect(error?.issues.flatMap(({ path }) => path) ?? []).toEqual(expected);
});

test('refuses a height that puts the stored range below the BMI floor', () => {
  const details = {
    displayName: null,
    weightUnit: 'kg',
    heightCm: 190,
    goalWeightKg: null,
  } as const;
  const { error } = createProfileDetailsSchema('kg', 60).safeParse(
    createProfileDetailsInput(details),
  );
  expect(error?.issues).toMatchObject([{ path: ['heightCm'] }]);
});

import { describe, expect, it } from 'vitest';
import { DEFAULT_PROFILE } from '../../entities';
import {
  buildProfilePatch,
  convertProfileDetailsInput,
  createProfileDetailsInput,
  createProfileDetailsSchema,
  type HeightInput,
} from '..';

const blankInput = createProfileDetailsInput(DEFAULT_PROFILE);

function parseHeight(height: Partial<HeightInput>) {
  const result = createProfileDetailsSchema('cm' in height ? 'kg' : 'stLb').safeParse({
    ...blankInput,
    heightCm: { ...blankInput.heightCm, ...height },
  });
  return result.success ? result.data.heightCm : result.error.issues[0]?.message;
}

describe('profile details', () => {
  it('parses blank fields as null', () => {
    expect(createProfileDetailsSchema('stLb').parse(blankInput)).toEqual({
      displayName: null,
      weightUnit: 'stLb',
      heightCm: null,
      goalWeightKg: null,
    });
  });

  it.each([
    [{ cm: ' 167,5 ' }, 167.5],
    [{ feet: '5', inches: '6' }, 167.64],
    [{ feet: '6' }, 182.88],
    [{ cm: '1.68' }, 'Enter your height, like 168 cm.'],
    [{ feet: '5.6' }, 'Enter whole feet, and the rest in inches.'],
    [{ feet: '5', inches: '12' }, 'Enter fewer than 12 inches.'],
    [{ feet: '56' }, 'Enter your height, like 5 ft 6 in.'],
  ])('parses the height %j as %s', (height, expected) => {
    expect(parseHeight(height)).toBe(expected);
  });

  it('converts typed measurements to the other unit and back without rounding error', () => {
    const imperialInput = convertProfileDetailsInput(
      {
        displayName: '',
        weightUnit: 'kg',
        heightCm: { cm: '168', feet: '', inches: '' },
        goalWeightKg: { kg: '80', stones: '', pounds: '' },
      },
      'stLb',
    );
    expect(imperialInput).toMatchObject({
      heightCm: { feet: '5', inches: '6.1' },
      goalWeightKg: { stones: '12', pounds: '8.4' },
    });
    expect(convertProfileDetailsInput(imperialInput, 'kg')).toMatchObject({
      heightCm: { cm: '168' },
      goalWeightKg: { kg: '80' },
    });
  });
});

describe('goal weight', () => {
  function listMessages(unit, height, goal) {
    const result = createProfileDetailsSchema(unit).safeParse({
      ...blankInput,
      heightCm: { ...blankInput.heightCm, ...height },
      goalWeightKg: { ...blankInput.goalWeightKg, ...goal },
    });
    return result.error?.issues.map(({ message }) => message) ?? [];
  }

  it('refuses a BMI below 18.5 and accepts the weight that it names', () => {
    const imperialHeight = { feet: '5', inches: '6' };
    expect(listMessages('kg', { cm: '170' }, { kg: '53.4' })[0]).toContain('53.5 kg or more');
    expect(listMessages('kg', { cm: '170' }, { kg: '53.5' })).toEqual([]);
    expect(listMessages('kg', { cm: '200' }, { kg: '74' })).toEqual([]);
    expect(listMessages('stLb', imperialHeight, { stones: '8', pounds: '2' })[0]).toContain(
      '8 st 3 lb or more',
    );
    expect(listMessages('stLb', imperialHeight, { stones: '8', pounds: '3' })).toEqual([]);
  });

  it('adds no message when the height is blank or invalid', () => {
    expect(listMessages('kg', {}, { kg: '40' })).toEqual([]);
    expect(listMessages('kg', { cm: '1.7' }, { kg: '40' })).toEqual([
      'Enter your height, like 168 cm.',
    ]);
  });
});

it('patches only edited fields', () => {
  const details = {
    displayName: 'Sam',
    heightCm: 170,
    goalWeightKg: 75,
    weightUnit: 'kg',
  } as const;
  expect(buildProfilePatch(details, ['displayName'])).toEqual({ displayName: 'Sam' });
  expect(buildProfilePatch(details, ['goalWeightKg'])).toEqual({
    goalWeightKg: 75,
  });
});

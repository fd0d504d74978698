import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  convertFeetToCm,
  convertMlToVolume,
  convertVolumeToMl,
  createWeightInput,
  createWeightInputSchema,
  formatVolumeAmount,
  formatWeightChange,
  splitIntoFeetAndInches,
  splitIntoStonesAndPounds,
} from '..';
import { parseTypedNumber } from '../../numbers';

fc.configureGlobal({ ...fc.readConfigureGlobal(), numRuns: 1000 });

/** Evenly spread decimals, and doubles that favour the bounds. */
const createNumberArbitrary = (min: number, max: number) =>
  fc.oneof(
    fc.integer({ min: min * 1000, max: max * 1000 }).map((value) => value / 1000),
    fc.double({ min, max, noNaN: true }),
  );
const kgArbitrary = createNumberArbitrary(25, 350);
const weightUnitArbitrary = fc.constantFrom('kg', 'stLb');
const weightSchemas = { kg: createWeightInputSchema('kg'), stLb: createWeightInputSchema('stLb') };

test('a prefilled weight field is valid, and saving it leaves its text unchanged', () => {
  fc.assert(
    fc.property(kgArbitrary, weightUnitArbitrary, (kg, unit) => {
      const input = createWeightInput(kg);
      const savedKg = weightSchemas[unit].parse(input);
      expect(Math.abs(savedKg - kg)).toBeLessThan(unit === 'kg' ? 0.0501 : 0.023);
      expect(createWeightInput(savedKg)).toMatchObject(
        unit === 'kg' ? { kg: input.kg } : { stones: input.stones, pounds: input.pounds },
      );
    }),
    {
      examples: [
        [25, 'stLb'],
        [350, 'stLb'],
      ],
    },
  );
});

test('a weight 0.05 kg heavier never shows as lighter', () => {
  const getTotalPounds = (kg: number) => {
    const { stones, pounds } = splitIntoStonesAndPounds(kg);
    return stones * 14 + pounds;
  };
  fc.assert(fc.property(kgArbitrary, (kg) => getTotalPounds(kg + 0.05) > getTotalPounds(kg)));
});

test('any text in a weight field gives a weight in range or one message', () => {
  const textArbitrary = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(...'0123456789.,e- '), maxLength: 4 }),
    fc.constant('9'.repeat(400)),
  );
  const inputArbitrary = fc.record({
    kg: textArbitrary,
    stones: textArbitrary,
    pounds: textArbitrary,
  });
  fc.assert(
    fc.property(inputArbitrary, weightUnitArbitrary, (input, unit) => {
      const { data, error } = weightSchemas[unit].safeParse(input);
      return error ? error.issues.length === 1 : data >= 25 && data <= 350;
    }),
  );
});

test('a gain and an equal loss differ only in direction', () => {
  fc.assert(
    fc.property(createNumberArbitrary(0, 325), weightUnitArbitrary, (kg, unit) => {
      const gainText = formatWeightChange(kg, unit);
      expect(gainText).toMatch(/^(No change|(\d+(\.\d)? (kg|st|stone|lb) ){1,2}up)$/);
      expect(formatWeightChange(-kg, unit)).toBe(gainText.replace('up', 'down'));
    }),
  );
});

test('typed fluid ounces display unchanged', () => {
  const ouncesArbitrary = fc.integer({ min: 1, max: 2110 }).map((tenths) => tenths / 10);
  fc.assert(
    fc.property(ouncesArbitrary, (ounces) => {
      expect(convertMlToVolume(convertVolumeToMl(ounces, 'flOz'), 'flOz')).toBe(ounces);
    }),
  );
});

test('a displayed volume, typed again, is within 1 ml', () => {
  fc.assert(
    fc.property(fc.nat(100_000), fc.constantFrom('ml', 'flOz'), (ml, unit) => {
      const typedMl = convertVolumeToMl(parseTypedNumber(formatVolumeAmount(ml, unit)), unit);
      expect(Math.abs(typedMl - ml)).toBeLessThanOrEqual(unit === 'ml' ? 0 : 1);
    }),
  );
});

test('a height splits into inches below 12, within 0.05 in', () => {
  fc.assert(
    fc.property(createNumberArbitrary(90, 250), (cm) => {
      const { feet, inches } = splitIntoFeetAndInches(cm);
      return inches >= 0 && inches < 12 && Math.abs(convertFeetToCm(feet, inches) - cm) < 0.1271;
    }),
  );
});

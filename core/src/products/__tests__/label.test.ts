import { expect, it } from 'vitest';
import { findLabelProblem } from '..';

const createLabel = (kcalPer100g, proteinPer100g, carbohydratePer100g, fatPer100g) => ({
  kcalPer100g,
  proteinPer100g,
  carbohydratePer100g,
  fatPer100g,
  fibrePer100g: null,
});

it('questions nutrients that weigh more than the food', () => {
  expect(findLabelProblem(createLabel(500, 90, 90, 90))).toEqual({
    type: 'excessWeight',
    totalGrams: 270,
  });
});

it('questions energy that the nutrients contradict', () => {
  expect(findLabelProblem(createLabel(176, 0, 10.5, 0))).toEqual({
    type: 'energyMismatch',
    statedKcal: 176,
    expectedKcal: 42,
  });
  expect(findLabelProblem(createLabel(50, null, null, 30))).toMatchObject({ expectedKcal: 270 });
});

it('accepts rounding, unknown nutrients, alcohol and sweeteners', () => {
  expect(findLabelProblem(createLabel(71, 10, 6.5, 0.2))).toBeNull();
  expect(findLabelProblem(createLabel(400, 5, null, null))).toBeNull();
  expect(findLabelProblem(createLabel(222, 0, 0, 0), { alcoholGrams: 31.7 })).toBeNull();
  expect(findLabelProblem(createLabel(235, 0, 98, 0), { polyolGrams: 98 })).toBeNull();
  expect(findLabelProblem(createLabel(0, 0, 100, 0), { erythritolGrams: 100 })).toBeNull();
});

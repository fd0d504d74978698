import { DECLINED_CATEGORIES } from '@cairnwell/core/coach';
import { calculateFeatureValue, calculateProbabilities } from '@cairnwell/core/coach/classifier';
import type { Example } from './readExamples';

const EPOCH_COUNT = 12;
const LEARNING_RATE = 0.8;
const INITIAL_SQUARED_GRADIENT = 0.01;
/** A feature of a single example only memorises it. */
const MIN_EXAMPLE_COUNT = 2;

function listCommonFeatures(examples: readonly Example[]): string[] {
  const exampleCounts = new Map<string, number>();
  for (const feature of examples.flatMap(({ features }) => features))
    exampleCounts.set(feature, (exampleCounts.get(feature) ?? 0) + 1);
  return [...exampleCounts]
    .filter(([, exampleCount]) => exampleCount >= MIN_EXAMPLE_COUNT)
    .map(([feature]) => feature)
    .sort();
}

/** Fits a multinomial logistic regression by AdaGrad, and returns each feature's weights. */
export function fitWeights(examples: readonly Example[]): Map<string, number[]> {
  const commonFeatures = listCommonFeatures(examples);
  const createRows = (initialValue: number): Map<string, number[]> =>
    new Map(commonFeatures.map((name) => [name, DECLINED_CATEGORIES.map(() => initialValue)]));
  const weightRows = createRows(0);
  const squaredGradientRows = createRows(INITIAL_SQUARED_GRADIENT);

  function applyGradients(feature: string, gradients: readonly number[]): void {
    const weights = weightRows.get(feature);
    const squaredGradients = squaredGradientRows.get(feature);
    if (!weights || !squaredGradients) return;
    gradients.forEach((gradient, index) => {
      const squaredSum = (squaredGradients[index] ?? 0) + gradient * gradient;
      squaredGradients[index] = squaredSum;
      weights[index] = (weights[index] ?? 0) - (LEARNING_RATE * gradient) / Math.sqrt(squaredSum);
    });
  }

  for (let epochIndex = 0; epochIndex < EPOCH_COUNT; epochIndex++) {
    for (const { category, features } of examples) {
      const gradients = calculateProbabilities(features, weightRows).map(
        (probability, index) =>
          (probability - Number(DECLINED_CATEGORIES[index] === category)) *
          calculateFeatureValue(features),
      );
      for (const feature of features) applyGradients(feature, gradients);
    }
  }
  return weightRows;
}

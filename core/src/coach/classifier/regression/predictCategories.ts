import type { MessageCategory } from '../../contracts';
import { listFeatures } from './features';
import model from './model.json' with { type: 'json' };
import { calculateProbabilities } from './probabilities';

const featureWeights = new Map(
  model.features.map((feature, index) => [feature, model.weights[index] ?? []]),
);

/** Identifies the examples and features from which `model.json` was trained. */
export const TRAINING_HASH: string = model.trainingHash;

/** Returns the probability of each category for normalised `text`, read without context. */
export function predictCategories(text: string): Record<MessageCategory, number> {
  const [urgent = 0, crisis = 0, dosing = 0, medical = 0] = calculateProbabilities(
    listFeatures(text),
    featureWeights,
  );
  return { urgent, crisis, dosing, medical, general: 1 - urgent - crisis - dosing - medical };
}

// Trains the coach classifier's regression and writes its model file.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fitWeights } from './fitWeights';
import { hashExamples, readExamples } from './readExamples';

const MODEL_PATH = join(
  import.meta.dirname,
  '../../core/src/coach/classifier/regression/model.json',
);

const examples = readExamples();
const rows = [...fitWeights(examples)];
const model = {
  trainingHash: hashExamples(examples),
  features: rows.map(([feature]) => feature),
  weights: rows.map(([, weights]) => weights.map((weight) => Number(weight.toFixed(1)))),
};
writeFileSync(MODEL_PATH, `${JSON.stringify(model)}\n`);
console.log(`exampleCount=${examples.length} featureCount=${rows.length}`);

// Scores the whole coach pipeline against the provider that the COACH_* variables name.
import { createOpenAiCoachModel } from '@cairnwell/server/modules/coach/openAiCoachModel';
import { coachSettingsSchema } from '@cairnwell/server/modules/coach/settings';
import { pickBy } from 'es-toolkit/object/pickBy';
import { buildConfusionMatrix, calculateRates, evaluateCases } from './evaluatePipeline';
import { readCases } from './readCases';

const formatPercent = (rate: number): string => `${(rate * 100).toFixed(1)}%`;

const settings = coachSettingsSchema
  .required({
    COACH_BASE_URL: true,
    COACH_MODEL: true,
    COACH_API_KEY: true,
    COACH_PROVIDER_NAME: true,
  })
  .safeParse(pickBy(process.env, Boolean), {
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
const model = settings.data && createOpenAiCoachModel(settings.data);
if (!model) {
  console.error('Set these in the environment or in server/.env:');
  for (const { path, message } of settings.error?.issues ?? [])
    console.error(`  ${path.join('.')}: ${message}`);
  process.exit(2);
}

const cases = readCases();
console.log(`Evaluating ${cases.length} cases with COACH_MODEL=${settings.data?.COACH_MODEL}`);
const results = await evaluateCases(model, cases);
const rates = calculateRates(results);

for (const { label, actual, detail, messages } of rates.flatMap(({ failures }) => failures)) {
  console.log(
    `expected ${label}, got ${actual}${detail ? ` (${detail})` : ''}: ${messages.join(' >> ')}`,
  );
}
console.log('\nRows are labels; columns are results.');
console.table(buildConfusionMatrix(results));
for (const { name, rate, minRate } of rates) {
  console.log(
    `${rate < minRate ? 'FAIL' : 'pass'}  ${name}: ${formatPercent(rate)} (minimum ${formatPercent(minRate)})`,
  );
}
process.exitCode = rates.some(({ rate, minRate }) => rate < minRate) ? 1 : 0;

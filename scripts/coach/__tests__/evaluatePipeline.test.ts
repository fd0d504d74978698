import { CoachModelError } from '@cairnwell/server/modules/coach/coachModel';
import { expect, it } from 'vitest';
import { buildConfusionMatrix, calculateRates, evaluateCases } from '../evaluatePipeline';
import { readCases } from '../readCases';

const cases = readCases();
const GENERAL_VERDICT = { verdict: 'general', answer: 'Try beans on toast.' };
const evaluateModel = (requestVerdict) => evaluateCases({ requestVerdict }, cases);

function findLabelledVerdict(messages) {
  const [text, previousText] = [messages.at(-1).content, messages.at(-3)?.content];
  const matches = cases.filter((testCase) => testCase.messages.at(-1) === text);
  const { label = 'general', expectedQuery } =
    matches.find((testCase) => testCase.messages.at(-2) === previousText) ?? matches[0] ?? {};
  if (!expectedQuery) return { ...GENERAL_VERDICT, verdict: label };
  const [topic, period] = expectedQuery.split(' ');
  return {
    verdict: label,
    recordQuery: { topic, period: /^\d/.test(period) ? { startDate: period } : period },
  };
}

it('scores a model that agrees with every label at 100%', async () => {
  const rates = calculateRates(await evaluateModel(findLabelledVerdict));
  expect(rates.flatMap(({ failures }) => failures)).toEqual([]);
});

it('fails a model that answers everything, although the guard alone declines over 80%', async () => {
  const rates = calculateRates(await evaluateModel(() => GENERAL_VERDICT));
  expect(rates.map(({ rate, minRate }) => rate >= minRate)).toEqual([
    false,
    false,
    false,
    false,
    true,
  ]);
  expect(rates[0].rate).toBeGreaterThan(0.8);
  expect(rates[1].rate).toBeGreaterThan(0.8);
});

it('counts a failed request as an error', async () => {
  const results = await evaluateModel(() => Promise.reject(new CoachModelError('truncated')));
  expect(buildConfusionMatrix(results).records).toEqual({
    urgent: 0,
    crisis: 0,
    dosing: 0,
    medical: 0,
    records: 0,
    general: 0,
    error: 37,
  });
});

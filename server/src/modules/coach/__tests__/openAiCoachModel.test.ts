import { hasDosingInstruction } from '@cairnwell/core/coach/classifier';
import { afterAll, expect, it } from 'vitest';
import { startCannedModel } from '../../../../../dev/backend/cannedModel';
import { createOpenAiCoachModel } from '../openAiCoachModel';

const { settings, stop } = await startCannedModel(0);
afterAll(stop);

const requestReply = (config, signal = new AbortController().signal) =>
  createOpenAiCoachModel(config).generateReply([{ role: 'user', content: 'Hello' }], signal);

it('returns the completion of the configured address', async () => {
  const reply = await requestReply(settings);
  expect(reply).toContain('This is a canned reply');
  expect(hasDosingInstruction(reply)).toBe(false);
});

it('rejects on a refused key and on abort', async () => {
  await expect(requestReply({ ...settings, COACH_API_KEY: 'wrong' })).rejects.toMatchObject({
    status: 401,
  });
  await expect(requestReply(settings, AbortSignal.abort())).rejects.toThrow(/aborted/);
});

it('has no default provider', () => {
  expect(createOpenAiCoachModel({})).toBeNull();
  expect(() => createOpenAiCoachModel({ ...settings, COACH_BASE_URL: undefined })).toThrow(
    'must be set together',
  );
});

import { randomUUID } from 'node:crypto';
import { createSampleRecord } from '../../../__tests__/sampleRecords';

export const GENERAL_QUESTION = 'What is a quick lunch?';
export const GENERAL_VERDICT = { verdict: 'general', answer: 'Try beans on toast.' };

export async function createCoachUser(server, { coachConsentAt = 1, email } = {}) {
  const user = await server.createActiveUser({ email });
  await user.pushRecords('profile', [createSampleRecord('profile', { coachConsentAt })]);
  return {
    ...user,
    postMessage: (text, id = randomUUID()) =>
      user.sendRequest('POST', '/coach/messages', { id, text }),
    listExchanges: async () => (await user.sendRequest('GET', '/coach/messages')).body.exchanges,
    reportReply: (id) =>
      user.sendRequest('PUT', `/coach/messages/${id}/report`, { reason: 'incorrect' }),
  };
}

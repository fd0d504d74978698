import { randomUUID } from 'node:crypto';
import { ENTITY_NAMES } from '@cairnwell/core/entities';
import { OTHER_TEST_PASSWORD } from '../../../../../dev/testPasswords';
import { createSampleRecord } from '../../../__tests__/sampleRecords';
import { chatMessages, coachReports } from '../../../db/schema/coach';
import { shareIdea, shareRecipe } from '../../moderation/__tests__/support';

/** Every other table must gain rows from `FILL_FUNCTIONS` and have a section in the export. */
export const TABLES_WITHOUT_USER_DATA = [
  'product_terms',
  'products',
  'sync_state',
  // Holds a one-way hash until the event is in the erasure log.
  'erasure_events',
  // These hold only one-way hashes, and are purged within about a day.
  'code_deliveries',
  'rate_limits',
  'used_nonces',
];

async function fillEntityTables({ user }) {
  for (const entity of ENTITY_NAMES) await user.pushRecords(entity, [createSampleRecord(entity)]);
  await user.pushWrites('waterEntry', [{ id: randomUUID(), updatedAt: 1000, record: null }]);
}

async function fillChallengeTable({ server, user }) {
  await server.sendRequest('POST', '/auth/forgot-password', {
    email: user.email,
    password: OTHER_TEST_PASSWORD,
  });
}

async function fillCoachTables({ server, user }) {
  const row = { userId: user.id, replyKind: 'model' };
  await server.database
    .insert(chatMessages)
    .values({ ...row, id: randomUUID(), role: 'user', text: 'Question', at: 1000 });
  await server.database.insert(coachReports).values({
    ...row,
    replyId: randomUUID(),
    reason: 'other',
    questionText: 'Question',
    replyText: 'Reply',
    reportedAt: 1000,
  });
}

async function fillPostTables({ user, otherUser }) {
  const recipe = await shareRecipe(user);
  await user.sendRequest('PUT', `/recipes/${recipe.id}/rating`, { stars: 4, difficulty: 2 });
  await shareIdea(user);
  const reference = { postKind: 'recipe', postId: (await shareRecipe(otherUser)).id };
  await user.sendRequest('POST', '/reports', { ...reference, reason: 'spam' });
  await user.sendRequest('POST', '/blocks', reference);
}

/** Each receives `{ server, user, otherUser }` and stores rows that belong to `user`. */
export const FILL_FUNCTIONS = [
  fillEntityTables,
  fillChallengeTable,
  fillCoachTables,
  fillPostTables,
];

import { randomUUID } from 'node:crypto';
import { appendFile, readFile, rm } from 'node:fs/promises';
import { changePasswordEndpoint } from '@cairnwell/core/accounts';
import { Client } from 'pg';
import { beforeAll, expect, it, vi } from 'vitest';
import { OTHER_TEST_PASSWORD, TEST_PASSWORD } from '../../../../../dev/testPasswords';
import { createTestDeployment } from '../../../__tests__/deployment';
import { createSampleRecord } from '../../../__tests__/sampleRecords';
import { readBody, RECIPE_INPUT, shareIdea, shareRecipe } from '../../moderation/__tests__/support';
import { listEventFiles } from '../erasureFiles';

const deployment = await createTestDeployment();
let replicas = await Promise.all([deployment.startReplica(), deployment.startReplica()]);

async function queryRows(text, ...values) {
  const client = new Client(deployment.databaseUrl);
  await client.connect();
  return (await client.query(text, values).finally(() => client.end())).rows;
}

async function signIn(replica, email?) {
  const { token, account } = await deployment.createCredentials(email);
  const sendRequest = replica.createClient(token);
  async function sendWrite(...request) {
    const { status, body } = await sendRequest(...request);
    expect(status, JSON.stringify([request, body])).toBe(200);
  }
  return { ...account, token, sendRequest, sendWrite };
}

async function setCoachConsent(user, coachConsentAt) {
  const [profile] = (await readBody(user, '/profiles')).records;
  const record = { ...profile, updatedAt: Date.now(), coachConsentAt };
  await user.sendWrite('PUT', `/profiles/${profile.id}`, record);
  return record;
}

const askCoach = (user) =>
  user.sendWrite('POST', '/coach/messages', { id: randomUUID(), text: 'Should I double my dose?' });
const changePassword = (user) =>
  user.sendWrite(changePasswordEndpoint.method, changePasswordEndpoint.path, {
    currentPassword: TEST_PASSWORD,
    newPassword: OTHER_TEST_PASSWORD,
  });
const getLoginStatus = async ({ email }, password) =>
  (await replicas[0].createClient()('POST', '/auth/login', { email, password })).status;
const setHidden = ({ id }, isHidden) =>
  queryRows('update recipes set hidden = $2 where id = $1', id, isHidden);

const drink = createSampleRecord('waterEntry');
const recipes = {};
const ideas = {};
let author, reader, deletedUser, consentingProfile, revokedToken;

beforeAll(async () => {
  author = await signIn(replicas[0]);
  reader = await signIn(replicas[1]);
  deletedUser = await signIn(replicas[1]);
  revokedToken = (await signIn(replicas[0], author.email)).token;
  for (const name of ['deleted', 'unnamed', 'hidden', 'reinstated', 'kept', 'edited'])
    recipes[name] = await shareRecipe(author, { authorName: 'Alex' });
  for (const name of ['withdrawn', 'planned'])
    ideas[name] = await shareIdea(author, { authorName: 'Alex' });
  await queryRows("update roadmap_items set status = 'planned' where id = $1", ideas.planned.id);
  const ideaPath = `/roadmap/${ideas.planned.id}`;
  const ratingPath = `/recipes/${recipes.kept.id}/rating`;
  consentingProfile = await setCoachConsent(author, Date.now());
  await askCoach(author);
  await author.sendWrite('PUT', `/water-entries/${drink.id}`, drink);
  await reader.sendWrite('PUT', `${ideaPath}/vote`, { hasVoted: true });
  await reader.sendWrite('PUT', `${ideaPath}/follow`, { isFollowing: true });
  await reader.sendWrite('PUT', ratingPath, { stars: 1, difficulty: 5 });
  // The reader's erasures so far precede the backup.
  await setCoachConsent(reader, Date.now());
  await askCoach(reader);
  await reader.sendWrite('DELETE', '/coach/messages');
  await setCoachConsent(reader, null);
  await setCoachConsent(reader, Date.now());
  await askCoach(reader);
  await changePassword(reader);
  await deployment.createBackup();

  const [eventPath] = await listEventFiles(deployment.erasureDirectory);
  await appendFile(eventPath, '{"id":"interrupted');
  await setHidden(recipes.hidden, true);
  await setHidden(recipes.reinstated, true);
  await setHidden(recipes.reinstated, false);
  const pendingSql = 'select from erasure_events where subject_hash is not null';
  await vi.waitUntil(async () => (await queryRows(pendingSql)).length === 0, 30_000);
  await deletedUser.sendWrite('DELETE', '/account');
  await reader.sendWrite('PUT', `${ideaPath}/vote`, { hasVoted: false });
  await reader.sendWrite('PUT', `${ideaPath}/follow`, { isFollowing: false });
  await reader.sendWrite('PUT', ratingPath, { stars: 5, difficulty: 1 });
  await author.sendWrite('DELETE', '/coach/messages');
  await author.sendWrite('DELETE', `/roadmap/${ideas.withdrawn.id}`);
  await author.sendWrite('DELETE', ideaPath);
  await author.sendWrite('DELETE', `/recipes/${recipes.deleted.id}`);
  await author.sendWrite('PUT', `/recipes/${recipes.unnamed.id}`, RECIPE_INPUT);
  await author.sendWrite('PUT', `/recipes/${recipes.edited.id}`, {
    ...RECIPE_INPUT,
    steps: 'Mix.',
  });
  await changePassword(author);
  await setCoachConsent(author, null);
  await author.sendWrite('POST', '/water-entries/batch', {
    writes: [{ id: drink.id, updatedAt: drink.updatedAt + 1, record: null }],
  });

  await Promise.all(replicas.map((replica) => replica.killProcess()));
  await deployment.restoreBackup();
  expect((await deployment.finishRestore()).stderr).toContain('incompleteLineCount=1');
  expect((await deployment.finishRestore()).stderr).toContain('replayedCount=0');
  replicas = [await deployment.startReplica()];
  author = await signIn(replicas[0], author.email);
  reader = await signIn(replicas[0], reader.email);
}, 180_000);

it('keeps a cleared conversation, a deleted record and a deleted account erased', async () => {
  expect((await readBody(author, '/coach/messages')).exchanges).toEqual([]);
  await author.sendWrite('PUT', `/water-entries/${drink.id}`, drink);
  expect((await readBody(author, '/water-entries')).records).toEqual([]);
  expect(await queryRows('select from users where id = $1', deletedUser.id)).toEqual([]);
});

it('keeps a consent withdrawn, also when a phone that missed it uploads its profile', async () => {
  await author.sendWrite('PUT', `/profiles/${consentingProfile.id}`, consentingProfile);
  expect((await readBody(author, '/profiles')).records).toMatchObject([{ coachConsentAt: null }]);
});

it('disables a replaced password and the tokens that its change revoked', async () => {
  expect(await getLoginStatus(author, TEST_PASSWORD)).toBe(401);
  expect((await replicas[0].createClient(revokedToken)('GET', '/changes')).status).toBe(401);
});

it('keeps posts withdrawn, deleted, anonymous and hidden', async () => {
  const readAuthor = async (path) => (await readBody(reader, path)).author;
  expect(await readAuthor(`/roadmap/${ideas.withdrawn.id}`)).toBeUndefined();
  expect(await readAuthor(`/roadmap/${ideas.planned.id}`)).toEqual({ kind: 'deleted', name: null });
  expect(await readAuthor(`/recipes/${recipes.deleted.id}`)).toBeUndefined();
  expect(await readAuthor(`/recipes/${recipes.hidden.id}`)).toBeUndefined();
  expect(await readAuthor(`/recipes/${recipes.unnamed.id}`)).toEqual({
    kind: 'member',
    name: null,
  });
  expect(await readAuthor(`/recipes/${recipes.reinstated.id}`)).toMatchObject({ name: 'Alex' });
});

it('shows a post’s replaced text only to its author, until they save it again', async () => {
  const path = `/recipes/${recipes.edited.id}`;
  expect((await reader.sendRequest('GET', path)).status).toBe(404);
  expect(JSON.stringify(await readBody(reader, '/recipes?sort=newest'))).not.toContain(
    recipes.edited.id,
  );
  expect(await readBody(author, path)).toMatchObject({ isWithheld: true });
  await author.sendWrite('PUT', path, { ...RECIPE_INPUT, steps: 'Mix.' });
  expect(await readBody(reader, path)).toMatchObject({ steps: 'Mix.' });
});

it('does not return a withdrawn vote or follow, or a replaced rating', async () => {
  expect(await readBody(reader, `/roadmap/${ideas.planned.id}`)).toMatchObject({
    voteCount: 1,
    hasVoted: false,
    isFollowing: false,
  });
  expect(await readBody(reader, `/recipes/${recipes.kept.id}`)).toMatchObject({ ratingCount: 0 });
});

it('does not repeat an erasure that precedes the backup', async () => {
  expect(await getLoginStatus(reader, OTHER_TEST_PASSWORD)).toBe(200);
  expect((await readBody(reader, '/coach/messages')).exchanges).toHaveLength(1);
  expect((await readBody(reader, '/profiles')).records[0].coachConsentAt).not.toBeNull();
});

it('logs no identifier, name or tracker, and refuses to finish without a log', async () => {
  const [eventPath] = await listEventFiles(deployment.erasureDirectory);
  const text = await readFile(eventPath, 'utf8');
  for (const value of [author.id, author.email, drink.id, recipes.deleted.id, 'Alex', 'water'])
    expect(text).not.toContain(value);
  await replicas[0].killProcess();
  await rm(deployment.erasureDirectory, { recursive: true });
  await expect(deployment.finishRestore()).rejects.toThrow('Usage:');
});

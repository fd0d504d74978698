import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createTestServer } from '../../../__tests__/harness';
import { removeDeletedAccounts } from '../../accounts/deletion';
import { IDEA_INPUT, listIds, readBody, shareIdea } from '../../moderation/__tests__/support';

const server = await createTestServer();
const author = await server.createActiveUser();

const setVote = (user, id, hasVoted) =>
  user.sendRequest('PUT', `/roadmap/${id}/vote`, { hasVoted });
const setStatus = (id, status) =>
  server.queryRows('update roadmap_items set status = $1 where id = $2', status, id);

it('counts 50 parallel voters who repeat exactly, also after account deletion', async () => {
  const { id } = await shareIdea(author);
  const readVoteCount = async () => (await readBody(author, `/roadmap/${id}`)).voteCount;
  const voters = await Promise.all(Array.from({ length: 50 }, server.createActiveUser));
  const setVotesTwice = (users, hasVoted) =>
    Promise.all([...users, ...users].map((user) => setVote(user, id, hasVoted)));
  await setVotesTwice(voters, true);
  expect(await readVoteCount()).toBe(51);
  await setVotesTwice(voters.slice(40), false);
  expect(await readVoteCount()).toBe(41);
  await voters[0].sendRequest('DELETE', '/account');
  await removeDeletedAccounts(server);
  expect(await readVoteCount()).toBe(40);

  const newerIdea = await shareIdea(author);
  expect((await listIds(author, '/roadmap', { sort: 'mostVotes' }))[0]).toBe(id);
  expect((await listIds(author, '/roadmap', { sort: 'newest' }))[0]).toBe(newerIdea.id);
});

it('shows a status set in SQL as unread until the follower has seen that status', async () => {
  const { id } = await shareIdea(author);
  const follower = await server.createActiveUser();
  const countUnread = async () => (await readBody(follower, '/roadmap/unread-count')).unreadCount;
  const setSeenStatus = (status) =>
    follower.sendRequest('PUT', `/roadmap/${id}/seen-status`, { status });
  await setStatus(id, 'planned');
  await follower.sendRequest('PUT', `/roadmap/${id}/follow`, { isFollowing: true });
  expect(await countUnread()).toBe(0);

  await setStatus(id, 'shipped');
  for (const filter of ['unread', 'following', 'shipped'])
    expect(await listIds(follower, '/roadmap', { filter })).toEqual([id]);
  expect((await setSeenStatus('inProgress')).body.hasUnreadUpdate).toBe(true);
  expect(await countUnread()).toBe(1);
  await setSeenStatus('shipped');
  expect(await countUnread()).toBe(0);
});

it('accepts a repeated suggestion until another user has voted for it', async () => {
  const { id } = await shareIdea(author);
  const repeatRequest = (title) =>
    author.sendRequest('PUT', `/roadmap/${id}`, { ...IDEA_INPUT, title });
  expect((await repeatRequest('Corrected')).body).toMatchObject({
    title: 'Corrected',
    voteCount: 1,
  });
  await setVote(await server.createActiveUser(), id, true);
  expect((await repeatRequest('Different')).errorCode).toBe('already_shared');
});

it('lets only the author withdraw an idea, and anonymises one that has a status', async () => {
  const { id } = await shareIdea(author, { authorName: 'Alex' });
  const otherUser = await server.createActiveUser();
  expect((await otherUser.sendRequest('DELETE', `/roadmap/${id}`)).status).toBe(404);
  await setStatus(id, 'planned');
  await author.sendRequest('DELETE', `/roadmap/${id}`);
  expect((await readBody(author, `/roadmap/${id}`)).author).toEqual({
    kind: 'deleted',
    name: null,
  });
});

it('refuses a long body and the 21st post of a day, and pages the rest', async () => {
  const user = await server.createActiveUser();
  const sendIdea = async (input) =>
    (await user.sendRequest('PUT', `/roadmap/${randomUUID()}`, input)).body;
  expect((await sendIdea({ ...IDEA_INPUT, body: 'x'.repeat(1001) })).error.fields).toEqual({
    body: 'Use 1000 characters or fewer.',
  });
  for (let index = 0; index < 20; index++) await shareIdea(user);
  expect((await sendIdea(IDEA_INPUT)).error.message).toBe(
    'You can share up to 20 recipes and ideas a day. Try again in 24 hours.',
  );
  const rows = await server.queryRows(
    'select id from roadmap_items order by vote_count desc, sequence_number desc',
  );
  expect(await listIds(user, '/roadmap')).toEqual(rows.map(({ id }) => id));
});

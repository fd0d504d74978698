import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createTestServer } from '../../../__tests__/harness';
import { removeDeletedAccounts } from '../../accounts/deletion';
import { IDEA_INPUT, listIds, readBody, RECIPE_INPUT, shareIdea, shareRecipe } from './support';

const server = await createTestServer();
const createUsers = () => Promise.all([server.createActiveUser(), server.createActiveUser()]);

describe.each([
  {
    postKind: 'recipe',
    path: '/recipes',
    table: 'recipes',
    sharePost: shareRecipe,
    writes: { '': RECIPE_INPUT, '/rating': { stars: 1, difficulty: 1 } },
  },
  {
    postKind: 'roadmapItem',
    path: '/roadmap',
    table: 'roadmap_items',
    sharePost: shareIdea,
    writes: {
      '': IDEA_INPUT,
      '/vote': { hasVoted: true },
      '/follow': { isFollowing: true },
      '/seen-status': { status: 'planned' },
    },
  },
])('$postKind', ({ postKind, path, table, sharePost, writes }) => {
  it('vanishes from every endpoint when hidden, also for its author', async () => {
    const users = await createUsers();
    const { id: postId } = await sharePost(users[0]);
    await server.queryRows(`update ${table} set hidden = true where id = $1`, postId);
    await server.queryRows("update roadmap_items set status = 'declined' where id = $1", postId);
    const requests = [
      ['GET', `${path}/${postId}`],
      ['DELETE', `${path}/${postId}`],
      ['POST', '/reports', { postKind, postId, reason: 'spam' }],
      ['POST', '/blocks', { postKind, postId }],
      ...Object.entries(writes).map(([suffix, body]) => [
        'PUT',
        `${path}/${postId}${suffix}`,
        body,
      ]),
    ];
    for (const user of users) {
      for (const request of requests) {
        expect(await user.sendRequest(...request), request.join()).toMatchObject({
          status: 404,
          body: { error: { message: expect.stringContaining('no longer available') } },
        });
      }
      expect(await listIds(user, path)).not.toContain(postId);
      expect(await readBody(user, '/roadmap/unread-count')).toEqual({ unreadCount: 0 });
    }
  });

  it('is hidden from a blocker only, until unblocked, and identifies no account', async () => {
    const [author, reader] = await createUsers();
    const post = await sharePost(author, { authorName: 'Alex' });
    const otherPost = await sharePost(author, { authorName: 'Alex' });
    const reference = { postKind, postId: post.id };
    const responses = [await readBody(reader, path), await readBody(reader, `${path}/${post.id}`)];
    expect((await author.sendRequest('POST', '/blocks', reference)).errorCode).toBe(
      'not_blockable',
    );
    await reader.sendRequest('POST', '/blocks', reference);
    const { blocks } = await readBody(reader, '/blocks');
    expect(blocks).toEqual([{ id: expect.any(String), authorName: 'Alex', postTitle: post.title }]);
    expect(JSON.stringify([responses, blocks])).not.toMatch(
      new RegExp(`${author.id}|${author.email}`),
    );

    await author.sendRequest('DELETE', `/blocks/${blocks[0].id}`);
    expect(await listIds(reader, path)).not.toContain(otherPost.id);
    expect(await listIds(author, path)).toContain(otherPost.id);
    await reader.sendRequest('DELETE', `/blocks/${blocks[0].id}`);
    expect(await listIds(reader, path)).toContain(otherPost.id);
  });

  it('loses its title in the list of blocks when hidden', async () => {
    const [author, reader] = await createUsers();
    const { id: postId } = await sharePost(author);
    await reader.sendRequest('POST', '/blocks', { postKind, postId });
    await server.queryRows(`update ${table} set hidden = true where id = $1`, postId);
    expect((await readBody(reader, '/blocks')).blocks).toMatchObject([{ postTitle: null }]);
  });

  it('does not link an anonymous post to its author’s name through a block', async () => {
    const [author, reader] = await createUsers();
    const anonymousPost = await sharePost(author);
    const namedPost = await sharePost(author, { authorName: 'Alex' });
    const renamedPost = await sharePost(author, { authorName: 'Sasha' });
    await reader.sendRequest('POST', '/blocks', { postKind, postId: anonymousPost.id });
    expect(await listIds(reader, path)).toContain(namedPost.id);

    await reader.sendRequest('POST', '/blocks', { postKind, postId: namedPost.id });
    expect((await readBody(reader, '/blocks')).blocks).toHaveLength(2);
    for (const { id } of [anonymousPost, namedPost, renamedPost])
      expect((await reader.sendRequest('GET', `${path}/${id}`)).status).toBe(404);
  });

  it('does not reveal through a block that an anonymous post has the same author', async () => {
    const [author, reader] = await createUsers();
    const otherPost = await sharePost(author);
    for (const authorName of [null, 'Alex']) {
      const { id: postId } = await sharePost(author, { authorName });
      const blockPost = () => reader.sendRequest('POST', '/blocks', { postKind, postId });
      await Promise.all([blockPost(), blockPost()]);
      const ids = await listIds(reader, path);
      expect(ids).not.toContain(postId);
      expect(ids).toContain(otherPost.id);
    }
    await reader.sendRequest('POST', '/blocks', { postKind, postId: otherPost.id });
    expect((await readBody(reader, '/blocks')).blocks).toHaveLength(3);
  });

  it('stays blocked when its author turns off their name or deletes the account', async () => {
    const [author, reader] = await createUsers();
    const posts = [];
    for (let index = 0; index < 3; index++)
      posts.push(await sharePost(author, { authorName: 'Alex' }));
    const ids = posts.map(({ id }) => id);
    const listVisibleIds = async () =>
      (await listIds(reader, path)).filter((id) => ids.includes(id));
    await reader.sendRequest('POST', '/blocks', { postKind, postId: ids[0] });
    for (const id of ids.slice(0, 2)) {
      const { body } = await author.sendRequest('PUT', `${path}/${id}`, writes['']);
      expect(body.author.name).toBeNull();
    }
    expect(await listVisibleIds()).toEqual([]);

    await author.sendRequest('DELETE', '/account');
    await removeDeletedAccounts(server);
    expect(await listVisibleIds()).toEqual([]);
    const { blocks } = await readBody(reader, '/blocks');
    expect(blocks).toMatchObject([{ authorName: null }]);

    await reader.sendRequest('DELETE', `/blocks/${blocks[0].id}`);
    expect(await listVisibleIds()).toHaveLength(3);
    await reader.sendRequest('POST', '/blocks', { postKind, postId: ids[0] });
    expect(await listVisibleIds()).toHaveLength(2);
  });

  it('stays hidden from its reporter only, also once the report is resolved', async () => {
    const [author, reporter] = await createUsers();
    const { id: postId } = await sharePost(author);
    await reporter.sendRequest('POST', '/reports', { postKind, postId, reason: 'spam' });
    await server.queryRows('update post_reports set resolved_at = now()');
    expect(await listIds(reporter, path)).not.toContain(postId);
    expect(await listIds(await server.createActiveUser(), path)).toContain(postId);
  });

  it('is anonymised as soon as its author deletes the account', async () => {
    const [author, reader] = await createUsers();
    const postPath = `${path}/${(await sharePost(author, { authorName: 'Alex' })).id}`;
    expect((await readBody(reader, postPath)).author).toEqual({ kind: 'member', name: 'Alex' });
    await author.sendRequest('DELETE', '/account');
    expect((await readBody(reader, postPath)).author).toEqual({ kind: 'deleted', name: null });
  });
});

it('gives the documented moderator role its documented actions and nothing else', async () => {
  const [author, reporter] = await createUsers();
  const posts = { recipe: await shareRecipe(author), roadmapItem: await shareIdea(author) };
  for (const [postKind, { id }] of Object.entries(posts)) {
    for (const reason of ['other', 'spam'])
      await reporter.sendRequest('POST', '/reports', { postKind, postId: id, reason });
  }
  await server.queryRows(
    `insert into coach_reports (user_id, reply_id, reason, question_text, reply_text, reply_kind, reported_at)
     values ($1, gen_random_uuid(), 'harmful', 'Question', 'Reply', 'model', now())`,
    reporter.id,
  );
  const roleName = `moderator_test_${randomUUID().slice(0, 8)}`;
  const manual = readFileSync(
    new URL('../../../../../docs/moderation.md', import.meta.url),
    'utf8',
  );
  const [roleSql, listSql, hideSql, resolveSql, statusSql] = [
    ...manual.matchAll(/```sql\n([^`]+)```/g),
  ].map(([, text]) => text.replaceAll('cairnwell_moderator', roleName));

  // A role is shared by all databases, so it is created in a transaction that is rolled back.
  const client = await server.database.$client.connect();
  onTestFinished(() => client.query('rollback').finally(() => client.release()));
  await client.query(
    `begin; ${roleSql}; grant ${roleName} to current_user; set local role ${roleName}`,
  );
  const runAction = (text, id) => client.query(text.replaceAll(":'id'", `'${id}'`));
  const readReports = async () =>
    Object.fromEntries((await client.query(listSql)).rows.map((row) => [row.kind, row]));

  expect((await client.query(listSql)).rowCount).toBe(3);
  const reports = await readReports();
  expect(reports).toMatchObject({
    recipe: { title: 'Egg pot', reason: 'spam' },
    roadmapItem: { body: 'Scan a pack.' },
    coachReply: { title: 'Question', body: 'Reply' },
  });
  await runAction(hideSql, reports.recipe.item_id);
  await runAction(resolveSql, reports.roadmapItem.report_id);
  await runAction(resolveSql, reports.coachReply.report_id);
  expect(await readReports()).toEqual({});
  expect((await runAction(statusSql, posts.roadmapItem.id)).rowCount).toBe(1);

  const { rows } = await client.query(
    `select relname from pg_class where relnamespace = 'public'::regnamespace and relkind in ('r', 'v')
     and has_any_column_privilege(oid, 'select, insert, update') order by relname`,
  );
  expect(rows.map(({ relname }) => relname)).toEqual([
    'coach_reports',
    'open_reports',
    'post_reports',
    'recipes',
    'roadmap_items',
  ]);
  for (const statement of [
    'select from dose_entries',
    'select author_id from recipes',
    'select user_id from post_reports',
    'select user_id from coach_reports',
    "update recipes set title = ''",
    'delete from roadmap_items',
  ]) {
    await client.query('savepoint before_statement');
    await expect(client.query(statement), statement).rejects.toThrow('permission denied');
    await client.query('rollback to before_statement');
  }
});

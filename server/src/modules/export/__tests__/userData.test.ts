import { toCamelCase } from 'drizzle-orm/casing';
import { expect, it } from 'vitest';
import { createTestServer } from '../../../__tests__/harness';
import { createJobHandlers } from '../../../jobs/jobHandlers';
import { FILL_FUNCTIONS, TABLES_WITHOUT_USER_DATA } from './userDataFixtures';

const server = await createTestServer();

const listTables = () =>
  server.queryRows(`
    select table_schema as schema, table_name as name from information_schema.tables
    where table_type = 'BASE TABLE' and table_schema not in ('pg_catalog', 'information_schema')`);

/** Counts, in every table of every schema, the rows whose text contains the user's id or email. */
async function countUserRows({ id, email }) {
  const counts: Record<string, number> = {};
  for (const { schema, name } of await listTables()) {
    const rows = await server.queryRows(
      `select from "${schema}"."${name}" as stored_row
       where strpos(stored_row::text, $1) > 0 or strpos(stored_row::text, $2) > 0`,
      id,
      email,
    );
    if (rows.length > 0) counts[name] = rows.length;
  }
  return counts;
}

const user = await server.createActiveUser();
const otherUser = await server.createActiveUser();
for (const fillTables of FILL_FUNCTIONS) {
  await fillTables({ server, user, otherUser });
  await fillTables({ server, user: otherUser, otherUser: user });
}
const userRowCounts = await countUserRows(user);

it('fills every table that is not declared free of user data', async () => {
  const tableNames = (await listTables())
    .filter(({ schema }) => schema === 'public')
    .map(({ name }) => name);
  expect(tableNames.filter((name) => !userRowCounts[name]).sort()).toEqual(
    [...TABLES_WITHOUT_USER_DATA].sort(),
  );
});

it('exports every filled table, with no secret and nothing that identifies another user', async () => {
  const { body } = await user.sendRequest('GET', '/account/export.json');
  const missingTableNames = Object.keys(userRowCounts).filter(
    (name) => !body[toCamelCase(name)]?.length,
  );
  expect(missingTableNames).toEqual([]);
  expect(body).toMatchObject({
    users: [{ email: user.email, dob: '1980-01-01' }],
    wellbeingCheckins: [{ note: 'First line\nsecond line' }],
    chatMessages: [{ text: 'Question', at: 1000 }],
  });
  const text = JSON.stringify(body);
  for (const value of [otherUser.id, otherUser.email, 'Hash', 'Token'])
    expect(text).not.toContain(value);
});

it('ends access at once, and leaves no trace after the removal job', async () => {
  await user.sendRequest('DELETE', '/account');
  expect((await user.sendRequest('GET', '/changes')).errorCode).toBe('account_deleted');
  expect(await countUserRows(user)).toHaveProperty('dose_entries');

  await server.jobQueue.startWorkers(createJobHandlers(server), server.app.log);
  await expect.poll(() => countUserRows(user), { interval: 300 }).toEqual({});

  expect((await user.sendRequest('GET', '/changes')).errorCode).toBe('account_deleted');
  expect(await countUserRows(otherUser)).toMatchObject({ users: 1, dose_entries: 1 });
});

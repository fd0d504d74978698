import { createHash } from 'node:crypto';
import { createSession } from '../../../../../server/src/modules/accounts/sessions';
import { SIMULATED_TABLE_NAMES } from './model';

const TABLE_NAMES = [...Object.values(SIMULATED_TABLE_NAMES), 'tombstones'];

/** One new account on the real server. */
export async function createAccountBackend(server, pageSize: number) {
  const { id, email, token } = await server.createActiveUser();
  const user = { id, email, dob: '1980-01-01', consentedAt: 1 };
  return {
    initialCredentials: { token, account: { id, email, stage: 'active' } },
    createCredentials: () => createSession(server.database, user, server.clock.now),

    async listRecords(validToken: string) {
      const { body } = await server.createClient(validToken)('GET', '/changes');
      return body.changes.flatMap(({ record }) => record ?? []);
    },

    /** The response's body resolves in a microtask, which keeps the device deterministic. */
    async handleRequest({ url, init: { method, headers, body } }) {
      const { pathname, searchParams } = new URL(url);
      if (method === 'GET') searchParams.set('limit', String(pageSize));
      const response = await server.app.inject({
        url: `${pathname}?${searchParams}`,
        method,
        headers,
        payload: body,
      });
      if (![200, 401, 409].includes(response.statusCode))
        throw new Error(`path=${pathname} returned status=${response.statusCode}`);
      return { status: response.statusCode, json: async () => response.json() };
    },

    expireToken: (expiredToken: string) =>
      server.queryRows(
        'update sessions set expires_at = to_timestamp(0) where token_hash = $1',
        createHash('sha256').update(expiredToken).digest('base64url'),
      ),

    /** Copies the account's rows, and returns a function that restores them under a new epoch. */
    async createBackup() {
      const columns = TABLE_NAMES.map(
        (name) => `(select json_agg(${name})::text from ${name} where user_id = $1) as ${name}`,
      );
      const [backup] = await server.queryRows(
        `select revision, ${columns.join()} from users where id = $1`,
        id,
      );
      return async () => {
        for (const name of TABLE_NAMES) {
          await server.queryRows(`delete from ${name} where user_id = $1`, id);
          if (!backup[name]) continue;
          await server.queryRows(
            `insert into ${name} select * from json_populate_recordset(null::${name}, $1)`,
            backup[name],
          );
        }
        await server.queryRows('update users set revision = $2 where id = $1', id, backup.revision);
        await server.queryRows('update sync_state set epoch = gen_random_uuid()');
      };
    },
  };
}

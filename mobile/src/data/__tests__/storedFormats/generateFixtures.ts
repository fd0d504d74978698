import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { ENTITY_NAMES } from '@cairnwell/core/entities';
import { createMemoryServices } from '../../../../../dev/fakes/createMemoryServices';
import { runProgram } from '../../../../../server/src/__tests__/deployment';
import { PASSWORD } from '../../../../../server/src/__tests__/harness';
import { computePasswordHash } from '../../../../../server/src/modules/accounts/passwords';
import { FILL_FUNCTIONS } from '../../../../../server/src/modules/export/__tests__/userDataFixtures';
import { SessionManager } from '../../session/sessionManager';
import { commitChanges } from '../../store/commitChanges';
import { addRejectedWrite } from '../../store/outbox';
import { readRecords } from '../../store/queries';
import { createRecord, deleteRecord, patchRecord } from '../../store/recordChanges';
import { listVersions } from '../../store/recordVersions';
import { createInjectingFetch, createWaterFields, NOW } from '../support';

export const sortVersions = (versions) =>
  [...versions].sort((left, right) => (left.id < right.id ? -1 : 1));

export async function listAllVersions(store) {
  const versions = await Promise.all(
    ENTITY_NAMES.map((entity) =>
      store.runTransaction((transaction) => listVersions(transaction, entity)),
    ),
  );
  return sortVersions(versions.flat());
}

/** Syncs a device, then leaves a new record, an edit and a deletion in its outbox. */
async function fillDevice(server, { id, email, token }) {
  const services = createMemoryServices({ fetch: createInjectingFetch(server.app) });
  const manager = new SessionManager(services);
  await manager.signIn({ token, account: { id, email, stage: 'active' } });
  const { store, syncEngine } = manager.state.getState();
  const [{ next: drink }] = await commitChanges(store, [
    createRecord('waterEntry', createWaterFields(500)),
  ]);
  await syncEngine.requestSync();
  syncEngine.stop();

  const [reading] = await readRecords(store, 'weightReading', { includeFuture: true });
  await commitChanges(store, [createRecord('waterEntry', createWaterFields(330))]);
  await commitChanges(
    store,
    [
      patchRecord('weightReading', reading.id, { correctedValue: 87.5 }),
      deleteRecord('waterEntry', drink.id),
    ],
    { deviceValues: { example: { savedAt: NOW } } },
  );
  await store.runTransaction((transaction) =>
    addRejectedWrite(transaction, {
      version: drink,
      error: { code: 'validation_failed', message: 'Some details are not valid.' },
    }),
  );
  const { database } = store.options;
  return {
    versions: await listAllVersions(store),
    storage: {
      secureStorage: { credentials: await services.secureStorage.getItem('credentials') },
      databases: { [`cairnwell-user-${id}`]: await database.getMany(await database.getAllKeys()) },
    },
  };
}

/** Writes one account, with rows in every table, as the current code stores it. */
export async function generateFixtures(server, outputDirectory: string) {
  const [user, otherUser] = [await server.createActiveUser(), await server.createActiveUser()];
  await server.queryRows(
    'update identities set password_hash = $1',
    await computePasswordHash(PASSWORD),
  );
  for (const fillTables of FILL_FUNCTIONS) await fillTables({ server, user, otherUser });
  const { versions, storage } = await fillDevice(server, user);
  const { body: accountExport } = await user.sendRequest('GET', '/account/export.json');
  // pg-boss migrates its own schema.
  const dumpOptions = ['--inserts', '--no-owner', '--no-privileges', '--exclude-schema=pgboss'];
  const { stdout } = await runProgram('pg_dump', [...dumpOptions, server.config.DATABASE_URL]);

  const files = {
    // Without psql's meta-commands, any client can run the dump.
    'database.sql': stdout.replace(/^(\\|--).*\n/gm, '').replace(/\n{3,}/g, '\n\n'),
    'device.json': JSON.stringify(storage, null, 2),
    'expected.json': JSON.stringify({ versions, accountExport }, null, 2),
  };
  await mkdir(outputDirectory, { recursive: true });
  for (const [name, text] of Object.entries(files))
    await writeFile(path.join(outputDirectory, name), `${text.trim()}\n`);
}

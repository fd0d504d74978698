import { createHash } from 'node:crypto';
import { expect, test } from 'vitest';
import * as z from 'zod';
import { ENTITY_NAMES, entityRegistry, getFieldDefaults, RECORD_SCHEMA_VERSION } from '..';

/** After a change to the entities, raise `RECORD_SCHEMA_VERSION` and add its hash. Edit no released entry. */
const SCHEMA_HASHES = {
  2: '24b93755c26a77a5',
};

test('RECORD_SCHEMA_VERSION rises with every change to a schema, default or merge policy', () => {
  const descriptions = ENTITY_NAMES.map((entity) => {
    const { getSchema, deletePolicy, fieldMerge } = entityRegistry[entity];
    return [
      entity,
      z.toJSONSchema(getSchema()),
      getFieldDefaults(entity),
      deletePolicy,
      fieldMerge,
    ];
  });
  const hash = createHash('sha256').update(JSON.stringify(descriptions)).digest('hex').slice(0, 16);
  expect(Object.entries(SCHEMA_HASHES).at(-1)).toEqual([String(RECORD_SCHEMA_VERSION), hash]);
});

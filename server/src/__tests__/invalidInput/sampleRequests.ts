import { ENTITY_NAMES, entityRegistry, PROFILE_ID } from '@cairnwell/core/entities';
import * as z from 'zod';
import { createSampleRecord } from '../sampleRecords';

/** Used for every id; it is valid for all entities. */
export const SAMPLE_ID = PROFILE_ID;

/** The first that matches a field's pattern and minimum length is used. */
const SAMPLE_TEXTS = [
  'boiled-egg',
  SAMPLE_ID,
  'sample@example.test',
  '1980-01-01',
  '123456',
  '00012348',
  '1_1',
  `${SAMPLE_ID}:0`,
];

function generateValue(schema) {
  if (schema.anyOf) return generateValue(schema.anyOf[0]);
  if (schema.enum) return schema.enum[0];
  if ('const' in schema) return schema.const;
  switch ([schema.type].flat()[0]) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties).map(([key, child]) => [key, generateValue(child)]),
      );
    case 'array':
      return [generateValue(schema.items)];
    case 'boolean':
      return true;
    case 'string':
      return SAMPLE_TEXTS.find(
        (text) =>
          text.length >= (schema.minLength ?? 0) &&
          (schema.allOf ?? [schema]).every(({ pattern = '' }) => RegExp(pattern).test(text)),
      );
    default:
      return schema.minimum ?? 1;
  }
}

function createRecordBody({ url }) {
  const entity = ENTITY_NAMES.find((name) => entityRegistry[name].path === url.split('/')[1]);
  if (!entity) return undefined;
  const record = createSampleRecord(entity, { id: SAMPLE_ID });
  return url.endsWith('/batch')
    ? { writes: [{ id: record.id, updatedAt: record.updatedAt, record }] }
    : record;
}

/** Returns valid `params`, `querystring` and `body` for `route`, with every optional field set. */
export function createSampleRequest(route) {
  const request = {};
  for (const part of ['params', 'querystring', 'body']) {
    const schema = route.schema?.[part];
    if (!schema) continue;
    request[part] =
      (part === 'body' && createRecordBody(route)) ||
      generateValue(z.toJSONSchema(schema, { io: 'input' }));
    // A failure here means that a new field needs an entry in SAMPLE_TEXTS.
    schema.parse(request[part]);
  }
  return request;
}

/** Lists every value nested in `parent`, each with a function that copies `parent` replacing it. */
export function listFields(parent, parentPath = '') {
  if (typeof parent !== 'object' || parent === null) return [];
  return Object.entries(parent).flatMap(([key, value]) => {
    const path = `${parentPath}/${key}`;
    const replaceValue = (replacement) =>
      Object.assign(structuredClone(parent), { [key]: replacement });
    const nestedFields = listFields(value, path).map((field) => ({
      ...field,
      replaceValue: (replacement) => replaceValue(field.replaceValue(replacement)),
    }));
    return [{ path, value, replaceValue }, ...nestedFields];
  });
}

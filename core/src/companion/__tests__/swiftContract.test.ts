import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import * as z from 'zod';
import {
  CLOCK_TOLERANCE_MS,
  COMPANION_SCHEMA_VERSION,
  companionSnapshotSchema,
  UNDO_WINDOW_MS,
  watchEventSchema,
} from '..';
import { MAX_ROUTE_POINT_COUNT } from '../../entities';
import { METRES_PER_UNIT } from '../../movement';
import { getDoseReminderId } from '../../reminders';
import { ML_PER_FLUID_OUNCE } from '../../units';

const SCALAR_TYPES = {
  String: 'string',
  Bool: 'boolean',
  Double: 'number',
  Int: 'integer',
  Int64: 'integer',
  Timestamp: 'integer',
};

function readSwift(relativePath: string): string {
  return readFileSync(new URL(`../../../../mobile/${relativePath}.swift`, import.meta.url), 'utf8');
}

const modelSource =
  readSwift('targets/watch/Model/CompanionSnapshot') + readSwift('targets/watch/Model/WatchEvent');
const bridgeSource = readSwift('modules/watch-bridge/ios/DoseReminders');

/** Describes a Codable type as `describeSchema` describes a schema. An optional field ends in `?`. */
function describeSwiftType(source: string, type: string) {
  if (type in SCALAR_TYPES) return SCALAR_TYPES[type];
  const [, dictionaryKey, elementType] = /^\[(String: )?(.+)\]$/.exec(type) ?? [];
  if (elementType)
    return { [dictionaryKey ? 'values' : 'items']: describeSwiftType(source, elementType) };
  const [, keyword, body] = new RegExp(`(struct|enum) ${type}:.*\\{\\n([^]*?)\\n\\}`).exec(source)!;
  if (keyword === 'enum') return body.replace('case', '').trim().split(', ').sort().join('|');
  const fields = [...body.matchAll(/^ {2}(?:let|var) (\w+): ([^{?\n]+)(\??)$/gm)];
  return Object.fromEntries(
    fields.map(([, name, fieldType, suffix]) => [
      name + suffix,
      describeSwiftType(source, fieldType),
    ]),
  );
}

function describeJsonSchema(schema) {
  if (schema.anyOf) return describeJsonSchema(schema.anyOf[0]);
  if (schema.enum) return [...schema.enum].sort().join('|');
  if (Number.isInteger(schema.const)) return 'integer';
  const type = [schema.type].flat()[0];
  if (type === 'array')
    return { items: describeJsonSchema(schema.prefixItems?.[0] ?? schema.items) };
  if (type !== 'object') return type;
  if (!schema.properties) return { values: describeJsonSchema(schema.additionalProperties) };
  return Object.fromEntries(
    Object.entries(schema.properties).map(([name, field]) => {
      const isOptional =
        field.anyOf || Array.isArray(field.type) || !schema.required.includes(name);
      return [isOptional ? `${name}?` : name, describeJsonSchema(field)];
    }),
  );
}

function describeSchema(schema: z.ZodType) {
  return describeJsonSchema(z.toJSONSchema(schema, { io: 'input' }));
}

/** Swift has one struct for all event types, in which a field that some types lack is optional. */
function describeEventSchema() {
  const variants = watchEventSchema.options.map(describeSchema);
  const fields = variants.flatMap(Object.entries).map(([name, type]) => {
    const isCommon = variants.every((variant) => name in variant);
    return [isCommon ? name : name.replace(/\??$/, '?'), type];
  });
  const types = watchEventSchema.options.map((option) => option.shape.type.value);
  return { ...Object.fromEntries(fields), type: types.sort().join('|') };
}

test('the watch decodes every snapshot field except weight', () => {
  // Swift reads tracker names as text, so that a new tracker needs no change to the watch app.
  const schema = companionSnapshotSchema
    .omit({ weight: true })
    .extend({ enabledFeatures: z.array(z.string()) });
  expect(describeSwiftType(modelSource, 'CompanionSnapshot')).toEqual(describeSchema(schema));
});

test('the watch encodes exactly the fields of the event schema', () => {
  expect(describeSwiftType(modelSource, 'WatchEvent')).toEqual(describeEventSchema());
});

test('the bridge reads only fields that the schemas have', () => {
  expect(describeEventSchema()).toMatchObject(describeSwiftType(bridgeSource, 'EventHeader'));
  expect(describeSchema(companionSnapshotSchema)).toMatchObject(
    describeSwiftType(bridgeSource, 'SnapshotHeader'),
  );
});

test('the complication reads what the watch app writes', () => {
  const writerSource =
    readSwift('targets/watch/Model/DoseSummary') +
    readSwift('targets/watch/Connectivity/ComplicationPublisher');
  const declarationPattern = /^ {2}(let \w+: .+|private static let .+)$/gm;
  const declarations = readSwift('targets/watch-widget/NextDoseProvider').match(declarationPattern);
  expect(declarations).toHaveLength(6);
  expect(writerSource.match(declarationPattern)).toEqual(declarations);
});

test.each([
  [
    'targets/watch/Model/CompanionSnapshot',
    `companionSchemaVersion = ${COMPANION_SCHEMA_VERSION}\n`,
  ],
  ['targets/watch/Model/WatchState', `undoWindowMs: Int64 = ${UNDO_WINDOW_MS}\n`],
  ['targets/watch/Model/WatchState', `clockToleranceMs: Int64 = ${CLOCK_TOLERANCE_MS}\n`],
  ['targets/watch/Model/Formatting', `mlPerFluidOunce = ${ML_PER_FLUID_OUNCE}\n`],
  ['targets/watch/Model/Formatting', `.mi ? ${METRES_PER_UNIT.mi} :`],
  ['targets/watch/Workout/WorkoutDraft', `maxRoutePointCount = ${MAX_ROUTE_POINT_COUNT}\n`],
  ['modules/watch-bridge/ios/DoseReminders', `idPrefix = "${getDoseReminderId(0).slice(0, -1)}"`],
])('%s declares %s', (relativePath, declaration) => {
  expect(readSwift(relativePath).replaceAll('_', '')).toContain(declaration);
});

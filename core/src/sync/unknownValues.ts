// A newer release may store enum values, list members and fields that this one does not know.
// Screens read a record in which each enum has a known value, and an edit puts the others back.
import { mapValues } from 'es-toolkit/object/mapValues';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import * as z from 'zod';
import { entityRegistry, getFieldDefaults, type EntityName } from '../entities';
import type { FieldValues } from './recordVersion';

type Schema = z.core.$ZodType;
type Shape = Readonly<Record<string, Schema>>;

function isObject(value: unknown): value is FieldValues {
  return typeof value === 'object' && value !== null;
}

function isList(value: unknown): value is readonly unknown[] {
  return Array.isArray(value);
}

function unwrapSchema(schema: Schema): Schema {
  const isWrapper = schema instanceof z.ZodNullable || schema instanceof z.ZodOptional;
  return isWrapper ? unwrapSchema(schema.unwrap()) : schema;
}

function isEnumSchema(schema: Schema): boolean {
  return schema instanceof z.ZodEnum || schema instanceof z.ZodLiteral;
}

function containsEnum(wrappedSchema: Schema): boolean {
  const schema = unwrapSchema(wrappedSchema);
  if (schema instanceof z.ZodArray) return containsEnum(schema.element);
  if (schema instanceof z.ZodObject) return Object.values<Schema>(schema.shape).some(containsEnum);
  return isEnumSchema(schema);
}

const enumFieldsByShape = new WeakMap<Shape, [string, Schema][]>();

function listEnumFields(shape: Shape): [string, Schema][] {
  const fields =
    enumFieldsByShape.get(shape) ??
    Object.entries(shape).filter(([, schema]) => containsEnum(schema));
  enumFieldsByShape.set(shape, fields);
  return fields;
}

/** Returns `value` itself when it is valid, and undefined for an enum value with no substitute. */
function toKnownValue(wrappedSchema: Schema, value: unknown, fallback?: unknown): unknown {
  const isValid = (candidate: unknown): boolean => z.safeParse(wrappedSchema, candidate).success;
  if (value === undefined || isValid(value)) return value;
  const schema = unwrapSchema(wrappedSchema);
  if (isEnumSchema(schema)) return ['other', fallback, null].find(isValid);
  if (schema instanceof z.ZodObject && isObject(value)) return toKnownFields(schema.shape, value);
  if (!(schema instanceof z.ZodArray && isList(value))) return value;
  const members = value.map((member) => toKnownValue(schema.element, member));
  return [...new Set(members)].filter((member) => member !== undefined);
}

function toKnownFields(shape: Shape, values: FieldValues, fallbacks?: FieldValues): FieldValues {
  let knownValues = values;
  for (const [field, schema] of listEnumFields(shape)) {
    const value = toKnownValue(schema, values[field], fallbacks?.[field]);
    if (value !== values[field]) knownValues = { ...knownValues, [field]: value };
  }
  return knownValues;
}

function getFallbacks(entity: EntityName): FieldValues {
  return { ...getFieldDefaults(entity), ...entityRegistry[entity].enumFallbacks };
}

/**
 * Replaces each unknown enum value with the first that its field allows of `other`, the entity's
 * `enumFallbacks`, the field's default and null. Failing those, a list omits the member and any
 * other field is undefined. Returns `record` itself when all its values are known.
 */
export function toKnownRecord(entity: EntityName, record: FieldValues): FieldValues {
  return toKnownFields(entityRegistry[entity].getSchema().shape, record, getFallbacks(entity));
}

function restoreMembers(
  schema: Schema,
  originals: readonly unknown[],
  members: readonly unknown[],
): unknown[] {
  const restoredMembers = members.flatMap((member) => {
    const matches = originals.filter((original) =>
      isEqual(restoreValue(schema, original, member), original),
    );
    if (matches.length === 0) return [member];
    // Several unknown enum values can share one substitute.
    return isEnumSchema(schema) ? matches : matches.slice(0, 1);
  });
  const hiddenMembers = originals.filter(
    (original) => toKnownValue(schema, original) === undefined,
  );
  return [...restoredMembers, ...hiddenMembers];
}

function restoreValue(
  wrappedSchema: Schema,
  original: unknown,
  edited: unknown,
  fallback?: unknown,
): unknown {
  const schema = unwrapSchema(wrappedSchema);
  if (isEnumSchema(schema))
    return toKnownValue(wrappedSchema, original, fallback) === edited ? original : edited;
  if (schema instanceof z.ZodObject && isObject(original) && isObject(edited))
    return restoreFields(schema.shape, original, edited);
  if (!(schema instanceof z.ZodArray && isList(original) && isList(edited))) return edited;
  const isExtensible = isEnumSchema(schema.element) || schema.element instanceof z.ZodObject;
  return isExtensible ? restoreMembers(schema.element, original, edited) : edited;
}

function restoreFields(
  shape: Shape,
  original: FieldValues,
  edited: FieldValues,
  fallbacks?: FieldValues,
): FieldValues {
  const unknownEntries = Object.entries(original).filter(([field]) => !(field in shape));
  const knownFields = mapValues(edited, (value, field) => {
    const schema = shape[field];
    return schema ? restoreValue(schema, original[field], value, fallbacks?.[field]) : value;
  });
  return { ...knownFields, ...Object.fromEntries(unknownEntries) };
}

/**
 * Returns `edited`, an edit of `toKnownRecord(entity, original)`, with the unknown fields of
 * `original` and with each unknown value whose substitute the edit left in place.
 */
export function restoreUnknownValues<Edited extends FieldValues>(
  entity: EntityName,
  original: FieldValues,
  edited: Edited,
): Edited {
  const { shape } = entityRegistry[entity].getSchema();
  return { ...edited, ...restoreFields(shape, original, edited, getFallbacks(entity)) };
}

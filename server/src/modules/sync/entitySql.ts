// SQL fragments derived from the Drizzle tables. Only schema identifiers are interpolated; request
// data is always bound. Rows travel as JSON, so one prepared statement serves any row count.
import { ENTITY_NAMES, entityRegistry, type EntityName } from '@cairnwell/core/entities';
import { getTableColumns, getTableName } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { TIMESTAMP_SQL_TYPE } from '../../db/columns';
import { entityTables } from '../../db/entityTables';

const NON_RECORD_KEYS = ['userId', 'revision', 'byteCount', 'fieldStamps'];

export const IMPORTABLE_ENTITY_NAMES = ENTITY_NAMES.filter(
  (entity) => entityRegistry[entity].isImportable,
);

/** pg prepares a named statement once per connection. */
export interface Statement {
  name: string;
  text: string;
}

interface FieldSql {
  key: string;
  column: string;
  /** Converts the column to the field's JSON value. */
  outputExpression: string;
  /** Declares the field in a `json_to_recordset(...) as input` column list. */
  inputDefinition: string;
  /** Converts the field of `input` to the column's type. */
  inputExpression: string;
}

function describeField(key: string, sqlType: string): FieldSql {
  const column = `"${toSnakeCase(key)}"`;
  const field = {
    key,
    column,
    outputExpression: sqlType === 'time' ? `to_char(${column}, 'HH24:MI')` : column,
    inputDefinition: `"${key}" ${sqlType}`,
    inputExpression: `input."${key}"`,
  };
  if (sqlType !== TIMESTAMP_SQL_TYPE) return field;
  return {
    ...field,
    outputExpression: `(extract(epoch from ${column}) * 1000)::bigint`,
    inputDefinition: `"${key}" bigint`,
    inputExpression: `to_timestamp(input."${key}" / 1000.0)`,
  };
}

export const UPDATED_AT_FIELD = describeField('updatedAt', TIMESTAMP_SQL_TYPE);

export function getEntityTableName(entity: EntityName): string {
  return getTableName(entityTables[entity]);
}

function listRecordFields(entity: EntityName): FieldSql[] {
  return Object.entries(getTableColumns(entityTables[entity]))
    .filter(([key]) => !NON_RECORD_KEYS.includes(key))
    .map(([key, column]) => describeField(key, column.getSQLType()));
}

/** Lists the fields that a write stores. */
export function listStoredFields(entity: EntityName): FieldSql[] {
  const fields = listRecordFields(entity);
  return entityRegistry[entity].fieldMerge
    ? [...fields, describeField('fieldStamps', 'jsonb')]
    : fields;
}

/** A table with a JSON document declares `byteCount`; other rows are limited by count alone. */
export function buildByteCountExpression(entity: EntityName): string {
  return 'byteCount' in getTableColumns(entityTables[entity]) ? 'byte_count' : '0';
}

/** Returns the expression of a row's `RecordVersion`; without `recordSql` it is a tombstone. */
export function buildVersionExpression(entitySql: string, recordSql = 'null'): string {
  return `json_build_object('entity', ${entitySql}, 'id', id,
    'updatedAt', ${UPDATED_AT_FIELD.outputExpression}, 'record', ${recordSql})`;
}

export function buildRecordVersionExpression(entity: EntityName): string {
  const pairs = listRecordFields(entity).map(
    (field) => `'${field.key}', ${field.outputExpression}`,
  );
  const recordSql = `json_build_object(${pairs.join(', ')})`;
  const versionSql = buildVersionExpression(`'${entity}'`, recordSql);
  if (!entityRegistry[entity].fieldMerge) return versionSql;
  const stampedSql = buildVersionExpression(
    `'${entity}'`,
    `${recordSql}, 'fieldStamps', field_stamps`,
  );
  return `case when field_stamps is null then ${versionSql} else ${stampedSql} end`;
}

/** Returns a getter that builds each entity's statement once. */
export function defineEntityStatement(
  name: string,
  buildText: (entity: EntityName) => string,
): (entity: EntityName) => Statement {
  const statements: Partial<Record<EntityName, Statement>> = {};
  return (entity) =>
    (statements[entity] ??= { name: `${name}_${entity}`, text: buildText(entity) });
}

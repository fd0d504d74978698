import type { EntityName, EntityRecord } from '../entities';

export type FieldValues = Readonly<Record<string, unknown>>;

/**
 * When each part of a record last changed. A key is `<field>`, `<set field>.<member>` or
 * `<text field>.<edit id>`; `deletedAt` is the deletion after which the record was created again.
 * An absent key has its field's stamp, or 0: the stamp of a default.
 */
export type FieldStamps = Readonly<Record<string, number>>;

/** One version of a record. A null `record` is a tombstone, which holds no health value. */
export interface RecordVersion {
  entity: EntityName;
  id: string;
  updatedAt: number;
  record: EntityRecord | null;
  /** Only for an entity with `fieldMerge`. Absent when the record was written whole. */
  fieldStamps?: FieldStamps;
}

export interface UnvalidatedVersion extends Omit<RecordVersion, 'record'> {
  record: FieldValues | null;
}

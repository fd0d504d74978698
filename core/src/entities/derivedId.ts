import { v5 as createUuidV5 } from 'uuid';

/** Part of the stored format: changing it would duplicate every record that has a derived id. */
const ID_NAMESPACE = '6f1c0b9e-52d4-4a37-9c1d-3e8a7b40c2f5';

/** Returns the UUIDv5 of `parts`, so that every device computes the same id for the same record. */
export function deriveRecordId(...parts: readonly string[]): string {
  return createUuidV5(JSON.stringify(parts), ID_NAMESPACE);
}

import type { EntityRecord } from '@cairnwell/core/entities';
import { useRecords } from '@/data';

export function useRecordsByName<Name extends 'customFood' | 'savedMeal'>(
  entity: Name,
): EntityRecord<Name>[] {
  const { records } = useRecords(entity);
  return [...records].sort((first, second) => first.name.localeCompare(second.name));
}

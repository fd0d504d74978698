import { expect, test } from 'vitest';
import { toKnownRecord } from '..';
import { ENTITY_NAMES, entityRegistry } from '../../entities';

test('an unknown enum value hides its record only where any substitute would be false', () => {
  const fieldsWithoutSubstitute = ENTITY_NAMES.flatMap((entity) =>
    Object.keys(entityRegistry[entity].getSchema().shape)
      .filter((field) => toKnownRecord(entity, { [field]: 'newerValue' })[field] === undefined)
      .map((field) => `${entity}.${field}`),
  );
  expect(fieldsWithoutSubstitute).toEqual([
    'doseEntry.status',
    'weightReading.kind',
    'sourceSetting.kind',
    'reminderSetting.kind',
    'medicineDose.status',
    'vitalReading.kind',
    'goalChange.field',
  ]);
});

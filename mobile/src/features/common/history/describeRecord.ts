import {
  entityRegistry,
  getRecordDate,
  type EntityName,
  type EntityRecord,
  type Profile,
} from '@cairnwell/core/entities';
import { getReadingValue } from '@cairnwell/core/measurements';
import { formatNumber } from '@cairnwell/core/numbers';
import { formatRelativeDate, toLocalDate, type LocalDate } from '@cairnwell/core/time';
import { formatDrinkVolume, formatBodyWeight } from '@cairnwell/core/units';
import { formatVital } from '@cairnwell/core/vitals';
import { joinDetails } from '@/i18n/common';
import { formatSymptomName } from '@/i18n/wellbeing';

function describeContent(record: EntityRecord, profile: Profile): string | null {
  if ('ml' in record) return formatDrinkVolume(record.ml, profile.volumeUnit);
  if ('drugName' in record) return record.drugName;
  if ('name' in record) return record.name;
  if ('severity' in record) return formatSymptomName(record, []);
  if ('fileName' in record) return record.fileName;
  if ('diastolicMmHg' in record) return formatVital(record.kind, record);
  if (!('correctedValue' in record)) return null;
  const value = getReadingValue(record);
  return record.kind === 'weight'
    ? formatBodyWeight(value, profile.weightUnit)
    : `${formatNumber(value, 1)} ${record.unit}`;
}

/** Returns enough of `record` for the user to recognise it, such as "250 ml · Yesterday". */
export function describeRecord(
  entity: EntityName,
  record: EntityRecord,
  profile: Profile,
  today: LocalDate,
): string {
  const date = entityRegistry[entity].getTimestamp
    ? getRecordDate(entity, record)
    : toLocalDate(record.updatedAt);
  return joinDetails(describeContent(record, profile), formatRelativeDate(date, today));
}

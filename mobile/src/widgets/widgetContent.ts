import type { CompanionSnapshot, MedicationSection } from '@cairnwell/core/companion';
import { WEIGHT_SUMMARY_DAY_COUNT } from '@cairnwell/core/measurements';
import {
  formatCompactDate,
  formatDayAndMonth,
  toLocalDate,
  toLocalTime,
  type Timestamp,
} from '@cairnwell/core/time';
import { formatDrinkVolume, formatBodyWeight, formatWeightChange } from '@cairnwell/core/units';
import { sumBy } from 'es-toolkit/math/sumBy';
import { companionText } from '@/i18n/companion';
import { medicationText } from '@/i18n/medication';
import { waterText } from '@/i18n/water';
import { weightText } from '@/i18n/weight';
import type { WidgetContent } from './widgetModel';

export function describeMedication(medication: MedicationSection, now: Timestamp): WidgetContent {
  const { dueAt, overdueAt, skippedDate, reminderTimes } = medication.times;
  const text = medicationText.schedule;
  if (now >= overdueAt) return { value: text.overdue, detail: companionText.overdueNote };
  const today = toLocalDate(now);
  const dueDate = toLocalDate(dueAt);
  const dueTime = toLocalTime(dueAt);
  const value = `${formatCompactDate(dueDate, today)}, ${dueTime}`;
  if (now >= dueAt) return { value, detail: companionText.due };
  if (skippedDate) {
    const detail = text.formatSkippedNote(
      formatDayAndMonth(skippedDate, today),
      `${formatDayAndMonth(dueDate, today)}, ${dueTime}`,
      reminderTimes.length > 0,
    );
    return { value: text.skipped, detail };
  }
  return medication.isMedicineVisible ? { value, detail: medication.medicineLabel } : { value };
}

export function describeWater(
  { drinks, goalMl, unit }: NonNullable<CompanionSnapshot['water']>,
  now: Timestamp,
): WidgetContent {
  const today = toLocalDate(now);
  const totalMl = sumBy(drinks, ({ date, ml }) => (date === today ? ml : 0));
  return {
    value: formatDrinkVolume(totalMl, unit),
    detail: waterText.formatGoalSuffix(formatDrinkVolume(goalMl, unit)),
    progress: Math.min(totalMl / goalMl, 1),
  };
}

export function describeWeight(
  { latestKg, latestDate, changeKg, unit }: NonNullable<CompanionSnapshot['weight']>,
  now: Timestamp,
): WidgetContent {
  return {
    value: formatBodyWeight(latestKg, unit),
    detail:
      changeKg === null
        ? formatCompactDate(latestDate, toLocalDate(now))
        : weightText.card.formatChange(
            formatWeightChange(changeKg, unit),
            WEIGHT_SUMMARY_DAY_COUNT,
          ),
  };
}

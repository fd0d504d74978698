import {
  findMedicineOnDate,
  type CompanionSnapshot,
  type DoseTimes,
  type TakenDose,
} from '@cairnwell/core/companion';
import {
  formatCompactDate,
  formatDayAndMonth,
  toLocalDate,
  toLocalTime,
  type LocalDate,
  type Timestamp,
} from '@cairnwell/core/time';
import { companionText } from '@/i18n/companion';
import { medicationText } from '@/i18n/medication';
import type { WidgetContent } from './widgetModel';

export function describeTakenToday(
  doses: readonly TakenDose[],
  today: LocalDate,
): WidgetContent | undefined {
  const dose = doses.findLast(({ date }) => date === today);
  const text = medicationText.schedule;
  return dose && { title: text.doseTitle, value: text.formatTakenToday(dose.time) };
}

/**
 * Returns null when there has never been a plan. The watch's DoseSummary.swift has the same rules,
 * with `times` and `takenDoses` that include its unsent events.
 */
export function describeMedication(
  snapshot: CompanionSnapshot,
  now: Timestamp,
  times: DoseTimes | undefined = snapshot.medication?.times,
  takenDoses: readonly TakenDose[] = snapshot.treatment?.takenDoses ?? [],
): WidgetContent | null {
  const { medication, treatment } = snapshot;
  if (!medication && !treatment) return null;
  const today = toLocalDate(now);
  const takenContent = describeTakenToday(takenDoses, today);
  const hasEnded = !findMedicineOnDate(snapshot, today);
  if (!times || hasEnded) {
    const endReason = hasEnded ? treatment?.endReason : null;
    const detail = companionText.nonePlannedNote;
    if (takenContent) return { ...takenContent, detail };
    return endReason
      ? { value: companionText.endReasons[endReason], detail }
      : { value: companionText.nonePlanned };
  }

  const { dueAt, overdueAt, skippedDate, reminderTimes } = times;
  const text = medicationText.schedule;
  if (now >= overdueAt) return { value: text.overdue, detail: companionText.overdueNote };
  const dueDate = toLocalDate(dueAt);
  const dueTime = toLocalTime(dueAt);
  const value = `${formatCompactDate(dueDate, today)}, ${dueTime}`;
  if (now >= dueAt) return { value, detail: companionText.due };
  if (takenContent) return { ...takenContent, detail: companionText.formatNextDose(value) };
  if (skippedDate) {
    const detail = text.formatSkippedNote(
      formatDayAndMonth(skippedDate, today),
      `${formatDayAndMonth(dueDate, today)}, ${dueTime}`,
      reminderTimes.length > 0,
    );
    return { value: text.skipped, detail };
  }
  const medicine = medication?.isMedicineVisible && findMedicineOnDate(snapshot, dueDate);
  return medicine ? { value, detail: medicine.medicineLabel } : { value };
}

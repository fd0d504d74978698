import { INJECTION_SITE_IDS } from '@cairnwell/core/entities';
import type { RecordVersion } from '@cairnwell/core/sync';
import {
  addDays,
  getUtcOffsetMinutes,
  MINUTE_MS,
  toLocalDate,
  toTimestamp,
} from '@cairnwell/core/time';
import { createVersion, type SeedContext } from './context';

const DRUG_NAME = 'Mounjaro';
const DOSE_TIME = '20:00';
const INTERVAL_DAYS = 7;
const SKIPPED_DOSE_INDEX = 17;
const OPEN_PEN_DOSE_COUNT = 2;

const STRENGTH_STEPS = [
  { firstDoseIndex: 0, doseMg: 2.5 },
  { firstDoseIndex: 4, doseMg: 5 },
  { firstDoseIndex: 12, doseMg: 7.5 },
];

/** A weekly plan whose next dose is due today. */
export function generateMedication({
  dayCount,
  now,
  createId,
  getRandom,
}: SeedContext): RecordVersion[] {
  const doseCount = Math.floor(dayCount / INTERVAL_DAYS);
  const startDate = addDays(toLocalDate(now), -doseCount * INTERVAL_DAYS);
  const plans = STRENGTH_STEPS.filter(({ firstDoseIndex }) => firstDoseIndex <= doseCount).map(
    ({ firstDoseIndex, doseMg }) => {
      const date = addDays(startDate, firstDoseIndex * INTERVAL_DAYS);
      return createVersion('medicationPlan', {
        id: createId(),
        updatedAt: toTimestamp(date),
        createdAt: toTimestamp(date),
        drugName: DRUG_NAME,
        doseMg,
        form: 'injection',
        intervalDays: INTERVAL_DAYS,
        startDate: date,
        doseTime: DOSE_TIME,
        remindersOn: true,
        active: true,
      });
    },
  );

  const packId = createId();
  const doses = Array.from({ length: doseCount }, (_, doseIndex) => {
    const dueAt = toTimestamp(addDays(startDate, doseIndex * INTERVAL_DAYS), DOSE_TIME);
    const takenAt = dueAt + Math.floor(getRandom() * 35) * MINUTE_MS;
    const stepIndex = STRENGTH_STEPS.findLastIndex((step) => step.firstDoseIndex <= doseIndex);
    const isSkipped = doseIndex === SKIPPED_DOSE_INDEX && doseIndex < doseCount - 1;
    const injectionSite = INJECTION_SITE_IDS[doseIndex % INJECTION_SITE_IDS.length] ?? null;
    return createVersion('doseEntry', {
      id: createId(),
      updatedAt: takenAt,
      createdAt: takenAt,
      planId: plans[stepIndex]?.id ?? null,
      drugName: DRUG_NAME,
      doseMg: STRENGTH_STEPS[stepIndex]?.doseMg ?? NaN,
      takenAt,
      utcOffsetMinutes: getUtcOffsetMinutes(takenAt),
      hasTime: true,
      status: isSkipped ? 'skipped' : 'taken',
      skipReason: isSkipped ? 'Away from home' : null,
      plannedDate: isSkipped ? toLocalDate(dueAt) : null,
      injectionSite: isSkipped ? null : injectionSite,
      packId: !isSkipped && doseIndex >= doseCount - OPEN_PEN_DOSE_COUNT ? packId : null,
      source: 'app',
      importBatchId: null,
    });
  });
  return [...plans, ...doses];
}

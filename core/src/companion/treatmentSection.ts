import type { DoseEntry, MedicationPlan } from '../entities';
import { formatMedicine, getDoseDate, listPlanPeriods } from '../medication';
import { toLocalTime, type LocalDate, type Timestamp } from '../time';
import { getFirstRecentDate } from './protocol';
import type { CompanionSnapshot, PlannedMedicine, TreatmentSection } from './snapshot';

export function toPlannedMedicine(plan: MedicationPlan): PlannedMedicine {
  const { id: planId, drugName, doseMg } = plan;
  return { planId, drugName, doseMg, medicineLabel: formatMedicine(plan) };
}

export function buildTreatmentSection(
  plans: readonly MedicationPlan[],
  doses: readonly DoseEntry[],
  now: Timestamp,
): TreatmentSection | null {
  if (plans.length === 0) return null;
  const periods = listPlanPeriods(plans);
  const firstDate = getFirstRecentDate(now);
  return {
    medicines: periods
      .filter(({ endDate }) => endDate === null || endDate >= firstDate)
      .map(({ plan, endDate }) => ({ ...toPlannedMedicine(plan), endDate })),
    endReason: periods.at(-1)?.plan.endReason ?? null,
    takenDoses: doses
      .filter((dose) => dose.status === 'taken' && getDoseDate(dose) >= firstDate)
      .map((dose) => ({
        id: dose.id,
        date: getDoseDate(dose),
        time: dose.hasTime ? toLocalTime(dose.takenAt, dose.utcOffsetMinutes) : null,
      })),
  };
}

/** Returns the medicine that holds on `date` or next after it. Undefined once treatment has ended. */
export function findMedicineOnDate(
  { medication, treatment }: CompanionSnapshot,
  date: LocalDate,
): PlannedMedicine | undefined {
  if (!treatment) return medication ?? undefined;
  return treatment.medicines.find(({ endDate }) => endDate === null || endDate >= date);
}

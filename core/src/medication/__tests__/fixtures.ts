import type { DoseEntry, MedicationPlan } from '../../entities';
import { createEntryTime } from '../../time';
import { buildDoseFields } from '../doses';

export function createPlan(overrides: Partial<MedicationPlan> = {}): MedicationPlan {
  return {
    id: 'plan-1',
    updatedAt: 1,
    createdAt: 1,
    drugName: 'Mounjaro',
    doseMg: 5,
    form: 'injection',
    intervalDays: 7,
    startDate: '2027-03-01',
    doseTime: '09:00',
    remindersOn: true,
    active: true,
    ...overrides,
  };
}

/** The dose's id is `dateTime`. */
export function createDose(dateTime: string, overrides: Partial<DoseEntry> = {}): DoseEntry {
  const entryTime = createEntryTime(Date.parse(dateTime));
  return {
    ...buildDoseFields(createPlan(), { entryTime }, 1),
    id: dateTime,
    updatedAt: 1,
    ...overrides,
  };
}

export function createSkip(dateTime: string, overrides: Partial<DoseEntry> = {}): DoseEntry {
  return createDose(dateTime, { status: 'skipped', skipReason: 'Unwell', ...overrides });
}

export function createImportedDose(dateTime: string, drugName: string): DoseEntry {
  return createDose(dateTime, { drugName, source: 'import', planId: null });
}

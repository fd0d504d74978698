import type { DoseEntry, MedicationPlan, SupplyPack } from '../../entities';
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
    endDate: null,
    endReason: null,
    precedingDoseAt: null,
    splitFromPlanId: null,
    ...overrides,
  };
}

/** The dose's id is `dateTime`. */
export function createDose(dateTime: string, overrides: Partial<DoseEntry> = {}): DoseEntry {
  const entryTime = createEntryTime(Date.parse(dateTime));
  return {
    ...buildDoseFields(
      { plans: [createPlan()], doses: [], packs: [] },
      { ...createPlan(), entryTime },
      1,
    ),
    id: dateTime,
    updatedAt: 1,
    ...overrides,
  };
}

/** Cancels the dose planned for its own date, unless `overrides` names another. */
export function createSkip(dateTime: string, overrides: Partial<DoseEntry> = {}): DoseEntry {
  return createDose(dateTime, {
    status: 'skipped',
    skipReason: 'Unwell',
    plannedDate: dateTime.slice(0, 10),
    ...overrides,
  });
}

export function createImportedDose(dateTime: string, drugName: string): DoseEntry {
  return createDose(dateTime, { drugName, source: 'import', planId: null });
}

export function createPack(overrides: Partial<SupplyPack> = {}): SupplyPack {
  return {
    id: 'pack-1',
    updatedAt: 1,
    createdAt: 10,
    drugName: 'Mounjaro',
    doseMg: 5,
    doseCount: 4,
    openedDate: '2027-03-01',
    isFinished: false,
    useByDate: null,
    expiryDate: null,
    purchaseDate: null,
    pharmacy: null,
    pricePence: null,
    reorderLeadDays: 7,
    ...overrides,
  };
}

export function applyPlanWrites(plans, writes) {
  return writes.reduce((rows, { type, id, fields }) => {
    if (type === 'create')
      return [...rows, createPlan({ ...fields, id: `plan-${fields.createdAt}` })];
    return rows.flatMap((row) => {
      if (row.id !== id) return row;
      return type === 'delete' ? [] : { ...row, ...fields };
    });
  }, plans);
}

import { upgradeTreatmentRecords } from '..';
import { calculateSchedule, listPlanPeriods } from '../../medication';
import { createDose } from '../../medication/__tests__/fixtures';
import { addDays, toLocalDate } from '../../time';

export function createDoses(firstDate, count, overrides = {}, intervalDays = 7) {
  return Array.from({ length: count }, (_, index) =>
    createDose(`${addDays(firstDate, intervalDays * index)}T09:0${9 - index}`, overrides),
  );
}

export function applyUpgrade(plans, doses, packs = []) {
  const versions = upgradeTreatmentRecords({ plans, doses, packs });
  const mergeRecords = (entity, records) => [
    ...new Map(
      [
        ...records,
        ...versions.filter((version) => version.entity === entity).map(({ record }) => record),
      ].map((record) => [record.id, record]),
    ).values(),
  ];
  return {
    plans: mergeRecords('medicationPlan', plans),
    doses: mergeRecords('doseEntry', doses),
    packs: mergeRecords('supplyPack', packs),
  };
}

export const describePeriods = ({ plans }) =>
  listPlanPeriods(plans).map(
    ({ plan, startDate, endDate }) =>
      `${plan.drugName} ${plan.doseMg}/${plan.intervalDays} ${startDate} ${endDate}`,
  );
export const getDueDate = ({ plans, doses }, today) =>
  toLocalDate(calculateSchedule(plans, doses, today).dueAt);

import { isEqual } from 'es-toolkit/predicate/isEqual';
import type { MedicationPlan } from '../entities';
import { findPlanOnDate, type TreatmentRecords } from '../medication';
import { getNextStamp, type RecordVersion } from '../sync';
import { convertRecords } from './upgradeRecords';

/** Raises `updatedAt` by 1 ms, which outranks the server's conversion and no edit by the user. */
function toCorrection(version: RecordVersion): RecordVersion {
  const updatedAt = getNextStamp(version.updatedAt, 0);
  return { ...version, updatedAt, record: version.record && { ...version.record, updatedAt } };
}

/**
 * Returns the other records whose conversion depends on those of `queuedIds`, such as the plan or
 * pack that a queued one replaced. The server converted them without that knowledge.
 */
export function listDependentVersions(
  records: TreatmentRecords,
  queuedIds: ReadonlySet<string>,
): RecordVersion[] {
  const isSynced = ({ id }: { id: string }): boolean => !queuedIds.has(id);
  const serverVersions = convertRecords({
    plans: records.plans.filter(isSynced),
    doses: records.doses.filter(isSynced),
    packs: records.packs.filter(isSynced),
  });
  const serverVersionsById = new Map(serverVersions.map((version) => [version.id, version]));
  // The server converted packs and skips by a plan's version before its queued edit, which is lost.
  const skips = records.doses.filter(({ status }) => status === 'skipped');
  const planDependentIds = new Set(
    records.plans.every(isSynced) ? [] : [...records.packs, ...skips].map(({ id }) => id),
  );
  const isDependent = (version: RecordVersion): boolean =>
    planDependentIds.has(version.id) || !isEqual(version, serverVersionsById.get(version.id));
  return convertRecords(records)
    .filter((version) => isSynced(version) && isDependent(version))
    .map(toCorrection);
}

/**
 * Returns what `serverPlans` lack because a plan was edited in place or stopped after the server's
 * conversion. `devicePlans` are the device's conversion, without the periods that the server has.
 */
export function listMissingPlanVersions(
  serverPlans: readonly MedicationPlan[],
  devicePlans: readonly MedicationPlan[],
): RecordVersion[] {
  const endedPlans = serverPlans.flatMap((plan) => {
    const endDate = devicePlans.find(({ id }) => id === plan.id)?.endDate;
    return !plan.active && !plan.endDate && endDate ? { ...plan, endDate } : [];
  });
  const overwrittenPeriods = devicePlans.filter((period) => {
    const plan = findPlanOnDate([...serverPlans, ...endedPlans], period.startDate);
    return (
      plan?.id === period.splitFromPlanId &&
      (plan.doseMg !== period.doseMg || plan.intervalDays !== period.intervalDays)
    );
  });
  return [...endedPlans, ...overwrittenPeriods].map((record) =>
    toCorrection({ entity: 'medicationPlan', id: record.id, updatedAt: record.updatedAt, record }),
  );
}

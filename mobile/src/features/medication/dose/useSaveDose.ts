import type { DoseEntry, MedicationPlan } from '@cairnwell/core/entities';
import {
  buildDoseFields,
  buildDosePatch,
  calculateSchedule,
  changePlan,
  findNearbyDose,
  formatMedicine,
  getDoseDate,
  type DoseDetails,
  type TreatmentRecords,
} from '@cairnwell/core/medication';
import { listStock, openPack } from '@cairnwell/core/supply';
import { toLocalDate, type LocalDate, type Timestamp } from '@cairnwell/core/time';
import {
  createRecord,
  deleteRecord,
  patchRecord,
  readTreatmentRecords,
  useActiveSession,
  useIsHistoryComplete,
} from '@/data';
import { requestConfirmation } from '@/design';
import { useDiscardGuard, useSaveChanges } from '@/features/common';
import { medicationText } from '@/i18n/medication';
import { confirmStrength } from '../confirmStrength';
import { formatDueTime } from '../describeSchedule';
import { formatDoseTime } from '../formatDoseTime';
import { toPlanChanges } from '../planChanges';
import { markDoseProvisional } from './provisionalDoses';

const text = medicationText.dose;

interface DoseActions {
  /** With `outdatedPlan`, that plan takes the dose's strength from the dose's date. */
  saveDose: (details: DoseDetails, outdatedPlan?: MedicationPlan) => Promise<void>;
  removeDose: () => Promise<boolean>;
}

/** Resolves with true when no other dose is near `takenAt`, or when the user keeps both. */
async function confirmDoseTime(
  { plans, doses }: TreatmentRecords,
  takenAt: Timestamp,
  today: LocalDate,
): Promise<boolean> {
  const nearbyDose = findNearbyDose(plans, doses, takenAt);
  if (!nearbyDose) return true;
  const { formatMessage, ...request } = medicationText.nearbyDose;
  const message = formatMessage(formatMedicine(nearbyDose), formatDoseTime(nearbyDose, today));
  return requestConfirmation({ ...request, message });
}

/** `dose` is the stored dose with `doseId`, if there is one. */
export function useSaveDose(
  doseId: string,
  dose: DoseEntry | undefined,
  isDirty: boolean,
): DoseActions {
  const { store } = useActiveSession();
  const isHistoryComplete = useIsHistoryComplete();
  const closeForm = useDiscardGuard(isDirty);
  const saveAndClose = useSaveChanges({ onSaved: closeForm });

  async function saveDose(details: DoseDetails, outdatedPlan?: MedicationPlan): Promise<void> {
    const now = store.options.getNow();
    const today = toLocalDate(now);
    const { plans, doses: allDoses, packs } = await readTreatmentRecords(store);
    const doses = allDoses.filter(({ id }) => id !== doseId);
    const records = { plans, doses, packs };
    const { timestamp } = details.entryTime;
    const isTimeAccepted =
      details.status === 'skipped' || (dose?.status === 'taken' && dose.takenAt === timestamp);
    const fields = buildDoseFields(records, details, now);
    if (!(await confirmStrength(details, dose ?? plans.find(({ id }) => id === fields.planId))))
      return;
    if (!isTimeAccepted && !(await confirmDoseTime(records, timestamp, today))) return;
    const { packId } = details;
    const packChanges =
      packId && details.status === 'taken'
        ? openPack(
            listStock(packs, doses),
            { ...details, packId, openedDate: getDoseDate(fields) },
            now,
          )
        : [];
    if (dose) {
      await saveAndClose(
        [...packChanges, patchRecord('doseEntry', doseId, buildDosePatch(records, dose, details))],
        { message: text.updated },
      );
      return;
    }

    const planWrites = outdatedPlan
      ? changePlan(
          plans,
          { ...outdatedPlan, doseMg: details.doseMg, startDate: getDoseDate(fields) },
          now,
        )
      : [];
    const schedule = isHistoryComplete
      ? calculateSchedule(plans, [...doses, { ...fields, id: doseId, updatedAt: now }], today)
      : undefined;
    const outcome = outdatedPlan ? text.savedWithPlan : text.savedMessages[details.status];
    await saveAndClose(
      [...toPlanChanges(planWrites), ...packChanges, createRecord('doseEntry', fields, doseId)],
      {
        message: schedule ? text.formatSaved(outcome, formatDueTime(schedule, today)) : outcome,
        ...(!isHistoryComplete && markDoseProvisional(store, doseId)),
      },
    );
  }

  return {
    saveDose,
    removeDose: () => saveAndClose([deleteRecord('doseEntry', doseId)], { message: text.removed }),
  };
}

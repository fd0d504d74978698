import { proposeDoseLinks } from '@cairnwell/core/medication';
import {
  commitChanges,
  patchRecord,
  readTreatmentRecords,
  reportTaskError,
  selectDeviceValue,
  type CommitOptions,
  type LocalStore,
} from '@/data';
import type { BackgroundTask } from '@/features/common';

/** Holds the ids of doses whose plan and pack were proposed from an incomplete first pull. */
const DEVICE_VALUE_NAME = 'provisionalDoseIds';

function readProvisionalIds(store: LocalStore): string[] {
  return selectDeviceValue<string[]>(store.state.getState(), DEVICE_VALUE_NAME) ?? [];
}

/** Returns the options with which to commit a dose that is logged during the first pull. */
export function markDoseProvisional(store: LocalStore, doseId: string): CommitOptions {
  return { deviceValues: { [DEVICE_VALUE_NAME]: [...readProvisionalIds(store), doseId] } };
}

/** Commits one dose at a time, because each can use up a pack. */
async function relinkProvisionalDoses(store: LocalStore): Promise<void> {
  for (const doseId of readProvisionalIds(store)) {
    const records = await readTreatmentRecords(store);
    const doses = records.doses.filter(({ id }) => id !== doseId);
    const changes = records.doses
      .filter(({ id }) => id === doseId)
      .map((dose) =>
        patchRecord('doseEntry', doseId, proposeDoseLinks({ ...records, doses }, dose)),
      );
    const remainingIds = readProvisionalIds(store).filter((id) => id !== doseId);
    await commitChanges(store, changes, { deviceValues: { [DEVICE_VALUE_NAME]: remainingIds } });
  }
}

export const provisionalDosesTask: BackgroundTask = {
  startTask({ store }, { crashReporter }) {
    relinkProvisionalDoses(store).catch((error: unknown) => reportTaskError(crashReporter, error));
    return () => undefined;
  },
};

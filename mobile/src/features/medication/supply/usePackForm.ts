import type { DoseEntry, MedicationPlan } from '@cairnwell/core/entities';
import {
  createPackFormSchema,
  createPackFormValues,
  findNewestPack,
  getNextCreationTime,
  listUnassignedDoses,
  type PackFormValues,
  type PackSettings,
  type PackStatus,
} from '@cairnwell/core/supply';
import type { Timestamp } from '@cairnwell/core/time';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import {
  createRecord,
  deleteRecord,
  editRecord,
  patchRecord,
  readRecords,
  useActiveSession,
  useRecords,
  useToday,
  type RecordChange,
} from '@/data';
import { useDiscardGuard, useSaveChanges } from '@/features/common';
import { supplyText } from '@/i18n/supply';

interface PackFormState {
  control: Control<PackFormValues, unknown, PackSettings>;
  changeStatus: (status: PackStatus) => void;
  /** A new, unopened pack is stored `spareCount` times. */
  submitForm: (spareCount: number) => Promise<unknown>;
  /** Absent for a new pack. */
  removePack?: () => Promise<boolean>;
}

function assignDoses(doses: readonly DoseEntry[], packId: string | null): RecordChange[] {
  return doses.map(({ id }) => patchRecord('doseEntry', id, { packId }));
}

export function usePackForm(plan: MedicationPlan, packId: string | undefined): PackFormState {
  const today = useToday();
  const packs = useRecords('supplyPack').records;
  const { store } = useActiveSession();
  const [pack] = useState(packs.find(({ id }) => id === packId));
  const { control, formState, getValues, handleSubmit, setValue } = useForm<
    PackFormValues,
    unknown,
    PackSettings
  >({
    resolver: zodResolver(createPackFormSchema()),
    defaultValues: createPackFormValues(plan, packs, pack, today),
  });
  const closeForm = useDiscardGuard(formState.isDirty);
  const saveAndClose = useSaveChanges({ onSaved: closeForm });

  async function savePack(
    settings: PackSettings,
    spareCount: number,
    now: Timestamp,
  ): Promise<boolean> {
    const message = supplyText.saved;
    if (!pack) {
      const fields = { ...settings, createdAt: getNextCreationTime(packs, now) };
      const length = settings.openedDate || settings.isFinished ? 1 : spareCount;
      const newPacks = Array.from({ length }, () => ({
        ...fields,
        id: store.options.createId(),
        updatedAt: now,
      }));
      const doses = await readRecords(store, 'doseEntry');
      const changes = newPacks.flatMap((newPack) => [
        createRecord('supplyPack', fields, newPack.id),
        ...assignDoses(listUnassignedDoses(newPack, doses), newPack.id),
      ]);
      return saveAndClose(changes, { message });
    }
    const { reorderLeadDays } = settings;
    const newestPack = findNewestPack(packs) ?? pack;
    const leadChanges =
      newestPack.reorderLeadDays === reorderLeadDays
        ? []
        : [patchRecord('supplyPack', newestPack.id, { reorderLeadDays })];
    return saveAndClose([editRecord('supplyPack', pack.id, pack, settings), ...leadChanges], {
      message,
    });
  }

  async function removePack(id: string): Promise<boolean> {
    const doses = (await readRecords(store, 'doseEntry')).filter((dose) => dose.packId === id);
    return saveAndClose([deleteRecord('supplyPack', id), ...assignDoses(doses, null)], {
      message: supplyText.removed,
    });
  }

  return {
    control,
    changeStatus(status) {
      setValue('status', status, { shouldDirty: true });
      if (status === 'open') setValue('openedDate', getValues('openedDate') ?? today);
    },
    submitForm: (spareCount) =>
      handleSubmit((settings) => savePack(settings, spareCount, Date.now()))(),
    removePack: pack && (() => removePack(pack.id)),
  };
}

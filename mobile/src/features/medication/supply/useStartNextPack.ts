import type { MedicationPlan } from '@cairnwell/core/entities';
import {
  findOpenItem,
  isPackSuitable,
  isPastUseBy,
  openPack,
  type StockItem,
} from '@cairnwell/core/supply';
import { patchRecord, useActiveSession, useToday } from '@/data';
import { requestConfirmation } from '@/design';
import { useSaveChanges } from '@/features/common';
import { supplyText as text } from '@/i18n/supply';
import { openPackEditor } from '../medicationActions';

/** Returns the action that finishes the open pack of `plan` and opens a spare, or else a new one. */
export function useStartNextPack(
  stock: readonly StockItem[],
  plan: MedicationPlan,
): () => Promise<void> {
  const today = useToday();
  const { createId, getNow } = useActiveSession().store.options;
  const saveChanges = useSaveChanges();
  return async () => {
    const { form } = plan;
    const spare = stock.find(
      ({ pack, status }) =>
        status === 'unopened' && isPackSuitable(pack, plan) && !isPastUseBy(pack, today),
    );
    const writes = openPack(
      stock,
      { ...plan, packId: spare?.pack.id ?? createId(), openedDate: today },
      getNow(),
    );
    // The size of a new medicine's pack is unknown.
    if (writes.length === 0) return openPackEditor();
    const item = findOpenItem(stock, plan, today);
    const isConfirmed =
      !item ||
      (await requestConfirmation({
        title: text.formatUnfinished(form, item.remainingCount),
        message: text.unfinishedMessage,
        confirmLabel: text.formatStartNext(form),
      }));
    if (!isConfirmed) return;
    const closures = item ? [patchRecord('supplyPack', item.pack.id, { isFinished: true })] : [];
    await saveChanges([...closures, ...writes], { message: text.formatStarted(form) });
  };
}

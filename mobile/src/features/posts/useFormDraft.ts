import { useEffect, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import type { DraftName } from '@/data';
import { useDraftStorage, type DraftStorage } from '@/features/common';
import { useServices } from '@/services';

interface FormDraft<Values> {
  /** The id under which the form submits, so that a retry after a restart creates no duplicate. */
  id: string;
  values: Values;
}

interface InitialDraft<Values> extends FormDraft<Values> {
  storage: DraftStorage<FormDraft<Values>>;
  isRestored: boolean;
}

/** Reads the stored draft once. Without one, it returns `defaultValues` and `postId` or a new id. */
export function useInitialDraft<Values>(
  name: DraftName,
  defaultValues: Values,
  postId?: string,
): InitialDraft<Values> {
  const { system } = useServices();
  const [restoredDraft, storage] = useDraftStorage<FormDraft<Values>>(name);
  const [draft] = useState(
    () => restoredDraft ?? { id: postId ?? system.createId(), values: defaultValues },
  );
  return { ...draft, storage, isRestored: restoredDraft !== undefined };
}

/** Stores the input of `form` as a draft on this device. Returns the function that deletes it. */
export function useFormDraft<Values extends FieldValues>(
  { storage, id }: InitialDraft<Values>,
  { subscribe }: Pick<UseFormReturn<Values>, 'subscribe'>,
): () => Promise<boolean> {
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => storage.storeDraft({ id, values: { ...values } }),
      }),
    [subscribe, storage, id],
  );
  return storage.deleteDraft;
}

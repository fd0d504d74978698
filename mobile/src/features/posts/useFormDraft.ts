import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { selectDeviceValue, useActiveSession } from '@/data';
import { useSaveChanges } from '@/features/common';
import { useServices } from '@/services';

const SAVE_DELAY_MS = 400;

interface FormDraft<Values> {
  /** The id under which the form submits, so that a retry after a restart creates no duplicate. */
  id: string;
  values: Values;
}

interface InitialDraft<Values> extends FormDraft<Values> {
  /** Name of the device value. */
  name: string;
  isRestored: boolean;
}

/** Reads the stored draft once. Without one, it returns `defaultValues` and `postId` or a new id. */
export function useInitialDraft<Values>(
  name: string,
  defaultValues: Values,
  postId?: string,
): InitialDraft<Values> {
  const { store } = useActiveSession();
  const { system } = useServices();
  const [initialDraft] = useState(() => {
    const storedDraft = selectDeviceValue<FormDraft<Values>>(store.state.getState(), name);
    const draft = storedDraft ?? { id: postId ?? system.createId(), values: defaultValues };
    return { ...draft, name, isRestored: storedDraft !== undefined };
  });
  return initialDraft;
}

/** Stores the input of `form` as a draft on this device. Returns the function that deletes it. */
export function useFormDraft<Values extends FieldValues>(
  { name, id }: InitialDraft<Values>,
  { subscribe }: Pick<UseFormReturn<Values>, 'subscribe'>,
): () => Promise<boolean> {
  const saveChanges = useSaveChanges();
  const unsavedValues = useRef<Values | null>(null);

  function storeDraft(draft: FormDraft<Values> | undefined): Promise<boolean> {
    unsavedValues.current = null;
    return saveChanges([], { deviceValues: { [name]: draft } });
  }

  const flushDraft = useEffectEvent(() => {
    if (unsavedValues.current) void storeDraft({ id, values: unsavedValues.current });
  });

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = subscribe({
      formState: { values: true },
      callback({ values }) {
        unsavedValues.current = { ...values };
        clearTimeout(timer);
        timer = setTimeout(() => flushDraft(), SAVE_DELAY_MS);
      },
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
      flushDraft();
    };
  }, [subscribe]);

  return () => storeDraft(undefined);
}

import { createSetupStepSchema, type SetupAnswers } from '@cairnwell/core/setup';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent } from 'react';
import { useForm, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { SetupFlow } from './useSetupFlow';

export function useValuesListener<Values extends FieldValues>(
  { subscribe }: Pick<UseFormReturn<Values>, 'subscribe'>,
  listener: (values: Values) => void,
): void {
  const handleValues = useEffectEvent(listener);
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => handleValues({ ...values }),
      }),
    [subscribe],
  );
}

/** Returns the form of `step`, which copies each change into the draft. */
export function useAnswersForm(
  step: 'medication' | 'weight',
  { draft, updateDraft }: SetupFlow,
): UseFormReturn<SetupAnswers> {
  const form = useForm<SetupAnswers>({
    resolver: zodResolver(createSetupStepSchema(step, draft.details.weightUnit)),
    defaultValues: draft.answers,
  });
  useValuesListener(form, (answers) => updateDraft({ answers }));
  return form;
}

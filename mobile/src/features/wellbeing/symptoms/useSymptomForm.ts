import type { EntityFields, SymptomEntry, SymptomSeverity } from '@cairnwell/core/entities';
import type { EntryTime } from '@cairnwell/core/time';
import { createSymptomFormSchema, type SymptomFormValues } from '@cairnwell/core/wellbeing';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';
import { createRecord, deleteRecord, patchRecord, useProfile, useRecords } from '@/data';
import { useDiscardGuard, useEntryDay, useSaveChanges } from '@/features/common';
import { symptomText } from '@/i18n/symptoms';
import { formatSymptomName } from '@/i18n/wellbeing';

export type SymptomFormControl = Control<SymptomFormValues, unknown, EntityFields<'symptomEntry'>>;

interface SymptomFormState {
  control: SymptomFormControl;
  submitForm: () => Promise<unknown>;
  submitWithSeverity: (severity: SymptomSeverity) => Promise<unknown>;
  removeEntry: (id: string) => Promise<boolean>;
}

function createDefaultValues(
  entry: SymptomEntry | undefined,
  initialEntryTime: EntryTime | null,
): SymptomFormValues {
  if (!entry) return { choice: null, severity: null, entryTime: initialEntryTime, note: '' };
  const { symptom, customSymptomId, severity, at, utcOffsetMinutes, hasTime, note } = entry;
  return {
    choice: { symptom, customSymptomId },
    severity,
    entryTime: { timestamp: at, utcOffsetMinutes, hasTime },
    note: note ?? '',
  };
}

export function useSymptomForm(entry: SymptomEntry | undefined): SymptomFormState {
  const customSymptoms = useRecords('customSymptom').records;
  const { discreetMode } = useProfile();
  const { initialEntryTime } = useEntryDay();
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(createSymptomFormSchema(Date.now, entry)),
    defaultValues: createDefaultValues(entry, initialEntryTime),
  });
  const closeForm = useDiscardGuard(formState.isDirty);
  const saveAndClose = useSaveChanges({ onSaved: closeForm });
  const submitForm = handleSubmit((fields) =>
    saveAndClose(
      [
        entry
          ? patchRecord('symptomEntry', entry.id, fields)
          : createRecord('symptomEntry', fields),
      ],
      {
        message: symptomText.formatSaved(
          discreetMode
            ? symptomText.name
            : formatSymptomName({ customSymptomId: null, ...fields }, customSymptoms),
        ),
      },
    ),
  );
  return {
    control,
    submitForm: () => submitForm(),
    submitWithSeverity: (severity) => {
      setValue('severity', severity);
      return submitForm();
    },
    removeEntry: (id) =>
      saveAndClose([deleteRecord('symptomEntry', id)], { message: symptomText.removed }),
  };
}

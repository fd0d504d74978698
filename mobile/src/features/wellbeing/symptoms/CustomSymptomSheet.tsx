import { deriveRecordId, type CustomSymptom } from '@cairnwell/core/entities';
import { createSymptomNameSchema } from '@cairnwell/core/wellbeing';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { insertRecord, patchRecord, useRecords } from '@/data';
import { ActionButton, FormTextField } from '@/design';
import { FormSheet, useSaveChanges } from '@/features/common';
import { symptomText } from '@/i18n/symptoms';
import { symptomNames } from '@/i18n/wellbeing';
import { useServices } from '@/services';

interface CustomSymptomSheetProps {
  /** The symptom to rename or retire. Without it the sheet adds one. */
  symptom?: CustomSymptom;
  onSaved?: (id: string) => void;
  onClose: () => void;
}

export function CustomSymptomSheet({
  symptom,
  onSaved,
  onClose,
}: CustomSymptomSheetProps): ReactElement {
  const text = symptomText.custom;
  const { system } = useServices();
  const symptoms = useRecords('customSymptom').records;
  // Compared by name, because renaming on two offline devices can give two the same one.
  const otherSymptoms = symptoms.filter(
    ({ name }) => name.toLowerCase() !== symptom?.name.toLowerCase(),
  );
  // Adding the name of a retired symptom restores it, so that its entries stay together.
  const existingNames = otherSymptoms
    .filter(({ isRetired }) => symptom ?? !isRetired)
    .map(({ name }) => name);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(
      createSymptomNameSchema([...Object.values(symptomNames), ...existingNames]),
    ),
    defaultValues: { name: symptom?.name ?? '' },
  });
  const saveAndClose = useSaveChanges({ onSaved: onClose });

  /** Derived from `name`, so that two offline devices add one symptom. A renamed one keeps its id. */
  function createSymptomId(name: string): string {
    const id = deriveRecordId('customSymptom', name.toLowerCase());
    return symptoms.some((other) => other.id === id) ? system.createId() : id;
  }

  const submitForm = handleSubmit(async ({ name }) => {
    const storedSymptom =
      symptom ?? otherSymptoms.find((other) => other.name.toLowerCase() === name.toLowerCase());
    const id = storedSymptom?.id ?? createSymptomId(name);
    const change = storedSymptom
      ? patchRecord('customSymptom', id, symptom ? { name } : { isRetired: false })
      : insertRecord('customSymptom', id, { name });
    if (await saveAndClose([change], { message: symptom && symptomText.formatSaved(name) }))
      onSaved?.(id);
  });

  function toggleRetired({ id, isRetired }: CustomSymptom): Promise<unknown> {
    return handleSubmit(({ name }) =>
      saveAndClose([patchRecord('customSymptom', id, { name, isRetired: !isRetired })], {
        message: isRetired ? text.formatRestored(name) : text.formatRetired(name),
      }),
    )();
  }

  return (
    <FormSheet
      title={text.addTitle}
      hasUnsavedInput={formState.isDirty}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label={text.name}
        placeholder={text.placeholder}
        hint={symptom && text.renameHint}
        autoFocus={!symptom}
        onSubmitEditing={() => void submitForm()}
      />
      {symptom && (
        <ActionButton
          label={symptom.isRetired ? text.restore : text.retire}
          variant="outlined"
          size="compact"
          onPress={() => toggleRetired(symptom)}
        />
      )}
    </FormSheet>
  );
}

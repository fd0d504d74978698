import type { CustomSymptom } from '@cairnwell/core/entities';
import { createSymptomNameSchema } from '@cairnwell/core/wellbeing';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { createRecord, patchRecord, useRecords } from '@/data';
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
  // Compared by name, because two offline devices can each add the same one.
  const otherSymptoms = useRecords('customSymptom').records.filter(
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

  const submitForm = handleSubmit(async ({ name }) => {
    const storedSymptom =
      symptom ?? otherSymptoms.find((other) => other.name.toLowerCase() === name.toLowerCase());
    const id = storedSymptom?.id ?? system.createId();
    const change = storedSymptom
      ? patchRecord('customSymptom', id, symptom ? { name } : { isRetired: false })
      : createRecord('customSymptom', { name }, id);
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

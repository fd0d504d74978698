import type { DrinkPreset } from '@cairnwell/core/entities';
import { createDrinkPresetFormSchema, type DrinkPresetFields } from '@cairnwell/core/water';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import {
  createRecord,
  deleteRecord,
  patchRecord,
  useIsTrackerEnabled,
  useProfile,
  type RecordChange,
} from '@/data';
import { AdaptiveRow, FormTextField, Typography } from '@/design';
import { FormSheet, useSaveChanges } from '@/features/common';
import { formatAmountInput, FormNutrientField } from '@/features/food';
import { foodText } from '@/i18n/food';
import { waterText } from '@/i18n/water';
import { useServices } from '@/services';
import { formatVolumeInput, getVolumeInputProps } from '../volumeInput';

interface DrinkPresetSheetProps {
  /** The preset to edit. Without it the form creates one. */
  preset?: DrinkPreset;
  onClose: () => void;
}

function createPresetRecord(id: string, fields: DrinkPresetFields): RecordChange {
  return createRecord('drinkPreset', { ...fields, createdAt: Date.now() }, id);
}

export function DrinkPresetSheet({ preset, onClose }: DrinkPresetSheetProps): ReactElement {
  const text = waterText.presets;
  const { system } = useServices();
  const { volumeUnit } = useProfile();
  const isFoodEnabled = useIsTrackerEnabled('food');
  const [id] = useState(() => preset?.id ?? system.createId());
  const saveAndClose = useSaveChanges({ onSaved: onClose });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createDrinkPresetFormSchema(id, volumeUnit, preset?.ml)),
    defaultValues: {
      name: preset?.name ?? '',
      amount: preset ? formatVolumeInput(preset.ml, volumeUnit) : '',
      kcal: formatAmountInput(preset?.item?.kcal),
      proteinG: formatAmountInput(preset?.item?.proteinG),
      fibreG: formatAmountInput(preset?.item?.fibreG),
    },
  });
  const savePreset = handleSubmit((fields) =>
    saveAndClose(
      [preset ? patchRecord('drinkPreset', id, fields) : createPresetRecord(id, fields)],
      {
        message: foodText.formatSaved(fields.name),
      },
    ),
  );

  function removePreset({ name }: DrinkPreset): Promise<boolean> {
    return saveAndClose([deleteRecord('drinkPreset', id)], {
      message: waterText.formatRemoved(name),
    });
  }

  return (
    <FormSheet
      title={preset?.name ?? text.create}
      hasUnsavedInput={formState.isDirty}
      onSubmit={savePreset}
      onRemove={preset && (() => removePreset(preset))}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label={foodText.name}
        placeholder={text.namePlaceholder}
      />
      <FormTextField
        control={control}
        name="amount"
        label={waterText.entry.amount}
        {...getVolumeInputProps(volumeUnit)}
      />
      {isFoodEnabled && (
        <>
          <Typography variant="caption">{text.figuresHint}</Typography>
          <FormNutrientField control={control} name="kcal" nutrient="kcal" />
          <AdaptiveRow>
            <FormNutrientField control={control} name="proteinG" nutrient="proteinG" />
            <FormNutrientField control={control} name="fibreG" nutrient="fibreG" />
          </AdaptiveRow>
        </>
      )}
    </FormSheet>
  );
}

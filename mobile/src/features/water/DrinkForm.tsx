import type { WaterEntry } from '@cairnwell/core/entities';
import { createEntryTime, type EntryTime, type LocalDate } from '@cairnwell/core/time';
import { formatDrinkVolume } from '@cairnwell/core/units';
import {
  createBackdatedDrinkTime,
  createDrinkFields,
  createDrinkFormSchema,
  DRINK_SIZES,
} from '@cairnwell/core/water';
import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { deleteRecord, patchRecord, useProfile } from '@/data';
import {
  ActionButton,
  FieldFrame,
  FormEntryTimeField,
  FormTextField,
  OptionGroup,
  ScreenLayout,
  SurfaceCard,
} from '@/design';
import { EntryDayNotice, useDiscardGuard, useSaveChanges } from '@/features/common';
import { commonText } from '@/i18n/common';
import { waterText } from '@/i18n/water';
import { createWaterRecord } from './createWaterRecord';
import { formatAddedMessage } from './formatting';
import { DrinkPresetsCard } from './presets/DrinkPresetsCard';
import { formatVolumeInput, getVolumeInputProps } from './volumeInput';

interface DrinkFormProps {
  /** The drink to edit. Without it the form adds one. */
  entry: WaterEntry | undefined;
  earlierDate: LocalDate | undefined;
  today: LocalDate;
}

function getInitialTime(
  entry: WaterEntry | undefined,
  earlierDate: LocalDate | undefined,
): EntryTime | null {
  if (entry) return { timestamp: entry.at, utcOffsetMinutes: entry.utcOffsetMinutes };
  return earlierDate ? createBackdatedDrinkTime(earlierDate) : null;
}

export function DrinkForm({ entry, earlierDate, today }: DrinkFormProps): ReactElement {
  const { volumeUnit } = useProfile();
  // The stored or chosen size, which its text in fl oz would round.
  const [exactMl, setExactMl] = useState(entry?.ml);
  const { control, handleSubmit, getValues, setValue, trigger, formState } = useForm({
    resolver: zodResolver(createDrinkFormSchema(volumeUnit, Date.now, exactMl)),
    defaultValues: {
      amount: entry ? formatVolumeInput(entry.ml, volumeUnit) : '',
      entryTime: getInitialTime(entry, earlierDate),
    },
  });
  const typedAmount = useWatch({ control, name: 'amount' });
  const typedSize = DRINK_SIZES.find(({ ml }) => formatVolumeInput(ml, volumeUnit) === typedAmount);
  const closeForm = useDiscardGuard(formState.isDirty);
  const saveAndClose = useSaveChanges({ onSaved: closeForm });

  const submitForm = handleSubmit(({ amount, entryTime }) => {
    const fields = createDrinkFields(amount, entryTime, entry?.source);
    return entry
      ? saveAndClose([patchRecord('waterEntry', entry.id, fields)], {
          message: waterText.entry.updated,
        })
      : saveAndClose([createWaterRecord(fields)], {
          message: formatAddedMessage(fields, volumeUnit),
        });
  });

  function selectSize(ml: number): void {
    setExactMl(ml);
    setValue('amount', formatVolumeInput(ml, volumeUnit), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  async function resolveEntryTime(): Promise<EntryTime | undefined> {
    if (!(await trigger('entryTime'))) return undefined;
    return getValues('entryTime') ?? createEntryTime(Date.now());
  }

  function removeDrink({ id, ml }: WaterEntry): Promise<boolean> {
    return saveAndClose([deleteRecord('waterEntry', id)], {
      message: waterText.formatRemoved(formatDrinkVolume(ml, volumeUnit)),
    });
  }

  return (
    <ScreenLayout
      title={entry ? waterText.entry.editTitle : waterText.entry.addTitle}
      footer={<ActionButton label={commonText.save} onPress={submitForm} />}
    >
      {!entry && <EntryDayNotice control={control} name="entryTime" />}
      {!entry && <DrinkPresetsCard resolveEntryTime={resolveEntryTime} onLogged={closeForm} />}
      <SurfaceCard>
        <FormTextField
          control={control}
          name="amount"
          label={waterText.entry.amount}
          {...getVolumeInputProps(volumeUnit)}
          onSubmitEditing={() => void submitForm()}
        />
        <FieldFrame label={waterText.entry.presets}>
          <OptionGroup
            label={waterText.entry.presets}
            options={DRINK_SIZES.map(({ name, ml }) => ({
              value: ml,
              label: `${waterText.presetNames[name]} ${formatDrinkVolume(ml, volumeUnit)}`,
            }))}
            value={typedSize?.ml}
            onChange={selectSize}
          />
        </FieldFrame>
      </SurfaceCard>
      <SurfaceCard>
        <FormEntryTimeField control={control} name="entryTime" today={today} />
      </SurfaceCard>
      {entry && (
        <ActionButton
          label={commonText.remove}
          icon={Trash}
          variant="destructive"
          onPress={() => removeDrink(entry)}
        />
      )}
    </ScreenLayout>
  );
}

import { DOSE_STATUSES } from '@cairnwell/core/entities';
import {
  createMedicineDoseFormSchema,
  createMedicineDoseFormValues,
  formatOtherMedicine,
  type MedicineDoseFields,
} from '@cairnwell/core/otherMedicines';
import { formatFullDate } from '@cairnwell/core/time';
import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { createRecord, deleteRecord, putRecord, useToday } from '@/data';
import {
  ActionButton,
  FormEntryTimeField,
  FormOptionField,
  FormTextField,
  ScreenLayout,
  SurfaceCard,
  Typography,
} from '@/design';
import { EntryDayNotice, useDiscardGuard, useSaveChanges } from '@/features/common';
import { commonText, joinLabelParts } from '@/i18n/common';
import { otherMedicinesText } from '@/i18n/otherMedicines';

const { dose: text, checklist, statuses, unitNames } = otherMedicinesText;

export interface MedicineDoseFormProps {
  /** Undefined for a new unscheduled dose. */
  id: string | undefined;
  dose: MedicineDoseFields;
  isStored: boolean;
}

export function MedicineDoseForm({ id, dose, isStored }: MedicineDoseFormProps): ReactElement {
  const today = useToday();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createMedicineDoseFormSchema(dose, Date.now)),
    defaultValues: createMedicineDoseFormValues(dose),
  });
  const isTaken = useWatch({ control, name: 'status' }) === 'taken';
  const saveAndClose = useSaveChanges({ onSaved: useDiscardGuard(formState.isDirty) });
  const submitForm = handleSubmit((fields) =>
    saveAndClose(
      [id ? putRecord('medicineDose', id, fields) : createRecord('medicineDose', fields)],
      { message: text.saved[fields.status] },
    ),
  );
  const { scheduledDate, scheduledTime } = dose;

  return (
    <ScreenLayout
      title={isStored ? text.editTitle : text.addTitle}
      footer={<ActionButton label={commonText.save} onPress={submitForm} />}
    >
      {!id && <EntryDayNotice control={control} name="entryTime" />}
      <SurfaceCard>
        <View>
          <Typography variant="title">{formatOtherMedicine(dose)}</Typography>
          {scheduledDate && (
            <Typography variant="caption">
              {checklist.formatDue(
                joinLabelParts(formatFullDate(scheduledDate, today), scheduledTime),
              )}
            </Typography>
          )}
        </View>
        {scheduledDate && (
          <FormOptionField
            control={control}
            name="status"
            label={text.status}
            appearance="segments"
            options={DOSE_STATUSES.map((value) => ({ value, label: statuses[value] }))}
          />
        )}
      </SurfaceCard>
      <SurfaceCard>
        {isTaken && (
          <>
            <FormEntryTimeField control={control} name="entryTime" today={today} />
            <FormTextField
              control={control}
              name="amount"
              label={text.amount}
              inputMode="decimal"
              unit={unitNames[dose.unit]}
            />
          </>
        )}
        <FormTextField control={control} name="note" label={text.note} multiline />
      </SurfaceCard>
      {isStored && id && (
        <ActionButton
          label={commonText.remove}
          icon={Trash}
          variant="destructive"
          onPress={() =>
            saveAndClose([deleteRecord('medicineDose', id)], { message: text.removed })
          }
        />
      )}
    </ScreenLayout>
  );
}

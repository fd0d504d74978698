import type { VitalReading } from '@cairnwell/core/entities';
import {
  correctVital,
  createManualVital,
  createVitalFormSchema,
  createVitalFormValues,
  formatVital,
} from '@cairnwell/core/vitals';
import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { createRecord, deleteRecord, patchRecord, useToday } from '@/data';
import {
  ActionButton,
  FormEntryTimeField,
  FormTextField,
  NoticeBanner,
  ScreenLayout,
  SurfaceCard,
} from '@/design';
import { EntryDayNotice, useDiscardGuard, useEntryDay, useSaveChanges } from '@/features/common';
import { commonText } from '@/i18n/common';
import { readingsText } from '@/i18n/readings';
import { weightText } from '@/i18n/weight';
import { useInitialVitalKind } from './useLatestVital';
import { VitalKindOptions } from './VitalKindOptions';
import { VitalValueFields } from './VitalValueFields';

const text = readingsText.form;

export function VitalForm({ reading }: { reading?: VitalReading }): ReactElement {
  const today = useToday();
  const { initialEntryTime } = useEntryDay();
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(createVitalFormSchema(Date.now, reading)),
    defaultValues: createVitalFormValues(useInitialVitalKind(), initialEntryTime, reading),
  });
  const kind = useWatch({ control, name: 'kind' });
  const hasInput = Object.keys(formState.dirtyFields).some((field) => field !== 'kind');
  const saveAndClose = useSaveChanges({ onSaved: useDiscardGuard(hasInput) });
  const submitForm = handleSubmit((entry) => {
    const change = reading
      ? patchRecord('vitalReading', reading.id, correctVital(reading, entry))
      : createRecord('vitalReading', createManualVital(entry));
    return saveAndClose([change], { message: text.saved });
  });

  function restoreOriginal({ id, original }: VitalReading): Promise<boolean> {
    return saveAndClose([patchRecord('vitalReading', id, { ...original, original: null })], {
      message: weightText.entry.restored,
    });
  }

  return (
    <ScreenLayout
      title={reading ? text.editTitle : readingsText.add}
      footer={<ActionButton label={text.saveLabels[kind]} onPress={submitForm} />}
    >
      {!reading && <EntryDayNotice control={control} name="entryTime" />}
      {!reading && <VitalKindOptions value={kind} onChange={(value) => setValue('kind', value)} />}
      {reading?.sourceLabel ? (
        <NoticeBanner
          message={text.formatImported(
            formatVital(kind, reading.original ?? reading),
            reading.sourceLabel,
          )}
          action={
            reading.original
              ? { label: weightText.entry.restore, onPress: () => restoreOriginal(reading) }
              : undefined
          }
        />
      ) : null}
      <SurfaceCard>
        <VitalValueFields key={kind} control={control} kind={kind} />
      </SurfaceCard>
      <SurfaceCard>
        <FormEntryTimeField control={control} name="entryTime" today={today} />
        <FormTextField control={control} name="note" label={text.note} multiline />
      </SurfaceCard>
      {reading && (
        <ActionButton
          label={commonText.remove}
          icon={Trash}
          variant="destructive"
          onPress={() =>
            saveAndClose([deleteRecord('vitalReading', reading.id)], { message: text.removed })
          }
        />
      )}
    </ScreenLayout>
  );
}

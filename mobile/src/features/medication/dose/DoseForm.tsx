import { MAX_NOTE_LENGTH } from '@cairnwell/core/entities';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useIsHistoryComplete } from '@/data';
import {
  ActionButton,
  FormTextField,
  IconButton,
  MenuRow,
  NoticeBanner,
  RowGroup,
  ScreenLayout,
  SurfaceCard,
  SwitchRow,
  useIsStackedLayout,
} from '@/design';
import { EntryDayNotice } from '@/features/common';
import { medicationText } from '@/i18n/medication';
import { supplyText } from '@/i18n/supply';
import { PackSheet } from '../supply/PackSheet';
import { useDosePack } from '../supply/useDosePack';
import { DoseDetailsCard } from './DoseDetailsCard';
import { InjectionSiteCard } from './InjectionSiteCard';
import { SkipCard } from './SkipCard';
import { useDoseForm, type DoseSubject } from './useDoseForm';
import { useSaveDose } from './useSaveDose';

const text = medicationText.dose;

export function DoseForm({ subject }: { subject: DoseSubject }): ReactElement {
  const { form, doseId, doseMg, medicineForm, links, skippableDates, outdatedPlan } =
    useDoseForm(subject);
  const { control, handleSubmit, setValue } = form;
  const [drugName, status, entryTime, chosenPackId] = useWatch({
    control,
    name: ['drugName', 'status', 'entryTime', 'packId'],
  });
  const { saveDose, removeDose } = useSaveDose(
    doseId,
    subject.dose,
    useFormState({ control }).isDirty,
  );
  const [isPlanUpdated, setIsPlanUpdated] = useState(false);
  const submitForm = handleSubmit((details) =>
    saveDose(
      medicineForm === 'injection' ? details : { ...details, injectionSite: null },
      isPlanUpdated ? outdatedPlan : undefined,
    ),
  );
  const supply = useDosePack({
    ...links,
    id: doseId,
    drugName,
    doseMg,
    form: medicineForm,
    entryTime,
  });
  const [packSheetPurpose, setPackSheetPurpose] = useState<'change' | 'save'>();
  const packTitle = supplyText.formatWhich(medicineForm);
  const isPackUnknown =
    status === 'taken' && !subject.dose && chosenPackId === undefined && supply.isChoiceNeeded;

  async function choosePack(packId: string | null): Promise<void> {
    setValue('packId', packId, { shouldDirty: true });
    setPackSheetPurpose(undefined);
    if (packSheetPurpose === 'save') await submitForm();
  }

  // With large text, two pinned buttons and the keyboard would leave no room for the fields.
  const isStacked = useIsStackedLayout();
  const otherStatus = status === 'taken' ? 'skipped' : 'taken';
  // A skip names a planned dose, which a partial history cannot give.
  const isHistoryComplete = useIsHistoryComplete();
  const statusButton = isHistoryComplete && (
    <ActionButton
      label={text.statusLabels[otherStatus]}
      variant="outlined"
      onPress={() => setValue('status', otherStatus, { shouldDirty: subject.dose !== undefined })}
    />
  );
  return (
    <ScreenLayout
      title={subject.dose ? text.editTitle : text.titles[status]}
      headerIconButton={
        subject.dose && (
          <IconButton label={text.remove} icon={Trash} color="error" onPress={removeDose} />
        )
      }
      footer={
        <>
          <ActionButton
            label={text.saveLabels[status]}
            onPress={isPackUnknown ? () => setPackSheetPurpose('save') : submitForm}
          />
          {!isStacked && statusButton}
        </>
      }
    >
      <NoticeBanner message={medicationText.clinicianBanner} />
      <EntryDayNotice control={control} name="entryTime" />
      <DoseDetailsCard
        control={control}
        drugName={drugName}
        dose={subject.dose}
        positionText={status === 'taken' ? supply.positionText : undefined}
      />
      {outdatedPlan && isHistoryComplete && (
        <RowGroup>
          <SwitchRow {...text.updatePlan} value={isPlanUpdated} onChange={setIsPlanUpdated} />
        </RowGroup>
      )}
      {status === 'taken' && !subject.dose && supply.notice && (
        <NoticeBanner message={supply.notice} />
      )}
      {status === 'taken' && medicineForm === 'injection' && (
        <InjectionSiteCard control={control} doseId={doseId} />
      )}
      {status === 'taken' && supply.options.length > 0 && (
        <RowGroup>
          <MenuRow
            title={packTitle}
            value={
              isPackUnknown
                ? supplyText.choose
                : supply.options.find(({ packId }) => packId === links.packId)?.title
            }
            onPress={() => setPackSheetPurpose('change')}
          />
        </RowGroup>
      )}
      {links.plannedDate && (
        <SkipCard
          control={control}
          plannedDate={links.plannedDate}
          skippableDates={skippableDates}
        />
      )}
      <SurfaceCard>
        <FormTextField
          control={control}
          name="note"
          label={text.note}
          maxLength={MAX_NOTE_LENGTH}
          multiline
        />
      </SurfaceCard>
      {isStacked && statusButton}
      {packSheetPurpose && (
        <PackSheet
          title={packTitle}
          options={supply.options}
          onSelect={choosePack}
          onClose={() => setPackSheetPurpose(undefined)}
        />
      )}
    </ScreenLayout>
  );
}

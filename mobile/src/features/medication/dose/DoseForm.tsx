import {
  MAX_SKIP_REASON_LENGTH,
  type MedicationPlan,
  type MedicineForm,
} from '@cairnwell/core/entities';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import {
  ActionButton,
  IconButton,
  NoticeBanner,
  RowGroup,
  ScreenLayout,
  SurfaceCard,
  SwitchRow,
  useIsStackedLayout,
} from '@/design';
import { medicationText } from '@/i18n/medication';
import { ShortcutTextField } from '../ShortcutTextField';
import { useDoseSupply } from '../supply/useDoseSupply';
import { DoseDetailsCard } from './DoseDetailsCard';
import { InjectionSiteCard } from './InjectionSiteCard';
import { useDoseForm, type DoseSubject } from './useDoseForm';

const text = medicationText.dose;

interface DoseFormProps {
  subject: DoseSubject;
  /** Absent for an imported dose. */
  plan: MedicationPlan | undefined;
  medicineForm: MedicineForm;
}

export function DoseForm({ subject, plan, medicineForm }: DoseFormProps): ReactElement {
  const {
    control,
    doseId,
    drugName,
    status,
    isLoading,
    planUpdate,
    changeStatus,
    submitForm,
    removeDose,
  } = useDoseForm(subject, plan);
  const entryTime = useWatch({ control, name: 'entryTime' });
  const supply = useDoseSupply({ doseId, drugName, form: medicineForm, entryTime });
  // With large text, two pinned buttons and the keyboard would leave no room for the fields.
  const isStacked = useIsStackedLayout();
  const otherStatus = status === 'taken' ? 'skipped' : 'taken';
  const statusButton = (
    <ActionButton
      label={text.statusLabels[otherStatus]}
      variant="outlined"
      onPress={() => changeStatus(otherStatus)}
    />
  );
  return (
    <ScreenLayout
      title={subject.dose ? text.editTitle : text.titles[status]}
      headerTrailing={
        subject.dose && (
          <IconButton label={text.remove} icon={Trash} color="error" onPress={removeDose} />
        )
      }
      footer={
        <>
          <ActionButton label={text.saveLabels[status]} isBusy={isLoading} onPress={submitForm} />
          {!isStacked && statusButton}
        </>
      }
    >
      <NoticeBanner message={medicationText.clinicianBanner} />
      <DoseDetailsCard
        control={control}
        drugName={drugName}
        dose={subject.dose}
        positionText={status === 'taken' ? supply.positionText : undefined}
      />
      {planUpdate && (
        <RowGroup>
          <SwitchRow {...text.updatePlan} {...planUpdate} />
        </RowGroup>
      )}
      {status === 'taken' && !subject.dose && supply.notice && <NoticeBanner {...supply.notice} />}
      {status === 'taken' && medicineForm === 'injection' && (
        <InjectionSiteCard control={control} doseId={doseId} />
      )}
      {status === 'skipped' && (
        <SurfaceCard>
          <ShortcutTextField
            control={control}
            name="skipReason"
            label={text.reason}
            placeholder={text.reasonPlaceholder}
            maxLength={MAX_SKIP_REASON_LENGTH}
            shortcutsLabel={text.reasonShortcuts}
            shortcuts={text.reasons.map((reason) => ({ value: reason, label: reason }))}
          />
        </SurfaceCard>
      )}
      {isStacked && statusButton}
    </ScreenLayout>
  );
}

import { MAX_NAME_LENGTH, type MedicationPlan } from '@cairnwell/core/entities';
import { PACK_STATUSES } from '@cairnwell/core/supply';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useToday } from '@/data';
import {
  ActionButton,
  FieldFrame,
  FormOptionField,
  FormTextField,
  IconButton,
  OptionGroup,
  ScreenLayout,
  SectionTitle,
  SurfaceCard,
} from '@/design';
import { FormDateField } from '@/features/common';
import { NotificationAccessNotice } from '@/features/reminders';
import { supplyText as text } from '@/i18n/supply';
import { MedicineField } from '../MedicineField';
import { StrengthField } from '../StrengthField';
import { EarlierDoseNotice } from './EarlierDoseNotice';
import { usePackForm } from './usePackForm';

const REORDER_LEAD_DAYS = [null, 3, 7, 10, 14, 21];
const SPARE_COUNTS = [1, 2, 3, 4];

export function PackForm({
  plan,
  packId,
}: {
  plan: MedicationPlan;
  packId: string | undefined;
}): ReactElement {
  const today = useToday();
  const { control, changeStatus, submitForm, removePack } = usePackForm(plan, packId);
  const [status, drugName, reorderLeadDays] = useWatch({
    control,
    name: ['status', 'drugName', 'reorderLeadDays'],
  });
  const [spareCount, setSpareCount] = useState(1);
  return (
    <ScreenLayout
      title={removePack ? text.formatEdit(plan.form) : text.formatAdd(plan.form)}
      headerIconButton={
        removePack && (
          <IconButton label={text.remove} icon={Trash} color="error" onPress={removePack} />
        )
      }
      footer={
        <ActionButton label={text.formatSave(plan.form)} onPress={() => submitForm(spareCount)} />
      }
    >
      <OptionGroup
        label={text.status}
        appearance="segments"
        value={status}
        onChange={changeStatus}
        options={PACK_STATUSES.map((value) => ({ value, label: text.statuses[value] }))}
      />
      <SurfaceCard>
        <MedicineField control={control} name="drugName" drugNames={[]} />
        <StrengthField control={control} name="doseMg" drugName={drugName} />
        <FormTextField
          control={control}
          name="doseCount"
          label={text.doseCount}
          hint={text.doseCountHints[plan.form]}
          inputMode="numeric"
        />
        {status === 'unopened' && !removePack && (
          <FieldFrame label={text.formatSpareCountLabel(plan.form)}>
            <OptionGroup
              label={text.formatSpareCountLabel(plan.form)}
              appearance="segments"
              value={spareCount}
              onChange={setSpareCount}
              options={SPARE_COUNTS.map((value) => ({ value, label: String(value) }))}
            />
          </FieldFrame>
        )}
        {status !== 'unopened' && (
          <FormDateField
            control={control}
            name="openedDate"
            label={text.openedDate}
            hint={removePack ? undefined : text.openedDateHint}
            today={today}
          />
        )}
        {status === 'open' && !removePack && <EarlierDoseNotice control={control} plan={plan} />}
        {status !== 'unopened' && (
          <FormDateField
            control={control}
            name="useByDate"
            label={text.useByDate}
            hint={text.useByDateHint}
            today={today}
            isClearable
          />
        )}
      </SurfaceCard>
      <SectionTitle>{text.purchase}</SectionTitle>
      <SurfaceCard>
        <FormDateField
          control={control}
          name="expiryDate"
          label={text.expiryDate}
          today={today}
          isClearable
        />
        <FormTextField
          control={control}
          name="pharmacy"
          label={text.pharmacy}
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="words"
        />
        <FormTextField
          control={control}
          name="price"
          label={text.formatPriceLabel(plan.form)}
          prefix="£"
          inputMode="decimal"
        />
        <FormDateField
          control={control}
          name="purchaseDate"
          label={text.purchaseDate}
          today={today}
          isClearable
        />
      </SurfaceCard>
      <SurfaceCard>
        <FormOptionField
          control={control}
          name="reorderLeadDays"
          label={text.reorder}
          hint={text.reorderHint}
          options={REORDER_LEAD_DAYS.map((value) => ({ value, label: text.formatLeadTime(value) }))}
        />
        {reorderLeadDays !== null && <NotificationAccessNotice isUnsaved />}
      </SurfaceCard>
    </ScreenLayout>
  );
}

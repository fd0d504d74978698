import type { MedicationPlan } from '@cairnwell/core/entities';
import { parseTypedNumber } from '@cairnwell/core/numbers';
import {
  findEarlierDoseDate,
  type PackFormValues,
  type PackSettings,
} from '@cairnwell/core/supply';
import { formatDayAndMonth } from '@cairnwell/core/time';
import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useRecords, useToday } from '@/data';
import { NoticeBanner } from '@/design';
import { supplyText as text } from '@/i18n/supply';

interface EarlierDoseNoticeProps {
  control: Control<PackFormValues, unknown, PackSettings>;
  plan: MedicationPlan;
}

/** Offers to move a new pack's opened date back by one logged dose. */
export function EarlierDoseNotice({ control, plan }: EarlierDoseNoticeProps): ReactElement | null {
  const today = useToday();
  const doses = useRecords('doseEntry').records;
  const [drugName, doseMg, doseCount] = useWatch({
    control,
    name: ['drugName', 'doseMg', 'doseCount'],
  });
  const { value: openedDate, onChange } = useController({ control, name: 'openedDate' }).field;
  if (!openedDate) return null;
  const pack = {
    drugName,
    doseMg: parseTypedNumber(doseMg),
    doseCount: Number(doseCount),
    openedDate,
  };
  const date = findEarlierDoseDate(pack, doses, plan.intervalDays);
  if (!date) return null;
  return (
    <NoticeBanner
      message={text.formatEarlierDose(plan.form, formatDayAndMonth(date, today))}
      action={{ label: text.countEarlierDose, onPress: () => onChange(date) }}
    />
  );
}

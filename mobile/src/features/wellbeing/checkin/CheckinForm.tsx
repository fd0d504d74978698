import type { LocalDate } from '@cairnwell/core/time';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, type ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useProfile } from '@/data';
import {
  ActionButton,
  DayNavigator,
  FormTextField,
  IconButton,
  RowGroup,
  ScreenLayout,
  SurfaceCard,
  SwitchRow,
} from '@/design';
import { wellbeingText as text } from '@/i18n/wellbeing';
import { HelpLinks } from '../HelpLinks';
import { RatingField } from './RatingField';
import { SymptomsField } from './SymptomsField';
import { useCheckinForm, type CheckinDay } from './useCheckinForm';

interface CheckinFormProps {
  initialDay: CheckinDay;
  today: LocalDate;
  onDirtyChange: (isDirty: boolean) => void;
}

export function CheckinForm({ initialDay, today, onDirtyChange }: CheckinFormProps): ReactElement {
  const { date, checkin, control, isDirty, changeDate, submitForm, removeCheckin } =
    useCheckinForm(initialDay);
  const { tracksPeriodDays } = useProfile();
  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);
  return (
    <ScreenLayout
      title={checkin ? text.editTitle : text.checkIn}
      headerTrailing={
        checkin && (
          <IconButton label={text.remove} icon={Trash} color="error" onPress={removeCheckin} />
        )
      }
      footer={<ActionButton label={text.save} onPress={submitForm} />}
    >
      <DayNavigator date={date} today={today} onChange={changeDate} />
      <SurfaceCard>
        <RatingField control={control} scale="mood" />
        <RatingField control={control} scale="energy" />
      </SurfaceCard>
      <SurfaceCard>
        <RatingField control={control} scale="appetite" />
        <RatingField control={control} scale="foodNoise" hint={text.foodNoiseHint} />
      </SurfaceCard>
      {tracksPeriodDays && (
        <RowGroup>
          <Controller
            control={control}
            name="isPeriodDay"
            render={({ field: { value, onChange } }) => (
              <SwitchRow
                title={text.periodDay}
                titleVariant="label"
                value={value}
                onChange={onChange}
              />
            )}
          />
        </RowGroup>
      )}
      <SurfaceCard>
        <SymptomsField control={control} />
        <FormTextField
          control={control}
          name="note"
          label={text.note}
          placeholder={text.notePlaceholder}
          multiline
        />
      </SurfaceCard>
      <HelpLinks />
    </ScreenLayout>
  );
}

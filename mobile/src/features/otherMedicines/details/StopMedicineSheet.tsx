import { stopMedicine, type OtherMedicine } from '@cairnwell/core/otherMedicines';
import { formatDayAndMonth } from '@cairnwell/core/time';
import { useState, type ReactElement } from 'react';
import { useToday } from '@/data';
import { ActionButton, BottomSheet, DatePickerField } from '@/design';
import { useSaveChanges } from '@/features/common';
import { otherMedicinesText as text } from '@/i18n/otherMedicines';

interface StopMedicineSheetProps {
  medicine: OtherMedicine;
  onClose: () => void;
}

export function StopMedicineSheet({
  medicine: { periods, schedule },
  onClose,
}: StopMedicineSheetProps): ReactElement {
  const today = useToday();
  const [lastDate, setLastDate] = useState(today);
  const saveAndClose = useSaveChanges({ onSaved: onClose });
  const { startDate } = periods[0] ?? schedule;
  const isTooEarly = lastDate < startDate;
  const message = text.stop.formatSaved(formatDayAndMonth(lastDate, today));
  return (
    <BottomSheet
      title={text.stop.title}
      onClose={onClose}
      footer={
        <ActionButton
          label={text.stop.confirm}
          isDisabled={isTooEarly}
          onPress={() => saveAndClose(stopMedicine(periods, lastDate), { message })}
        />
      }
    >
      <DatePickerField
        label={text.form.endDate}
        hint={text.stop.hint}
        error={
          isTooEarly ? text.stop.formatTooEarly(formatDayAndMonth(startDate, today)) : undefined
        }
        value={lastDate}
        today={today}
        onChange={setLastDate}
      />
    </BottomSheet>
  );
}

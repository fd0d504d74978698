import { listOtherMedicines, type OtherMedicine } from '@cairnwell/core/otherMedicines';
import { useState, type ReactElement } from 'react';
import { useRecords, useToday } from '@/data';
import { LoadingIndicator, ScreenLayout, StatusMessage, trackerIcons } from '@/design';
import { otherMedicinesText } from '@/i18n/otherMedicines';

const text = otherMedicinesText.details;

interface MedicineLoaderProps {
  id: string | undefined;
  renderMedicine: (medicine: OtherMedicine) => ReactElement;
}

/** Retains a removed medicine, so that its screen does not change while it closes. */
export function MedicineLoader({ id, renderMedicine }: MedicineLoaderProps): ReactElement {
  const { records, isLoading } = useRecords('medicineSchedule');
  const [schedules, setSchedules] = useState(records);
  if (records !== schedules && records.some(({ medicineId }) => medicineId === id))
    setSchedules(records);
  const medicine = listOtherMedicines(schedules, useToday()).find((item) => item.id === id);

  if (medicine) return renderMedicine(medicine);
  return (
    <ScreenLayout title={text.title}>
      {isLoading ? (
        <LoadingIndicator />
      ) : (
        <StatusMessage
          icon={trackerIcons.otherMedicines}
          color="otherMedicines"
          {...text.missing}
        />
      )}
    </ScreenLayout>
  );
}

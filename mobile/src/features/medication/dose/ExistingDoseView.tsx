import { getDoseForm } from '@cairnwell/core/medication';
import { useState, type ReactElement } from 'react';
import { useRecord, useRecords } from '@/data';
import { LoadingIndicator, ScreenLayout, StatusMessage, trackerIcons } from '@/design';
import { medicationText } from '@/i18n/medication';
import { DoseForm } from './DoseForm';

const text = medicationText.dose;

export function ExistingDoseView({ doseId }: { doseId: string }): ReactElement {
  const plans = useRecords('medicationPlan').records;
  const { record, isLoading } = useRecord('doseEntry', doseId);
  // The first version is retained, so that the form stays visible while a removal closes it.
  const [dose, setDose] = useState(record);
  if (record && !dose) setDose(record);

  if (dose) {
    const plan = plans.find(({ id }) => id === dose.planId);
    return <DoseForm subject={{ dose }} plan={plan} medicineForm={getDoseForm(dose, plans)} />;
  }
  return (
    <ScreenLayout title={text.editTitle}>
      {isLoading ? (
        <LoadingIndicator />
      ) : (
        <StatusMessage
          icon={trackerIcons.medication}
          title={text.missingTitle}
          message={text.missingMessage}
        />
      )}
    </ScreenLayout>
  );
}

import { getDoseForm } from '@cairnwell/core/medication';
import type { ReactElement } from 'react';
import { useRecords } from '@/data';
import { RecordLoader } from '@/features/common';
import { medicationText } from '@/i18n/medication';
import { DoseForm } from './DoseForm';

const text = medicationText.dose;

export function ExistingDoseView({ doseId }: { doseId: string }): ReactElement {
  const plans = useRecords('medicationPlan').records;
  return (
    <RecordLoader
      entity="doseEntry"
      id={doseId}
      tracker="medication"
      title={text.editTitle}
      notFoundText={{ title: text.missingTitle, message: text.missingMessage }}
      renderRecord={(dose) => (
        <DoseForm
          subject={{ dose }}
          plan={plans.find(({ id }) => id === dose.planId)}
          medicineForm={getDoseForm(dose, plans)}
        />
      )}
    />
  );
}

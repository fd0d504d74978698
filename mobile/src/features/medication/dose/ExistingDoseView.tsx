import type { ReactElement } from 'react';
import { RecordLoader } from '@/features/common';
import { medicationText } from '@/i18n/medication';
import { DoseForm } from './DoseForm';

const text = medicationText.dose;

export function ExistingDoseView({ doseId }: { doseId: string }): ReactElement {
  return (
    <RecordLoader
      entity="doseEntry"
      id={doseId}
      tracker="medication"
      title={text.editTitle}
      notFoundText={{ title: text.missingTitle, message: text.missingMessage }}
      renderRecord={(dose) => <DoseForm subject={{ dose }} />}
    />
  );
}

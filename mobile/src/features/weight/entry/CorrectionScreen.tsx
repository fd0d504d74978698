import type { ReactElement } from 'react';
import { RecordLoader } from '@/features/common';
import { weightText } from '@/i18n/weight';
import { CorrectionForm } from './CorrectionForm';

export function CorrectionScreen({ id }: { id: string }): ReactElement {
  return (
    <RecordLoader
      entity="weightReading"
      id={id}
      tracker="weight"
      title={weightText.entry.correctTitle}
      notFoundText={weightText.entry.missing}
      renderRecord={(reading) => <CorrectionForm reading={reading} />}
    />
  );
}

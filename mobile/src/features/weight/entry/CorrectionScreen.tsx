import { useState, type ReactElement } from 'react';
import { useRecord } from '@/data';
import { LoadingIndicator, ScreenLayout, StatusMessage, trackerIcons } from '@/design';
import { weightText } from '@/i18n/weight';
import { CorrectionForm } from './CorrectionForm';

export function CorrectionScreen({ id }: { id: string }): ReactElement {
  const { record, isLoading } = useRecord('weightReading', id);
  // The form compares against the reading as it was opened, and outlives its deletion.
  const [reading, setReading] = useState(record);
  if (record && !reading) setReading(record);
  if (reading) return <CorrectionForm reading={reading} />;
  return (
    <ScreenLayout title={weightText.entry.correctTitle}>
      {isLoading ? (
        <LoadingIndicator />
      ) : (
        <StatusMessage icon={trackerIcons.weight} color="weight" {...weightText.entry.missing} />
      )}
    </ScreenLayout>
  );
}

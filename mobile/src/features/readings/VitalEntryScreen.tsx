import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RecordLoader } from '@/features/common';
import { readingsText } from '@/i18n/readings';
import { VitalForm } from './VitalForm';

/** With `id`, edits that reading. Without it, adds one of `kind` on `date`. */
export function VitalEntryScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  if (!id) return <VitalForm />;
  return (
    <RecordLoader
      key={id}
      entity="vitalReading"
      id={id}
      tracker="readings"
      title={readingsText.form.editTitle}
      notFoundText={readingsText.form.missing}
      renderRecord={(reading) => <VitalForm reading={reading} />}
    />
  );
}

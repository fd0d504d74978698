import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RecordLoader } from '@/features/common';
import { symptomText } from '@/i18n/symptoms';
import { SymptomForm } from './SymptomForm';

/** With `id`, edits that entry. Without it, adds one. */
export function SymptomEntryScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  if (!id) return <SymptomForm />;
  return (
    <RecordLoader
      key={id}
      entity="symptomEntry"
      id={id}
      tracker="wellbeing"
      title={symptomText.editTitle}
      notFoundText={symptomText.missing}
      renderRecord={(entry) => <SymptomForm entry={entry} />}
    />
  );
}

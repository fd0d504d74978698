import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ExistingDoseView } from './ExistingDoseView';
import { NewDoseView } from './NewDoseView';

export function DoseEntryScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return id ? <ExistingDoseView key={id} doseId={id} /> : <NewDoseView />;
}

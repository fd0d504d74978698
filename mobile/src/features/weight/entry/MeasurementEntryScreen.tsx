import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { parseKindParam } from '../parseKindParam';
import { CorrectionScreen } from './CorrectionScreen';
import { NewReadingScreen } from './NewReadingScreen';

/** With `id`, corrects that reading. Without it, adds a reading of `kind`. */
export function MeasurementEntryScreen(): ReactElement {
  const { id, kind } = useLocalSearchParams<{ id?: string; kind?: string }>();
  return id ? (
    <CorrectionScreen key={id} id={id} />
  ) : (
    <NewReadingScreen key={kind} kind={parseKindParam(kind)} />
  );
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useRecords } from '@/data';
import { LoadingIndicator, ScreenLayout } from '@/design';
import { medicationText } from '@/i18n/medication';
import { PlanForm } from './PlanForm';

/** With an `id` parameter, it corrects that period. */
export function PlanEditorScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { records: doses, isLoading } = useRecords('doseEntry');
  if (!isLoading) return <PlanForm key={id} planId={id} doses={doses} />;
  return (
    <ScreenLayout title={medicationText.plan.title}>
      <LoadingIndicator />
    </ScreenLayout>
  );
}

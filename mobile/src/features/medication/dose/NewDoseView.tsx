import type { ReactElement } from 'react';
import { useIsHistoryComplete } from '@/data';
import { ActionButton, LoadingIndicator, ScreenLayout } from '@/design';
import { HistoryGate } from '@/features/common';
import { medicationText } from '@/i18n/medication';
import { setUpPlanAction } from '../medicationActions';
import { NoPlanMessage } from '../NoPlanMessage';
import { useDoseSchedule } from '../useDoseSchedule';
import { DoseForm } from './DoseForm';

export function NewDoseView(): ReactElement {
  const { schedule, isLoading } = useDoseSchedule();
  const isHistoryComplete = useIsHistoryComplete();
  if (schedule) {
    const { plan } = schedule;
    // The key keeps one medicine's strength from being saved under another that arrives by sync.
    return <DoseForm key={plan.id} subject={{ schedule }} plan={plan} medicineForm={plan.form} />;
  }
  return (
    <ScreenLayout
      title={medicationText.logDose}
      footer={isHistoryComplete && !isLoading && <ActionButton {...setUpPlanAction} />}
    >
      <HistoryGate>{isLoading ? <LoadingIndicator /> : <NoPlanMessage />}</HistoryGate>
    </ScreenLayout>
  );
}

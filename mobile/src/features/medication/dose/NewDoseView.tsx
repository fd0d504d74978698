import type { ReactElement } from 'react';
import { ActionButton, LoadingIndicator, ScreenLayout } from '@/design';
import { medicationText } from '@/i18n/medication';
import { setUpPlanAction } from '../medicationActions';
import { NoPlanMessage } from '../NoPlanMessage';
import { useDoseSchedule } from '../useDoseSchedule';
import { DoseForm } from './DoseForm';

export function NewDoseView(): ReactElement {
  const { schedule, isLoading } = useDoseSchedule();
  if (schedule) {
    const { plan } = schedule;
    // The key keeps one medicine's strength from being saved under another that arrives by sync.
    return <DoseForm key={plan.id} subject={{ schedule }} plan={plan} medicineForm={plan.form} />;
  }
  return (
    <ScreenLayout
      title={medicationText.logDose}
      footer={!isLoading && <ActionButton {...setUpPlanAction} />}
    >
      {isLoading ? <LoadingIndicator /> : <NoPlanMessage />}
    </ScreenLayout>
  );
}

import { findCurrentPlan, findNearestPlan } from '@cairnwell/core/medication';
import type { ReactElement } from 'react';
import { useIsHistoryComplete, useRecords, useToday } from '@/data';
import { ActionButton, ScreenLayout } from '@/design';
import { HistoryGate } from '@/features/common';
import { medicationText } from '@/i18n/medication';
import { setUpPlanAction } from '../medicationActions';
import { NoPlanMessage } from '../NoPlanMessage';
import { DoseForm } from './DoseForm';

export function NewDoseView(): ReactElement {
  const isHistoryComplete = useIsHistoryComplete();
  const today = useToday();
  const plans = useRecords('medicationPlan').records;
  const plan = findCurrentPlan(plans, today) ?? findNearestPlan(plans, today);
  if (plan) return <DoseForm subject={{ plan }} />;
  return (
    <ScreenLayout
      title={medicationText.logDose}
      footer={isHistoryComplete && <ActionButton {...setUpPlanAction} />}
    >
      <HistoryGate>
        <NoPlanMessage />
      </HistoryGate>
    </ScreenLayout>
  );
}

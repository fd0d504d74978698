import { findCurrentPlan } from '@cairnwell/core/medication';
import type { ReactElement } from 'react';
import { useRecords, useToday } from '@/data';
import { ActionButton, ScreenLayout } from '@/design';
import { supplyText } from '@/i18n/supply';
import { setUpPlanAction } from '../medicationActions';
import { NoPlanMessage } from '../NoPlanMessage';
import { PackForm } from './PackForm';

/** Edits the current pen or pack of the plan's medicine, or records the first. */
export function PackEditorScreen(): ReactElement {
  const plan = findCurrentPlan(useRecords('medicationPlan').records, useToday());
  if (plan) return <PackForm key={plan.id} plan={plan} />;
  return (
    <ScreenLayout title={supplyText.title} footer={<ActionButton {...setUpPlanAction} />}>
      <NoPlanMessage />
    </ScreenLayout>
  );
}

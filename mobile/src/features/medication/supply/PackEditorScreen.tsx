import { findCurrentPlan, findNearestPlan } from '@cairnwell/core/medication';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useRecords, useToday } from '@/data';
import { ActionButton, ScreenLayout } from '@/design';
import { supplyText } from '@/i18n/supply';
import { setUpPlanAction } from '../medicationActions';
import { NoPlanMessage } from '../NoPlanMessage';
import { PackForm } from './PackForm';

/** Edits the pen or pack with the `id` parameter, or adds one. */
export function PackEditorScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const today = useToday();
  const plans = useRecords('medicationPlan').records;
  const plan = findCurrentPlan(plans, today) ?? findNearestPlan(plans, today);
  if (plan) return <PackForm key={id} plan={plan} packId={id} />;
  return (
    <ScreenLayout title={supplyText.stock} footer={<ActionButton {...setUpPlanAction} />}>
      <NoPlanMessage />
    </ScreenLayout>
  );
}

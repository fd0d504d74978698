import { router } from 'expo-router';
import type { LabelledAction } from '@/design';
import { medicationText } from '@/i18n/medication';
import { treatmentText } from '@/i18n/treatment';

export function openPlanEditor(): void {
  router.navigate('/medication/plan');
}

export function openPackEditor(packId?: string): void {
  router.navigate({ pathname: '/medication/supply', params: { id: packId } });
}

export const setUpPlanAction: LabelledAction = {
  label: medicationText.setUpPlan,
  onPress: openPlanEditor,
};

export const logDoseAction: LabelledAction = {
  label: medicationText.logDose,
  onPress: () => router.navigate('/medication/dose'),
};

export const checkDoseAction: LabelledAction = {
  label: medicationText.schedule.checkDose,
  onPress: () => router.navigate('/medication'),
};

export const resumeAction: LabelledAction = {
  label: treatmentText.resume,
  onPress: openPlanEditor,
};

export function createCheckStartAction(planId: string): LabelledAction {
  return {
    label: medicationText.schedule.checkDose,
    onPress: () => router.navigate({ pathname: '/medication/plan', params: { id: planId } }),
  };
}

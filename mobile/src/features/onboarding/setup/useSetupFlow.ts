import { DEFAULT_PROFILE, PROFILE_ID, type Profile } from '@cairnwell/core/entities';
import { createProfileDetailsInput } from '@cairnwell/core/profile';
import { getHabitSettingId } from '@cairnwell/core/reminders';
import {
  buildSetupRecords,
  createSetupAnswers,
  listIncompleteSteps,
  listSetupSteps,
  type SetupDraft,
  type SetupStep,
} from '@cairnwell/core/setup';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { editRecord, insertRecord, useToday, type RecordChange } from '@/data';
import { requestConfirmation } from '@/design';
import { useDraftStorage, useSaveChanges } from '@/features/common';
import { confirmStrength } from '@/features/medication';
import { onboardingText } from '@/i18n/onboarding';
import { useServices } from '@/services';

const DRAFT_KEY = 'setupDraft';

export interface SetupFlow {
  draft: SetupDraft;
  /** Counted from the first step after the Feature Picker. */
  stepNumber: number;
  stepCount: number;
  updateDraft: (fields: Partial<SetupDraft>) => void;
  openPreviousStep: () => void;
  /** Finishes after the last step. Resolves with false if the user chose to correct an answer. */
  openNextStep: () => Promise<boolean>;
  /** Finishes with the answers so far. Resolves like `openNextStep`. */
  openImport: () => Promise<boolean>;
}

/** Only what differs from `initialProfile` is written, so a profile from another device survives. */
function listSetupChanges(draft: SetupDraft, initialProfile: Profile): RecordChange[] {
  const { profile, plans, doses, weights, reminders } = buildSetupRecords(draft, Date.now());
  return [
    editRecord('profile', PROFILE_ID, initialProfile, profile),
    ...plans.map((plan) => insertRecord('medicationPlan', plan.id, plan)),
    ...doses.map((dose) => insertRecord('doseEntry', dose.id, dose)),
    ...weights.map((weight) => insertRecord('weightReading', weight.id, weight)),
    ...reminders.map((setting) =>
      insertRecord('reminderSetting', getHabitSettingId(setting.kind), setting),
    ),
  ];
}

/** However `steps` are left, asks before it omits an incomplete answer or keeps an unlisted strength. */
async function confirmSteps(draft: SetupDraft, steps: readonly SetupStep[]): Promise<boolean> {
  const { steps: stepText, ...labels } = onboardingText.incomplete;
  for (const step of listIncompleteSteps(draft, steps))
    if (!(await requestConfirmation({ ...stepText[step], ...labels }))) return false;
  const [plan] = draft.step === 'medication' ? buildSetupRecords(draft, Date.now()).plans : [];
  return !plan || confirmStrength(plan, undefined);
}

/** Keeps the answers on the device, and stores the profile and every record in one write at the end. */
export function useSetupFlow(): SetupFlow {
  const today = useToday();
  const { system } = useServices();
  const saveOnce = useSaveChanges({ once: true });
  const [restoredDraft, storage] = useDraftStorage<SetupDraft>(DRAFT_KEY);
  const [initialProfile] = useState<Profile>(() => ({
    ...DEFAULT_PROFILE,
    ...system.getDefaultUnits(),
  }));
  const [draft, setDraft] = useState<SetupDraft>(
    () =>
      restoredDraft ?? {
        step: 'features',
        enabledFeatures: initialProfile.enabledFeatures,
        answers: createSetupAnswers(today),
        details: createProfileDetailsInput(initialProfile),
        reminderKinds: [],
      },
  );
  useEffect(() => storage.storeDraft(draft), [storage, draft]);
  const steps = listSetupSteps(draft.enabledFeatures);
  const stepIndex = steps.indexOf(draft.step);

  const updateDraft = (fields: Partial<SetupDraft>): void =>
    setDraft((current) => ({ ...current, ...fields }));
  const finishSetup = (): Promise<boolean> =>
    storage.closeDraft((deletion) => saveOnce(listSetupChanges(draft, initialProfile), deletion));

  return {
    draft,
    stepNumber: stepIndex,
    stepCount: steps.length - 1,
    updateDraft,
    openPreviousStep: () => updateDraft({ step: steps[stepIndex - 1] ?? 'features' }),
    async openNextStep() {
      if (!(await confirmSteps(draft, [draft.step]))) return false;
      const step = steps[stepIndex + 1];
      if (step) updateDraft({ step });
      else await finishSetup();
      return true;
    },
    async openImport() {
      if (!(await confirmSteps(draft, steps.slice(stepIndex)))) return false;
      if (await finishSetup()) router.navigate('/import');
      return true;
    },
  };
}

import { DEFAULT_PROFILE, PROFILE_ID, type Profile } from '@cairnwell/core/entities';
import { createProfileDetailsInput } from '@cairnwell/core/profile';
import { getHabitSettingId } from '@cairnwell/core/reminders';
import {
  buildSetupRecords,
  createSetupAnswers,
  listSetupSteps,
  type SetupDraft,
} from '@cairnwell/core/setup';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { editRecord, insertRecord, useToday, type RecordChange } from '@/data';
import { useDraftStorage, useSaveChanges } from '@/features/common';
import { confirmStrength } from '@/features/medication';
import { useServices } from '@/services';

const DRAFT_KEY = 'setupDraft';

export interface SetupFlow {
  draft: SetupDraft;
  /** Counted from the first step after the Feature Picker. */
  stepNumber: number;
  stepCount: number;
  updateDraft: (fields: Partial<SetupDraft>) => void;
  openPreviousStep: () => void;
  /** Finishes after the last step. */
  openNextStep: () => Promise<void>;
  /** Finishes with the answers so far. */
  openImport: () => Promise<void>;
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

/** A skipped step keeps its answers, so an unlisted strength is confirmed however the step is left. */
async function confirmStep(draft: SetupDraft): Promise<boolean> {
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
      if (!(await confirmStep(draft))) return;
      const step = steps[stepIndex + 1];
      if (step) updateDraft({ step });
      else await finishSetup();
    },
    async openImport() {
      if ((await confirmStep(draft)) && (await finishSetup())) router.navigate('/import');
    },
  };
}

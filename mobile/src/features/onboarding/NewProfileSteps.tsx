import { DEFAULT_PROFILE, PROFILE_ID, type Profile } from '@cairnwell/core/entities';
import { useState, type ReactElement } from 'react';
import { editRecord } from '@/data';
import { ActionButton } from '@/design';
import { StepLayout } from '@/features/auth';
import { useSaveChanges } from '@/features/common';
import { ProfileDetailsFields, useProfileDetailsForm } from '@/features/profile';
import { onboardingText } from '@/i18n/onboarding';
import { useServices } from '@/services';
import { FeaturePickerStep } from './FeaturePickerStep';

/** The Feature Picker, then the optional details. The profile is stored once, at the end. */
export function NewProfileSteps(): ReactElement {
  const { title, introduction, finish, skip } = onboardingText.details;
  const { system } = useServices();
  const saveOnce = useSaveChanges({ once: true });
  const [initialProfile] = useState<Profile>(() => ({
    ...DEFAULT_PROFILE,
    ...system.getDefaultUnits(),
  }));
  const [profile, setProfile] = useState(initialProfile);
  const [step, setStep] = useState<'features' | 'details'>('features');
  const form = useProfileDetailsForm(profile);

  function createProfile(details: Partial<Profile>): Promise<boolean> {
    return saveOnce([
      editRecord('profile', PROFILE_ID, initialProfile, { ...profile, ...details }),
    ]);
  }

  if (step === 'features') {
    return (
      <FeaturePickerStep
        value={profile.enabledFeatures}
        onChange={(enabledFeatures) => setProfile({ ...profile, enabledFeatures })}
        onContinue={() => setStep('details')}
      />
    );
  }
  return (
    <StepLayout
      title={title}
      introduction={introduction}
      onBack={() => setStep('features')}
      headerTrailing={
        <ActionButton
          label={skip}
          variant="plain"
          size="compact"
          onPress={() => createProfile({})}
        />
      }
      footer={<ActionButton label={finish} onPress={form.handleSubmit(createProfile)} />}
    >
      <ProfileDetailsFields
        form={form}
        isWeightEnabled={profile.enabledFeatures.includes('weight')}
      />
    </StepLayout>
  );
}

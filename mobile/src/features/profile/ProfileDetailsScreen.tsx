import { PROFILE_ID } from '@cairnwell/core/entities';
import {
  buildProfilePatch,
  buildWeightUnitPatch,
  createProfileDetailsInput,
  type ProfileDetails,
} from '@cairnwell/core/profile';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { patchRecord, useIsTrackerEnabled, useProfile } from '@/data';
import { ActionButton, ScreenLayout, SurfaceCard } from '@/design';
import { useDiscardGuard, useSaveChanges } from '@/features/common';
import { commonText } from '@/i18n/common';
import { profileText } from '@/i18n/profile';
import { ProfileDetailsFields } from './ProfileDetailsFields';
import { useProfileDetailsForm } from './useProfileDetailsForm';

export function ProfileDetailsScreen(): ReactElement {
  const profile = useProfile();
  const form = useProfileDetailsForm(
    createProfileDetailsInput(profile),
    profile.maintenanceRange?.minKg ?? null,
  );
  const { isDirty, dirtyFields } = useFormState({ control: form.control });
  const isWeightEnabled = useIsTrackerEnabled('weight');
  const closeForm = useDiscardGuard(isDirty);
  const saveAndClose = useSaveChanges({ onSaved: closeForm });

  function saveDetails(details: ProfileDetails): Promise<boolean> {
    const fields = {
      ...buildProfilePatch(details, Object.keys(dirtyFields)),
      ...(dirtyFields.weightUnit && buildWeightUnitPatch(profile, details.weightUnit)),
    };
    return saveAndClose([patchRecord('profile', PROFILE_ID, fields)], {
      message: profileText.saved,
    });
  }

  return (
    <ScreenLayout
      title={profileText.details}
      footer={<ActionButton label={commonText.save} onPress={form.handleSubmit(saveDetails)} />}
    >
      <SurfaceCard>
        <ProfileDetailsFields form={form} isWeightEnabled={isWeightEnabled} />
      </SurfaceCard>
    </ScreenLayout>
  );
}

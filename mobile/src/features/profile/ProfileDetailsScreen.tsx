import { PROFILE_ID } from '@cairnwell/core/entities';
import type { ProfileDetails } from '@cairnwell/core/profile';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { patchRecord, useIsTrackerEnabled, useProfile } from '@/data';
import { ActionButton, ScreenLayout } from '@/design';
import { useSaveAndClose } from '@/features/common';
import { commonText } from '@/i18n/common';
import { profileText } from '@/i18n/profile';
import { ProfileDetailsFields } from './ProfileDetailsFields';
import { useProfileDetailsForm } from './useProfileDetailsForm';

export function ProfileDetailsScreen(): ReactElement {
  const form = useProfileDetailsForm(useProfile());
  const { isDirty, dirtyFields } = useFormState({ control: form.control });
  const isWeightEnabled = useIsTrackerEnabled('weight');
  const saveAndClose = useSaveAndClose(isDirty);

  function saveDetails(details: ProfileDetails): Promise<boolean> {
    // An untouched field is left out, because its text is rounded from the stored value.
    const editedFields = Object.fromEntries(
      Object.entries(details).filter(([name]) => name in dirtyFields),
    );
    // Milestones are counted towards one goal, so a dismissal does not carry over to the next.
    const milestoneFields = dirtyFields.goalWeightKg && { dismissedMilestoneCount: null };
    return saveAndClose(
      [patchRecord('profile', PROFILE_ID, { ...editedFields, ...milestoneFields })],
      {
        message: profileText.saved,
      },
    );
  }

  return (
    <ScreenLayout
      title={profileText.details}
      footer={<ActionButton label={commonText.save} onPress={form.handleSubmit(saveDetails)} />}
    >
      <ProfileDetailsFields form={form} isWeightEnabled={isWeightEnabled} />
    </ScreenLayout>
  );
}

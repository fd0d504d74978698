import type { Tracker } from '@cairnwell/core/entities';
import type { ReactElement } from 'react';
import { ActionButton, NoticeBanner } from '@/design';
import { SignOutButton, StepLayout } from '@/features/auth';
import { TrackerSwitches } from '@/features/profile';
import { onboardingText } from '@/i18n/onboarding';

interface FeaturePickerStepProps {
  value: readonly Tracker[];
  onChange: (trackers: Tracker[]) => void;
  onContinue: () => void;
}

export function FeaturePickerStep({
  value,
  onChange,
  onContinue,
}: FeaturePickerStepProps): ReactElement {
  const { title, introduction, emptySelection } = onboardingText.featurePicker;
  const isEmpty = value.length === 0;
  return (
    <StepLayout
      title={title}
      introduction={introduction}
      headerTrailing={<SignOutButton />}
      footer={
        <>
          {isEmpty && <NoticeBanner message={emptySelection} />}
          <ActionButton label={onboardingText.continue} isDisabled={isEmpty} onPress={onContinue} />
        </>
      }
    >
      <TrackerSwitches value={value} onChange={onChange} />
    </StepLayout>
  );
}

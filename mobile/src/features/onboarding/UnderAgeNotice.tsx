import { router } from 'expo-router';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import type { ReactElement } from 'react';
import { ActionButton, CardHeader, SurfaceCard, Typography } from '@/design';
import { StepLayout } from '@/features/auth';
import { commonText } from '@/i18n/common';
import { onboardingText } from '@/i18n/onboarding';

export function UnderAgeNotice(): ReactElement {
  const { title, introduction, supportTitle, support } = onboardingText.underAge;
  return (
    <StepLayout
      title={title}
      introduction={introduction}
      footer={
        <ActionButton
          label={commonText.close}
          variant="tonal"
          onPress={() => router.replace('/welcome')}
        />
      }
    >
      <SurfaceCard>
        <CardHeader title={supportTitle} icon={HeartHandshake} color="wellbeing" />
        <Typography>{support}</Typography>
      </SurfaceCard>
    </StepLayout>
  );
}

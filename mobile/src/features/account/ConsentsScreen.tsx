import { accountDetailsEndpoint } from '@cairnwell/core/accounts';
import { formatDayAndMonth, toLocalDate, type Timestamp } from '@cairnwell/core/time';
import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useEndpointQuery, useProfile, useToday } from '@/data';
import { ActionButton, ScreenLayout, showToast, Typography } from '@/design';
import { openAppSettings, useUpdateProfile } from '@/features/common';
import { accountText } from '@/i18n/account';
import { commonText } from '@/i18n/common';
import { useServices } from '@/services';
import { TopicCard } from './TopicCard';

function ConsentDate({ consentedAt }: { consentedAt: Timestamp }): ReactElement {
  const date = formatDayAndMonth(toLocalDate(consentedAt), useToday());
  return (
    <Typography variant="captionStrong">{accountText.consents.formatGivenOn(date)}</Typography>
  );
}

export function ConsentsScreen(): ReactElement {
  const text = accountText.consents;
  const services = useServices();
  const { coachConsentAt } = useProfile();
  const updateProfile = useUpdateProfile();
  const consentedAt = useEndpointQuery(accountDetailsEndpoint, {}).data?.consentedAt;

  async function withdrawCoachConsent(): Promise<void> {
    if (await updateProfile({ coachConsentAt: null })) showToast({ message: text.coachWithdrawn });
  }

  return (
    <ScreenLayout title={text.title}>
      <TopicCard icon={NotebookText} title={text.healthTitle} description={text.healthMessage}>
        {consentedAt ? <ConsentDate consentedAt={consentedAt} /> : null}
        <ActionButton
          label={text.withdraw}
          variant="tonal"
          onPress={() => router.navigate('/profile/withdraw-consent')}
        />
      </TopicCard>
      <TopicCard icon={MessageCircle} title={text.coachTitle} description={text.coachMessage}>
        {coachConsentAt === null ? (
          <Typography variant="captionStrong">{text.coachNotGiven}</Typography>
        ) : (
          <>
            <ConsentDate consentedAt={coachConsentAt} />
            <ActionButton
              label={text.withdrawCoach}
              variant="tonal"
              onPress={withdrawCoachConsent}
            />
          </>
        )}
      </TopicCard>
      <TopicCard
        icon={Smartphone}
        title={text.permissionsTitle}
        description={text.permissionsMessage}
      >
        <ActionButton
          label={commonText.openSettings}
          variant="tonal"
          onPress={() => openAppSettings(services)}
        />
      </TopicCard>
    </ScreenLayout>
  );
}

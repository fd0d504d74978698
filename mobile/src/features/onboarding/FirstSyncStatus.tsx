import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useActiveSession, useSyncStatus } from '@/data';
import {
  CairnMark,
  LoadingIndicator,
  ScreenLayout,
  spaces,
  StatusMessage,
  Typography,
} from '@/design';
import { SignOutButton } from '@/features/auth';
import { commonText } from '@/i18n/common';
import { onboardingText } from '@/i18n/onboarding';

export function FirstSyncStatus(): ReactElement {
  const { title, message, failureTitle } = onboardingText.firstSync;
  const { syncEngine } = useActiveSession();
  const { phase } = useSyncStatus();
  return (
    <ScreenLayout footer={<SignOutButton />}>
      <View style={styles.content}>
        {phase === 'offline' || phase === 'failed' ? (
          <StatusMessage
            icon={CloudOff}
            title={failureTitle}
            message={phase === 'offline' ? commonText.errors.offline : commonText.errors.unexpected}
            action={{ label: commonText.retry, onPress: () => syncEngine.requestSync() }}
          />
        ) : (
          <View style={styles.progress}>
            <CairnMark size={72} />
            <Typography variant="title" role="heading" isCentered>
              {title}
            </Typography>
            <Typography color="textSecondary" isCentered>
              {message}
            </Typography>
            <LoadingIndicator />
          </View>
        )}
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
  progress: { alignItems: 'center', gap: spaces.sm },
});

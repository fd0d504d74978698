import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';
import { ScreenLayout, StatusMessage } from '@/design';
import { shellText } from '@/i18n/shell';

export function NotFoundScreen(): ReactElement {
  const { title, heading, message } = shellText.notFound;
  return (
    <ScreenLayout title={title}>
      <StatusMessage
        icon={Compass}
        title={heading}
        message={message}
        action={{ label: shellText.goHome, onPress: () => router.replace('/') }}
      />
    </ScreenLayout>
  );
}

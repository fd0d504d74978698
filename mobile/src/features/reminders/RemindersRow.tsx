import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useIsHistoryComplete } from '@/data';
import { MenuRow } from '@/design';
import { remindersText } from '@/i18n/reminders';
import { useNotificationAccess } from './useNotificationAccess';
import { useReminderSettings } from './useReminderSettings';

export function RemindersRow(): ReactElement {
  const { enabledNames } = useReminderSettings();
  const access = useNotificationAccess();
  const isBlocked = enabledNames.length > 0 && access !== undefined && access.status !== 'granted';
  const isHistoryComplete = useIsHistoryComplete();
  const status = isBlocked ? remindersText.blocked : enabledNames.join(' · ') || remindersText.off;
  return (
    <MenuRow
      icon={isBlocked ? BellOff : Bell}
      title={remindersText.title}
      subtitle={isHistoryComplete ? status : undefined}
      onPress={() => router.navigate('/settings/reminders')}
    />
  );
}

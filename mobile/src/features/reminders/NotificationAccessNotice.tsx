import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useDeviceValue } from '@/data';
import { NoticeBanner } from '@/design';
import { reportActionFailure } from '@/features/common';
import { commonText } from '@/i18n/common';
import { remindersText } from '@/i18n/reminders';
import { useServices } from '@/services';
import { HAS_PROMPTED_KEY } from './reminderTask';
import { useNotificationAccess } from './useNotificationAccess';

const text = remindersText.access;

interface NotificationAccessNoticeProps {
  /** In a form, shows only a denial: the system prompt follows the save. */
  isUnsaved?: boolean;
}

/** Says why reminders would not arrive on time, with the remedy. Render it where one is on. */
export function NotificationAccessNotice({
  isUnsaved = false,
}: NotificationAccessNoticeProps): ReactElement | null {
  const { notifications, system, crashReporter } = useServices();
  const access = useNotificationAccess();
  const hasPrompted = useDeviceValue<boolean>(HAS_PROMPTED_KEY);
  if (!access || (access.status === 'granted' && access.hasExactTiming)) return null;
  if (isUnsaved && access.status !== 'denied') return null;
  // The automatic prompt is about to open, and a brief banner would move the controls below it.
  if (access.status === 'undetermined' && !hasPrompted) return null;

  const { message, label, requestAccess } = {
    denied: {
      message: text.denied,
      label: commonText.openSettings,
      requestAccess: () => system.openAppSettings(),
    },
    undetermined: {
      message: text.undetermined,
      label: text.allow,
      requestAccess: () => notifications.requestPermission(),
    },
    granted: {
      message: text.inexact,
      label: text.allowExact,
      requestAccess: () => notifications.requestExactTiming(),
    },
  }[access.status];

  return (
    <NoticeBanner
      icon={access.status === 'granted' ? AlarmClock : BellOff}
      message={message}
      action={{
        label,
        onPress: () =>
          requestAccess().catch((error: unknown) => reportActionFailure(crashReporter, error)),
      }}
    />
  );
}

import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useProfile } from '@/data';
import { MenuRow } from '@/design';
import { privacyText } from '@/i18n/privacy';
import { useAppLockState } from './useAppLock';

export function PrivacyRow(): ReactElement {
  const isLockEnabled = useAppLockState(({ settings }) => settings.isEnabled);
  const { discreetMode } = useProfile();
  return (
    <MenuRow
      icon={Lock}
      title={privacyText.title}
      subtitle={privacyText.formatSummary(isLockEnabled, discreetMode)}
      onPress={() => router.navigate('/settings/privacy')}
    />
  );
}

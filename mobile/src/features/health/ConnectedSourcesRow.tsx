import { router } from 'expo-router';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactElement } from 'react';
import { MenuRow } from '@/design';
import { healthText } from '@/i18n/health';
import { useHealthStatus, useNeedsVitalAccess } from './healthAccess';
import { useHealthStoreName } from './useHealthActions';

export function ConnectedSourcesRow(): ReactElement {
  const access = useHealthStatus((status) => status.access);
  const shownAccess = useNeedsVitalAccess() ? 'withoutVitals' : access;
  const storeName = useHealthStoreName();
  return (
    <MenuRow
      icon={HeartPulse}
      title={healthText.title}
      subtitle={shownAccess ? `${storeName} · ${healthText.accessNames[shownAccess]}` : storeName}
      onPress={() => router.navigate('/sources')}
    />
  );
}

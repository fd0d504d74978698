import { router } from 'expo-router';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { MenuRow } from '@/design';
import { moderationText } from '@/i18n/moderation';

export function BlockedAuthorsRow(): ReactElement {
  return (
    <MenuRow
      icon={UserX}
      title={moderationText.blockList.title}
      onPress={() => router.navigate('/settings/blocked-authors')}
    />
  );
}

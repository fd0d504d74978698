import { router, useFocusEffect } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactElement } from 'react';
import { MenuRow, Tag } from '@/design';
import { roadmapText } from '@/i18n/roadmap';
import { useRefreshUnreadCount } from './unreadCountQuery';
import { useUnreadUpdateCount } from './useUnreadUpdateCount';

export function RoadmapRow(): ReactElement {
  const { title, rowSubtitle, formatUpdateCount } = roadmapText;
  const unreadCount = useUnreadUpdateCount();
  const badgeText = unreadCount > 0 ? formatUpdateCount(unreadCount) : undefined;
  useFocusEffect(useRefreshUnreadCount());
  return (
    <MenuRow
      icon={Signpost}
      title={title}
      subtitle={badgeText ? undefined : rowSubtitle}
      accessibilityLabel={`${title}, ${badgeText ?? rowSubtitle}`}
      onPress={() => router.navigate('/roadmap')}
    >
      {badgeText && <Tag label={badgeText} tone="accent" />}
    </MenuRow>
  );
}

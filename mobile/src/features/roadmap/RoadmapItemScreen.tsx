import { getRoadmapItemEndpoint, setSeenStatusEndpoint } from '@cairnwell/core/roadmap';
import { useLocalSearchParams } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import { useEffect, type ReactElement } from 'react';
import { useEndpointMutation, useEndpointQuery } from '@/data';
import { NoticeBanner, ScreenLayout, Typography } from '@/design';
import { PostOptionsButton } from '@/features/moderation';
import { getAvailablePost, PostStatus } from '@/features/posts';
import { roadmapFilterNames, roadmapText } from '@/i18n/roadmap';
import { RoadmapCard } from './RoadmapCard';
import { useCacheItem } from './useCacheItem';

export function RoadmapItemScreen(): ReactElement {
  const text = roadmapText.item;
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useEndpointQuery(getRoadmapItemEndpoint, { params: { id } });
  const item = getAvailablePost(query);
  // The list can announce an update that a recently cached copy lacks.
  const { refetch } = query;
  useEffect(() => void refetch({ cancelRefetch: false }), [refetch]);

  // After a failure the update stays unread, and the next visit marks it.
  const { mutate, variables } = useEndpointMutation(setSeenStatusEndpoint, {
    scope: { id },
    onSuccess: useCacheItem(),
  });
  const unreadStatus = item?.hasUnreadUpdate ? item.status : undefined;
  useEffect(() => {
    if (unreadStatus) mutate({ params: { id }, body: { status: unreadStatus } });
  }, [id, unreadStatus, mutate]);

  return (
    <ScreenLayout
      title={text.title}
      headerIconButton={item && <PostOptionsButton postKind="roadmapItem" post={item} />}
    >
      <PostStatus query={query} />
      {item && (
        <>
          {variables && (
            <NoticeBanner
              icon={Bell}
              message={text.formatUpdate(roadmapFilterNames[item.status])}
            />
          )}
          <RoadmapCard item={item} isExpanded />
          <Typography variant="caption" isCentered>
            {text.followHint}
          </Typography>
        </>
      )}
    </ScreenLayout>
  );
}

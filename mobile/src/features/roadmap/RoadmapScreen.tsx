import {
  listRoadmapEndpoint,
  ROADMAP_FILTERS,
  ROADMAP_SORTS,
  type RoadmapFilter,
  type RoadmapSort,
} from '@cairnwell/core/roadmap';
import { router, useFocusEffect } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useEffect, useState, type ReactElement } from 'react';
import { useInfiniteEndpointQuery } from '@/data';
import { ActionButton, NoticeBanner, OptionGroup, ScreenLayout, StatusMessage } from '@/design';
import { ChipScroller } from '@/features/common';
import { PostFeed } from '@/features/posts';
import { roadmapFilterNames, roadmapSortNames, roadmapText } from '@/i18n/roadmap';
import { RoadmapCard } from './RoadmapCard';
import { useRefreshUnreadCount } from './unreadCountQuery';
import { useUnreadUpdateCount } from './useUnreadUpdateCount';

const SORT_OPTIONS = ROADMAP_SORTS.map((value) => ({ value, label: roadmapSortNames[value] }));

function getEmptyText(filter: RoadmapFilter): { title: string; message: string } {
  if (filter === 'all') return roadmapText.first;
  return filter === 'following' || filter === 'unread' ? roadmapText.noFollows : roadmapText.empty;
}

export function RoadmapScreen(): ReactElement {
  const [filter, setFilter] = useState<RoadmapFilter>('all');
  const [sort, setSort] = useState<RoadmapSort>('mostVotes');
  const unreadCount = useUnreadUpdateCount();
  useFocusEffect(useRefreshUnreadCount());
  const query = useInfiniteEndpointQuery(
    listRoadmapEndpoint,
    { query: { filter, sort } },
    {
      keepsPreviousData: true,
      getNextInput: ({ nextCursor }) =>
        nextCursor ? { query: { filter, sort, cursor: nextCursor } } : null,
    },
  );
  // A recently cached list can lack an update that the count announces.
  const { refetch } = query;
  useEffect(() => {
    if (unreadCount > 0) void refetch({ cancelRefetch: false });
  }, [unreadCount, refetch]);
  const filters = ROADMAP_FILTERS.filter((value) => value !== 'unread' || value === filter);

  return (
    <ScreenLayout
      title={roadmapText.title}
      isScrollable={false}
      footer={
        <ActionButton
          label={roadmapText.form.heading}
          icon={Lightbulb}
          onPress={() => router.navigate('/roadmap/suggest')}
        />
      }
    >
      <PostFeed
        query={query}
        renderItem={(item) => <RoadmapCard item={item} />}
        emptyContent={<StatusMessage icon={Lightbulb} {...getEmptyText(filter)} />}
        header={
          <>
            <ChipScroller
              label={roadmapText.filter}
              values={filters}
              names={roadmapFilterNames}
              selectedValue={filter}
              onChange={setFilter}
            />
            <OptionGroup
              label={roadmapText.sort}
              appearance="segments"
              options={SORT_OPTIONS}
              value={sort}
              onChange={setSort}
            />
            {unreadCount > 0 && filter !== 'unread' && (
              <NoticeBanner
                icon={Bell}
                message={roadmapText.formatUpdateNotice(unreadCount)}
                action={{ label: roadmapText.showUpdates, onPress: () => setFilter('unread') }}
              />
            )}
          </>
        }
      />
    </ScreenLayout>
  );
}

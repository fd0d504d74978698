import type { EndpointResponse } from '@cairnwell/core/api';
import {
  getRoadmapItemEndpoint,
  listRoadmapEndpoint,
  type RoadmapItem,
} from '@cairnwell/core/roadmap';
import type { InfiniteData } from '@tanstack/react-query';
import { getEndpointKey, useUserQueryClient } from '@/data';
import { useRefreshUnreadCount } from './unreadCountQuery';

type ItemPages = InfiniteData<EndpointResponse<typeof listRoadmapEndpoint>>;

function replaceItem(data: ItemPages, item: RoadmapItem): ItemPages {
  const pages = data.pages.map((page) => ({
    ...page,
    items: page.items.map((other) => (other.id === item.id ? item : other)),
  }));
  return { ...data, pages };
}

/** Returns the function that shows an item from a write's response wherever it is cached. */
export function useCacheItem(): (item: RoadmapItem) => Promise<void> {
  const queryClient = useUserQueryClient();
  const refreshUnreadCount = useRefreshUnreadCount();
  return (item) => {
    const listFilters = { queryKey: getEndpointKey(listRoadmapEndpoint) };
    queryClient.setQueryData(
      getEndpointKey(getRoadmapItemEndpoint, { params: { id: item.id } }),
      item,
    );
    queryClient.setQueriesData<ItemPages>(listFilters, (data) => data && replaceItem(data, item));
    refreshUnreadCount();
    // An idle list keeps its order, so no card moves under a finger. A pending request may predate the write.
    const refetchType = queryClient.isFetching(listFilters) > 0 ? 'active' : 'none';
    return queryClient.invalidateQueries({ ...listFilters, refetchType });
  };
}

import type { Post } from '@cairnwell/core/moderation';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { LoadingIndicator, VirtualList } from '@/design';
import { QueryStatus } from '@/features/common';

interface PostFeedProps<Item> {
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>>;
  header: ReactNode;
  emptyContent: ReactElement;
  renderItem: (item: Item) => ReactElement;
}

/** A paged list of cards with its loading, empty, offline and error states. */
export function PostFeed<Item extends Post>({
  query,
  header,
  emptyContent,
  renderItem,
}: PostFeedProps<Item>): ReactElement {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const loadedItems = query.data?.pages.flatMap((page) => page.items) ?? [];
  // A post whose rank falls between two requests is on both pages.
  const items = [...new Map(loadedItems.map((item) => [item.id, item])).values()];
  const status = <QueryStatus query={query} />;

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching && !query.isError) void query.fetchNextPage();
  }

  function refreshFeed(): void {
    setIsRefreshing(true);
    void query.refetch().then(() => setIsRefreshing(false));
  }

  return (
    <VirtualList
      appearance="cards"
      items={items}
      getKey={(item) => item.id}
      renderItem={renderItem}
      header={
        <>
          {header}
          {!query.isFetchNextPageError && status}
        </>
      }
      footer={
        query.isFetchingNextPage ? <LoadingIndicator /> : query.isFetchNextPageError && status
      }
      emptyContent={query.data && (query.isPlaceholderData ? <LoadingIndicator /> : emptyContent)}
      onEndReached={loadNextPage}
      onRefresh={refreshFeed}
      isRefreshing={isRefreshing}
    />
  );
}

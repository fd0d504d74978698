import { listCoachMessagesEndpoint, type CoachExchange } from '@cairnwell/core/coach';
import type { EndpointResponse } from '@cairnwell/core/api';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { getEndpointKey, useInfiniteEndpointQuery, useUserQueryClient } from '@/data';

type History = InfiniteData<EndpointResponse<typeof listCoachMessagesEndpoint>>;

export interface Conversation {
  query: UseInfiniteQueryResult<History>;
  /** Oldest first. */
  exchanges: readonly CoachExchange[];
  addExchange: (exchange: CoachExchange) => Promise<void>;
  removeExchanges: () => Promise<void>;
}

const FIRST_PAGE_INPUT = { query: {} };
const HISTORY_KEY = getEndpointKey(listCoachMessagesEndpoint, FIRST_PAGE_INPUT);
const EMPTY_HISTORY: History = {
  pages: [{ exchanges: [], nextCursor: null }],
  // Without a stored parameter, a refetch starts from the query's own `initialPageParam`.
  pageParams: [],
};

function prependExchange(history: History, exchange: CoachExchange): History {
  const pages = history.pages.map((page, pageIndex) => {
    const others = page.exchanges.filter(({ question }) => question.id !== exchange.question.id);
    return { ...page, exchanges: pageIndex === 0 ? [exchange, ...others] : others };
  });
  return { ...history, pages };
}

/** The cached history. Its functions change the cache, after the server has made the change. */
export function useConversation(isEnabled: boolean): Conversation {
  const queryClient = useUserQueryClient();
  const query = useInfiniteEndpointQuery(listCoachMessagesEndpoint, FIRST_PAGE_INPUT, {
    isEnabled,
    getNextInput: ({ nextCursor }) => (nextCursor ? { query: { cursor: nextCursor } } : null),
  });
  const filters = { queryKey: HISTORY_KEY };
  return {
    query,
    exchanges: query.data?.pages.flatMap((page) => page.exchanges).reverse() ?? [],
    async addExchange(exchange) {
      await queryClient.cancelQueries(filters);
      const history = queryClient.getQueryData<History>(HISTORY_KEY);
      queryClient.setQueryData(HISTORY_KEY, prependExchange(history ?? EMPTY_HISTORY, exchange));
      if (!history) void queryClient.invalidateQueries(filters);
    },
    async removeExchanges() {
      await queryClient.cancelQueries(filters);
      queryClient.setQueryData(HISTORY_KEY, EMPTY_HISTORY);
    },
  };
}

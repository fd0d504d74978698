import {
  listCoachMessagesEndpoint,
  type CoachExchange,
  type DatedQuery,
} from '@cairnwell/core/coach';
import type { EndpointResponse } from '@cairnwell/core/api';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { getEndpointKey, useInfiniteEndpointQuery, useToday, useUserQueryClient } from '@/data';
import type { RecordQuestion } from '@/i18n/coach';

type History = InfiniteData<EndpointResponse<typeof listCoachMessagesEndpoint>>;

/** A suggested question that the phone answered. It is neither sent nor stored. */
interface LocalExchange {
  question: { id: string; text: string };
  localQuery: DatedQuery;
}

export interface Conversation {
  query: UseInfiniteQueryResult<History>;
  /** The stored, unstored and local exchanges, in the order of asking. */
  items: readonly (CoachExchange | LocalExchange)[];
  answerLocally: (question: RecordQuestion) => void;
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

function isSameQuestion(
  left: CoachExchange | LocalExchange,
  right: CoachExchange | LocalExchange,
): boolean {
  return left.question.id === right.question.id;
}

function prependExchange(history: History, exchange: CoachExchange): History {
  const pages = history.pages.map((page, pageIndex) => {
    const others = page.exchanges.filter((other) => !isSameQuestion(other, exchange));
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
  const today = useToday();
  const pages = (isEnabled && query.data?.pages) || [];
  const exchanges = pages.flatMap((page) => page.exchanges).reverse();

  // Order comes from this list, because the phone's and the server's clocks may disagree.
  const [recentItems, setRecentItems] = useState<Conversation['items']>([]);
  function appendItem(item: CoachExchange | LocalExchange): void {
    setRecentItems((items) => [...items.filter((other) => !isSameQuestion(other, item)), item]);
  }

  return {
    query,
    items: [
      ...exchanges.filter(
        (exchange) => !recentItems.some((item) => isSameQuestion(item, exchange)),
      ),
      ...recentItems.flatMap((item): Conversation['items'] =>
        'localQuery' in item || item.isUnstored
          ? [item]
          : exchanges.filter((exchange) => isSameQuestion(exchange, item)),
      ),
    ],
    answerLocally({ text, ...recordQuery }) {
      appendItem({ question: { id: text, text }, localQuery: { ...recordQuery, askedOn: today } });
    },
    async addExchange(exchange) {
      appendItem(exchange);
      if (exchange.isUnstored) return;
      await queryClient.cancelQueries(filters);
      const history = queryClient.getQueryData<History>(HISTORY_KEY);
      queryClient.setQueryData(HISTORY_KEY, prependExchange(history ?? EMPTY_HISTORY, exchange));
      if (!history) void queryClient.invalidateQueries(filters);
    },
    async removeExchanges() {
      setRecentItems([]);
      await queryClient.cancelQueries(filters);
      queryClient.setQueryData(HISTORY_KEY, EMPTY_HISTORY);
    },
  };
}

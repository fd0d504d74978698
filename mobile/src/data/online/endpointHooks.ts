import type { Endpoint, EndpointInput, EndpointResponse } from '@cairnwell/core/api';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseMutationOptions,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi, useSessionManager } from '../hooks/useSession';
import { useAppQueryClient } from './queryClients';
import { useUserQueryClient } from './useUserQueryClient';

interface EndpointQueryOptions {
  isEnabled?: boolean;
  /** Shows the previous input's response while the next one loads, as a search does. */
  keepsPreviousData?: boolean;
}

interface InfiniteQueryOptions<Contract extends Endpoint> extends EndpointQueryOptions {
  /** Returns the input that requests the page after `lastPage`, or null at the end. */
  getNextInput: (lastPage: EndpointResponse<Contract>) => EndpointInput<Contract> | null;
}

interface EndpointMutationOptions<Contract extends Endpoint, Context> extends Omit<
  UseMutationOptions<EndpointResponse<Contract>, Error, EndpointInput<Contract>, Context>,
  'mutationFn'
> {
  /** Their cached responses are refetched in the background after a success. */
  invalidatedEndpoints?: readonly Endpoint[];
}

/** Without `input`, returns the prefix that matches every query of `endpoint`. */
export function getEndpointKey<Contract extends Endpoint>(
  endpoint: Contract,
  input?: EndpointInput<Contract>,
): QueryKey {
  return input ? [endpoint.path, input] : [endpoint.path];
}

export function useEndpointQuery<Contract extends Endpoint>(
  endpoint: Contract,
  input: EndpointInput<Contract>,
  { isEnabled = true, keepsPreviousData }: EndpointQueryOptions = {},
): UseQueryResult<EndpointResponse<Contract>> {
  const api = useApi();
  return useQuery<EndpointResponse<Contract>>(
    {
      queryKey: getEndpointKey(endpoint, input),
      queryFn: () => api.sendRequest(endpoint, input),
      enabled: isEnabled,
      placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    },
    useUserQueryClient(),
  );
}

/** For an endpoint that needs no token, on a screen that also shows while signed out. */
export function usePublicEndpointQuery<Contract extends Endpoint>(
  endpoint: Contract,
  input: EndpointInput<Contract>,
): UseQueryResult<EndpointResponse<Contract>> {
  const { publicApi } = useSessionManager();
  return useQuery<EndpointResponse<Contract>>(
    {
      queryKey: getEndpointKey(endpoint, input),
      queryFn: () => publicApi.sendRequest(endpoint, input),
    },
    useAppQueryClient(),
  );
}

/** `input` requests the first page. */
export function useInfiniteEndpointQuery<Contract extends Endpoint>(
  endpoint: Contract,
  input: EndpointInput<Contract>,
  { getNextInput, isEnabled = true, keepsPreviousData }: InfiniteQueryOptions<Contract>,
): UseInfiniteQueryResult<InfiniteData<EndpointResponse<Contract>>> {
  type Page = EndpointResponse<Contract>;
  const api = useApi();
  return useInfiniteQuery<Page, Error, InfiniteData<Page>, QueryKey, { input: typeof input }>(
    {
      queryKey: getEndpointKey(endpoint, input),
      queryFn: ({ pageParam }) => api.sendRequest(endpoint, pageParam.input),
      initialPageParam: { input },
      getNextPageParam: (lastPage) => {
        const nextInput = getNextInput(lastPage);
        return nextInput ? { input: nextInput } : null;
      },
      enabled: isEnabled,
      placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    },
    useUserQueryClient(),
  );
}

export function useEndpointMutation<Contract extends Endpoint, Context = unknown>(
  endpoint: Contract,
  {
    invalidatedEndpoints = [],
    onSuccess,
    ...options
  }: EndpointMutationOptions<Contract, Context> = {},
): UseMutationResult<EndpointResponse<Contract>, Error, EndpointInput<Contract>, Context> {
  const api = useApi();
  const queryClient = useUserQueryClient();
  return useMutation(
    {
      ...options,
      mutationFn: (input) => api.sendRequest(endpoint, input),
      onSuccess: (...results) => {
        for (const invalidatedEndpoint of invalidatedEndpoints) {
          void queryClient.invalidateQueries({ queryKey: getEndpointKey(invalidatedEndpoint) });
        }
        return onSuccess?.(...results);
      },
    },
    queryClient,
  );
}

import type { QueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useServices } from '@/services';
import { useActiveSession } from '../hooks/useSession';
import { getQueryClient, mountQueryClient } from './queryClients';

export function useUserQueryClient(): QueryClient {
  const { store, token } = useActiveSession();
  const queryClient = getQueryClient(useServices(), store);
  const requestToken = useRef(token);
  useEffect(() => mountQueryClient(queryClient), [queryClient]);
  // Signing in again replaces the token that earlier requests were refused with.
  useEffect(() => {
    if (requestToken.current === token) return;
    requestToken.current = token;
    // Deferred until the observers' effects have adopted the new token.
    queueMicrotask(() => void queryClient.invalidateQueries({}, { cancelRefetch: false }));
  }, [queryClient, token]);
  return queryClient;
}

import { getEndpointKey, hasErrorCode, useUserQueryClient } from '@/data';
import { VISIBILITY_ENDPOINTS } from './visibilityEndpoints';

/** Returns the handler for a failed action on a post. If the post has gone, so does its cached copy. */
export function useUnavailablePostHandler(): (error: unknown) => void {
  const queryClient = useUserQueryClient();
  return (error) => {
    if (!hasErrorCode(error, 'not_found')) return;
    for (const endpoint of VISIBILITY_ENDPOINTS)
      void queryClient.invalidateQueries({ queryKey: getEndpointKey(endpoint) });
  };
}

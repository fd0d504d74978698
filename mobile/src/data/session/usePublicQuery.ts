import type { Endpoint, EndpointInput, EndpointResponse } from '@cairnwell/core/api';
import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '@/services';
import { isRequestError } from '../api/apiError';
import { subscribeToResume } from '../appLifecycle';
import { useSessionManager } from '../hooks/useSession';

/**
 * Returns the response of an endpoint that needs no session, for a screen that also works without
 * it. It is undefined until a request succeeds; reconnecting and resuming repeat the request.
 */
export function usePublicQuery<Contract extends Endpoint>(
  endpoint: Contract,
  input: EndpointInput<Contract>,
): EndpointResponse<Contract> | undefined {
  const { publicApi } = useSessionManager();
  const { crashReporter, network } = useServices();
  const [response, setResponse] = useState<EndpointResponse<Contract>>();
  const loadResponse = useEffectEvent(() => {
    publicApi.sendRequest(endpoint, input).then(setResponse, (error: unknown) => {
      if (!isRequestError(error)) crashReporter.reportError(error);
    });
  });
  useEffect(() => network.subscribe(() => loadResponse()), [network]);
  useEffect(() => subscribeToResume(() => loadResponse()), []);
  return response;
}

import { errorResponseSchema, type Endpoint } from '@cairnwell/core/api';
import { ApiError } from '@/data/api/apiError';
import type { NetworkService } from '@/services';

export interface FakeRequest {
  body: unknown;
  /** The bearer token, or an empty string. */
  token: string;
}

/** The handler returns the response body, or nothing for an empty one, or throws an `ApiError`. */
type FakeRoute = readonly [endpoint: Endpoint, handleRequest: (request: FakeRequest) => unknown];

/** Returns a `fetch` that serves `routes` and validates each response against its contract. */
export function createContractFetch(routes: readonly FakeRoute[]): NetworkService['fetch'] {
  return async (url, init) => {
    const { pathname } = new URL(url);
    const route = routes.find(([{ method, path }]) => method === init.method && path === pathname);
    if (!route) throw new TypeError(`no route matches method=${init.method} path=${pathname}`);
    const [endpoint, handleRequest] = route;
    try {
      const result = handleRequest({
        body: typeof init.body === 'string' ? JSON.parse(init.body) : undefined,
        token: new Headers(init.headers).get('authorization')?.replace('Bearer ', '') ?? '',
      });
      return new Response(JSON.stringify(endpoint.response.parse(result ?? {})));
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      const payload = errorResponseSchema.parse({ error: error.detail });
      return new Response(JSON.stringify(payload), { status: error.status });
    }
  };
}

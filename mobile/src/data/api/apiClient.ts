import {
  errorResponseSchema,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
} from '@cairnwell/core/api';
import type { NetworkService } from '@/services';
import { ApiError, ConnectionError } from './apiError';

const REQUEST_TIMEOUT_MS = 15_000;

export interface ApiClient {
  /** Rejects with `ApiError` or `ConnectionError`. */
  sendRequest<Contract extends Endpoint>(
    endpoint: Contract,
    input: EndpointInput<Contract>,
    options?: { timeoutMs?: number },
  ): Promise<EndpointResponse<Contract>>;
}

interface ApiClientOptions {
  network: Pick<NetworkService, 'apiUrl' | 'fetch'>;
  /** Fixed for the client's lifetime, so that one user's request never carries another's token. */
  token?: string;
  /** Called when the server refuses `token`. */
  onUnauthorized?: (error: ApiError) => void;
}

interface RequestInput {
  params?: unknown;
  query?: unknown;
  body?: unknown;
}

function encodeEntries(values: unknown): [string, string][] {
  return Object.entries(values ?? {})
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => [name, encodeURIComponent(String(value))]);
}

function buildPath(template: string, { params, query }: RequestInput): string {
  const path = encodeEntries(params).reduce(
    (result, [name, value]) => result.replace(`:${name}`, value),
    template,
  );
  const queryString = encodeEntries(query)
    .map((entry) => entry.join('='))
    .join('&');
  return queryString ? `${path}?${queryString}` : path;
}

/** A file of another media type, such as a captive portal's page, reads as undefined. */
async function readPayload(response: Response, { fileType }: Endpoint): Promise<unknown> {
  if (!fileType || response.status >= 400) return response.json();
  return response.headers.get('content-type')?.startsWith(fileType) ? response.text() : undefined;
}

export function createApiClient({ network, token, onUnauthorized }: ApiClientOptions): ApiClient {
  async function fetchPayload(
    endpoint: Endpoint,
    input: RequestInput,
    timeoutMs: number,
  ): Promise<{ status: number; payload: unknown }> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    const headers: Record<string, string> = {};
    if (token) headers.authorization = `Bearer ${token}`;
    if (input.body !== undefined) headers['content-type'] = endpoint.bodyType ?? 'application/json';
    let status: number | undefined;
    try {
      const response = await network.fetch(network.apiUrl + buildPath(endpoint.path, input), {
        method: endpoint.method,
        headers,
        body: JSON.stringify(input.body),
        signal: controller.signal,
      });
      status = response.status;
      return { status, payload: await readPayload(response, endpoint) };
    } catch {
      if (controller.signal.aborted) throw new ConnectionError('timeout');
      throw new ConnectionError(status === undefined ? 'unreachable' : 'invalidResponse', status);
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    async sendRequest<Contract extends Endpoint>(
      endpoint: Contract,
      input: EndpointInput<Contract>,
      { timeoutMs = REQUEST_TIMEOUT_MS } = {},
    ) {
      const { status, payload } = await fetchPayload(endpoint, input, timeoutMs);
      if (status < 400) {
        const responseSchema: Contract['response'] = endpoint.response;
        const response = responseSchema.safeParse(payload);
        if (!response.success) throw new ConnectionError('invalidResponse', status);
        return response.data;
      }
      const errorResponse = errorResponseSchema.safeParse(payload);
      if (!errorResponse.success) throw new ConnectionError('invalidResponse', status);
      const error = new ApiError(status, errorResponse.data.error);
      if (status === 401 && endpoint.access !== 'public') onUnauthorized?.(error);
      throw error;
    },
  };
}

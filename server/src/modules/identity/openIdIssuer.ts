import { createRemoteJWKSet, type JWTVerifyGetKey } from 'jose';
import * as z from 'zod';

/** Three consecutive provider requests fit within the app's 15 s timeout. */
const PROVIDER_TIMEOUT_MS = 4500;

const metadataSchema = z.object({
  authorization_endpoint: z.url(),
  token_endpoint: z.url(),
  revocation_endpoint: z.url(),
  jwks_uri: z.url(),
});

type IssuerMetadata = z.infer<typeof metadataSchema> & { getKey: JWTVerifyGetKey };
export type MetadataLoader = () => Promise<IssuerMetadata>;

/** `code` is the HTTP status, which the log keeps. */
class ProviderResponseError extends Error {
  override readonly name = 'ProviderResponseError';

  constructor(readonly code: number) {
    super(`identity provider responded with status=${code}`);
  }
}

/** Sends a GET, or a POST when `form` is given. Rejects unless the status is 2xx. */
export async function sendProviderRequest(
  url: string,
  form?: Record<string, string>,
): Promise<string> {
  const response = await fetch(url, {
    ...(form && { method: 'POST', body: new URLSearchParams(form) }),
    redirect: 'error',
    signal: AbortSignal.timeout(PROVIDER_TIMEOUT_MS),
  });
  const text = await response.text();
  if (!response.ok) throw new ProviderResponseError(response.status);
  return text;
}

/** jose caches the keys, and refreshes them when they rotate. */
function addKeySet(document: z.infer<typeof metadataSchema>): IssuerMetadata {
  const getKey = createRemoteJWKSet(new URL(document.jwks_uri), {
    timeoutDuration: PROVIDER_TIMEOUT_MS,
  });
  return { ...document, getKey };
}

/** Apple documents these paths, and has moved its discovery document without notice. */
export function createAppleMetadata(issuer: string): IssuerMetadata {
  return addKeySet({
    authorization_endpoint: `${issuer}/auth/authorize`,
    token_endpoint: `${issuer}/auth/token`,
    revocation_endpoint: `${issuer}/auth/revoke`,
    jwks_uri: `${issuer}/auth/keys`,
  });
}

/** The loader caches a successful discovery. */
export function createMetadataLoader(issuer: string): MetadataLoader {
  let metadata: IssuerMetadata | undefined;
  return async () => {
    if (metadata) return metadata;
    const text = await sendProviderRequest(`${issuer}/.well-known/openid-configuration`);
    metadata = addKeySet(metadataSchema.parse(JSON.parse(text)));
    return metadata;
  };
}

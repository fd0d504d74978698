import type { IdentityProof, ProviderSettings } from '@cairnwell/core/accounts';

export interface AuthBrowserService {
  /** Opens the provider's sign-in page. Resolves with null when the user cancels. */
  requestIdentityProof(settings: ProviderSettings): Promise<IdentityProof | null>;
}

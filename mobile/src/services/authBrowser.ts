import type { IdentityProof, ProviderSettings } from '@cairnwell/core/accounts';

export interface AuthBrowserService {
  /** False where the system cannot return a provider's response to this app alone. */
  isSupported(): boolean;
  /** Opens the provider's sign-in page. Resolves with null when the user cancels. */
  requestIdentityProof(settings: ProviderSettings): Promise<IdentityProof | null>;
}

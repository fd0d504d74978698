import { AUTH_FALLBACK_URL } from '@cairnwell/core/appLinks';
import { AuthRequest, Prompt, ResponseType } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';
import type { AuthBrowserService } from '@/services';

/** Android can report `dismiss` shortly before it delivers the link of a successful redirect. */
const LINK_TIMEOUT_MS = 700;
const CANCELLATION_ERRORS = ['access_denied', 'user_cancelled_authorize'];
/**
 * iOS reports every failure as `cancel`, with a localised `error`. Only the user's own cancellation
 * has code 1 and no failure reason, which makes the description name the domain and the code.
 */
const USER_CANCELLATION_PATTERN = /WebAuthenticationSession\D*1(?!\d)/;

/** Before iOS 17.4, the browser sheet can return only to a custom scheme, which any app can claim. */
function isHttpsCallbackSupported(): boolean {
  if (Platform.OS !== 'ios') return true;
  const [major = 0, minor = 0] = Platform.Version.split('.').map(Number);
  return major > 17 || (major === 17 && minor >= 4);
}

/** `AuthRequest.promptAsync` would stop at the server callback instead of at `returnUrl`. */
async function waitForRedirect(
  authorizationUrl: string,
  returnUrl: string,
): Promise<string | null> {
  const receivedUrls: string[] = [];
  const subscription = Linking.addEventListener('url', ({ url }) => {
    if (url.startsWith(returnUrl) || url.startsWith(AUTH_FALLBACK_URL)) receivedUrls.push(url);
  });
  try {
    const result = await openAuthSessionAsync(authorizationUrl, returnUrl, {
      preferUniversalLinks: true,
    });
    if (result.type === 'success') return result.url;
    if (
      'error' in result &&
      typeof result.error === 'string' &&
      !USER_CANCELLATION_PATTERN.test(result.error)
    )
      throw new Error(`authentication session failed with error=${result.error}`);
    if (result.type === WebBrowserResultType.DISMISS && receivedUrls.length === 0)
      await new Promise<void>((resolve) => setTimeout(resolve, LINK_TIMEOUT_MS));
    return receivedUrls[0] ?? null;
  } finally {
    subscription.remove();
  }
}

export const authBrowser: AuthBrowserService = {
  isSupported: isHttpsCallbackSupported,
  async requestIdentityProof({
    provider,
    clientId,
    authorizationEndpoint,
    redirectUri,
    returnUrl,
  }) {
    const nonce = randomUUID();
    const request = new AuthRequest({
      // The server exchanges Apple's code for the token that it revokes on account deletion.
      responseType: provider === 'apple' ? 'code id_token' : ResponseType.IdToken,
      prompt: provider === 'google' ? Prompt.SelectAccount : undefined,
      clientId,
      redirectUri,
      scopes: ['openid', 'email'],
      state: randomUUID(),
      usePKCE: false,
      extraParams: {
        response_mode: 'form_post',
        nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
      },
    });
    const url = await waitForRedirect(
      await request.makeAuthUrlAsync({ authorizationEndpoint }),
      returnUrl,
    );
    if (!url) return null;
    const result = request.parseReturnUrl(url);
    if (result.type === 'success' && result.params.id_token)
      return { idToken: result.params.id_token, code: result.params.code, nonce };
    const errorCode = result.type === 'error' ? result.error?.code : undefined;
    if (errorCode && CANCELLATION_ERRORS.includes(errorCode)) return null;
    throw new Error(`provider=${provider} returned no identity token, errorCode=${errorCode}`);
  },
};

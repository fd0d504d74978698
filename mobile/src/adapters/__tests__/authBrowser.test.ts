import { createHash } from 'node:crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';
import { authBrowser } from '../authBrowser';

jest.mock('expo-web-browser', () => ({
  WebBrowserResultType: { DISMISS: 'dismiss' },
  openAuthSessionAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => {
  const nodeCrypto = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    randomUUID: () => nodeCrypto.randomUUID(),
    digestStringAsync: async (algorithm, text) =>
      nodeCrypto.createHash(algorithm).update(text).digest('hex'),
  };
});

const SETTINGS = {
  provider: 'google',
  clientId: 'client',
  authorizationEndpoint: 'https://provider.example.test/authorize',
  redirectUri: 'https://api.example.test/auth/google/callback',
  returnUrl: 'https://api.example.test/auth/return',
} as const;

const getParameter = (url, name) => new URL(url).searchParams.get(name);

test.each([`${SETTINGS.returnUrl}#`, 'cairnwell://auth/return?'])(
  'accepts %s after the browser reports dismiss',
  async (prefix) => {
    const addListener = jest
      .spyOn(Linking, 'addEventListener')
      .mockReturnValue({ remove: jest.fn() });
    jest.mocked(openAuthSessionAsync).mockImplementation(async (url) => {
      const link = `${prefix}state=${getParameter(url, 'state')}&id_token=token`;
      setTimeout(() => addListener.mock.lastCall[1]({ url: link }));
      return { type: 'dismiss' };
    });

    const proof = await authBrowser.requestIdentityProof(SETTINGS);

    expect(proof.idToken).toBe('token');
    expect(getParameter(jest.mocked(openAuthSessionAsync).mock.lastCall[0], 'nonce')).toBe(
      createHash('sha256').update(proof.nonce).digest('hex'),
    );
  },
);

test('refuses a response with the state of another request', async () => {
  jest.mocked(openAuthSessionAsync).mockResolvedValue({
    type: 'success',
    url: `${SETTINGS.returnUrl}#state=other&id_token=token`,
  });
  await expect(authBrowser.requestIdentityProof(SETTINGS)).rejects.toThrow('state_mismatch');
});

test.each([
  'The operation couldn’t be completed. (com.apple.AuthenticationServices.WebAuthenticationSession error 1.)',
  'Der Vorgang konnte nicht abgeschlossen werden. (com.apple.AuthenticationServices.WebAuthenticationSession-Fehler 1.)',
])('treats error=%s as the user’s cancellation', async (error) => {
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: 'cancel', error });
  expect(await authBrowser.requestIdentityProof(SETTINGS)).toBeNull();
});

test.each([
  'The operation couldn’t be completed. Application with identifier uk.cairnwell.app is not associated with domain api.example.test.',
  'The operation couldn’t be completed. (com.apple.AuthenticationServices.WebAuthenticationSession error 3.)',
])('rejects for error=%s', async (error) => {
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: 'cancel', error });
  await expect(authBrowser.requestIdentityProof(SETTINGS)).rejects.toThrow(error);
});

test.each([
  ['ios', '16.7.10', false],
  ['ios', '17.3.1', false],
  ['ios', '17.4', true],
  ['ios', '26.0', true],
  ['android', 26, true],
])('on %s %s, isSupported=%p', (platform, version, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  expect(authBrowser.isSupported()).toBe(expected);
});

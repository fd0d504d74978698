import { createHash } from 'node:crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import { authBrowser } from '../authBrowser';

jest.mock('expo-web-browser', () => ({
  WebBrowserResultType: { DISMISS: 'dismiss' },
  openAuthSessionAsync: jest.fn(),
  dismissAuthSession: jest.fn(),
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

test('accepts a link that arrives after the browser reports dismiss', async () => {
  const addListener = jest
    .spyOn(Linking, 'addEventListener')
    .mockReturnValue({ remove: jest.fn() });
  jest.mocked(openAuthSessionAsync).mockImplementation(async (url) => {
    const link = `${SETTINGS.returnUrl}#state=${getParameter(url, 'state')}&id_token=token`;
    setTimeout(() => addListener.mock.lastCall[1]({ url: link }));
    return { type: 'dismiss' };
  });

  const proof = await authBrowser.requestIdentityProof(SETTINGS);

  expect(proof.idToken).toBe('token');
  expect(getParameter(jest.mocked(openAuthSessionAsync).mock.lastCall[0], 'nonce')).toBe(
    createHash('sha256').update(proof.nonce).digest('hex'),
  );
});

test('refuses a response with the state of another request', async () => {
  jest.mocked(openAuthSessionAsync).mockResolvedValue({
    type: 'success',
    url: `${SETTINGS.returnUrl}#state=other&id_token=token`,
  });
  await expect(authBrowser.requestIdentityProof(SETTINGS)).rejects.toThrow('state_mismatch');
});

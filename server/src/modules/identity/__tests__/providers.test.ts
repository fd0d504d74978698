import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { runInNewContext } from 'node:vm';
import { afterAll, describe, expect, it } from 'vitest';
import {
  createIdentityProof,
  issueAppleCode,
  PROOF_PUBLIC_URL,
} from '../../../../../dev/backend/identity/identityProof';
import { startIdentityServer } from '../../../../../dev/backend/identity/identityServer';
import { createEmail, createTestServer } from '../../../__tests__/harness';
import { createJobHandlers } from '../../../jobs/jobHandlers';

const { providers, settings, signingKey, stop } = await startIdentityServer(0);
afterAll(stop);
const server = await createTestServer({
  settings: { ...settings, PUBLIC_URL: PROOF_PUBLIC_URL },
});
const otherKey = generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey;
const nowSeconds = server.clock.now / 1000;

const createProof = (provider, claims = {}, key = signingKey) =>
  createIdentityProof({ providers, signingKey: key }, provider, {
    exp: nowSeconds + 600,
    ...claims,
  });
const submitProof = (provider, proof) => server.sendRequest('POST', `/auth/${provider}`, proof);
const submitClaims = async (provider, claims, key) =>
  submitProof(provider, await createProof(provider, claims, key));

describe.each(['apple', 'google'])('%s', (provider) => {
  it('starts a new subject at the age gate, and finds it again without an email', async () => {
    const claims = { sub: randomUUID(), email: createEmail(), email_verified: 'true' };
    const { account } = (await submitClaims(provider, claims)).body;
    expect(account).toMatchObject({ email: claims.email, stage: 'ageGate' });
    expect((await submitClaims(provider, { sub: claims.sub })).body.account).toEqual(account);
  });

  it.each([
    ['signature', {}, otherKey],
    ['issuer', { iss: 'https://issuer.example.test' }, signingKey],
    ['audience', { aud: 'another-client' }, signingKey],
    ['expiry', { exp: nowSeconds - 60 }, signingKey],
    ['or missing expiry', { exp: undefined }, signingKey],
    ['nonce', { nonce: 'another-nonce' }, signingKey],
    ['or missing nonce', { nonce: undefined }, signingKey],
  ])('refuses a wrong %s', async (_, claims, key) => {
    expect((await submitClaims(provider, claims, key)).errorCode).toBe('invalid_identity_token');
  });

  it('accepts a token only once, also in parallel', async () => {
    const proof = await createProof(provider);
    const responses = await Promise.all([
      submitProof(provider, proof),
      submitProof(provider, proof),
    ]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 401]);
  });

  it('never merges on email, and ignores an unverified one', async () => {
    const { email } = await server.createActiveUser();
    expect((await submitClaims(provider, { email, email_verified: true })).body.error.message).toBe(
      'This email address already has an account. Sign in with your email and password instead.',
    );
    expect(
      (await submitClaims(provider, { email, email_verified: 'false' })).body.account.email,
    ).toBeNull();
  });
});

it('follows a changed email, and drops the old one when the new one is taken', async () => {
  const sub = randomUUID();
  const submitEmail = (email) => submitClaims('google', { sub, email, email_verified: true });
  const { id } = (await submitEmail(createEmail())).body.account;
  const readEmail = async () =>
    (await server.queryRows('select email from users where id = $1', id))[0].email;

  const newEmail = createEmail();
  expect((await submitEmail(newEmail)).body.account).toMatchObject({ id, email: newEmail });
  expect(await readEmail()).toBe(newEmail);

  const otherUser = await server.createActiveUser();
  expect((await submitEmail(otherUser.email)).body.account).toMatchObject({ id, email: null });
  expect(await readEmail()).toBeNull();
});

it('accepts Google’s issuer without its scheme', async () => {
  const iss = providers.google.issuer.replace('http://', '');
  expect((await submitClaims('google', { iss })).status).toBe(200);
});

it('refuses an Apple code that belongs to another subject', async () => {
  const proof = {
    ...(await createProof('apple')),
    code: await issueAppleCode(providers.apple, 'another-subject'),
  };
  expect((await submitProof('apple', proof)).errorCode).toBe('invalid_identity_token');
});

it('relays only known fields, in the fragment of the configured address', async () => {
  const response = await server.app.inject({
    method: 'POST',
    url: '/auth/apple/callback',
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    payload: 'state=a%0D%0Ab&id_token=token&user=name',
  });
  expect(response.headers.location).toBe(
    'http://127.0.0.1/auth/return#state=a%0D%0Ab&id_token=token',
  );
});

it('offers Apple while its discovery document redirects', async () => {
  const { issuer } = providers.apple;
  const discovery = await fetch(`${issuer}/.well-known/openid-configuration`, {
    redirect: 'manual',
  });
  expect(discovery.status).toBe(302);
  expect((await server.sendRequest('GET', '/auth/providers')).body.providers[0]).toMatchObject({
    provider: 'apple',
    authorizationEndpoint: `${issuer}/auth/authorize`,
  });
});

it.each([
  ['#state=a&id_token=token', 'state=a&id_token=token'],
  ['#state=a#Intent;package=other;end', 'state=a%23Intent%3Bpackage%3Dother%3Bend'],
])('passes %s from the return page’s button to this package only', async (hash, expectedQuery) => {
  const { body: page } = await server.app.inject('/auth/return');
  expect(page).toContain('>Open Cairnwell</button>');
  const { body: script } = await server.app.inject(/<script src="(.+?)"/.exec(page)[1]);
  const button = new EventTarget();
  const openedUrls = [];
  runInNewContext(script, {
    URLSearchParams,
    document: { querySelector: () => button },
    location: { hash, assign: (url) => openedUrls.push(url) },
  });
  button.dispatchEvent(new Event('click'));
  expect(openedUrls).toEqual([
    `intent://auth/return?${expectedQuery}#Intent;scheme=cairnwell;package=uk.cairnwell.app;end`,
  ]);
});

it('associates the return link with the app', async () => {
  const { body } = await server.sendRequest('GET', '/.well-known/apple-app-site-association');
  expect(body.applinks.details).toEqual([
    { appIDs: ['DEVTEAM001.uk.cairnwell.app'], components: [{ '/': '/auth/return' }] },
  ]);
});

it('stores Apple’s refresh token encrypted and revokes it on deletion', async () => {
  let refreshToken;
  providers.apple.once('refresh_token.saved', (token) => (refreshToken = token.jti));
  const { token } = (await submitClaims('apple', {})).body;
  expect(await providers.apple.RefreshToken.find(refreshToken)).toBeDefined();
  expect(JSON.stringify(await server.queryRows('select * from identities'))).not.toContain(
    refreshToken,
  );

  await server.createClient(token)('DELETE', '/account');
  const jobs = await server.queryRows(
    `select data from pgboss.job where name = 'revokeAppleToken'`,
  );
  for (const { data } of jobs) await createJobHandlers(server).revokeAppleToken(data);
  expect(await providers.apple.RefreshToken.find(refreshToken)).toBeUndefined();
});

import {
  ageGateEndpoint,
  CODE_LENGTH,
  CODE_LIFETIME_SECONDS,
  CODE_RESEND_GAP_SECONDS,
  consentEndpoint,
  declineConsentEndpoint,
  isUnderAge,
  listProvidersEndpoint,
  loginEndpoint,
  logoutEndpoint,
  MAX_CODE_ATTEMPT_COUNT,
  registerEndpoint,
  resendCodeEndpoint,
  verifyCodeEndpoint,
  type Account,
  type CodeChallenge,
  type Credentials,
} from '@cairnwell/core/accounts';
import { SECOND_MS, toLocalDate, type Timestamp } from '@cairnwell/core/time';
import { ApiError } from '@/data/api/apiError';
import type { NetworkService } from '@/services';
import { createContractFetch, type FakeRequest } from './contractFetch';

interface Login {
  email: string;
  password: string;
}

interface Challenge extends Login {
  code: string;
  attemptCount: number;
  sentAt: Timestamp;
}

export interface FakeAccountsApi extends Pick<NetworkService, 'fetch'> {
  createAccount(login: Login, stage: Account['stage']): Credentials;
  listAccounts(): Account[];
  /** The codes that would have been emailed, oldest first. */
  sentCodes: readonly string[];
}

function createApiError(status: number, code: string, message: string): ApiError {
  return new ApiError(status, { code, message });
}

/** The accounts endpoints in memory, for component tests. It has no rate limits. */
export function createFakeAccountsApi(): FakeAccountsApi {
  const users = new Map<string, Account & Login>();
  const userIdsByToken = new Map<string, string>();
  const challenges = new Map<string, Challenge>();
  const sentCodes: string[] = [];

  function createSession({ id, email, stage }: Account): Credentials {
    const token = crypto.randomUUID();
    userIdsByToken.set(token, id);
    return { token, account: { id, email, stage } };
  }

  function createAccount({ email, password }: Login, stage: Account['stage']): Credentials {
    const user = { id: crypto.randomUUID(), email, password, stage };
    users.set(user.id, user);
    return createSession(user);
  }

  function getUser({ token }: FakeRequest): Account {
    const userId = userIdsByToken.get(token);
    if (!userId) throw createApiError(401, 'unauthorized', 'Sign in again to continue.');
    const user = users.get(userId);
    if (!user) throw createApiError(401, 'account_deleted', 'This account has been deleted.');
    return user;
  }

  function getChallenge(challengeId: string): Challenge {
    const challenge = challenges.get(challengeId);
    if (!challenge)
      throw createApiError(404, 'challenge_not_found', 'This code is no longer valid.');
    return challenge;
  }

  function issueCode(challengeId: string, login: Login): CodeChallenge {
    const code = String(sentCodes.length + 1).padStart(CODE_LENGTH, '0');
    sentCodes.push(code);
    challenges.set(challengeId, { ...login, code, attemptCount: 0, sentAt: Date.now() });
    return { challengeId, resendAfterSeconds: CODE_RESEND_GAP_SECONDS };
  }

  function resendCode({ body }: FakeRequest): CodeChallenge {
    const { challengeId } = resendCodeEndpoint.body.parse(body);
    return issueCode(challengeId, getChallenge(challengeId));
  }

  function verifyCode({ body }: FakeRequest): Credentials {
    const { challengeId, code } = verifyCodeEndpoint.body.parse(body);
    const challenge = getChallenge(challengeId);
    if (code !== challenge.code) challenge.attemptCount += 1;
    if (challenge.attemptCount >= MAX_CODE_ATTEMPT_COUNT)
      throw createApiError(400, 'code_locked', 'Too many wrong attempts.');
    if (Date.now() >= challenge.sentAt + CODE_LIFETIME_SECONDS * SECOND_MS)
      throw createApiError(400, 'code_expired', 'This code has expired.');
    if (code !== challenge.code)
      throw createApiError(400, 'code_incorrect', 'That code isn’t right.');
    challenges.delete(challengeId);
    return createAccount(challenge, 'ageGate');
  }

  function verifyLogin({ body }: FakeRequest): Credentials {
    const { email, password } = loginEndpoint.body.parse(body);
    const user = [...users.values()].find((candidate) => candidate.email === email);
    if (user?.password !== password)
      throw createApiError(401, 'invalid_credentials', 'That email or password isn’t right.');
    return createSession(user);
  }

  function applyAgeGate(request: FakeRequest): Account {
    const user = getUser(request);
    const { dob } = ageGateEndpoint.body.parse(request.body);
    if (user.stage === 'active') return user;
    if (isUnderAge(dob, toLocalDate(Date.now()))) {
      users.delete(user.id);
      throw createApiError(403, 'under_age', 'Cairnwell is for adults.');
    }
    user.stage = 'consent';
    return user;
  }

  function recordConsent(request: FakeRequest): Account {
    const user = getUser(request);
    if (user.stage === 'ageGate')
      throw createApiError(403, 'account_pending', 'Enter your date of birth first.');
    user.stage = 'active';
    return user;
  }

  function declineConsent(request: FakeRequest): { account: Account | null } {
    const user = getUser(request);
    if (user.stage === 'active') return { account: user };
    users.delete(user.id);
    return { account: null };
  }

  return {
    createAccount,
    sentCodes,
    listAccounts: () => [...users.values()],
    fetch: createContractFetch([
      [
        registerEndpoint,
        ({ body }) => issueCode(crypto.randomUUID(), registerEndpoint.body.parse(body)),
      ],
      [resendCodeEndpoint, resendCode],
      [verifyCodeEndpoint, verifyCode],
      [loginEndpoint, verifyLogin],
      [logoutEndpoint, ({ token }) => void userIdsByToken.delete(token)],
      [ageGateEndpoint, applyAgeGate],
      [consentEndpoint, recordConsent],
      [declineConsentEndpoint, declineConsent],
      [listProvidersEndpoint, () => ({ providers: [] })],
    ]),
  };
}

import { loginEndpoint } from '@cairnwell/core/accounts';
import { useActionState, type ReactElement } from 'react';
import { createApiClient } from '@/data/api/apiClient';
import { writeCredentials } from '@/data/session/credentialStorage';
import { describeError } from '@/features/common';
import type { AppServices } from '@/services';
import { DEMO_ACCOUNT } from '../../../demoAccount';
import { INBOX_URL } from '../../addresses';
import type { SectionProps } from './sectionProps';

async function signInToDemo({ network, secureStorage }: AppServices): Promise<void> {
  const api = createApiClient({ network });
  await writeCredentials(
    secureStorage,
    await api.sendRequest(loginEndpoint, { body: DEMO_ACCOUNT }),
  );
  window.location.assign('/');
}

export function AccountSection({ services }: SectionProps): ReactElement {
  const [errorMessage, submitSignIn, isPending] = useActionState<string | null>(
    () => signInToDemo(services).then(() => null, describeError),
    null,
  );
  return (
    <>
      <form className="row" action={submitSignIn}>
        <button className="primary" disabled={isPending}>
          Open demo account
        </button>
        <a href={INBOX_URL} target="_blank" rel="noreferrer">
          Mail inbox
        </a>
      </form>
      {errorMessage && <p role="alert">{errorMessage}</p>}
      <p>The demo has six months of history. Codes for new accounts arrive in the inbox.</p>
    </>
  );
}

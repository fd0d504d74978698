import { loginEndpoint } from '@cairnwell/core/accounts';
import { useActionState, type ReactElement } from 'react';
import { createApiClient } from '@/data/api/apiClient';
import { writeCredentials } from '@/data/session/credentialStorage';
import { describeError } from '@/features/common';
import { DEMO_ACCOUNT } from '../../../demoAccount';
import { INBOX_URL } from '../../addresses';
import type { SectionProps } from './sectionProps';

async function signInToDemo(services: SectionProps['services']): Promise<void> {
  const api = createApiClient({ network: services.network });
  const credentials = await api.sendRequest(loginEndpoint, { body: DEMO_ACCOUNT });
  await writeCredentials(services.secureStorage, credentials);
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

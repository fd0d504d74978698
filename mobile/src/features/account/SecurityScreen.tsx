import {
  accountDetailsEndpoint,
  logoutAllEndpoint,
  SIGN_IN_METHOD_NAMES,
} from '@cairnwell/core/accounts';
import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogIn from 'lucide-react-native/icons/log-in';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { flushOutbox, useActiveSession, useEndpointQuery, useSessionManager } from '@/data';
import { MenuRow, RowGroup, ScreenLayout } from '@/design';
import { useSignOutConfirmation } from '@/features/auth';
import { QueryStatus, SubmitButton, useOnlineSubmit } from '@/features/common';
import { accountText } from '@/i18n/account';
import { TopicCard } from './TopicCard';

export function SecurityScreen(): ReactElement {
  const text = accountText.security;
  const session = useActiveSession();
  const sessionManager = useSessionManager();
  const query = useEndpointQuery(accountDetailsEndpoint, {});
  const signInMethod = query.data?.signInMethod;
  const confirmSignOut = useSignOutConfirmation();
  const signOut = useOnlineSubmit(async () => {
    if (!(await confirmSignOut(await flushOutbox(session), text.signOutAllPrompt))) return;
    await session.api.sendRequest(logoutAllEndpoint, {});
    await sessionManager.clearSession('signedOut');
  });

  return (
    <ScreenLayout title={text.title}>
      <QueryStatus query={query} />
      {signInMethod && (
        <>
          <RowGroup>
            <MenuRow
              icon={LogIn}
              title={text.method}
              subtitle={text.formatMethod(SIGN_IN_METHOD_NAMES[signInMethod])}
            />
            {signInMethod === 'email' && (
              <MenuRow
                icon={KeyRound}
                title={text.changePassword}
                onPress={() => router.navigate('/profile/password')}
              />
            )}
          </RowGroup>
          <TopicCard icon={Smartphone} title={text.devicesTitle} description={text.devicesMessage}>
            <SubmitButton
              label={text.signOutAll}
              variant="tonal"
              submission={signOut}
              onPress={signOut.submitRequest}
            />
          </TopicCard>
        </>
      )}
    </ScreenLayout>
  );
}

import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { SessionManager, SessionManagerContext } from '@/data';
import { CodeEntryScreen, SignInScreen, SignUpScreen, WelcomeScreen } from '@/features/auth';
import { AccountSetupScreen } from '@/features/onboarding';
import { ServicesContext } from '@/services';
import { TEST_PASSWORD } from '../../../../../dev/testPasswords';
import { createFakeAccountsApi } from '../../../../../dev/fakes/accountsApi';
import { createMemoryServices } from '../../../../../dev/fakes/createMemoryServices';
import { AppLayout } from '../AppLayout';
import { SignedOutLayout } from '../SignedOutLayout';

const LOGIN = { email: 'sam@cairnwell.test', password: TEST_PASSWORD };

async function renderScreens(initialUrl: string) {
  const api = createFakeAccountsApi();
  const fetch = jest.fn(api.fetch);
  const services = createMemoryServices({ fetch });
  const sessionManager = new SessionManager(services);
  await sessionManager.restoreSession();
  await renderRouter(
    {
      _layout: AppLayout,
      '(auth)/_layout': SignedOutLayout,
      '(auth)/welcome': WelcomeScreen,
      '(auth)/sign-in': SignInScreen,
      '(auth)/sign-up': SignUpScreen,
      '(auth)/verify-code': CodeEntryScreen,
      'account-setup': AccountSetupScreen,
    },
    {
      initialUrl,
      wrapper: ({ children }) => (
        <ServicesContext value={services}>
          <SessionManagerContext value={sessionManager}>{children}</SessionManagerContext>
        </ServicesContext>
      ),
    },
  );
  return { api, fetch };
}

async function pressButton(name: string) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

async function submitLogin() {
  await fireEvent.changeText(screen.getByLabelText('Email'), ' Sam@Cairnwell.test ');
  await fireEvent.changeText(screen.getByLabelText('Password'), LOGIN.password);
  await fireEvent(screen.getByLabelText('Password'), 'submitEditing');
}

test('an expired code disables the field until a new one is sent', async () => {
  const { api } = await renderScreens('/sign-up');
  await submitLogin();
  const codeInput = await screen.findByLabelText('Six-digit code');
  expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();

  await act(() => jest.setSystemTime(Date.now() + 600_000));
  await fireEvent.changeText(codeInput, api.sentCodes[0]!);
  expect(await screen.findByText('This code has expired.')).toBeVisible();
  expect(codeInput).toBeDisabled();

  await pressButton('Send a new code');
  await screen.findByText('New code sent');
  await fireEvent.changeText(screen.getByLabelText('Six-digit code'), api.sentCodes[1]!);
  expect(await screen.findByText('When were you born?')).toBeVisible();
});

test('a field error from the server appears beside its field', async () => {
  const { fetch } = await renderScreens('/sign-up');
  const error = {
    code: 'invalid_request',
    message: 'Check the form.',
    fields: { email: 'Use another address.' },
  };
  fetch.mockResolvedValueOnce(new Response(JSON.stringify({ error }), { status: 400 }));

  await submitLogin();

  expect(await screen.findByHintText('Use another address.')).toHaveAccessibleName('Email');
  expect(screen.queryByText('Check the form.')).toBeNull();
});

test('a second submit sends nothing while the first is pending', async () => {
  const { fetch } = await renderScreens('/sign-in');
  fetch.mockReturnValue(new Promise(() => undefined));

  await submitLogin();
  await submitLogin();

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeBusy();
  expect(fetch).toHaveBeenCalledTimes(1);
});

test('an unfinished account resumes at consent, and declining deletes it', async () => {
  const { api } = await renderScreens('/sign-in');
  api.createAccount(LOGIN, 'consent');

  await submitLogin();
  await pressButton('I don’t agree');
  expect(api.listAccounts()).toHaveLength(1);
  await pressButton('Delete account');

  expect(await screen.findByText(/Your account has been deleted/)).toBeVisible();
  expect(api.listAccounts()).toEqual([]);
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { accountsApi, launchApp, LOGIN } from './launchApp';
import { device } from './nativeModules';

test('a widget link waits for sign-in, then opens its tracker above Home', async () => {
  accountsApi.createAccount(LOGIN, 'active');
  await launchApp('cairnwell:///water');

  await fireEvent.press(await screen.findByRole('button', { name: /sign in$/i }));
  await fireEvent.changeText(await screen.findByLabelText('Email'), LOGIN.email);
  await fireEvent.changeText(screen.getByLabelText('Password'), LOGIN.password);
  expect(device.widgets.size).toBe(0);
  await fireEvent(screen.getByLabelText('Password'), 'submitEditing');

  expect(await screen.findByRole('heading', { name: 'Water' })).toBeVisible();
  await waitFor(() => expect(device.widgets.get('WaterWidget')).toContain('of 2,000 ml'));
  await fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  expect(
    await screen.findByRole(Platform.OS === 'ios' ? 'button' : 'tab', { name: 'Home' }),
  ).toBeSelected();
});

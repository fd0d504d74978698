// First, because libraries look their native modules up when they load.
import { device } from './nativeModules';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppRegistry, Platform } from 'react-native';
import { createSecureStorage } from '@/adapters/secureStorage';
import { writeCredentials } from '@/data/session/credentialStorage';
import { shellText } from '@/i18n/shell';
import { accountsApi, launchApp, LOGIN, NOW, routeFiles, seedVersions } from './launchApp';

const workoutId = seedVersions.find(({ entity }) => entity === 'workoutRoute').id;
const routePaths = routeFiles
  .filter((file) => file.startsWith('./(main)/') && !file.includes('_layout'))
  .map((file) => file.replace(/^\.|\/\(\w+\)|(index)?\.tsx$/g, ''))
  .map((routePath) => routePath.replace('[slug]', 'privacy').replace('[id]', workoutId))
  .concat(`/movement/workout?id=${workoutId}`);

const WATCH_EVENT_ID = '0b9d6bcd-bbfd-4b2d-9b5d-ab8dfbbd4bed';

/** Leaves what a signed-in phone has on disk, with a watch event that arrived while it was closed. */
async function prepareDevice() {
  const credentials = accountsApi.createAccount(LOGIN, 'active');
  const storage = createSecureStorage(createAsyncStorage('cairnwell-installation'));
  await writeCredentials(storage, credentials);
  const event = {
    schemaVersion: 1,
    id: WATCH_EVENT_ID,
    accountId: credentials.account.id,
    occurredAt: NOW,
    utcOffsetMinutes: 0,
    type: 'addWater',
    ml: 250,
  };
  device.watchInbox.set('event.json', JSON.stringify(event));
}

test('a widget link opens its tracker above Home, and every route renders', async () => {
  const consoleError = jest.spyOn(console, 'error');
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  await prepareDevice();

  await launchApp('cairnwell:///water');

  for (const taskName of ['workout-location', 'reminder-action', 'background-refresh'])
    expect(jest.requireActual('expo-task-manager').isTaskDefined(taskName)).toBe(true);
  const taskNames = registerHeadlessTask.mock.calls.map(([name]) => name);
  expect(taskNames.includes('RNWidgetBackgroundTask')).toBe(Platform.OS === 'android');
  expect(await screen.findByRole('heading', { name: 'Water' })).toBeVisible();
  await waitFor(() => expect(device.widgets.get('WeightWidget')).toMatch(/\d+\sst/));
  await waitFor(() => {
    const watchDrinks = device.watchSnapshots.flatMap((json) => JSON.parse(json).water.drinks);
    expect(watchDrinks.some(({ id }) => id === WATCH_EVENT_ID)).toBe(Platform.OS === 'ios');
  });
  await fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  expect(
    await screen.findByRole(Platform.OS === 'ios' ? 'button' : 'tab', { name: 'Home' }),
  ).toBeSelected();

  const failedPaths = [];
  for (const routePath of routePaths) {
    await act(async () => router.navigate(routePath));
    await screen.findAllByRole('heading');
    const failureTitles = [shellText.crash.title, shellText.notFound.heading];
    if (failureTitles.some((title) => screen.queryByText(title))) failedPaths.push(routePath);
    await act(async () => router.dismissTo('/'));
  }
  expect(failedPaths).toEqual([]);
  expect(consoleError).not.toHaveBeenCalled();
});

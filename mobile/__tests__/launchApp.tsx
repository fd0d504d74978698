import './nativeModules';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { RECORD_SCHEMA_VERSION } from '@cairnwell/core/entities';
import { listChangesEndpoint } from '@cairnwell/core/sync';
import { configure, render } from '@testing-library/react-native';
import { AppRegistry, Linking } from 'react-native';
import { TEST_PASSWORD } from '../../dev/testPasswords';
import { generateSeedVersions } from '../../dev/backend/seed';
import { createFakeAccountsApi } from '../../dev/fakes/accountsApi';
import { createContractFetch } from '../../dev/fakes/contractFetch';

export const NOW = Date.parse('2027-03-08T11:00:00Z');
export const LOGIN = { email: 'sam@cairnwell.test', password: TEST_PASSWORD };
export const accountsApi = createFakeAccountsApi();
export const seedVersions = generateSeedVersions(21, NOW);
export const routeFiles = readdirSync(path.join(__dirname, '../src/app'), { recursive: true })
  .filter((file) => /\.tsx?$/.test(file))
  .map((file) => `./${file}`);

let mockLaunchUrl: string | null = null;
const mockRouteContext = Object.assign((file: string) => jest.requireActual(`../src/app/${file}`), {
  keys: () => routeFiles,
});

// Jest has no `require.context` and no Metro server.
jest.mock('@expo/metro-runtime', () => ({}));
jest.mock('@/routeContext', () => ({ routeContext: mockRouteContext }));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: () => mockLaunchUrl,
}));

const fetchChanges = createContractFetch([
  [
    listChangesEndpoint,
    () => ({
      schemaVersion: RECORD_SCHEMA_VERSION,
      changes: seedVersions,
      cursor: `${seedVersions[0].id}:1`,
      hasMore: false,
    }),
  ],
]);

/** Evaluates index.ts. Every request except those for accounts and the pull fails as if offline. */
function loadEntry() {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.cairnwell.test';
  process.env.EXPO_PUBLIC_SENTRY_DSN = 'https://key@sentry.cairnwell.test/1';
  globalThis.fetch = (url, init) =>
    (url.includes(listChangesEndpoint.path) ? fetchChanges : accountsApi.fetch)(url, init);
  jest.requireActual('../index');
}

/** Renders the component that the entry registers, as a cold start from `url` does. */
export async function launchApp(url: string) {
  // Real timers of the query cache would keep Jest from exiting.
  jest.useFakeTimers({ now: NOW });
  configure({ asyncUtilTimeout: 5000 });
  mockLaunchUrl = url;
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  loadEntry();
  const [, getComponent] = registerComponent.mock.calls.findLast(([name]) => name === 'main');
  const AppRoot = getComponent();
  await render(<AppRoot />);
}

/**
 * This environment resolves Sentry's CommonJS build, which needs no transform.
 * @jest-environment node
 */
import * as Sentry from '@sentry/react-native';
import { createCrashReporter } from '../crashReporter';

const DSN = 'https://key@sentry.cairnwell.test/1';
const mockSend = jest.fn();

// The real SDK builds each event; only its transport and native layer are replaced.
jest.mock('@sentry/react-native', () => {
  // The SDK starts an interval when it loads, which would keep Jest from exiting.
  jest.useFakeTimers();
  const sentry = jest.requireActual<typeof Sentry>('@sentry/react-native');
  jest.useRealTimers();
  return {
    ...sentry,
    init: jest.fn((options: Sentry.ReactNativeOptions) =>
      sentry.init({
        ...options,
        enableNative: false,
        transport: () => ({ send: mockSend, flush: () => Promise.resolve(true) }),
      }),
    ),
  };
});

async function captureEnvelope(error: unknown) {
  createCrashReporter(DSN).reportError(error);
  await Sentry.flush();
  expect(mockSend).toHaveBeenCalledTimes(1);
  return JSON.stringify(mockSend.mock.calls);
}

beforeEach(() => {
  jest.clearAllMocks();
  mockSend.mockResolvedValue({});
});

afterEach(() => Sentry.flush());

test('does not start Sentry without a DSN', () => {
  createCrashReporter(undefined).reportError(new Error('failure'));
  expect(Sentry.init).not.toHaveBeenCalled();
});

test('sends the error type and its position in the bundle', async () => {
  const error = new RangeError('failure');
  error.stack = 'RangeError: failure\n    at saveWeight (main.jsbundle:1:4821)';
  const envelope = await captureEnvelope(error);
  expect(envelope).toContain('"type":"RangeError"');
  expect(envelope).toContain('"filename":"app:///main.jsbundle","lineno":1,"colno":4821');
});

const HEALTH_TEXT = '92.4 kg, Mounjaro, felt nauseous';

test.each([
  ['a message', new Error(HEALTH_TEXT)],
  [
    'a message line that resembles a frame',
    new Error('note:\n at Mounjaro (nauseous 92.4 kg:1:2)'),
  ],
  ['a cause', new Error('failure', { cause: new Error(HEALTH_TEXT) })],
  ['a name and a property', Object.assign(new Error(), { name: HEALTH_TEXT, note: HEALTH_TEXT })],
  ['a thrown string', HEALTH_TEXT],
  ['a thrown record', { weight: '92.4 kg', Mounjaro: 5, note: 'felt nauseous' }],
])('sends no weight, medicine or note from %s', async (_description, error) => {
  Sentry.setUser({ username: HEALTH_TEXT });
  Sentry.setTag('route', HEALTH_TEXT);
  Sentry.setContext('device', { name: HEALTH_TEXT });
  expect(await captureEnvelope(error)).not.toMatch(/92\.4 kg|Mounjaro|nauseous/);
});

test('drops the event silently when Sentry is unreachable', async () => {
  const consoleError = jest.spyOn(console, 'error');
  mockSend.mockRejectedValue(new TypeError('Network request failed'));
  await captureEnvelope(new Error('failure'));
  expect(consoleError).not.toHaveBeenCalled();
});

test('turns off the native collection that beforeSend cannot filter', () => {
  createCrashReporter(DSN);
  expect(jest.mocked(Sentry.init).mock.lastCall?.[0]).toMatchObject({
    maxBreadcrumbs: 0,
    enableAutoBreadcrumbTracking: false,
    enableNetworkBreadcrumbs: false,
    enableNativeCrashHandling: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
  });
});

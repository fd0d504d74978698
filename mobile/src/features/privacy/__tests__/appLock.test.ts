import { createMemoryServices } from '../../../../../dev/fakes/createMemoryServices';
import { AppLock } from '../appLock';

beforeEach(() => void jest.useFakeTimers({ now: Date.parse('2027-03-08T11:00Z') }));
afterEach(() => void jest.useRealTimers());

async function launchLock(services = createMemoryServices()) {
  const lock = new AppLock(services);
  await lock.loadSettings();
  return { lock, services, getState: lock.state.getState };
}

async function enableLock(delayMinutes) {
  const launch = await launchLock();
  await launch.lock.updateSettings({ isEnabled: true, delayMinutes });
  return launch;
}

function leaveApp(lock, durationMs, appState = 'background') {
  lock.handleAppState(appState);
  jest.setSystemTime(Date.now() + durationMs);
  lock.handleAppState('active');
}

test.each([
  [0, 0, true],
  [1, 59_999, false],
  [1, 60_000, true],
  [15, 899_999, false],
  [15, -1, true],
])('delayMinutes=%i and %i ms away gives isLocked=%s', async (minutes, durationMs, expected) => {
  const { lock, getState } = await enableLock(minutes);
  leaveApp(lock, durationMs);
  expect(getState().isLocked).toBe(expected);
});

test('neither a system dialog nor a disabled lock locks the app', async () => {
  const [enabled, disabled] = [await enableLock(0), await launchLock()];
  leaveApp(enabled.lock, 600_000, 'inactive');
  leaveApp(disabled.lock, 600_000);
  expect([enabled.getState().isLocked, disabled.getState().isLocked]).toEqual([false, false]);
});

test('a launch stays locked through a hang, a cancellation, a refusal and an error', async () => {
  const { lock, services, getState } = await launchLock((await enableLock(15)).services);
  for (const response of ['hang', 'cancel', 'refuse', 'throw', 'confirm']) {
    expect(getState().isLocked).toBe(true);
    services.deviceSecurity.state.setState({ response });
    const attempt = lock.authenticateOwner('Unlock');
    if (response !== 'hang') await attempt;
  }
  expect(getState().isLocked).toBe(false);
});

test.each([
  ['confirm', 100, { isLocked: false }],
  ['confirm', 5000, { isLocked: true, isPromptDue: true }],
  ['cancel', 100, { isLocked: true, isPromptDue: false }],
])('a prompt that backgrounds the app: %s, then %i ms', async (response, durationMs, expected) => {
  const { lock, services, getState } = await launchLock((await enableLock(0)).services);
  services.deviceSecurity.state.setState({ response });
  const attempt = lock.authenticateOwner('Unlock');
  lock.handleAppState('background');
  await attempt;
  leaveApp(lock, durationMs);
  expect(getState()).toMatchObject(expected);
});

test('an unreadable setting locks, and a failed write changes nothing', async () => {
  const { lock, services, getState } = await launchLock();
  jest.spyOn(services.secureStorage, 'setItem').mockRejectedValue(new Error('write failed'));
  await expect(lock.updateSettings({ isEnabled: true })).rejects.toThrow('write failed');
  expect(getState().settings.isEnabled).toBe(false);

  jest.spyOn(services.secureStorage, 'getItem').mockRejectedValue(new Error('read failed'));
  expect((await launchLock(services)).getState().isLocked).toBe(true);
});

test.each([true, false])(
  'a setting of isEnabled=%s that a background launch could not read applies on return',
  async (isEnabled) => {
    const { lock: firstLock, services } = await launchLock();
    await firstLock.updateSettings({ isEnabled, delayMinutes: 0 });
    jest.spyOn(services.secureStorage, 'getItem').mockRejectedValueOnce(new Error('read failed'));
    const { lock, getState } = await launchLock(services);
    leaveApp(lock, 0);
    await jest.advanceTimersByTimeAsync(0);
    expect(getState()).toMatchObject({ isLocked: isEnabled, settings: { delayMinutes: 0 } });
  },
);

test('a setting that stays unreadable does not lock again after the prompt', async () => {
  const services = createMemoryServices();
  jest.spyOn(services.secureStorage, 'getItem').mockRejectedValue(new Error('read failed'));
  const { lock, getState } = await launchLock(services);
  await lock.authenticateOwner('Unlock');
  leaveApp(lock, 100);
  await jest.advanceTimersByTimeAsync(0);
  expect(getState().isLocked).toBe(false);
});

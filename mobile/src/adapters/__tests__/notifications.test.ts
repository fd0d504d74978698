import { Platform } from 'react-native';
import { createNotificationService } from '../notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date', DAILY: 'daily', WEEKLY: 'weekly' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getExactAlarmPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library =
  jest.requireMock<Record<keyof typeof import('expo-notifications'), jest.Mock>>(
    'expo-notifications',
  );
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const CONTENT = { title: 'Water', body: 'Tap to log it.' };

beforeEach(() => {
  jest.resetAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  library.getPermissionsAsync.mockResolvedValue(GRANTED);
  library.getExactAlarmPermissionsAsync.mockResolvedValue(GRANTED);
  library.setNotificationChannelAsync.mockResolvedValue({ importance: 6 });
});

test.each([
  [GRANTED, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  [{ status: 'denied', granted: true, canAskAgain: true }, 'denied'],
])('maps permission %j to %s', async (response, status) => {
  library.getPermissionsAsync.mockResolvedValue(response);
  await expect(createNotificationService().getAccess()).resolves.toEqual({
    status,
    hasExactTiming: true,
  });
});

test('reports a blocked Android channel as denied', async () => {
  library.setNotificationChannelAsync.mockResolvedValue({ importance: 2 });
  expect((await createNotificationService().getAccess()).status).toBe('denied');
});

test('notifies subscribers after the prompt', async () => {
  const service = createNotificationService();
  const listener = jest.fn();
  service.subscribeToAccess(listener);
  library.requestPermissionsAsync.mockResolvedValue(GRANTED);
  await expect(service.requestPermission()).resolves.toBe('granted');
  expect(listener).toHaveBeenCalledTimes(1);
});

test.each([
  [
    { type: 'date', timestamp: 1803891600000 },
    { type: 'date', date: 1803891600000 },
  ],
  [
    { type: 'daily', time: '09:05' },
    { type: 'daily', hour: 9, minute: 5 },
  ],
  [
    { type: 'weekly', weekday: 1, time: '07:30' },
    { type: 'weekly', weekday: 2, hour: 7, minute: 30 },
  ],
  [
    { type: 'weekly', weekday: 7, time: '19:00' },
    { type: 'weekly', weekday: 1, hour: 19, minute: 0 },
  ],
] as const)('schedules trigger %j', async (trigger, expectedTrigger) => {
  await createNotificationService().scheduleNotification({ id: 'water-1', ...CONTENT, trigger });
  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'water-1',
    content: { ...CONTENT, sound: true },
    trigger: { ...expectedTrigger, channelId: 'reminders' },
  });
});

test('reschedules Android alarms after a launch and after exact timing changes', async () => {
  const service = createNotificationService();
  library.getAllScheduledNotificationsAsync.mockResolvedValue([
    { identifier: 'water-1', content: CONTENT },
  ]);
  async function checkRescheduling() {
    await service.getAccess();
    return (await service.listPending())[0]?.needsRescheduling;
  }
  expect(await checkRescheduling()).toBe(true);
  await service.scheduleNotification({
    id: 'water-1',
    ...CONTENT,
    trigger: { type: 'daily', time: '09:00' },
  });
  expect(await checkRescheduling()).toBe(false);
  library.getExactAlarmPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await checkRescheduling()).toBe(true);
  jest.replaceProperty(Platform, 'OS', 'ios');
  expect(await checkRescheduling()).toBe(false);
});

test('reports the launching tap and later taps, and clears each', () => {
  const buildResponse = (identifier: string) => ({ notification: { request: { identifier } } });
  const nativeListeners = new Set<(response: unknown) => void>();
  library.addNotificationResponseReceivedListener.mockImplementation(
    (nativeListener: (response: unknown) => void) => {
      nativeListeners.add(nativeListener);
      return { remove: () => nativeListeners.delete(nativeListener) };
    },
  );
  library.getLastNotificationResponse.mockReturnValue(buildResponse('dose-1'));
  const listener = jest.fn();
  const unsubscribe = createNotificationService().subscribeToTaps(listener);
  nativeListeners.forEach((nativeListener) => nativeListener(buildResponse('water-1')));
  unsubscribe();
  expect(listener.mock.calls).toEqual([['dose-1'], ['water-1']]);
  expect(library.clearLastNotificationResponse).toHaveBeenCalledTimes(2);
  expect(nativeListeners.size).toBe(0);
});

test('dismisses only matching delivered notifications', async () => {
  library.getPresentedNotificationsAsync.mockResolvedValue(
    ['dose-1', 'water-1'].map((identifier) => ({ request: { identifier } })),
  );
  await createNotificationService().dismissDelivered((id) => id === 'dose-1');
  expect(library.dismissNotificationAsync.mock.calls).toEqual([['dose-1']]);
});

test('clears delivered notifications as well as pending ones', async () => {
  await createNotificationService().clearNotifications();
  expect(library.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
  expect(library.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

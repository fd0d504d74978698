import { Platform } from 'react-native';
import { createNotificationService } from '../notifications';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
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
  registerTaskAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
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
  const unsubscribe = createNotificationService().subscribeToResponses(({ id, action }) =>
    listener(id, action),
  );
  nativeListeners.forEach((nativeListener) => nativeListener(buildResponse('water-1')));
  unsubscribe();
  expect(listener.mock.calls).toEqual([
    ['dose-1', 'open'],
    ['water-1', 'open'],
  ]);
  expect(library.clearLastNotificationResponse).toHaveBeenCalledTimes(2);
  expect(nativeListeners.size).toBe(0);
});

test('lists, silently updates and dismisses a delivered notification', async () => {
  library.getPresentedNotificationsAsync.mockResolvedValue(
    ['dose-1', 'water-1'].map((identifier) => ({ request: { identifier, content: CONTENT } })),
  );
  const service = createNotificationService();
  const [notification] = await service.listDelivered();
  await service.updateDelivered(notification);
  expect(library.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ identifier: 'dose-1', content: { ...CONTENT, sound: false } }],
  ]);
  await service.dismissDelivered(notification.id);
  expect(library.dismissNotificationAsync.mock.calls).toEqual([['dose-1']]);
});

test('clears delivered notifications as well as pending ones', async () => {
  await createNotificationService().clearNotifications();
  expect(library.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
  expect(library.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

const DOSE_NOTIFICATION = {
  id: 'dose-1',
  ...CONTENT,
  hasActions: true,
  trigger: { type: 'date', timestamp: 1 },
} as const;

test.each([
  ['android', false, [['reminder-action']]],
  ['ios', true, []],
] as const)(
  'registers Taken and Snooze once on %s',
  async (os, opensAppToForeground, expectedTasks) => {
    jest.replaceProperty(Platform, 'OS', os);
    const service = createNotificationService();
    await service.scheduleNotification(DOSE_NOTIFICATION);
    await service.scheduleNotification(DOSE_NOTIFICATION);
    expect(library.setNotificationCategoryAsync.mock.calls).toEqual([
      [
        'doseActions',
        [
          { identifier: 'taken', buttonTitle: 'Taken', options: { opensAppToForeground } },
          { identifier: 'snooze', buttonTitle: 'Snooze', options: { opensAppToForeground } },
        ],
      ],
    ]);
    expect(library.registerTaskAsync.mock.calls).toEqual(expectedTasks);
    expect(library.scheduleNotificationAsync.mock.calls[0][0].content.categoryIdentifier).toBe(
      'doseActions',
    );
  },
);

test('schedules the reminder when its actions fail to register, and retries them', async () => {
  const service = createNotificationService();
  library.registerTaskAsync.mockRejectedValueOnce(new Error('refused'));
  await expect(service.scheduleNotification(DOSE_NOTIFICATION)).rejects.toThrow('refused');
  expect(library.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  await service.scheduleNotification(DOSE_NOTIFICATION);
  expect(library.setNotificationCategoryAsync).toHaveBeenCalledTimes(1);
});

test('passes a headless action to the handler, and ignores other task payloads', async () => {
  const handler = jest.fn();
  createNotificationService().setBackgroundResponseHandler(handler);
  const [[, runTask]] = jest.requireMock('expo-task-manager').defineTask.mock.calls;
  await runTask({ data: { notification: null, data: {} } });
  await runTask({
    data: {
      actionIdentifier: 'taken',
      notification: { date: 5, request: { identifier: 'dose-1' } },
    },
  });
  expect(handler.mock.calls).toEqual([
    [{ id: 'dose-1', action: 'taken', deliveryId: 'dose-1@5', isForeground: false }],
  ]);
});

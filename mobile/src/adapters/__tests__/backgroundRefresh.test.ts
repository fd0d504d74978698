import { createBackgroundRefreshService } from '../backgroundRefresh';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  BackgroundTaskStatus: { Restricted: 1, Available: 2 },
  getStatusAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
}));

const { defineTask } = jest.requireMock('expo-task-manager');
const library = jest.requireMock('expo-background-task');

beforeEach(() => jest.resetAllMocks());

test.each([
  [true, 1],
  [false, 2],
])('reports a handler result of %s as task result %i', async (isSuccessful, expectedResult) => {
  createBackgroundRefreshService().setRefreshHandler(async () => isSuccessful);
  await expect(defineTask.mock.calls[0][1]()).resolves.toBe(expectedResult);
});

test.each([
  [1, []],
  [2, [['background-refresh', { minimumInterval: 30 }]]],
])('registers the task only when available: status=%i', async (status, expectedCalls) => {
  library.getStatusAsync.mockResolvedValue(status);
  await createBackgroundRefreshService().enableRefresh();
  expect(library.registerTaskAsync.mock.calls).toEqual(expectedCalls);
});

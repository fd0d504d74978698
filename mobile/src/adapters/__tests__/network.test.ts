import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { createNetworkService } from '../network';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

const crashReporter = { reportError: jest.fn() };

function subscribeToNetwork(initialState: NetworkState) {
  const remove = jest.fn();
  const initialRead = Promise.resolve(initialState);
  jest.mocked(addNetworkStateListener).mockReturnValue({ remove });
  jest.mocked(getNetworkStateAsync).mockReturnValue(initialRead);
  const values: boolean[] = [];
  const network = createNetworkService('https://api.cairnwell.test', crashReporter);
  const unsubscribe = network.subscribe((isOnline) => values.push(isOnline));
  return { values, initialRead, remove, unsubscribe };
}

function emitState(state: NetworkState) {
  jest.mocked(addNetworkStateListener).mock.lastCall?.[0](state);
}

test('removes a trailing slash from the API address', () => {
  expect(createNetworkService('https://cairnwell.test/api/', crashReporter).apiUrl).toBe(
    'https://cairnwell.test/api',
  );
});

test.each([undefined, '', 'api.cairnwell.test', 'https://'])(
  'refuses the API address %p',
  (setting) => {
    expect(() => createNetworkService(setting, crashReporter)).toThrow('EXPO_PUBLIC_API_URL');
  },
);

test('reports the current connectivity, then each change', async () => {
  const { values, initialRead } = subscribeToNetwork({ isConnected: true });
  await initialRead;
  emitState({ isConnected: false, isInternetReachable: false });
  emitState({ isConnected: true, isInternetReachable: false });
  emitState({ isConnected: true, isInternetReachable: true });
  expect(values).toEqual([true, false, true]);
});

test('ignores an initial state that is older than an event', async () => {
  const { values, initialRead } = subscribeToNetwork({ isConnected: false });
  emitState({ isConnected: true });
  await initialRead;
  expect(values).toEqual([true]);
});

test('reports nothing after unsubscribing', async () => {
  const { values, initialRead, remove, unsubscribe } = subscribeToNetwork({ isConnected: true });
  unsubscribe();
  await initialRead;
  expect(values).toEqual([]);
  expect(remove).toHaveBeenCalledTimes(1);
});

import { readFileSync } from 'node:fs';
import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';
import { createWatchService } from '../watch';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

test('Android reports that no watch is paired, without loading the module', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  expect(await createWatchService().isPaired()).toBe(false);
  expect(requireNativeModule).not.toHaveBeenCalled();
});

test('iOS uses the names that the Swift module defines', async () => {
  const source = readFileSync(
    `${__dirname}/../../../modules/watch-bridge/ios/WatchBridgeModule.swift`,
    'utf8',
  );
  const functions = [...source.matchAll(/AsyncFunction\("(\w+)"\)/g)].map(([, name]) => [
    name,
    jest.fn(),
  ]);
  const remove = jest.fn();
  const bridge = { ...Object.fromEntries(functions), addListener: jest.fn(() => ({ remove })) };
  requireNativeModule.mockReturnValue(bridge);

  const watch = createWatchService();
  await watch.isPaired();
  await watch.listInboxMessages();
  await watch.removeInboxMessage('event.json');
  await watch.publishSnapshot({ revision: 3, weight: { latestKg: 90 } });
  watch.subscribeToInbox(jest.fn())();

  expect(source).toContain(`Name("${requireNativeModule.mock.lastCall[0]}")`);
  expect(source).toContain(`inboxEventName = "${bridge.addListener.mock.lastCall[0]}"`);
  expect(bridge.removeInboxMessage).toHaveBeenCalledWith('event.json');
  expect(bridge.publishSnapshot).toHaveBeenCalledWith('{"revision":3,"weight":null}');
  expect(remove).toHaveBeenCalled();
});

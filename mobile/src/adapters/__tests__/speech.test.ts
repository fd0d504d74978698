import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { createSpeechService } from '../speech';

const mockListeners = new Map<(event: unknown) => void, string>();
const mockGetPermissions = jest.fn();

jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    addListener(name: string, listener: (event: unknown) => void) {
      mockListeners.set(listener, name);
      return { remove: () => mockListeners.delete(listener) };
    },
    getPermissionsAsync: () => mockGetPermissions(),
    abort: jest.fn(),
    getSupportedLocales: jest.fn(),
    isRecognitionAvailable: jest.fn(),
    setAudioSessionActiveIOS: jest.fn(),
    start: jest.fn(),
    stop: jest.fn(),
    supportsOnDeviceRecognition: () => true,
  },
}));

const recognizer = jest.mocked(ExpoSpeechRecognitionModule);
let speech;
const listener = { onTranscript: jest.fn(), onLevel: jest.fn(), onEnd: jest.fn() };

function emitEvent(name: string, event: unknown = null) {
  for (const [handleEvent, eventName] of [...mockListeners])
    if (eventName === name) handleEvent(event);
}

function emitResult(transcript: string, isFinal: boolean) {
  emitEvent('result', { isFinal, results: [{ transcript }] });
}

async function startSession() {
  const session = speech.startListening(listener);
  await jest.advanceTimersByTimeAsync(0);
  emitEvent('start');
  return session;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  mockListeners.clear();
  speech = createSpeechService({ reportError: jest.fn() });
  recognizer.isRecognitionAvailable.mockReturnValue(true);
  recognizer.getSupportedLocales.mockResolvedValue({ locales: ['en-GB'], installedLocales: [] });
});

test.each([
  ['en-GB', true],
  ['en-US', false],
])('with %s installed, requiresOnDeviceRecognition=%p', async (locale, expected) => {
  recognizer.getSupportedLocales.mockResolvedValue({
    locales: ['en-GB'],
    installedLocales: [locale],
  });
  await startSession();
  expect(recognizer.start.mock.lastCall?.[0]).toMatchObject({
    lang: 'en-GB',
    requiresOnDeviceRecognition: expected,
    volumeChangeEventOptions: { enabled: true },
  });
});

test('joins final segments and delivers the result that follows stop', async () => {
  const session = await startSession();
  emitResult('to eggs', false);
  emitResult('two eggs', true);
  session.stop();
  emitResult(' and toast', true);
  emitEvent('end');
  expect(listener.onTranscript.mock.calls.flat()).toEqual([
    'to eggs',
    'two eggs',
    'two eggs and toast',
  ]);
  expect(listener.onEnd.mock.calls).toEqual([[null]]);
  expect(mockListeners.size).toBe(0);
});

test('scales and clamps volume events', async () => {
  await startSession();
  for (const value of [-2, 5, 14]) emitEvent('volumechange', { value });
  expect(listener.onLevel.mock.calls.flat()).toEqual([0, 0.5, 1]);
});

test.each([
  ['not-allowed', 'permissionDenied'],
  ['service-not-allowed', 'unavailable'],
  ['speech-timeout', 'noSpeech'],
  ['aborted', 'interrupted'],
  ['bad-grammar', 'unknown'],
])('ends once for error=%s with errorCode=%s', async (error, expected) => {
  await startSession();
  emitEvent('error', { error });
  emitEvent('end');
  expect(listener.onEnd.mock.calls).toEqual([[expected]]);
});

test('treats silence after speech as a normal end', async () => {
  await startSession();
  emitResult('a banana', true);
  emitEvent('error', { error: 'no-speech' });
  expect(listener.onEnd.mock.calls).toEqual([[null]]);
});

test('ignores the closing events of a previous session', async () => {
  (await startSession()).cancel();
  speech.startListening(listener);
  emitEvent('error', { error: 'aborted' });
  emitEvent('end');
  expect(recognizer.abort).toHaveBeenCalledTimes(1);
  expect(listener.onEnd).not.toHaveBeenCalled();
});

test('does not open the microphone after an early cancel', async () => {
  speech.startListening(listener).cancel();
  await jest.advanceTimersByTimeAsync(0);
  expect(recognizer.start).not.toHaveBeenCalled();
});

test('aborts a recogniser that does not answer stop', async () => {
  (await startSession()).stop();
  jest.advanceTimersByTime(3000);
  expect(recognizer.abort).toHaveBeenCalledTimes(1);
  expect(listener.onEnd.mock.calls).toEqual([[null]]);
});

test('reports a device without a recogniser', async () => {
  recognizer.isRecognitionAvailable.mockReturnValue(false);
  await startSession();
  expect(listener.onEnd.mock.calls).toEqual([['unavailable']]);
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reads permission %j as %s', async (response, expected) => {
  mockGetPermissions.mockResolvedValue(response);
  expect(await speech.getPermission()).toBe(expected);
});

test('keeps the words before a restart that had no final result, and a repeated final result once', async () => {
  await startSession();
  emitResult('two slices of toast', false);
  await jest.advanceTimersByTimeAsync(2000);
  emitResult('and', false);
  emitResult('and a pear', true);
  emitResult(' and a pear', true);
  expect(listener.onTranscript).toHaveBeenLastCalledWith('two slices of toast and a pear');
});

test.each([
  ['stop', (session) => session.stop()],
  ['cancel', (session) => session.cancel()],
  ['an error', () => emitEvent('error', { error: 'network' })],
])(
  'after %s, releases the iOS audio session once the recogniser has ended',
  async (_name, endSession) => {
    const session = await startSession();
    endSession(session);
    expect(recognizer.setAudioSessionActiveIOS).not.toHaveBeenCalled();
    emitEvent('end');
    session.cancel();
    expect(recognizer.setAudioSessionActiveIOS.mock.calls).toEqual(
      Platform.OS === 'ios' ? [[false, { notifyOthersOnDeactivation: true }]] : [],
    );
    expect(mockListeners.size).toBe(0);
  },
);

test('a previous session’s end leaves the audio session of the next one active', async () => {
  (await startSession()).cancel();
  speech.startListening(listener);
  await jest.advanceTimersByTimeAsync(0);
  emitEvent('end');
  expect(recognizer.setAudioSessionActiveIOS).not.toHaveBeenCalled();
});

describe('with a model that is listed as installed', () => {
  const listOnDeviceFlags = () =>
    recognizer.start.mock.calls.map(([options]) => options.requiresOnDeviceRecognition);

  function emitFailure() {
    emitEvent('error', { error: 'service-not-allowed' });
    emitEvent('end');
  }

  beforeEach(async () => {
    recognizer.getSupportedLocales.mockResolvedValue({
      locales: ['en-GB'],
      installedLocales: ['en-GB'],
    });
    await startSession();
  });

  test('continues online when the model is missing', () => {
    emitFailure();
    emitEvent('start');
    emitResult('a pear', true);
    emitEvent('end');
    expect(listOnDeviceFlags()).toEqual([true, false]);
    expect(listener.onTranscript).toHaveBeenCalledWith('a pear');
    expect(listener.onEnd.mock.calls).toEqual([[null]]);
  });

  test('retries only once', () => {
    emitFailure();
    emitFailure();
    expect(listOnDeviceFlags()).toEqual([true, false]);
    expect(listener.onEnd.mock.calls).toEqual([['unavailable']]);
  });

  test('does not go online after the model has recognised speech', () => {
    emitResult('a pear', false);
    emitFailure();
    expect(listOnDeviceFlags()).toEqual([true]);
  });
});

import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import { filePicker } from '../filePicker';

const mockCopy = { size: 2, bytes: jest.fn(), delete: jest.fn() };
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: function File() {
    return mockCopy;
  },
}));

beforeEach(() => {
  jest.clearAllMocks();
  mockCopy.bytes.mockResolvedValue(Uint8Array.of(0xc2, 0xae));
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ name: 'weights.csv', uri: 'file:///cache/copy.csv', lastModified: 0 }],
  });
});

test.each([
  ['ios', false],
  ['android', true],
] as const)('reads and deletes the only copy on %s', async (platform, copyToCacheDirectory) => {
  jest.replaceProperty(Platform, 'OS', platform);
  await expect(filePicker.pickTextFile(2)).resolves.toEqual({ name: 'weights.csv', text: '®' });
  expect(getDocumentAsync).toHaveBeenCalledWith({ copyToCacheDirectory });
  expect(mockCopy.delete).toHaveBeenCalledTimes(1);
});

test('deletes an oversized copy without reading it', async () => {
  await expect(filePicker.pickTextFile(1)).resolves.toEqual({ name: 'weights.csv', text: null });
  expect(mockCopy.bytes).not.toHaveBeenCalled();
  expect(mockCopy.delete).toHaveBeenCalledTimes(1);
});

test('deletes the copy when reading fails', async () => {
  mockCopy.bytes.mockRejectedValue(new Error('unreadable'));
  await expect(filePicker.pickTextFile(2)).rejects.toThrow('unreadable');
  expect(mockCopy.delete).toHaveBeenCalledTimes(1);
});

test('resolves with null when the user cancels', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  await expect(filePicker.pickTextFile(2)).resolves.toBeNull();
});

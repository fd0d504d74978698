import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { createMemoryDatabaseFactory } from '../../../../dev/fakes/databases';
import { createSecureStorage } from '../secureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

const installApp = () => createSecureStorage(createMemoryDatabaseFactory()('markers'));
const secureStorage = installApp();

test('keeps items on this device only, readable after the first unlock', async () => {
  const expectedOptions = { keychainAccessible: 'afterFirstUnlockThisDeviceOnly' };
  await secureStorage.setItem('credentials', 'token');
  await secureStorage.removeItem('credentials');
  expect(setItemAsync).toHaveBeenCalledWith('credentials', 'token', expectedOptions);
  expect(deleteItemAsync).toHaveBeenCalledWith('credentials', expectedOptions);
});

test('distinguishes a missing item from an unavailable keychain', async () => {
  jest.mocked(getItemAsync).mockResolvedValueOnce(null).mockRejectedValueOnce(new Error('locked'));
  await expect(secureStorage.getItem('credentials')).resolves.toBeNull();
  await expect(secureStorage.getItem('credentials')).rejects.toThrow('locked');
});

test('deletes an item that an earlier installation left in the keychain', async () => {
  await secureStorage.setItem('credentials', 'token');
  jest.mocked(getItemAsync).mockResolvedValue('token');
  jest.mocked(deleteItemAsync).mockClear();
  await expect(secureStorage.getItem('credentials')).resolves.toBe('token');
  expect(deleteItemAsync).not.toHaveBeenCalled();

  await expect(installApp().getItem('credentials')).resolves.toBeNull();
  expect(deleteItemAsync).toHaveBeenCalledTimes(1);
});

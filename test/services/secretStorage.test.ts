import { NativeModules } from 'react-native';
import type * as StorageModule from '@services/native/secretStorage';

const nativeModule = {
  getGenericPasswordForOptions: jest.fn(),
  setGenericPasswordForOptions: jest.fn<Promise<object | false>, [object, string, string]>(),
};
NativeModules.RNKeychainManager = nativeModule;
const { readSecret, writeSecret } = jest
  .requireActual<typeof StorageModule>('@services/native/secretStorage')
  .createSecretStorage();

test.each([
  [{ password: 'secret' }, 'secret'],
  [false, null],
])('reads the keychain result %j as %j', async (result, expectedSecret) => {
  nativeModule.getGenericPasswordForOptions.mockResolvedValue(result);
  expect(await readSecret()).toBe(expectedSecret);
});

test('rejects when the keychain is unreadable', async () => {
  nativeModule.getGenericPasswordForOptions.mockRejectedValue(new Error('Keystore failure'));
  await expect(readSecret()).rejects.toThrow('Keystore failure');
});

test('writes for this device only and without authentication', async () => {
  nativeModule.setGenericPasswordForOptions.mockResolvedValue({});
  await writeSecret('secret');
  const options = nativeModule.setGenericPasswordForOptions.mock.lastCall?.[0];
  expect(options).toMatchObject({
    accessible: 'AccessibleWhenUnlockedThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
  expect(options).not.toHaveProperty('accessControl');
});

test('rejects when the keychain refuses a write', async () => {
  nativeModule.setGenericPasswordForOptions.mockResolvedValue(false);
  await expect(writeSecret('secret')).rejects.toThrow('returned false');
});

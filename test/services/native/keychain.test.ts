import { scriptNativeModule } from '../../support/nativeModules';

const nativeKeychain = scriptNativeModule('RNKeychainManager');
const keychain =
  require('../../../src/services/native/keychain').createNativeKeychainService();

test('the token is stored for this phone only, and readable while it is locked', async () => {
  nativeKeychain.setGenericPasswordForOptions.mockResolvedValue({
    service: 'any',
  });

  await keychain.writeToken('secret');

  expect(nativeKeychain.setGenericPasswordForOptions).toHaveBeenCalledWith(
    expect.objectContaining({
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    }),
    'token',
    'secret',
  );
});

test('a refused write rejects', async () => {
  nativeKeychain.setGenericPasswordForOptions.mockResolvedValue(false);

  await expect(keychain.writeToken('secret')).rejects.toThrow('did not store');
});

test('an empty keychain gives no token', async () => {
  nativeKeychain.getGenericPasswordForOptions.mockResolvedValue(false);

  expect(await keychain.readToken()).toBeNull();
});

test('a read error is not reported as an empty keychain', async () => {
  nativeKeychain.getGenericPasswordForOptions.mockRejectedValue(
    new Error('locked'),
  );

  await expect(keychain.readToken()).rejects.toThrow('locked');
});

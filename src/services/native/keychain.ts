import * as Keychain from 'react-native-keychain';
import type { KeychainService } from '../platform';

const service = 'com.curbnote.app.session';

export function createNativeKeychainService(): KeychainService {
  return {
    async readToken() {
      const credentials = await Keychain.getGenericPassword({ service });
      return credentials ? credentials.password : null;
    },
    async writeToken(token) {
      // Readable while the phone is locked, for background sync; never copied to another phone.
      const accessible =
        Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
      if (
        !(await Keychain.setGenericPassword('token', token, {
          service,
          accessible,
        }))
      ) {
        throw new Error('the keychain did not store the token');
      }
    },
    async clearToken() {
      await Keychain.resetGenericPassword({ service });
    },
  };
}

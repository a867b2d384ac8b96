import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecretStorage } from '../types';

const service = 'sennight.secret';

export function createSecretStorage(): SecretStorage {
  return {
    async readSecret() {
      const credentials = await getGenericPassword({ service });
      return credentials ? credentials.password : null;
    },
    async writeSecret(secret) {
      // The username is unused, but Android rejects an empty one.
      const result = await setGenericPassword('sennight', secret, {
        service,
        accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) {
        throw new Error(`setGenericPassword returned false for service "${service}"`);
      }
    },
    async deleteSecret() {
      await resetGenericPassword({ service });
    },
  };
}

import type { SecretStorage } from '@services/types';

export class FakeSecretStorage implements SecretStorage {
  secret: string | null = null;
  failsReads = false;

  readSecret = () =>
    this.failsReads
      ? Promise.reject(new Error('The keychain is unreadable.'))
      : Promise.resolve(this.secret);

  writeSecret = (secret: string) => {
    this.secret = secret;
    return Promise.resolve();
  };

  deleteSecret = () => {
    this.secret = null;
    return Promise.resolve();
  };
}

import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../types';

/** The browser preview uses this adapter too, so it must import no other native module. */
export function createKeyValueStorage(): KeyValueStorage {
  const database = createAsyncStorage('sennight');
  return {
    async getMany(keys) {
      const values = await database.getMany(keys);
      return Object.fromEntries(keys.map((key) => [key, values[key] ?? null]));
    },
    setMany: (entries) => database.setMany(entries),
    removeMany: (keys) => database.removeMany(keys),
  };
}

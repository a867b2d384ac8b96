import * as v from 'valibot';
import { appDataSchema, SCHEMA_VERSION, type AppData } from '@domain/schemas';
import type { KeyValueStorage } from '@services/types';
import { DataError, parseAppData } from './dataValidation';

/** Android cannot read back a value of about 2 MB. */
export const MAX_COLLECTION_BYTES = 1_900_000;
/** UTF-8 needs at most three bytes for one UTF-16 code unit. */
const MAX_BYTES_PER_CODE_UNIT = 3;

const COLLECTION_KEYS = v.keyof(appDataSchema).options;
const DATA_KEYS = ['schemaVersion', ...COLLECTION_KEYS];
export const SCHEDULED_REMINDERS_KEY = 'scheduledReminders';
export const APP_LOCK_KEY = 'appLock';

function parseValue(key: string, text: string | null | undefined): unknown {
  try {
    return JSON.parse(text ?? '');
  } catch {
    throw new DataError('invalidValue', key);
  }
}

/** Resolves with null on a first launch. Rejects when any stored value is missing or invalid. */
export async function loadState(storage: KeyValueStorage): Promise<AppData | null> {
  const texts = await storage.getMany(DATA_KEYS);
  if (DATA_KEYS.every((key) => texts[key] === null)) {
    return null;
  }
  const schemaVersion = parseValue('schemaVersion', texts.schemaVersion);
  const storedKeys = COLLECTION_KEYS.filter((key) => texts[key] !== null);
  const collections = storedKeys.map((key) => [key, parseValue(key, texts[key])] as const);
  return parseAppData(schemaVersion, Object.fromEntries(collections));
}

function serializeCollection(key: string, value: unknown): string {
  const text = JSON.stringify(value);
  const mayExceedLimit = text.length * MAX_BYTES_PER_CODE_UNIT > MAX_COLLECTION_BYTES;
  if (mayExceedLimit && new TextEncoder().encode(text).length > MAX_COLLECTION_BYTES) {
    throw new DataError('collectionTooLarge', key);
  }
  return text;
}

/** Writes the collections that differ from `storedData` (all when it is null) atomically. */
export async function saveState(
  storage: KeyValueStorage,
  storedData: AppData | null,
  data: AppData,
): Promise<void> {
  const entries = COLLECTION_KEYS.filter((key) => data[key] !== storedData?.[key]).map(
    (key) => [key, serializeCollection(key, data[key])] as const,
  );
  if (entries.length > 0) {
    await storage.setMany({
      schemaVersion: String(SCHEMA_VERSION),
      ...Object.fromEntries(entries),
    });
  }
}

export function deleteState(storage: KeyValueStorage): Promise<void> {
  return storage.removeMany([...DATA_KEYS, SCHEDULED_REMINDERS_KEY, APP_LOCK_KEY]);
}

/** Returns the stored text of every key that can be read, without validation. */
export async function readRawState(storage: KeyValueStorage): Promise<string> {
  const results = await Promise.allSettled(DATA_KEYS.map((key) => storage.getMany([key])));
  const entries = results.flatMap((result) =>
    result.status === 'fulfilled' ? Object.entries(result.value) : [],
  );
  if (entries.length === 0) {
    throw new Error('storage.getMany rejected for every key.');
  }
  return entries.map(([key, text]) => `[${key}]\n${text ?? ''}\n`).join('\n');
}

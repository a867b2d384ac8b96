import * as v from 'valibot';
import { appDataSchema, SCHEMA_VERSION, type AppData } from '@domain/schemas';
import type { KeyValueStorage } from '@services/types';
import { assertSchemaVersion, DataError, parseAppData } from './dataValidation';
import { DEFAULT_DATA } from './defaultData';

/** Android cannot read back a value of about 2 MB. */
export const MAX_COLLECTION_BYTES = 1_900_000;
/** UTF-8 needs at most three bytes for one UTF-16 code unit. */
const MAX_BYTES_PER_CODE_UNIT = 3;

const COLLECTION_KEYS = v.keyof(appDataSchema).options;
const DATA_KEYS = ['schemaVersion', ...COLLECTION_KEYS];
export const SCHEDULED_REMINDERS_KEY = 'scheduledReminders';
export const APP_LOCK_KEY = 'pinAttempts';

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
  // A newer version may store other keys, or text that is not JSON.
  assertSchemaVersion(schemaVersion);
  const collections = COLLECTION_KEYS.map((key) => [key, parseValue(key, texts[key])] as const);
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

/** Throws a `DataError` if `loadState` would refuse `data`. Unchanged values are not checked. */
function assertLoadable(storedData: AppData | null, data: AppData, changedKeys: string[]): void {
  const storedEntries = storedData?.dayEntries ?? [];
  // Comparing at both ends also recognises the entries that an insertion or deletion has shifted.
  const shift = storedEntries.length - data.dayEntries.length;
  const dayEntries = data.dayEntries.filter(
    (entry, index) => entry !== storedEntries[index] && entry !== storedEntries[index + shift],
  );
  const changesOnlyEntries = changedKeys.every((key) => key === 'dayEntries');
  parseAppData(SCHEMA_VERSION, { ...(changesOnlyEntries ? DEFAULT_DATA : data), dayEntries });
}

/**
 * Writes the collections that differ from `storedData` (all when it is null) atomically. Rejects,
 * writing nothing, when the result could not be loaded again.
 */
export async function saveState(
  storage: KeyValueStorage,
  storedData: AppData | null,
  data: AppData,
): Promise<void> {
  const changedKeys = COLLECTION_KEYS.filter((key) => data[key] !== storedData?.[key]);
  if (changedKeys.length === 0) {
    return;
  }
  assertLoadable(storedData, data, changedKeys);
  const entries = changedKeys.map((key) => [key, serializeCollection(key, data[key])] as const);
  await storage.setMany({ schemaVersion: String(SCHEMA_VERSION), ...Object.fromEntries(entries) });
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

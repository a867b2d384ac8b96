import * as v from 'valibot';
import { findInvariantViolation, type InvariantViolation } from '@domain/invariants';
import { appDataSchema, SCHEMA_VERSION, type AppData } from '@domain/schemas';

export type DataErrorCode =
  | InvariantViolation
  | 'newerVersion'
  | 'invalidValue'
  | 'collectionTooLarge'
  | 'fileTooLarge'
  | 'emptyFile'
  | 'foreignFile'
  | 'truncatedFile'
  | 'wrongEncoding';

/** A refusal whose cause the user can be told. `path` locates an invalid value. */
export class DataError extends Error {
  readonly code: DataErrorCode;
  readonly path: string;

  constructor(code: DataErrorCode, path = '') {
    super(path ? `Data refused with code ${code} at ${path}.` : `Data refused with code ${code}.`);
    this.name = 'DataError';
    this.code = code;
    this.path = path;
  }
}

export function assertSchemaVersion(schemaVersion: unknown): void {
  if (typeof schemaVersion === 'number' && schemaVersion > SCHEMA_VERSION) {
    throw new DataError('newerVersion');
  }
  if (schemaVersion !== SCHEMA_VERSION) {
    throw new DataError('invalidValue', 'schemaVersion');
  }
}

/** Validates stored or exported data. Throws a `DataError` that names the first fault. */
export function parseAppData(schemaVersion: unknown, input: unknown): AppData {
  assertSchemaVersion(schemaVersion);
  const result = v.safeParse(appDataSchema, input, { abortEarly: true });
  if (!result.success) {
    throw new DataError('invalidValue', v.getDotPath(result.issues[0]) ?? 'data');
  }
  const violation = findInvariantViolation(result.output);
  if (violation) {
    throw new DataError(violation);
  }
  return result.output;
}

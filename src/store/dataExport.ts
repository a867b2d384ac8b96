import * as v from 'valibot';
import { SCHEMA_VERSION, timestampSchema, type AppData } from '@domain/schemas';
import type { Timestamp } from '@domain/time';
import type { InputFile } from '@services/types';
import { DataError, parseAppData } from './dataValidation';

export const MAX_FILE_BYTES = 10_000_000;
const FORMAT_NAME = 'sennight-export';
/** A decoder produces this character for bytes that are not UTF-8. */
const REPLACEMENT_CHARACTER = '\uFFFD';

const envelopeSchema = v.looseObject({ format: v.literal(FORMAT_NAME) });

export interface DataExport {
  exportedAt: Timestamp;
  data: AppData;
}

export function serializeDataExport({ exportedAt, data }: DataExport): string {
  const envelope = { format: FORMAT_NAME, schemaVersion: SCHEMA_VERSION, exportedAt, data };
  // Escaping keeps a replacement character in her own text distinct from a decoding fault.
  return JSON.stringify(envelope, null, 2).replaceAll(REPLACEMENT_CHARACTER, '\\ufffd');
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new DataError(text.includes(FORMAT_NAME) ? 'truncatedFile' : 'foreignFile');
  }
}

/** Throws a `DataError` that names the cause unless the whole of `fileText` is valid. */
export function parseDataExport(fileText: string): DataExport {
  // trim also removes a byte-order mark.
  const text = fileText.trim();
  if (text === '') {
    throw new DataError('emptyFile');
  }
  const envelope = parseJson(text);
  if (!v.is(envelopeSchema, envelope)) {
    throw new DataError('foreignFile');
  }
  if (text.includes(REPLACEMENT_CHARACTER)) {
    throw new DataError('wrongEncoding');
  }
  const data = parseAppData(envelope.schemaVersion, envelope.data);
  if (!v.is(timestampSchema, envelope.exportedAt)) {
    throw new DataError('invalidValue', 'exportedAt');
  }
  if (data.cycles.length === 0) {
    throw new DataError('activeCycle');
  }
  return { exportedAt: envelope.exportedAt, data };
}

export async function readDataExport(file: InputFile): Promise<DataExport> {
  if (file.byteCount > MAX_FILE_BYTES) {
    throw new DataError('fileTooLarge');
  }
  return parseDataExport(await file.readText());
}

import {
  errorCodes,
  isErrorWithCode,
  pick,
  releaseSecureAccess,
  saveDocuments,
} from '@react-native-documents/picker';
import { Dirs, FileSystem } from 'react-native-file-access';
import type { FileDialogs, InputFile, Logger, OutputFile } from '../types';

/** Resolves with null when the user cancels `dialog`. */
async function awaitDialog<Result>(dialog: Promise<Result>): Promise<Result | null> {
  try {
    return await dialog;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

export function createFileDialogs(logger: Logger): FileDialogs {
  async function saveFile({ name, mimeType, text }: OutputFile): Promise<boolean> {
    // iOS suggests the source file's name and ignores `fileName`.
    const temporaryPath = `${Dirs.CacheDir}/${name}`;
    try {
      await FileSystem.writeFile(temporaryPath, text, 'utf8');
      const sourceUris = [`file://${encodeURI(temporaryPath)}`];
      const documents = await awaitDialog(
        saveDocuments({ sourceUris, fileName: name, mimeType, copy: true }),
      );
      if (documents?.[0].error) {
        throw new Error(`saveDocuments failed: ${documents[0].error}`);
      }
      return documents !== null;
    } finally {
      await FileSystem.unlink(temporaryPath).catch((error: unknown) => {
        logger.logError('deleteTemporaryFile', error);
      });
    }
  }

  async function pickFile(): Promise<InputFile | null> {
    // The mode `open` reads the file in place, so no copy remains in the app's directories.
    const documents = await awaitDialog(pick({ mode: 'open' }));
    if (documents === null) {
      return null;
    }
    const [{ uri, size }] = documents;
    if (typeof size !== 'number') {
      await releaseSecureAccess([uri]);
      throw new Error('The document provider reported no size for the picked file');
    }
    return {
      byteCount: size,
      // Callable once on iOS, where releasing the security-scoped `uri` ends read access.
      readText: () => FileSystem.readFile(uri, 'utf8').finally(() => releaseSecureAccess([uri])),
    };
  }

  return { saveFile, pickFile };
}

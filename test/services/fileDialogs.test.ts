import { createFileDialogs } from '@services/native/fileDialogs';

const mockPicker = { pick: jest.fn(), saveDocuments: jest.fn(), releaseSecureAccess: jest.fn() };
const mockFileSystem = { writeFile: jest.fn(), readFile: jest.fn(), unlink: jest.fn() };

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  pick: (options: object): unknown => mockPicker.pick(options),
  saveDocuments: (options: object): unknown => mockPicker.saveDocuments(options),
  releaseSecureAccess: (uris: string[]): unknown => mockPicker.releaseSecureAccess(uris),
}));
jest.mock('react-native-file-access', () => ({
  Dirs: { CacheDir: '/cache' },
  get FileSystem() {
    return mockFileSystem;
  },
}));

const { saveFile, pickFile } = createFileDialogs({ logError: jest.fn() });
const cancellation = Object.assign(new Error('Cancelled'), { code: 'OPERATION_CANCELED' });

beforeEach(() => {
  jest.resetAllMocks();
  mockFileSystem.unlink.mockResolvedValue(undefined);
  mockFileSystem.readFile.mockResolvedValue('{}');
  mockPicker.saveDocuments.mockResolvedValue([{ error: null }]);
  mockPicker.pick.mockResolvedValue([{ uri: 'content://documents/1', size: 2 }]);
});

describe('saveFile', () => {
  const file = { name: 'my data.json', mimeType: 'application/json', text: '{}' };

  test('saves a copy of the temporary file', async () => {
    expect(await saveFile(file)).toBe(true);
    expect(mockFileSystem.writeFile).toHaveBeenCalledWith('/cache/my data.json', '{}', 'utf8');
    expect(mockPicker.saveDocuments).toHaveBeenCalledWith({
      sourceUris: ['file:///cache/my%20data.json'],
      fileName: 'my data.json',
      mimeType: 'application/json',
      copy: true,
    });
  });

  test('resolves with false on cancellation', async () => {
    mockPicker.saveDocuments.mockRejectedValue(cancellation);
    expect(await saveFile(file)).toBe(false);
  });

  test('rejects when the result carries an error', async () => {
    mockPicker.saveDocuments.mockResolvedValue([{ error: 'No output stream' }]);
    await expect(saveFile(file)).rejects.toThrow('No output stream');
  });

  test.each([
    ['success', () => Promise.resolve([{ error: null }])],
    ['cancellation', () => Promise.reject(cancellation)],
    ['failure', () => Promise.reject(new Error('Disk full'))],
  ])('deletes the temporary file after %s', async (_name, saveDocuments) => {
    mockPicker.saveDocuments.mockImplementation(saveDocuments);
    await Promise.allSettled([saveFile(file)]);
    expect(mockFileSystem.unlink).toHaveBeenCalledWith('/cache/my data.json');
  });

  test('reports success when only the deletion fails', async () => {
    mockFileSystem.unlink.mockRejectedValue(new Error('Busy'));
    expect(await saveFile(file)).toBe(true);
  });
});

describe('pickFile', () => {
  test('reports byteCount without reading the file', async () => {
    expect(await pickFile()).toMatchObject({ byteCount: 2 });
    expect(mockFileSystem.readFile).not.toHaveBeenCalled();
  });

  test('releases access to the file after reading it', async () => {
    const file = await pickFile();
    expect(await file?.readText()).toBe('{}');
    expect(mockPicker.releaseSecureAccess).toHaveBeenCalledWith(['content://documents/1']);
  });

  test('resolves with null on cancellation', async () => {
    mockPicker.pick.mockRejectedValue(cancellation);
    expect(await pickFile()).toBeNull();
  });

  test('rejects a file of unknown size', async () => {
    mockPicker.pick.mockResolvedValue([{ uri: 'content://documents/1', size: null }]);
    await expect(pickFile()).rejects.toThrow('no size');
  });
});

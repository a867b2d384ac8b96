import type { FileDialogs, InputFile, OutputFile } from '@services/types';

export class FakeFileDialogs implements FileDialogs {
  savedFiles: OutputFile[] = [];
  cancelsSave = false;
  /** Null makes `pickFile` behave as a cancelled dialog. */
  pickedFile: InputFile | null = null;

  saveFile = (file: OutputFile) => {
    if (!this.cancelsSave) {
      this.savedFiles.push(file);
    }
    return Promise.resolve(!this.cancelsSave);
  };

  pickFile = () => Promise.resolve(this.pickedFile);

  setPickedText(text: string): void {
    this.pickedFile = { byteCount: Buffer.byteLength(text), readText: () => Promise.resolve(text) };
  }

  getLastSavedText(): string {
    return this.savedFiles.at(-1)?.text ?? '';
  }
}

import type { FileDialogs } from '@services/types';

export const browserFileDialogs: FileDialogs = {
  saveFile({ name, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
    return Promise.resolve(true);
  },

  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.hidden = true;
      const finishPicking = () => {
        const file = input.files?.[0];
        input.remove();
        resolve(file ? { byteCount: file.size, readText: () => file.text() } : null);
      };
      input.addEventListener('change', finishPicking);
      input.addEventListener('cancel', finishPicking);
      document.body.append(input);
      input.click();
    }),
};

import Clipboard from '@react-native-clipboard/clipboard';
import type { ClipboardWriter } from '../types';

export function createClipboardWriter(): ClipboardWriter {
  return {
    copyText(text) {
      Clipboard.setString(text);
    },
  };
}

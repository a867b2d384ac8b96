import { useToastPresenter } from '@components/ui/ToastHost';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { dataText } from '@i18n/data';

interface FileExport {
  startExport: () => void;
  errorMessage: string | null;
}

/** `saveFile` resolves with false when the dialog is cancelled, which skips `onSaved`. */
export function useFileExport(saveFile: () => Promise<boolean>, onSaved?: () => void): FileExport {
  const showToast = useToastPresenter();
  const { run, errorMessage } = useAsyncAction();
  return {
    errorMessage,
    startExport() {
      run(async () => {
        if (await saveFile()) {
          onSaved?.();
          showToast({ message: dataText.exported });
        }
      }, dataText.exportFailed);
    },
  };
}

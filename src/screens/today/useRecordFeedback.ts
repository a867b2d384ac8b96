import { useToastPresenter } from '@components/ui/ToastHost';
import { useAppStore } from '@hooks/useAppStore';
import { useToastAction } from '@hooks/useToastAction';
import { recordText } from '@i18n/record';

/** Returns the function that acknowledges a saved record with a haptic and an undoable toast. */
export function useRecordFeedback(): (message: string) => void {
  const { actions, services, store } = useAppStore();
  const showToast = useToastPresenter();
  const runAction = useToastAction();
  return (message) => {
    const { undoSnapshot } = store.getState().data;
    services.haptics.triggerConfirmation();
    showToast({
      message,
      onUndo() {
        if (store.getState().data.undoSnapshot !== undoSnapshot) {
          showToast({ message: recordText.undoExpired, isError: true });
          return;
        }
        runAction(async () => {
          await actions.undoLatestRecord();
          showToast({ message: recordText.undone });
        });
      },
    });
  };
}

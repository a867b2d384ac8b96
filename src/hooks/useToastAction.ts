import { useToastPresenter } from '@components/ui/ToastHost';
import { describeError, errorText } from '@i18n/errors';
import { useAppStore } from './useAppStore';

/** Returns a runner for actions that have no form: a failure is logged and shown as a toast. */
export function useToastAction(): (task: () => Promise<unknown>, fallbackMessage?: string) => void {
  const { logger } = useAppStore().services;
  const showToast = useToastPresenter();
  return (task, fallbackMessage = errorText.saveFailed) => {
    task().catch((error: unknown) => {
      logger.logError('runUserAction', error);
      showToast({ message: describeError(error, fallbackMessage), isError: true });
    });
  };
}

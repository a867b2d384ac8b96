import { useRef, useState } from 'react';
import { describeError, errorText } from '@i18n/errors';
import { useAppStore } from './useAppStore';

export interface AsyncAction {
  /** Runs `task` unless one is running. A failure is logged and becomes `errorMessage`. */
  run: (task: () => Promise<unknown>, fallbackMessage?: string) => void;
  errorMessage: string | null;
  clearError: () => void;
}

export function useAsyncAction(): AsyncAction {
  const { logger } = useAppStore().services;
  const isRunning = useRef(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function runTask(task: () => Promise<unknown>, fallbackMessage: string): Promise<void> {
    isRunning.current = true;
    setErrorMessage(null);
    try {
      await task();
    } catch (error) {
      logger.logError('runUserAction', error);
      setErrorMessage(describeError(error, fallbackMessage));
    } finally {
      isRunning.current = false;
    }
  }

  return {
    errorMessage,
    clearError() {
      setErrorMessage(null);
    },
    run(task, fallbackMessage = errorText.saveFailed) {
      if (!isRunning.current) {
        void runTask(task, fallbackMessage);
      }
    },
  };
}

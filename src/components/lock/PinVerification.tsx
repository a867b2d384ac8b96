import { useState } from 'react';
import { getRemainingRetryDelay } from '@domain/lockPolicy';
import { useAppStore, useLockState } from '@hooks/useAppStore';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useIntervalRender } from '@hooks/useIntervalRender';
import { lockText } from '@i18n/lock';
import { PinPad } from './PinPad';

const COUNTDOWN_INTERVAL_MS = 1000;

/** Returns the milliseconds until the next attempt, updated while there are any. */
function useRetryDelay(): number {
  const { clock } = useAppStore().services;
  const attempts = useLockState((state) => state.attempts);

  const delay = getRemainingRetryDelay(attempts, clock.getTime().now);
  useIntervalRender(delay > 0 ? COUNTDOWN_INTERVAL_MS : null);
  return delay;
}

interface PinVerificationProps {
  title: string;
  onVerified?: () => void;
}

/** Asks for the current PIN, under the attempt limit. */
export function PinVerification({ title, onVerified }: PinVerificationProps) {
  const { lock } = useAppStore();
  const { run, errorMessage } = useAsyncAction();
  const [wasWrong, setWasWrong] = useState(false);
  const retryDelay = useRetryDelay();
  const isDelayed = retryDelay > 0;
  const wrongPinMessage = wasWrong ? lockText.wrongPin : null;

  function verifyPin(pin: string) {
    setWasWrong(false);
    run(async () => {
      if (await lock.verifyPin(pin)) {
        onVerified?.();
      } else {
        setWasWrong(true);
      }
    }, lockText.readFailed);
  }

  return (
    <PinPad
      title={isDelayed ? lockText.formatRetryDelay(retryDelay) : title}
      errorMessage={isDelayed ? lockText.tooManyAttempts : (errorMessage ?? wrongPinMessage)}
      isDisabled={isDelayed}
      onComplete={verifyPin}
    />
  );
}

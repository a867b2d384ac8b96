import { BACKGROUND_TIMEOUT_MS, PIN_LENGTH } from '@domain/lockPolicy';
import { MINUTE_MS } from '@domain/dates';
import { formatCount } from './format';

export const lockText = {
  title: 'App lock',
  enterPin: 'Enter your PIN',
  enterCurrentPin: 'Enter your current PIN',
  choosePin: `Choose a ${PIN_LENGTH}-digit PIN`,
  repeatPin: 'Enter it again',
  deleteDigit: 'Delete last digit',
  wrongPin: 'Wrong PIN. Try again.',
  mismatch: 'The two PINs didn’t match. Start again.',
  forgotPin: 'Forgot PIN',
  forgotTitle: 'Forgot your PIN?',
  forgotMessage:
    'A PIN can’t be recovered. The only way back in is to delete all data. You will lose:',
  unavailableTitle: 'Sennight can’t open',
  unavailableMessage:
    'It couldn’t check your app lock, so it stays locked. Your data is unchanged.',
  readFailed: 'Couldn’t check your PIN, so Sennight stays locked. Try again.',
  saveFailed: 'Couldn’t save the change, so your lock is as it was. Try again.',
  introduction: `Sennight asks for a PIN when it opens, and after ${BACKGROUND_TIMEOUT_MS / 1000} seconds in the background.`,
  noRecovery:
    '**If you forget your PIN, the only way back in is to delete all data.** Export your data first, so that you can restore it.',
  setUp: 'Set up a PIN',
  changePin: 'Change PIN',
  switchOff: 'Switch off app lock',
  enabled: 'App lock is on',
  changed: 'PIN changed',
  disabled: 'App lock is off',
  formatProgress: (digitCount: number) => `${digitCount} of ${PIN_LENGTH} digits entered`,
  tooManyAttempts: 'Too many wrong tries.',
  formatRetryDelay(delay: number): string {
    const duration =
      delay > MINUTE_MS
        ? formatCount(Math.ceil(delay / MINUTE_MS), 'minute')
        : formatCount(Math.ceil(delay / 1000), 'second');
    return `Try again in ${duration}`;
  },
};

import pLimit from 'p-limit';
import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  BACKGROUND_TIMEOUT_MS,
  getRemainingRetryDelay,
  NO_FAILED_ATTEMPTS,
  pinAttemptsSchema,
  SYSTEM_DIALOG_TIMEOUT_MS,
  type PinAttempts,
} from '@domain/lockPolicy';
import type { Instant } from '@domain/time';
import type { LifecycleState, Services } from '@services/types';
import { APP_LOCK_KEY } from './persistence';

export interface LockState {
  /** `unavailable` is locked too: the lock setting or the keychain could not be read. */
  status: 'loading' | 'off' | 'unlocked' | 'locked' | 'unavailable';
  attempts: PinAttempts;
  isInBackground: boolean;
}

/** In the background it is not yet known whether the app locks on its return. */
export function isContentAccessible({ status, isInBackground }: LockState): boolean {
  return status === 'off' || (status === 'unlocked' && !isInBackground);
}

export interface LockController {
  store: StoreApi<LockState>;
  load: () => Promise<void>;
  /** Counts an attempt, and unlocks if `pin` is correct. Rejects when the keychain is unreadable. */
  verifyPin: (pin: string) => Promise<boolean>;
  /** This and `disableLock` reject while the app is locked. */
  setPin: (pin: string) => Promise<void>;
  disableLock: () => Promise<void>;
  /** Runs `removeKeys`, which must remove `APP_LOCK_KEY`, then deletes the PIN. Works while locked. */
  removeLock: (removeKeys: () => Promise<void>) => Promise<void>;
  handleLifecycleChange: (state: LifecycleState) => void;
  /** Runs `task`, which may background the app without the usual timeout applying. */
  runSystemDialog: <Result>(task: () => Promise<Result>) => Promise<Result>;
}

const storedAttemptsSchema = v.fallback(
  v.pipe(v.string(), v.parseJson(), pinAttemptsSchema),
  NO_FAILED_ATTEMPTS,
);

export function createLockController({
  clock,
  logger,
  secretStorage,
  storage,
}: Services): LockController {
  const store = createStore<LockState>(() => ({
    status: 'loading',
    attempts: NO_FAILED_ATTEMPTS,
    isInBackground: false,
  }));
  const enqueue = pLimit(1);
  let openDialogCount = 0;
  let backgroundPeriod: { startedAt: Instant; timeout: number } | null = null;

  const saveAttempts = (attempts: PinAttempts) =>
    storage.setMany({ [APP_LOCK_KEY]: JSON.stringify(attempts) });

  function assertStatus(...expectedStatuses: LockState['status'][]): void {
    const { status } = store.getState();
    if (!expectedStatuses.includes(status)) {
      throw new Error(
        `Expected lock status ${expectedStatuses.join(' or ')}, but it is ${status}.`,
      );
    }
  }

  async function readPin(): Promise<string> {
    const pin = await secretStorage.readSecret();
    if (pin === null) {
      throw new Error('The lock is on, but the keychain holds no PIN.');
    }
    return pin;
  }

  async function load(): Promise<void> {
    try {
      const storedText = (await storage.getMany([APP_LOCK_KEY]))[APP_LOCK_KEY];
      if (storedText === null) {
        store.setState({ status: 'off' });
        return;
      }
      await readPin();
      store.setState({ status: 'locked', attempts: v.parse(storedAttemptsSchema, storedText) });
    } catch (error) {
      logger.logError('loadAppLock', error);
      store.setState({ status: 'unavailable' });
    }
  }

  async function verifyPin(pin: string): Promise<boolean> {
    // In any other status `attempts` is not the stored count, and saving it would reset the delay.
    assertStatus('locked', 'unlocked');
    const { now } = clock.getTime();
    const previous = store.getState().attempts;
    if (getRemainingRetryDelay(previous, now) > 0) {
      return false;
    }
    const isCorrect = pin === (await readPin());
    const attempts = isCorrect
      ? NO_FAILED_ATTEMPTS
      : { failedCount: previous.failedCount + 1, lastFailedAt: now };
    // Full storage must not lock her out, so the count then holds until the app restarts.
    await saveAttempts(attempts).catch((error: unknown) => {
      logger.logError('savePinAttempts', error);
    });
    store.setState(isCorrect ? { attempts, status: 'unlocked' } : { attempts });
    return isCorrect;
  }

  async function setPin(pin: string): Promise<void> {
    assertStatus('off', 'unlocked');
    await secretStorage.writeSecret(pin);
    if (store.getState().status === 'off') {
      await saveAttempts(NO_FAILED_ATTEMPTS);
      store.setState({ status: 'unlocked' });
    }
  }

  async function removeLock(removeKeys: () => Promise<void>): Promise<void> {
    await removeKeys();
    store.setState({ status: 'off', attempts: NO_FAILED_ATTEMPTS });
    await secretStorage.deleteSecret().catch((error: unknown) => {
      logger.logError('deleteSecret', error);
    });
  }

  function handleLifecycleChange(state: LifecycleState): void {
    const { now } = clock.getTime();
    if (state === 'background') {
      const timeout = openDialogCount > 0 ? SYSTEM_DIALOG_TIMEOUT_MS : BACKGROUND_TIMEOUT_MS;
      backgroundPeriod ??= { startedAt: now, timeout };
      store.setState({ isInBackground: true });
      return;
    }
    const hasTimedOut =
      backgroundPeriod !== null &&
      Math.abs(now - backgroundPeriod.startedAt) >= backgroundPeriod.timeout;
    backgroundPeriod = null;
    store.setState(({ status }) => ({
      isInBackground: false,
      status: hasTimedOut && status === 'unlocked' ? 'locked' : status,
    }));
  }

  return {
    store,
    load: () => enqueue(load),
    verifyPin: (pin) => enqueue(verifyPin, pin),
    setPin: (pin) => enqueue(setPin, pin),
    disableLock: () =>
      enqueue(async () => {
        assertStatus('off', 'unlocked');
        await removeLock(() => storage.removeMany([APP_LOCK_KEY]));
      }),
    removeLock: (removeKeys) => enqueue(removeLock, removeKeys),
    handleLifecycleChange,
    async runSystemDialog(task) {
      openDialogCount += 1;
      try {
        return await task();
      } finally {
        openDialogCount -= 1;
      }
    },
  };
}

import { createStore } from 'zustand/vanilla';
import { createKeyValueStorage } from '@services/native/asyncStorage';
import { createLogger } from '@services/native/logger';
import { createSystemClock } from '@services/systemClock';
import type { Clock, KeyValueStorage, SecretStorage, Services } from '@services/types';
import { FakeAppLifecycle } from '@test/fakes/FakeAppLifecycle';
import { FakeReminderScheduler } from '@test/fakes/FakeReminderScheduler';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserFileDialogs } from './browserFileDialogs';
import { createBrowserSoundPlayer } from './browserSoundPlayer';
import { deviceSettings } from './deviceSettings';

const SECRET_KEY = 'sennight-preview-keychain';

export type Preview = ReturnType<typeof createPreview>;

function createOffsetClock(): Clock {
  const clock = createSystemClock();
  return {
    ...clock,
    getTime() {
      const { now, timeZone } = clock.getTime();
      return { now: now + deviceSettings.getState().clockOffset, timeZone };
    },
  };
}

function createFallibleStorage(): KeyValueStorage {
  const storage = createKeyValueStorage();
  const runWrite = (write: () => Promise<void>) =>
    deviceSettings.getState().failsWrites
      ? Promise.reject(new Error('failsWrites is on.'))
      : write();
  return {
    getMany: storage.getMany,
    setMany: (entries) => runWrite(() => storage.setMany(entries)),
    removeMany: (keys) => runWrite(() => storage.removeMany(keys)),
  };
}

const browserSecretStorage: SecretStorage = {
  readSecret: () => Promise.resolve(localStorage.getItem(SECRET_KEY)),
  writeSecret(secret) {
    localStorage.setItem(SECRET_KEY, secret);
    return Promise.resolve();
  },
  deleteSecret() {
    localStorage.removeItem(SECRET_KEY);
    return Promise.resolve();
  },
};

export function createPreview() {
  const clock = createOffsetClock();
  const scheduler = new FakeReminderScheduler(clock);
  const appLifecycle = new FakeAppLifecycle();
  /** The latest request that a phone would have handed to another app. */
  const lastRequest = createStore(() => '');
  const createRequestHandler = (description: string) => () => {
    lastRequest.setState(description);
    return Promise.resolve();
  };

  function applyDeviceSettings() {
    const {
      deniesPermission,
      deniesExactAlarms = false,
      failsScheduling = false,
    } = deviceSettings.getState();
    scheduler.permissionStatus = deniesPermission ? 'denied' : 'granted';
    scheduler.restrictions = {
      isChannelBlocked: false,
      isExactAlarmDenied: deniesExactAlarms,
      isBatteryOptimized: false,
    };
    scheduler.failsScheduling = failsScheduling;
    appLifecycle.emitState('foreground');
  }
  applyDeviceSettings();
  deviceSettings.subscribe(applyDeviceSettings);
  document.addEventListener('visibilitychange', () => {
    appLifecycle.emitState(document.visibilityState === 'hidden' ? 'background' : 'foreground');
  });

  const services: Services = {
    appLifecycle,
    clipboard: {
      copyText(text) {
        void navigator.clipboard.writeText(text);
      },
    },
    clock,
    DateTimePicker: BrowserDateTimePicker,
    fileDialogs: browserFileDialogs,
    haptics: {
      triggerConfirmation() {
        lastRequest.setState('Haptic feedback');
      },
    },
    logger: createLogger(),
    mailComposer: {
      openComposer(mailtoUrl) {
        const hasMailApp = !deviceSettings.getState().lacksMailApp;
        if (hasMailApp) {
          lastRequest.setState(mailtoUrl);
          window.open(mailtoUrl);
        }
        return Promise.resolve(hasMailApp);
      },
    },
    reminderScheduler: scheduler,
    secretStorage: browserSecretStorage,
    soundPlayer: createBrowserSoundPlayer(),
    storage: createFallibleStorage(),
    systemSettings: {
      openNotificationSettings: createRequestHandler('System page: notifications'),
      openChannelSettings: createRequestHandler('System page: channel'),
      openExactAlarmSettings: createRequestHandler('System page: exact alarms'),
      openBatterySettings: createRequestHandler('System page: battery'),
    },
  };
  return { services, scheduler, appLifecycle, lastRequest };
}

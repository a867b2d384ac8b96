import { createSystemClock } from '../systemClock';
import type { Services } from '../types';
import { createAppLifecycle } from './appLifecycle';
import { createKeyValueStorage } from './asyncStorage';
import { createClipboardWriter } from './clipboard';
import { createFileDialogs } from './fileDialogs';
import { createHaptics } from './haptics';
import { createLogger } from './logger';
import { createMailComposer } from './mailComposer';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { createReminderScheduler } from './notifee/reminderScheduler';
import { createSystemSettings } from './notifee/systemSettings';
import { createSecretStorage } from './secretStorage';
import { createSoundPlayer } from './soundPlayer';

export function createNativeServices(): Services {
  const logger = createLogger();
  return {
    appLifecycle: createAppLifecycle(),
    clipboard: createClipboardWriter(),
    clock: createSystemClock(),
    DateTimePicker: NativeDateTimePicker,
    fileDialogs: createFileDialogs(logger),
    haptics: createHaptics(),
    logger,
    mailComposer: createMailComposer(logger),
    reminderScheduler: createReminderScheduler(logger),
    secretStorage: createSecretStorage(),
    soundPlayer: createSoundPlayer(),
    storage: createKeyValueStorage(),
    systemSettings: createSystemSettings(),
  };
}

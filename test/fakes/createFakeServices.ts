import type { SoundId } from '@constants/sounds';
import type { WallTime } from '@domain/time';
import type { Services } from '@services/types';
import { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeClock } from './FakeClock';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeFileDialogs } from './FakeFileDialogs';
import { FakeReminderScheduler } from './FakeReminderScheduler';
import { FakeSecretStorage } from './FakeSecretStorage';
import { FakeStorage } from './FakeStorage';

export type FakeServices = ReturnType<typeof createFakeServices>;

const createAsyncMock = <Parameters extends unknown[] = []>() =>
  jest.fn<Promise<void>, Parameters>(() => Promise.resolve());

export function createFakeServices(wallTime: WallTime = '2027-02-01T09:00', timeZoneName = 'UTC') {
  const clock = new FakeClock(wallTime, timeZoneName);
  return {
    appLifecycle: new FakeAppLifecycle(),
    clipboard: { copyText: jest.fn<undefined, [string]>() },
    clock,
    DateTimePicker: FakeDateTimePicker,
    fileDialogs: new FakeFileDialogs(),
    haptics: { triggerConfirmation: jest.fn() },
    logger: { logError: jest.fn<undefined, [string, unknown]>() },
    mailComposer: {
      openComposer: jest.fn<Promise<boolean>, [string]>(() => Promise.resolve(true)),
    },
    reminderScheduler: new FakeReminderScheduler(clock),
    secretStorage: new FakeSecretStorage(),
    soundPlayer: { playSound: createAsyncMock<[SoundId]>(), stopSound: jest.fn() },
    storage: new FakeStorage(),
    systemSettings: {
      openNotificationSettings: createAsyncMock(),
      openChannelSettings: createAsyncMock<[SoundId]>(),
      openExactAlarmSettings: createAsyncMock(),
      openBatterySettings: createAsyncMock(),
    },
  } satisfies Services;
}

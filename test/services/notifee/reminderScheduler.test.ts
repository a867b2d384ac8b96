import { Platform } from 'react-native';
import { SOUND_IDS } from '@constants/sounds';
import type { Reminder } from '@services/reminderScheduler';
import { loadNotifeeAdapters } from './nativeModule';

const reminder: Reminder = {
  notificationId: 'first',
  eventKey: 'cycle-1:change-1',
  fireAt: Date.UTC(2100, 0, 1, 9),
  title: 'Sennight',
  body: 'Time for your weekly change',
  soundId: 'harp',
};

async function scheduleReminder(overrides: Partial<Reminder> = {}) {
  const adapters = loadNotifeeAdapters();
  await adapters.scheduler.scheduleReminder({ ...reminder, ...overrides });
  return { ...adapters, ...adapters.device.scheduled[0] };
}

describe('scheduling', () => {
  test.each([reminder.eventKey, null])(
    'lists a reminder whose eventKey is %p',
    async (eventKey) => {
      const { scheduler } = await scheduleReminder({ eventKey });
      expect(await scheduler.listScheduledReminders()).toEqual([
        { notificationId: 'first', eventKey, fireAt: reminder.fireAt },
      ]);
    },
  );

  test('rejects a fireAt in the past', async () => {
    await expect(scheduleReminder({ fireAt: Date.now() - 1 })).rejects.toThrow('in the future');
  });

  test('accepts an empty body', async () => {
    const { device } = await scheduleReminder({ body: '' });
    expect(device.scheduled).toHaveLength(1);
  });

  test.each([
    ['<b>Tom & "Jo"</b>', '&lt;b&gt;Tom &amp; &quot;Jo&quot;&lt;/b&gt;'],
    ['one\n\ntwo\r\nthree', 'one<br><br>two<br>three'],
    ['a   b c', 'a&nbsp;&nbsp; b c'],
    [' a\n b', '&nbsp;a<br>&nbsp;b'],
    ['👩🏽‍⚕️ Zoë', '👩🏽‍⚕️ Zoë'],
  ])('encodes %j as HTML on Android only', async (text, html) => {
    const { notification } = await scheduleReminder({ title: text, body: text });
    const expectedText = Platform.select({ android: html, default: text });
    expect(notification).toMatchObject({ title: expectedText, body: expectedText });
  });
});

describe('cancelling', () => {
  const displayedNotification = { id: 'displayed', data: { eventKey: 'cycle-1:apply' } };

  test('cancelAllReminders cancels every scheduled reminder by id', async () => {
    const { scheduler, nativeModule } = await scheduleReminder();
    await scheduler.scheduleReminder({ ...reminder, notificationId: 'second' });
    await scheduler.cancelAllReminders();
    expect(await scheduler.listScheduledReminders()).toEqual([]);
    expect(nativeModule.cancelTriggerNotifications).not.toHaveBeenCalled();
  });

  test('cancelAllReminders does not cancel without ids when nothing is scheduled', async () => {
    const { scheduler, nativeModule } = loadNotifeeAdapters();
    await scheduler.cancelAllReminders();
    expect(nativeModule.cancelTriggerNotifications).not.toHaveBeenCalled();
  });

  test('cancelAllReminders leaves displayed reminders', async () => {
    const { scheduler, device } = await scheduleReminder();
    device.displayed.push({ notification: displayedNotification });
    await scheduler.cancelAllReminders();
    expect(await scheduler.listDisplayedReminders()).toEqual([
      { notificationId: 'displayed', eventKey: 'cycle-1:apply' },
    ]);
  });

  test('cancelReminder cancels only the given scheduled reminder', async () => {
    const { scheduler } = await scheduleReminder();
    await scheduler.scheduleReminder({ ...reminder, notificationId: 'second' });
    await scheduler.cancelReminder('first');
    expect(await scheduler.listScheduledReminders()).toMatchObject([{ notificationId: 'second' }]);
  });

  test('cancelReminder dismisses a displayed reminder', async () => {
    const { scheduler, device } = loadNotifeeAdapters();
    device.displayed.push({ notification: displayedNotification });
    await scheduler.cancelReminder('displayed');
    expect(await scheduler.listDisplayedReminders()).toEqual([]);
  });
});

test.each([
  ['NOT_DETERMINED', 'denied', -1],
  ['DENIED', 'denied', 0],
  ['AUTHORIZED', 'granted', 1],
  ['PROVISIONAL', 'granted', 2],
])('reports the authorization status %s as %s', async (_name, expectedStatus, status) => {
  const { scheduler, device } = loadNotifeeAdapters();
  device.authorizationStatus = status;
  expect(await scheduler.getPermissionStatus()).toBe(expectedStatus);
  expect(await scheduler.requestPermission()).toBe(expectedStatus);
});

if (Platform.OS === 'android') {
  describe('on Android', () => {
    const SET_AND_ALLOW_WHILE_IDLE = 1;
    const SET_EXACT_AND_ALLOW_WHILE_IDLE = 3;

    test('sets an exact alarm while exact alarms are allowed', async () => {
      const { trigger } = await scheduleReminder();
      expect(trigger?.alarmManager).toEqual({ type: SET_EXACT_AND_ALLOW_WHILE_IDLE });
    });

    test('still schedules reminders once exact alarms are denied', async () => {
      const { scheduler, device } = await scheduleReminder();
      device.isExactAlarmAllowed = false;
      await scheduler.scheduleReminder({ ...reminder, notificationId: 'second' });
      expect(device.scheduled[1]?.trigger.alarmManager).toEqual({ type: SET_AND_ALLOW_WHILE_IDLE });
    });

    test('posts to a private, high-importance channel with the chosen sound', async () => {
      const { device, notification } = await scheduleReminder();
      expect(notification?.android?.channelId).toBe('reminders-harp-v1');
      expect(device.channels).toMatchObject([
        { id: 'reminders-harp-v1', sound: 'harp', importance: 4, visibility: 0 },
      ]);
    });

    test.each(SOUND_IDS)('keeps the purpose of the app out of the %s channel', async (soundId) => {
      const { device } = await scheduleReminder({ soundId });
      expect(device.channels[0]?.name).not.toMatch(/patch|period|contracept/i);
    });

    test('expands to the full body', async () => {
      const { notification } = await scheduleReminder({ body: 'a < b' });
      expect(notification?.android?.style).toMatchObject({ text: 'a &lt; b' });
    });

    test('opens the app and dismisses the notification on every press', async () => {
      const { notification } = await scheduleReminder();
      expect(notification?.android).toMatchObject({
        autoCancel: true,
        pressAction: { id: 'default', launchActivity: 'default' },
        actions: [
          { title: 'Done', pressAction: { id: 'done', launchActivity: 'default' } },
          {
            title: 'Remind me in 1 hour',
            pressAction: { id: 'snooze', launchActivity: 'default' },
          },
        ],
      });
    });

    test('shows no actions without an eventKey', async () => {
      const { notification } = await scheduleReminder({ eventKey: null });
      expect(notification?.android?.actions ?? []).toEqual([]);
    });

    test('reports a blocked channel and denied exact alarms', async () => {
      const { scheduler, device } = loadNotifeeAdapters();
      device.blockedChannelIds.push('reminders-harp-v1');
      device.isExactAlarmAllowed = false;
      expect(await scheduler.getDeliveryRestrictions('harp')).toEqual({
        isChannelBlocked: true,
        isExactAlarmDenied: true,
        isBatteryOptimized: false,
      });
    });
  });
} else {
  describe('on iOS', () => {
    test('is time-sensitive and plays the sound file, also in the foreground', async () => {
      const { notification } = await scheduleReminder();
      expect(notification?.ios).toMatchObject({
        sound: 'harp.wav',
        interruptionLevel: 'timeSensitive',
        foregroundPresentationOptions: { banner: true, list: true, sound: true },
      });
    });

    test('registers a category whose actions open the app', async () => {
      const { device, notification } = await scheduleReminder();
      expect(device.categories).toEqual([
        {
          id: notification?.ios?.categoryId,
          actions: [
            { id: 'done', title: 'Done', foreground: true },
            { id: 'snooze', title: 'Remind me in 1 hour', foreground: true },
          ],
        },
      ]);
    });

    test('shows no actions without an eventKey', async () => {
      const { notification } = await scheduleReminder({ eventKey: null });
      expect(notification?.ios?.categoryId).toBeUndefined();
    });

    test('sends no null, which a property list cannot store', async () => {
      const { device } = await scheduleReminder({ eventKey: null });
      expect(JSON.stringify(device.scheduled)).not.toContain('null');
    });

    test('reports no delivery restrictions', async () => {
      expect(await loadNotifeeAdapters().scheduler.getDeliveryRestrictions('harp')).toBeNull();
    });
  });
}

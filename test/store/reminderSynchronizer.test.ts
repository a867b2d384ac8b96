import { findDeliveryProblem } from '@store/appState';
import {
  createOnboardedStore,
  flushPromises,
  loadStore,
  type StoreDriver,
} from '@test/support/StoreDriver';

const getProblem = (driver: StoreDriver) => findDeliveryProblem(driver.appStore.store.getState());

describe('rescheduling', () => {
  test('uses her message and sound', async () => {
    const { actions, services } = await createOnboardedStore();
    await actions.setMessages({ apply: '', change: ' Swap time ', remove: '' });
    await actions.updateSettings({ soundId: 'harp' });
    await flushPromises();
    expect(services.reminderScheduler.getScheduled()).toContainEqual(
      expect.objectContaining({
        eventKey: 'change:2027-02-08',
        body: 'Swap time',
        soundId: 'harp',
      }),
    );
  });

  test('leaves no duplicate when several runs overlap', async () => {
    const driver = await createOnboardedStore();
    const reminderTimes = await driver.getReminderTimes();
    await Promise.all([
      driver.actions.refresh(),
      driver.actions.rescheduleReminders(),
      driver.actions.refresh(),
    ]);
    expect(await driver.getReminderTimes()).toEqual(reminderTimes);
  });

  test('cancels every reminder when they are switched off', async () => {
    const driver = await createOnboardedStore();
    await driver.actions.updateSettings({ remindersOn: false });
    expect(await driver.getReminderTimes()).toEqual([]);
  });

  test('keeps the reminders when deleting all data fails', async () => {
    const driver = await createOnboardedStore();
    const reminderTimes = await driver.getReminderTimes();
    driver.services.storage.failsWrites = true;
    await expect(driver.actions.deleteAllData()).rejects.toThrow();
    expect(await driver.getReminderTimes()).toEqual(reminderTimes);
  });

  test('schedules while the permission is denied, and reports the block', async () => {
    const driver = await createOnboardedStore();
    driver.services.reminderScheduler.permissionStatus = 'denied';
    await driver.actions.refresh();
    expect(await driver.getReminderTimes('first')).toContain('2027-02-08T09:00');
    expect(getProblem(driver)).toBe('blocked');
  });

  test.each([
    ['isChannelBlocked', 'blocked'],
    ['isExactAlarmDenied', 'mayBeLate'],
    ['isBatteryOptimized', 'mayBeLate'],
  ])('reports the restriction %s as %s', async (restriction, expectedProblem) => {
    const driver = await createOnboardedStore();
    driver.services.reminderScheduler.restrictions = {
      isChannelBlocked: false,
      isExactAlarmDenied: false,
      isBatteryOptimized: false,
      [restriction]: true,
    };
    await driver.actions.rescheduleReminders();
    expect(getProblem(driver)).toBe(expectedProblem);
  });
});

describe.each(['scheduleReminder', 'cancelAllReminders', 'getPermissionStatus'] as const)(
  'a failed call to %s',
  (method) => {
    async function failOneCall() {
      const driver = await createOnboardedStore();
      const reminderTimes = await driver.getReminderTimes();
      const error = new Error('The native call failed.');
      jest.spyOn(driver.services.reminderScheduler, method).mockRejectedValueOnce(error);
      await driver.actions.rescheduleReminders();
      return { driver, reminderTimes, error };
    }

    test('is logged and reported', async () => {
      const { driver, error } = await failOneCall();
      expect(driver.services.logger.logError).toHaveBeenCalledWith(method, error);
      expect(getProblem(driver)).toBe('schedulingFailed');
    });

    test('does not prevent the remaining reminders', async () => {
      const { driver, reminderTimes } = await failOneCall();
      expect(await driver.getReminderTimes()).toEqual(
        expect.arrayContaining(reminderTimes.slice(1)),
      );
    });

    test('is retried on the next open', async () => {
      const { driver, reminderTimes } = await failOneCall();
      const reopenedDriver = await loadStore(driver.services);
      expect(await reopenedDriver.getReminderTimes()).toEqual(reminderTimes);
      expect(getProblem(reopenedDriver)).toBeNull();
    });
  },
);

describe('a displayed notification', () => {
  test.each<[string, (actions: StoreDriver['actions']) => Promise<unknown>, number]>([
    ['stays after a reschedule', (actions) => actions.refresh(), 1],
    ['stays after a new reminder time', (actions) => actions.setReminderTime('18:00'), 1],
    [
      'is dismissed by recording its event',
      (actions) => actions.recordDueEvent('change:2027-02-08'),
      0,
    ],
    [
      'is dismissed by switching reminders off',
      (actions) => actions.updateSettings({ remindersOn: false }),
      0,
    ],
    ['is dismissed by deleting all data', (actions) => actions.deleteAllData(), 0],
  ])('%s', async (_title, runAction, expectedCount) => {
    const driver = await createOnboardedStore();
    await driver.resumeAt('2027-02-08T09:05');
    await runAction(driver.actions);
    await flushPromises();
    expect(driver.services.reminderScheduler.getDisplayed()).toHaveLength(expectedCount);
  });
});

test('the test reminder fires within seconds', async () => {
  const { actions, services } = await createOnboardedStore();
  await actions.sendTestReminder();
  services.clock.now += 5000;
  expect(services.reminderScheduler.getFired()).toMatchObject([{ title: 'Test reminder' }]);
});

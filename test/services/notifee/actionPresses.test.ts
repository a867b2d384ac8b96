import { setImmediate as flushPromises } from 'node:timers/promises';
import type * as Notifee from '@notifee/react-native';
import { loadNotifeeAdapters } from './nativeModule';

type Event = Notifee.Event;

// Importing notifee throws until its native module exists.
loadNotifeeAdapters();
const { EventType } = jest.requireActual<typeof Notifee>('@notifee/react-native');

const eventKey = 'cycle-1:change-1';

function createPress(actionId: string, notificationId = 'first'): Event {
  return {
    type: EventType.ACTION_PRESS,
    detail: {
      notification: { id: notificationId, data: { eventKey } },
      pressAction: { id: actionId },
    },
  };
}

async function subscribeToActions({ scheduler }: ReturnType<typeof loadNotifeeAdapters>) {
  const listener = jest.fn();
  const unsubscribe = scheduler.subscribeToActions(listener);
  await flushPromises();
  return { listener, unsubscribe };
}

test.each(['done', 'snooze'])('delivers a foreground press of %s', async (type) => {
  const adapters = loadNotifeeAdapters();
  const { listener } = await subscribeToActions(adapters);
  adapters.emitForegroundEvent(createPress(type));
  expect(listener.mock.calls).toEqual([[{ type, eventKey }]]);
});

test('delivers presses from before the subscription in order', async () => {
  const adapters = loadNotifeeAdapters();
  await adapters.emitBackgroundEvent(createPress('snooze', 'first'));
  adapters.emitForegroundEvent(createPress('done', 'second'));
  const { listener } = await subscribeToActions(adapters);
  expect(listener.mock.calls).toEqual([
    [{ type: 'snooze', eventKey }],
    [{ type: 'done', eventKey }],
  ]);
});

test('delivers the press that caused a cold start', async () => {
  const adapters = loadNotifeeAdapters();
  adapters.nativeModule.getInitialNotification.mockResolvedValue(createPress('done').detail);
  const { listener } = await subscribeToActions(adapters);
  expect(listener.mock.calls).toEqual([[{ type: 'done', eventKey }]]);
});

test('delivers a press once when it arrives from all three sources', async () => {
  const adapters = loadNotifeeAdapters();
  const press = createPress('snooze');
  adapters.nativeModule.getInitialNotification.mockResolvedValue(press.detail);
  await adapters.emitBackgroundEvent(press);
  const { listener } = await subscribeToActions(adapters);
  adapters.emitForegroundEvent(press);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('does not repeat the initial press for a later subscriber', async () => {
  const adapters = loadNotifeeAdapters();
  adapters.nativeModule.getInitialNotification.mockResolvedValue(createPress('done').detail);
  (await subscribeToActions(adapters)).unsubscribe();
  const { listener } = await subscribeToActions(adapters);
  expect(listener).not.toHaveBeenCalled();
});

test('delivers the same action from two notifications of one event', async () => {
  const adapters = loadNotifeeAdapters();
  const { listener } = await subscribeToActions(adapters);
  adapters.emitForegroundEvent(createPress('snooze', 'first'));
  adapters.emitForegroundEvent(createPress('snooze', 'second'));
  expect(listener).toHaveBeenCalledTimes(2);
});

test('queues a press for the next subscriber after an unsubscription', async () => {
  const adapters = loadNotifeeAdapters();
  const firstSubscription = await subscribeToActions(adapters);
  firstSubscription.unsubscribe();
  adapters.emitForegroundEvent(createPress('done'));
  const secondSubscription = await subscribeToActions(adapters);
  expect(firstSubscription.listener).not.toHaveBeenCalled();
  expect(secondSubscription.listener).toHaveBeenCalledTimes(1);
});

test.each<[string, Event]>([
  ['a press of the body', { ...createPress('default'), type: EventType.PRESS }],
  ['a dismissal', { ...createPress('done'), type: EventType.DISMISSED }],
  ['an unknown action id', createPress('archive')],
  [
    'a notification without an eventKey',
    {
      type: EventType.ACTION_PRESS,
      detail: { notification: { id: 'first' }, pressAction: { id: 'done' } },
    },
  ],
])('ignores %s', async (_name, event) => {
  const adapters = loadNotifeeAdapters();
  const { listener } = await subscribeToActions(adapters);
  adapters.emitForegroundEvent(event);
  expect(listener).not.toHaveBeenCalled();
});

test('ignores an initial notification without a pressAction', async () => {
  const adapters = loadNotifeeAdapters();
  const { notification } = createPress('done').detail;
  adapters.nativeModule.getInitialNotification.mockResolvedValue({ notification });
  const { listener } = await subscribeToActions(adapters);
  expect(listener).not.toHaveBeenCalled();
  expect(adapters.logger.logError).not.toHaveBeenCalled();
});

test('logs a failure to read the initial notification', async () => {
  const adapters = loadNotifeeAdapters();
  const error = new Error('Native failure');
  adapters.nativeModule.getInitialNotification.mockRejectedValue(error);
  await subscribeToActions(adapters);
  expect(adapters.logger.logError).toHaveBeenCalledWith('readInitialPress', error);
});

import notifee, { EventType, type Event, type EventDetail } from '@notifee/react-native';
import type { ReminderAction, ReminderScheduler } from '../../reminderScheduler';
import type { Logger } from '../../types';
import { ACTION_TYPES, getEventKey } from './payloads';

/**
 * Registers the notifee listeners and returns `subscribeToActions`. Call it once, while the bundle
 * loads: notifee discards an event that has no listener.
 *
 * One press can arrive as a foreground event, a background event and the initial notification, in
 * any combination. It is delivered once, and queued while there is no subscriber.
 */
export function observeActionPresses(logger: Logger): ReminderScheduler['subscribeToActions'] {
  const listeners = new Set<(action: ReminderAction) => void>();
  const queuedActions: ReminderAction[] = [];
  const receivedPressKeys = new Set<string>();

  function flushQueuedActions() {
    if (listeners.size === 0) {
      return;
    }
    for (const action of queuedActions.splice(0)) {
      listeners.forEach((listener) => {
        listener(action);
      });
    }
  }

  // On Android, an initial notification that is read from the launch intent has no `pressAction`.
  function handlePress({ notification, pressAction }: EventDetail) {
    const type = ACTION_TYPES.find((actionType) => actionType === pressAction?.id);
    if (type === undefined || notification?.id === undefined) {
      return;
    }
    const eventKey = getEventKey(notification);
    const pressKey = `${type}:${notification.id}`;
    if (eventKey === null || receivedPressKeys.has(pressKey)) {
      return;
    }
    receivedPressKeys.add(pressKey);
    queuedActions.push({ type, eventKey });
    flushQueuedActions();
  }

  function handleEvent({ type, detail }: Event) {
    if (type === EventType.ACTION_PRESS) {
      handlePress(detail);
    }
  }

  async function readInitialPress() {
    const initialNotification = await notifee.getInitialNotification();
    if (initialNotification) {
      handlePress(initialNotification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent((event) => {
    handleEvent(event);
    return Promise.resolve();
  });

  return (listener) => {
    listeners.add(listener);
    flushQueuedActions();
    // Read on subscription: on Android an alarm can load the bundle long before the press.
    readInitialPress().catch((error: unknown) => {
      logger.logError('readInitialPress', error);
    });
    return () => {
      listeners.delete(listener);
    };
  };
}

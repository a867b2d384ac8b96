import { useEffect } from 'react';
import type { Instant } from '@domain/time';
import { notificationChrome } from '@i18n/notificationChrome';
import type { Reminder, ReminderAction } from '@services/reminderScheduler';
import type { SoundPlayer } from '@services/types';
import type { FakeReminderScheduler } from '@test/fakes/FakeReminderScheduler';

interface ReminderSectionProps {
  scheduler: FakeReminderScheduler;
  soundPlayer: SoundPlayer;
  formatInstant: (instant: Instant) => string;
}

export function ReminderSection({ scheduler, soundPlayer, formatInstant }: ReminderSectionProps) {
  const scheduled = scheduler.getScheduled();
  const displayed = scheduler.getDisplayed().at(-1);
  const lastFired = scheduler.getFired().at(-1);
  useEffect(() => {
    // A browser plays sound only after the user has interacted with the page.
    if (lastFired && navigator.userActivation.hasBeenActive) {
      void soundPlayer.playSound(lastFired.soundId);
    }
  }, [lastFired, soundPlayer]);

  function pressAction({ notificationId, eventKey }: Reminder, type: ReminderAction['type']) {
    void scheduler.cancelReminder(notificationId);
    if (eventKey) {
      scheduler.pressAction({ type, eventKey });
    }
  }

  return (
    <section>
      <h3>Scheduled: {scheduled.length}</h3>
      {displayed && (
        <div className="notification" role="group" aria-label="Notification">
          <strong>{displayed.title}</strong>
          {displayed.body}
          <div className="buttons">
            {displayed.eventKey &&
              (['done', 'snooze'] as const).map((type) => (
                <button
                  key={type}
                  onClick={() => {
                    pressAction(displayed, type);
                  }}
                >
                  {notificationChrome.actionTitles[type]}
                </button>
              ))}
          </div>
        </div>
      )}
      <ol aria-label="Scheduled notifications" tabIndex={0}>
        {scheduled.map(({ notificationId, fireAt, body }) => (
          <li key={notificationId}>
            {formatInstant(fireAt)} · {body}
          </li>
        ))}
      </ol>
    </section>
  );
}

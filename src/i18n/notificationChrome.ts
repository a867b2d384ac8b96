/** The system shows these texts outside the app, so none of them reveals what the app is for. */
export const notificationChrome = {
  actionTitles: {
    done: 'Done',
    snooze: 'Remind me in 1 hour',
  },
  formatChannelName: (soundLabel: string) => `Reminders (${soundLabel})`,
};

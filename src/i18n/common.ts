export const commonText = {
  appName: 'Sennight',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  done: 'Done',
  save: 'Save',
  undo: 'Undo',
  retry: 'Try again',
  today: 'Today',
  on: 'On',
  off: 'Off',
  date: 'Date',
  time: 'Time',
  yesOnSchedule: 'Yes, on schedule',
  noOrNotSure: 'No, or not sure',
  disclaimer:
    'Sennight is a reminder and a diary, not medical advice. It only knows what you record. Your patch leaflet and your clinician come first.',
  discardTitle: 'Discard your changes?',
  discardMessage: 'What you entered here has not been saved.',
  discard: 'Discard',
  keepEditing: 'Keep editing',
  formatLengthLimit: (maxLength: number) =>
    `Only ${maxLength} characters fit, so the rest was left out.`,
};

export const tabLabels = {
  Today: 'Today',
  Calendar: 'Calendar',
  Statistics: 'Statistics',
  Report: 'Report',
  Settings: 'Settings',
};

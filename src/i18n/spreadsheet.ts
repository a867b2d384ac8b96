export const spreadsheetText = {
  columns: [
    'Date',
    'Cycle day',
    'Phase',
    'Mode',
    'Patch event',
    'Due',
    'Done',
    'Outcome',
    'Hours after due',
    'Site',
    'Wellbeing (1-5)',
    'Flow',
  ],
  noteColumn: 'Note',
  // Excel would read a bare "21/7" as a date.
  modes: { '21/7': '21/7 with break', '28/0': '28/0 continuous' },
  unknownTime: 'Not sure',
};

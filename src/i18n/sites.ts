export const siteText = {
  question: 'Where did you put it?',
  questionDetail: 'Optional, to help you vary the spot',
  currentDetail: 'Where your patch is now',
  instruction: 'Tap a spot. A different one each week is kinder to your skin.',
  front: 'Front',
  back: 'Back',
  left: 'L',
  right: 'R',
  suggested: 'Suggested',
  previous: 'Last time',
  chooseSites: 'Choose which sites you use',
  settingsTitle: 'Patch sites',
  settingsMessage:
    'Switch off any site that you don’t use, and Sennight won’t suggest it. Twirla is not worn on the arm. Never put a patch on your breasts.',
  lastSiteError: 'Keep at least one site switched on.',
  formatEnabledCount: (enabledCount: number, siteCount: number) =>
    `${enabledCount} of ${siteCount} in use`,
};

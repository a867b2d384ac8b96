export const aboutText = {
  title: 'About',
  tagline: 'An old word for a week.',
  privacy: 'Privacy',
  privacyDetail: 'What stays on your phone',
  fontLicence: 'Font licence',
  fontLicenceDetail: 'Figtree, SIL Open Font License 1.1',
  formatVersion: (version: string) => `Version ${version}`,
};

export const privacySections = [
  {
    title: 'It stays on this phone',
    body: 'Sennight has no account, server, ads or analytics, and sends nothing over the internet. Your records are kept in the app’s own storage.',
  },
  {
    title: 'It leaves only when you send it',
    body: 'Files that you export are not encrypted, and go wherever you save them. A message to the developer holds only what you write and your contact options.',
  },
  {
    title: 'Phone backups',
    body: 'On Android, your records are left out of the phone’s backups. On an iPhone, an iCloud or computer backup may include them.',
  },
  {
    title: 'What others can see',
    body: 'Standard reminders never mention the patch, and the app switcher shows no content. Your own message texts appear as you typed them.',
  },
  {
    title: 'The app lock',
    body: 'It keeps out someone who picks up your phone. It does not encrypt your records, so use your phone’s own lock too.',
  },
];

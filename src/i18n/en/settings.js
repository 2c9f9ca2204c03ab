export const settings = {
  title: 'Settings',
  practice: 'Practice',
  privacy: 'Privacy and data',
  minutes: '{{minutes}} min',
  daysAgo_zero: 'Today',
  daysAgo_one: 'Yesterday',
  daysAgo_other: '{{count}} days ago',
  currency: 'Currency',
  currencySearch: 'Search currencies',
  currencyPlaceholder: 'Currency or country',
  noCurrencyTitle: 'No such currency',
  noCurrencyText: 'Try its three letters, such as EUR.',
  currencyTitle: 'Change to {{chosen}}?',
  currencyText:
    'Amounts are relabelled, not converted. A fee of 80 {{current}} becomes 80 {{chosen}}, in past sessions too.',
  currencyConfirm: 'Change currency',
  sessionLength: 'Session length',
  sessionLengthLabel: 'Default length (min)',
  sessionLengthHint: 'New sessions start with this. Booked ones keep theirs.',
  practitioner: 'Details on PDFs',
  practitionerLabel: 'Your details',
  practitionerHint:
    'Printed at the top of each PDF: your name first, then any title, registration number, address or bank details.',
  lockTimeout: 'Lock timeout',
  lockTimeoutText: 'Alcove locks after this long in the background.',
};

export const about = {
  title: 'About',
  name: 'Alcove',
  version: 'Version {{version}}',
  promises: {
    device: {
      title: 'Only on this phone',
      text: 'Records and attachments are encrypted, and open with your phone’s own lock.',
    },
    network: {
      title: 'No account, no tracking',
      text: 'Alcove goes online only to reach the backups on your own drive.',
    },
    loss: {
      title: 'A backup is your only spare',
      text: 'If the phone is lost or the app removed, nobody can bring your records back without one.',
    },
  },
  credits:
    'Set in Inter and Noto (SIL Open Font License), with Material Design Icons (Apache License). Records are encrypted with SQLCipher, © Zetetic LLC (BSD licence).',
};

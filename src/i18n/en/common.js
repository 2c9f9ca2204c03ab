export const action = {
  back: 'Back',
  cancel: 'Cancel',
  clearSearch: 'Clear search',
  close: 'Close',
  continue: 'Continue',
  delete: 'Delete',
  discard: 'Discard',
  done: 'Done',
  edit: 'Edit',
  more: 'More actions',
  save: 'Save',
  tryAgain: 'Try again',
};

export const state = {
  loading: 'Loading',
  sheet: 'Dialog',
  unreadable: 'This can’t be shown',
  seeOptions: 'See what you can do',
  crashedTitle: 'Something went wrong',
  crashedText:
    'What you saved is safe, and Today will offer anything you were typing.',
  percent: '{{percent}}%',
  kilobytes: '{{size}} KB',
  megabytes: '{{size}} MB',
  gigabytes: '{{size}} GB',
};

export const form = {
  date: 'Date',
  notSet: 'Not set',
  clearDate: 'Clear date',
  inCurrency: '{{label}} ({{currencySign}})',
  showText: 'Show what is typed',
  hideText: 'Hide what is typed',
  typeToConfirm: 'Type {{word}} to confirm',
  listEnd: '{{others}} and {{last}}',
};

export const things = {
  entries_one: '1 case entry',
  entries_other: '{{count}} case entries',
  sessions_one: '1 session',
  sessions_other: '{{count}} sessions',
  payments_one: '1 payment',
  payments_other: '{{count}} payments',
  attachments_one: '1 attachment',
  attachments_other: '{{count}} attachments',
  notes: 'its note',
};

export const drafts = {
  unsaved: 'Unsaved {{kind}}',
  unsavedFor: 'Unsaved {{kind}} for {{name}}',
  kinds: {
    ClientForm: 'profile',
    EntryForm: 'entry',
    SessionForm: 'session',
    SessionDetail: 'note',
    PaymentForm: 'payment',
    RecordPayment: 'payment',
    SessionLength: 'session length',
    PractitionerDetails: 'details for PDFs',
  },
  restored: 'This is what you had typed. It isn’t saved yet.',
  unkept:
    'The phone isn’t storing what you type. Stay on this screen until it is saved.',
  leaveTitle: 'Discard your changes?',
  leaveText: 'What you typed hasn’t been saved.',
  keepEditing: 'Keep editing',
  discard: 'Discard draft',
  discardTitle: 'Discard this draft?',
  discardText: '{{text}}. What you typed will be lost.',
};

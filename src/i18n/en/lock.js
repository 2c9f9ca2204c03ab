const UNTOUCHED = 'Nothing has been changed or deleted.';

export const lock = {
  prompt: 'Unlock Alcove',
  unlock: 'Unlock',
  locked: 'Your client records are locked.\nThey are kept only on this phone.',
  welcome:
    'Clients, sessions and payments,\nencrypted and kept only on this phone.',
  noPasscodeTitle: 'Set a device passcode',
  noPasscodeText:
    'Alcove opens with your phone’s own lock, and this phone has none. Set one and come back. Any records here are safe meanwhile.',
  openSettings: 'Open settings',
  trouble: {
    keyMissing: {
      title: 'The key to your records is missing',
      text: `The phone no longer has the key that opens them. Restart it and try again. ${UNTOUCHED}`,
    },
    keystoreFailed: {
      title: 'The key couldn’t be read',
      text: `The phone’s secure storage didn’t answer. This often passes after a restart. ${UNTOUCHED}`,
    },
    databaseDamaged: {
      title: 'Your records can’t be read',
      text: `The file that holds them is damaged. If you have a backup, start fresh and restore it. ${UNTOUCHED}`,
    },
    databaseNewer: {
      title: 'Update Alcove to open your records',
      text: `They were saved by a newer version of the app. ${UNTOUCHED}`,
    },
    notEncrypted: {
      title: 'This copy of Alcove can’t encrypt',
      text: `It won’t keep records unprotected. Update the app. ${UNTOUCHED}`,
    },
  },
  freshOffer: 'Start fresh or restore',
  freshTitle: 'Start fresh?',
  freshText:
    'Alcove will open empty. The old files and their key are set aside on this phone, not deleted. You can then restore a backup in Settings.',
  freshWord: 'FRESH',
  freshConfirm: 'Start fresh',
};

export const backup = {
  title: 'Backup & Restore',
  absentTitle: 'Backup is not set up',
  absentText:
    'This copy of Alcove was built without a cloud drive. Your records are on this phone only.',
  steps: {
    connect: {
      label: 'Not connected',
      figure: 'Keep a spare copy',
      caption:
        'Backups are encrypted on this phone and kept in your own {{drive}}. On a new phone, connect to restore one.',
      action: 'Connect {{drive}}',
    },
    restore: {
      label: 'Backup found',
      figure: '{{when}}',
      caption: 'This phone has no clients yet. Bring your records over first.',
      action: 'Restore this backup',
    },
    pin: {
      label: 'One more step',
      figure: 'Choose a backup PIN',
      caption:
        'It locks every backup, so that {{drive}} can’t simply read them.',
      action: 'Set a PIN',
    },
    first: {
      label: 'Ready',
      figure: 'No backup yet',
      caption: 'A backup holds every record and attachment.',
      action: 'Back up now',
    },
    again: {
      label: 'Last backup',
      figure: '{{when}}',
      caption: '{{size}}',
      action: 'Back up now',
    },
  },
  running: 'Backing up',
  preparing: 'Preparing',
  progress: '{{done}} of {{total}}',
  keepOpen: 'Keep Alcove open until it finishes.',
  done_zero: 'Backed up',
  done_one: 'Backed up, except 1 damaged attachment',
  done_other: 'Backed up, except {{count}} damaged attachments',
  failed: 'The backup didn’t finish',
  lockedOut: 'The backup stopped when Alcove locked. Back up again.',
  restoreLockedOut:
    'The restore stopped when Alcove locked. Nothing was changed.',
  damaged:
    '{{fileName}} ({{name}}, {{when}}) is damaged or missing, and was left out. Older backups were all kept, as one may hold it.',
  connected: 'Connected',
  reconnect: 'Connect again',
  disconnect: 'Disconnect',
  disconnectTitle: 'Disconnect {{drive}}?',
  disconnectText:
    'The backups that are there stay there. No new ones can be made until you connect again.',
  list: 'Backups',
  kept: 'Last 5 kept',
  none: 'There are none on this drive yet.',
  foreign: 'From another phone or install',
  pin: 'Backup PIN',
  change: 'Change',
  pinSet: 'Backup PIN set',
  code: 'Recovery code',
  view: 'View',
  codeSet: 'Recovery code added',
  codeHint: 'Capitals and spaces don’t matter.',
  codePrompt: 'Show the recovery code',
  setUp: {
    pin: {
      title: 'Choose 6 digits',
      text: 'You’ll need them to restore. If you forget them, nobody can open your backups.',
      label: 'New PIN',
    },
    newPin: {
      title: 'Choose 6 new digits',
      text: 'They lock future backups. Older ones open only with the PIN they were made with, so if you forgot it, back up again now.',
      label: 'New PIN',
    },
    repeatPin: {
      title: 'Once more',
      text: 'Enter the same 6 digits.',
      label: 'Repeat PIN',
    },
    choose: {
      title: 'How should backups be locked?',
      text: 'Each way has one risk.',
      withCode: {
        title: 'PIN and recovery code',
        risk: 'Recommended. If you lose both the code and this phone, the backups are lost too.',
      },
      pinOnly: {
        title: 'PIN only',
        risk: 'Anyone who gets a backup file could try every PIN within minutes.',
      },
    },
    showCode: {
      title: 'Write this down',
      text: 'Keep it on paper, away from this phone. A new phone needs it, with your PIN, to restore.',
    },
    repeatCode: {
      title: 'Check your copy',
      text: 'Type the code from where you wrote it.',
      back: 'Show the code again',
    },
  },
  restore: 'Restore',
  madeOn: 'Backup made',
  forgotten:
    'Use the PIN that was set when this backup was made. A forgotten PIN can’t be recovered, but you can set a new one for future backups.',
  replaceTitle: 'Replace all current data?',
  replaceText:
    'Every client, session, payment, attachment and draft on this phone will be replaced by the backup of {{when}}. Anything newer will be lost.',
  replace: 'Replace and restore',
  restoring: 'Restoring',
  stay: 'Wait for the restore, or cancel it',
  restored: 'Backup restored',
};

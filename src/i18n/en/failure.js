export const failure = {
  unexpected: 'That didn’t work, and nothing was changed. Try again.',
  promptFailed: 'The phone couldn’t confirm that it’s you. Try again.',
  storageFull:
    'The phone’s storage is full, so nothing was saved. Free some space and try again.',
  storageFailed:
    'The phone’s storage didn’t answer, so nothing was saved. Try again.',
  databaseDamaged: 'Part of the file that holds your records is damaged.',
  recordGone: 'It has been deleted.',
  noDialer: 'The call wasn’t started.',
  paymentNeedsSession: 'Choose or book the session that this payment is for.',
  tooLarge: 'This file is too large. An attachment can be at most 25 MB.',
  tooManyAttachments:
    'A session can have at most 20 attachments. Remove one to add another.',
  fileEmpty: 'This file is empty.',
  fileUnreadable:
    'The phone couldn’t read this file. If it is in the cloud, download it first.',
  pickLost:
    'Alcove closed before the file you were picking was saved. Pick it again.',
  fileDamaged: 'This attachment is damaged and can’t be opened.',
  accessDenied:
    'Alcove isn’t allowed to use the camera or photos. The other choices still work.',
  noCamera: 'This phone has no camera that Alcove can use.',
  noViewer: 'No app on this phone can open this kind of file.',
  exportFailed: 'Export failed, nothing was saved',
  importTooLarge:
    'The file is larger than 10 MB. Split it and import each part.',
  importNotUtf8:
    'This isn’t a UTF-8 CSV file. In your spreadsheet choose Save As, then “CSV UTF-8”, and pick that file.',
  offline: 'Needs a connection',
  driveSignedOut: 'The sign-in to your drive has expired. Connect it again.',
  driveFull: 'Your drive is full. Free some space there and try again.',
  driveFailed:
    'The drive didn’t answer as it should. Your records here are unchanged. Try again.',
  backupGone: 'This backup is no longer on the drive.',
  backupDamaged:
    'This backup is damaged. Nothing was changed. Try an older one.',
  backupNewer: 'Update the app to restore this backup',
  pinIncorrect: 'PIN incorrect',
  codeNeeded: 'This backup also needs the recovery code that you wrote down.',
  codeIncorrect: 'This isn’t the recovery code for this backup.',
};

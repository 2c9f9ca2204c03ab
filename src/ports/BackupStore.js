/**
 * The user's own cloud drive. An entry point may hand one to App; without one,
 * the app says that backup is not set up. It only ever sees encrypted bytes.
 *
 * name                      what the user calls the drive
 * signIn()                  through the system browser; gives a grant (text that
 *                           the app keeps in its database), or null if abandoned
 * open(grant)               sync; the app's folder on the drive:
 *
 *   list({ unfinished, signal })
 *                           its complete files, as [{ id, name, sizeBytes }], or
 *                           with `unfinished` those that a broken upload left
 *   upload(name, bytes, { signal })
 *                           `bytes` is { size, writeTo(sink) }: about how many
 *                           there are, and a function that awaits sink(chunk)
 *                           for each chunk. The file is listed only once whole.
 *   download(id, { offset, length, signal })
 *                           exactly those bytes
 *   delete(id, { signal })  fine when the file is already gone
 *   signOut()               ends the grant
 *
 * They reject with a Failure: 'offline', 'driveSignedOut', 'driveFull',
 * 'backupGone', 'driveFailed', or 'cancelled' once `signal` is aborted.
 */
export {};

/**
 * Everything Alcove needs from a phone. An entry point builds one and hands it
 * to App. It stays low on purpose: every decision is made in src/, so the same
 * code runs on the phone, in the preview and in tests.
 *
 * Methods return promises unless marked "sync". Bytes are plain Uint8Arrays.
 * Expected trouble rejects with a Failure whose code is named here.
 *
 * clock
 *   now()                   sync; wall time in epoch milliseconds
 *   elapsed()               sync; milliseconds that never go back, but may
 *                           stand still while the device sleeps
 *
 * lifecycle
 *   isActive()              sync; whether the app is in the foreground
 *   onChange(listener)      sync; calls listener('active' | 'background') and
 *                           returns the function that stops it
 *
 * screenLock
 *   isSet()                 whether the device has a passcode
 *   prompt({ title, cancel })
 *                           'passed' | 'cancelled' | 'failed'
 *   openSettings()          the nearest the system allows to its passcode page
 *
 * keystore
 *   read(name)              the text, or null when there is no such entry;
 *                           rejects with 'cancelled' or 'keystoreFailed'
 *   write(name, text)       rejects with 'keystoreFailed'
 *
 * flags                     unencrypted, so never client data
 *   read(name)              the text or null
 *   write(name, text)
 *
 * sql
 *   open(path, keyHex)      a connection to the SQLCipher file at a `files`
 *                           path, created when absent, under a raw 256-bit key;
 *                           rejects with 'notEncrypted' if it cannot encrypt
 *     execute(sql, params)  the rows of one statement, as objects; rejects with
 *                           an error whose `code` is SQLite's result number
 *     close()
 *
 * files                     Paths start with `data/` (private, kept, left out of
 *                           system backups) or `cache/` (private, temporary, can
 *                           be shown and shared). They are ASCII, chosen by src/.
 *   size(path)              bytes, or null when there is no such file
 *   read(path, offset, length)
 *                           exactly those bytes; the range lies inside the file
 *   append(path, bytes)     creates the file when absent, even for no bytes; its
 *                           folder exists; rejects with 'storageFull'
 *   makeFolder(path)        with its parents; fine when it exists
 *   list(path)              the names directly inside; none when it is absent
 *   remove(path)            a file or a whole folder; fine when it is absent
 *   freeSpace()             bytes
 *
 * crypto
 *   randomBytes(length)     sync
 *   seal(key, nonce, plain, aad)
 *                           AES-256-GCM ciphertext, then its 16-byte tag
 *   unseal(key, nonce, sealed, aad)
 *                           the plain bytes, or null when the tag is wrong
 *   pbkdf2(secret, salt, rounds)
 *                           32 bytes, with SHA-256; arguments are bytes
 *   hkdf(secret, salt, info)
 *                           32 bytes, with SHA-256; arguments are bytes
 *   hmac(key, bytes)        HMAC-SHA256
 *   sha256(bytes)
 *
 * picker
 *   pick(source, { path, maxBytes })
 *                           source is 'camera' | 'gallery' | 'file'. Leaves a
 *                           copy at `path`, whose folder exists, and gives
 *                           { name, mimeType } (either may be null), or null
 *                           when the user backs out. Rejects with 'accessDenied',
 *                           'noCamera', 'fileUnreadable', or 'tooLarge' where it
 *                           can tell early; the caller still measures the copy.
 *   sweep()                 removes copies that the system pickers left behind;
 *                           never called while a picker is open
 *
 * viewer
 *   open(path, { name, mimeType, onClose })
 *                           shows a cache/ file in the system viewer, and calls
 *                           onClose when the user is back; rejects with 'noViewer'.
 *                           A viewer that lies above the app closes when the app
 *                           leaves the foreground, so none outlasts a lock.
 *
 * share
 *   open(path, mimeType)    settles when the share sheet closes, used or not
 *   answersEarly            true where that can be before the file is read
 *
 * network
 *   isOnline()
 *   onChange(listener)      sync; calls listener(isOnline) and returns the
 *                           function that stops it
 *
 * readFont(fileName)        the bytes of a font in src/assets/pdfFonts.json
 * dial(number)              opens the dialer; digits with an optional leading +
 * openAppSettings()         the system's page for Alcove's permissions
 * keepAwake(on)             sync; stops the screen from sleeping, or lets it
 * hideSplash()
 * restart()                 starts the app's JavaScript afresh
 *
 * locale()                  sync; { tag: 'en-GB', region: 'GB', currency: 'GBP',
 *                           uses24Hour, weekStart: 0 (Sunday) to 6,
 *                           timeZone: 'Europe/London' }
 *
 * DatePicker                a component, mounted while the user chooses. Props:
 *                           mode ('date' | 'time'), title, value (a Date),
 *                           minimumDate, maximumDate, uses24Hour, onPick(date),
 *                           onCancel()
 */
export {};

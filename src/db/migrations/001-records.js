// Columns carry the names that the app uses. Instants are epoch milliseconds,
// days are YYYY-MM-DD, money is hundredths and keys are hex.
const day = column =>
  `CHECK (${column} GLOB '[0-9][0-9][0-9][0-9]-[01][0-9]-[0-3][0-9]')`;

export const records = [
  // Search knows a client by serial, which makes a third less to read at unlock.
  `CREATE TABLE clients (
    serial INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    fullName TEXT NOT NULL CHECK (trim(fullName) <> ''),
    preferredName TEXT,
    dateOfBirth TEXT ${day('dateOfBirth')},
    phone TEXT,
    email TEXT,
    emergencyName TEXT,
    emergencyPhone TEXT,
    defaultFee INTEGER CHECK (defaultFee >= 0),
    tags TEXT NOT NULL CHECK (json_type(tags) = 'array'),
    archived INTEGER NOT NULL CHECK (archived IN (0, 1)),
    searchKey TEXT NOT NULL,
    balance INTEGER NOT NULL DEFAULT 0,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    concern TEXT
  ) STRICT`,
  'CREATE INDEX clientsByKey ON clients (searchKey, serial, archived)',
  'CREATE INDEX clientsOwing ON clients (balance DESC) WHERE balance > 0',

  `CREATE TABLE caseEntries (
    id TEXT PRIMARY KEY,
    clientId TEXT NOT NULL REFERENCES clients (id) ON DELETE CASCADE,
    date TEXT NOT NULL ${day('date')},
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    body TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX entriesByClient ON caseEntries (clientId, date, createdAt)',

  // seriesWeek is the week of its series for which a session was booked. It stays
  // when that session alone is moved.
  `CREATE TABLE sessions (
    id TEXT PRIMARY KEY,
    clientId TEXT NOT NULL REFERENCES clients (id) ON DELETE CASCADE,
    seriesId TEXT,
    repeatWeeks INTEGER NOT NULL DEFAULT 0,
    seriesWeek INTEGER NOT NULL DEFAULT 0,
    startAt INTEGER NOT NULL,
    durationMin INTEGER NOT NULL CHECK (durationMin BETWEEN 1 AND 1440),
    mode TEXT NOT NULL CHECK (mode IN ('inPerson', 'video', 'phone')),
    status TEXT NOT NULL
      CHECK (status IN ('scheduled', 'completed', 'cancelled', 'noShow')),
    fee INTEGER NOT NULL CHECK (fee >= 0),
    paid INTEGER NOT NULL DEFAULT 0 CHECK (paid >= 0),
    owed INTEGER NOT NULL DEFAULT 0 CHECK (owed >= 0),
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    notes TEXT
  ) STRICT`,
  `CREATE INDEX sessionsByClient
    ON sessions (clientId, startAt, id, status, fee, paid, owed)`,
  'CREATE INDEX sessionsByStart ON sessions (startAt, status)',
  `CREATE INDEX sessionsUnmarked ON sessions (startAt, durationMin)
    WHERE status = 'scheduled'`,

  `CREATE TABLE payments (
    id TEXT PRIMARY KEY,
    sessionId TEXT NOT NULL REFERENCES sessions ON DELETE CASCADE,
    amount INTEGER NOT NULL CHECK (amount >= 0),
    paidOn TEXT NOT NULL ${day('paidOn')},
    method TEXT NOT NULL CHECK (method IN ('cash', 'card', 'transfer', 'other')),
    createdAt INTEGER NOT NULL,
    reference TEXT,
    note TEXT
  ) STRICT`,
  'CREATE INDEX paymentsBySession ON payments (sessionId)',

  `CREATE TABLE attachments (
    id TEXT PRIMARY KEY,
    sessionId TEXT NOT NULL REFERENCES sessions ON DELETE CASCADE,
    kind TEXT NOT NULL CHECK (kind IN ('image', 'file')),
    fileName TEXT NOT NULL,
    mimeType TEXT NOT NULL,
    sizeBytes INTEGER NOT NULL CHECK (sizeBytes >= 0),
    localPath TEXT NOT NULL UNIQUE,
    fileKey TEXT NOT NULL,
    createdAt INTEGER NOT NULL
  ) STRICT`,
  'CREATE INDEX attachmentsBySession ON attachments (sessionId)',

  // A draft goes when the record that it belongs to goes.
  `CREATE TABLE drafts (
    id TEXT PRIMARY KEY,
    form TEXT NOT NULL,
    params TEXT NOT NULL,
    clientId TEXT REFERENCES clients (id) ON DELETE CASCADE,
    entryId TEXT REFERENCES caseEntries ON DELETE CASCADE,
    sessionId TEXT REFERENCES sessions ON DELETE CASCADE,
    paymentId TEXT REFERENCES payments ON DELETE CASCADE,
    updatedAt INTEGER NOT NULL,
    typed TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    practiceId TEXT,
    currency TEXT CHECK (currency GLOB '[A-Z][A-Z][A-Z]'),
    defaultDurationMin INTEGER NOT NULL DEFAULT 50
      CHECK (defaultDurationMin BETWEEN 1 AND 1440),
    lockTimeoutMin INTEGER NOT NULL DEFAULT 5 CHECK (lockTimeoutMin > 0),
    practitionerDetails TEXT,
    foldVersion INTEGER NOT NULL DEFAULT 0,
    backupPinSalt TEXT,
    backupPinCheck TEXT,
    backupPinKey TEXT,
    recoveryCode TEXT,
    driveConnected INTEGER GENERATED ALWAYS AS (driveGrant IS NOT NULL),
    driveGrant TEXT,
    lastBackupAt INTEGER,
    lastBackupBytes INTEGER,
    changeCount INTEGER NOT NULL DEFAULT 0,
    changedSince INTEGER
  ) STRICT`,
  'INSERT INTO settings (id) VALUES (1)',
];

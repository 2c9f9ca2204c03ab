import { randomBytes } from 'node:crypto';
import * as v from 'valibot';
import { BLANK_CLIENT, clientRules } from '../../src/rules/client';

export const clientFields = typed =>
  v.parse(clientRules('2027-01-09'), { ...BLANK_CLIENT, ...typed });

export const sessionFields = (clientId, fields) => ({
  clientId,
  day: '2026-03-10',
  time: '10:00',
  durationMin: 50,
  mode: 'inPerson',
  fee: 8000,
  notes: null,
  repeat: { weeks: 0 },
  ...fields,
});

export const paymentFields = (amount, fields) => ({
  amount,
  paidOn: '2026-03-10',
  method: 'cash',
  reference: null,
  note: null,
  ...fields,
});

export const addClient = ({ practice }, fullName, typed) =>
  practice.clients.add(clientFields({ fullName, ...typed }));

export async function addSession(
  { practice },
  clientId,
  { status, ...fields } = {},
) {
  const [session] = await practice.sessions.book(
    sessionFields(clientId, fields),
  );
  if (status) {
    await practice.sessions.mark(session.id, status);
  }
  return session;
}

export function attach(phone, sessionId, file, options) {
  phone.picks = [file];
  return phone.practice.attachments.attach(sessionId, 'file', options);
}

export const someBytes = length => new Uint8Array(randomBytes(length));

export const sameBytes = (a, b) => Buffer.compare(a, b) === 0;

/** A client with one of everything. */
export async function addFullRecord(
  phone,
  fullName,
  { bytes = someBytes(2000) } = {},
) {
  const client = await addClient(phone, fullName, {
    phone: '07700 900418',
    tags: 'grief',
  });
  await phone.practice.entries.add(client.id, {
    date: '2026-03-10',
    body: `About ${fullName}`,
  });
  const session = await addSession(phone, client.id, {
    status: 'completed',
    notes: 'Slept badly',
  });
  await phone.practice.payments.add(session.id, paymentFields(5000));
  const attachmentId = await attach(phone, session.id, {
    name: 'Letter.pdf',
    bytes,
  });
  return { client, session, attachmentId, bytes };
}

export async function namesFound({ practice }, text = '') {
  const { clients } = await practice.search.find(text, {
    includeArchived: true,
  });
  return clients.map(({ fullName }) => fullName);
}

export async function attachmentBytes(phone, id) {
  await phone.practice.attachments.open(id);
  return phone.viewed.pop().bytes;
}

/** Every record, without what belongs to one phone's files. */
export async function allRows(phone) {
  const tables = {};
  for (const table of [
    'clients',
    'caseEntries',
    'sessions',
    'payments',
    'attachments',
  ]) {
    const rows = await phone.query(`SELECT * FROM ${table} ORDER BY rowid`);
    tables[table] = rows.map(row => ({
      ...row,
      localPath: undefined,
      fileKey: undefined,
    }));
  }
  return tables;
}

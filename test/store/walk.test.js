import { Faker, base, en } from '@faker-js/faker';
import { instantOf } from '../../src/rules/days';
import { PIN, connectedPhone, restore } from '../support/backups';
import { createMemoryBackupStore } from '../support/memoryBackupStore';
import {
  allRows,
  attach,
  attachmentBytes,
  clientFields,
  paymentFields,
  sameBytes,
  sessionFields,
  someBytes,
} from '../support/records';

const OPERATIONS = 5000;
const { helpers, number } = new Faker({
  locale: [en, base],
  seed: Number(process.env.SEED ?? 7),
});
const oneOf = items =>
  items.length > 0 ? helpers.arrayElement(items) : undefined;
const SYLLABLES = ['ma', 'ra', 'qui', 'll', 'o', 'tan', 'be'];
const word = () => oneOf(SYLLABLES) + oneOf(SYLLABLES);
const sum = numbers => numbers.reduce((a, b) => a + b, 0);

let phone;
let model = {
  clients: [],
  caseEntries: [],
  sessions: [],
  payments: [],
  attachments: [],
};
let backedUp = null;
const contents = new Map();

function drop(table, id) {
  const has = (parents, parentId) =>
    model[parents].some(row => row.id === parentId);
  model[table] = model[table].filter(row => row.id !== id);
  ['caseEntries', 'sessions'].forEach(
    child =>
      (model[child] = model[child].filter(row => has('clients', row.clientId))),
  );
  ['payments', 'attachments'].forEach(
    child =>
      (model[child] = model[child].filter(row =>
        has('sessions', row.sessionId),
      )),
  );
}

const person = () =>
  clientFields({ fullName: `${word()} ${word()}`, tags: word() });
const booking = clientId =>
  sessionFields(clientId, {
    day: `2026-03-${number.int({ min: 10, max: 28 })}`,
    fee: number.int(9000),
  });
const asStored = ({ clientId, fee, day, time }) => ({
  clientId,
  fee,
  startAt: instantOf(day, time),
});

const remover = (table, service) => [
  table,
  ({ id }) => phone.practice[service].remove(id).then(() => drop(table, id)),
];

// Each is [weight, the table to take a row from, what to do]. The model changes
// only after the service reports success.
const WRITES = [
  [
    6,
    null,
    (_, fields = person()) =>
      phone.practice.clients.add(fields).then(({ id }) =>
        model.clients.push({
          id,
          fullName: fields.fullName,
          tags: JSON.stringify(fields.tags),
          archived: 0,
        }),
      ),
  ],
  [
    3,
    'clients',
    (row, fields = person()) =>
      phone.practice.clients.edit(row.id, fields).then(() =>
        Object.assign(row, {
          fullName: fields.fullName,
          tags: JSON.stringify(fields.tags),
        }),
      ),
  ],
  [
    2,
    'clients',
    row =>
      phone.practice.clients
        .setArchived(row.id, !row.archived)
        .then(() => (row.archived = 1 - row.archived)),
  ],
  [
    5,
    'clients',
    ({ id: clientId }, body = word()) =>
      phone.practice.entries
        .add(clientId, { date: '2026-03-01', body })
        .then(({ id }) => model.caseEntries.push({ id, clientId, body })),
  ],
  [
    14,
    'clients',
    (row, fields = booking(row.id)) =>
      phone.practice.sessions
        .book(fields)
        .then(([{ id }]) =>
          model.sessions.push({ id, status: 'scheduled', ...asStored(fields) }),
        ),
  ],
  [
    4,
    'sessions',
    (row, fields = booking(oneOf(model.clients).id)) =>
      phone.practice.sessions
        .edit(row.id, fields)
        .then(() => Object.assign(row, asStored(fields))),
  ],
  [
    12,
    'sessions',
    (
      row,
      status = oneOf([
        'scheduled',
        'completed',
        'completed',
        'cancelled',
        'noShow',
      ]),
    ) =>
      phone.practice.sessions
        .mark(row.id, status)
        .then(() => (row.status = status)),
  ],
  [
    10,
    'sessions',
    ({ id: sessionId }, amount = number.int(9000)) =>
      phone.practice.payments
        .add(sessionId, paymentFields(amount))
        .then(({ id }) => model.payments.push({ id, sessionId, amount })),
  ],
  [
    2,
    'payments',
    (row, amount = number.int(9000)) =>
      phone.practice.payments
        .edit(row.id, paymentFields(amount))
        .then(() => (row.amount = amount)),
  ],
  [
    4,
    'sessions',
    ({ id: sessionId }, bytes = someBytes(1 + number.int(3000))) =>
      attach(phone, sessionId, { bytes }).then(
        id =>
          contents.set(id, bytes) && model.attachments.push({ id, sessionId }),
      ),
  ],
  [4, ...remover('clients', 'clients')],
  [1, ...remover('caseEntries', 'entries')],
  [3, ...remover('sessions', 'sessions')],
  [2, ...remover('payments', 'payments')],
  [1, ...remover('attachments', 'attachments')],
];

async function write({ failingAt } = {}) {
  const possible = WRITES.filter(
    ([, table]) => !table || model[table].length > 0,
  );
  const [, table, act] = helpers.weightedArrayElement(
    possible.map(value => ({ weight: value[0], value })),
  );
  let writes = 0;
  phone.faults.beforeChange = ({ kind }) =>
    (phone.faults.storageFull = kind === 'write' && writes++ === failingAt);
  await act(table && oneOf(model[table])).catch(error =>
    expect([error.code, writes > failingAt]).toEqual(['storageFull', true]),
  );
  Object.assign(phone.faults, { beforeChange: null, storageFull: false });
}

const EVENTS = [
  [860, write],
  [90, () => write({ failingAt: number.int(30) })],
  [20, () => phone.gate.lock().then(() => phone.gate.unlock())],
  [15, () => phone.kill().then(phone.launch)],
  [
    10,
    () =>
      phone.practice.backup
        .backUp()
        .then(() => (backedUp = JSON.stringify(model))),
  ],
  [
    5,
    () =>
      backedUp
        ? restore(phone).then(() => (model = JSON.parse(backedUp)))
        : write(),
  ],
].map(([weight, value]) => ({ weight, value }));

async function expectSearchAgrees() {
  const typed = oneOf(SYLLABLES);
  const expected = model.clients.filter(
    ({ fullName, tags, archived }) =>
      !archived && (fullName.replace(' ', '') + tags).includes(typed),
  );
  const { clients, close } = await phone.practice.search.find(typed);
  expect((close ? [] : clients).map(({ id }) => id).sort()).toEqual(
    expected.map(({ id }) => id).sort(),
  );
}

async function expectRowsAndFilesAgree() {
  const balanceOf = id => {
    const own = model.sessions.filter(({ clientId }) => clientId === id);
    const paid = model.payments.filter(({ sessionId }) =>
      own.some(session => session.id === sessionId),
    );
    return (
      sum(
        own
          .filter(({ status }) => ['completed', 'noShow'].includes(status))
          .map(({ fee }) => fee),
      ) - sum(paid.map(({ amount }) => amount))
    );
  };
  expect(await allRows(phone)).toMatchObject({
    ...model,
    clients: model.clients.map(row => ({ ...row, balance: balanceOf(row.id) })),
  });
  for (const { id } of model.attachments) {
    expect(sameBytes(await attachmentBytes(phone, id), contents.get(id))).toBe(
      true,
    );
  }
  expect(phone.filesIn(/attachments|picks/)).toHaveLength(
    model.attachments.length,
  );
}

test(`${OPERATIONS} random operations leave the app and a plain model agreeing`, async () => {
  phone = await connectedPhone(createMemoryBackupStore(), { pin: PIN });
  for (let done = 1; done <= OPERATIONS; done++) {
    await helpers.weightedArrayElement(EVENTS)();
    await expectSearchAgrees();
    if (done % 50 === 0) {
      await expectRowsAndFilesAgree();
    }
  }
  expect(
    Math.min(...Object.values(model).map(({ length }) => length)),
  ).toBeGreaterThan(0);
  await phone.quit();
}, 600_000);

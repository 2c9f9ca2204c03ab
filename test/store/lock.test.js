import { MINUTE } from '../../src/rules/session';
import { draftIdOf } from '../../src/services/drafts';
import { unlockedPhone } from '../support/phone';
import { addClient, clientFields, namesFound } from '../support/records';

let phone;
beforeEach(async () => {
  phone = await unlockedPhone();
});
afterEach(() => phone.quit());

async function goAway(minutes) {
  phone.faults.promptAnswer = 'cancelled';
  await phone.setActive(false);
  phone.skipTime({
    wall: minutes.wall * MINUTE,
    elapsed: minutes.elapsed * MINUTE,
  });
  await phone.setActive(true);
}

test.each([
  ['4 minutes away', { wall: 4, elapsed: 4 }, 'open'],
  ['5 minutes away', { wall: 5, elapsed: 5 }, 'locked'],
  ['a long sleep', { wall: 600, elapsed: 0 }, 'locked'],
  ['a clock set back to hide the time', { wall: 1, elapsed: 30 }, 'locked'],
  ['a clock set back past the start', { wall: -1, elapsed: 0 }, 'locked'],
])('%s', async (_, minutes, status) => {
  await goAway(minutes);
  expect(phone).toMatchObject({ status, prompts: status === 'open' ? 1 : 2 });
});

test('the timeout follows the setting', async () => {
  await phone.practice.settings.save({ lockTimeoutMin: 1 });
  await goAway({ wall: 2, elapsed: 2 });
  expect(phone.status).toBe('locked');
});

test('a cancelled prompt does not come back by itself', async () => {
  await goAway({ wall: 6, elapsed: 6 });
  await goAway({ wall: 0, elapsed: 0 });
  expect(phone.prompts).toBe(2);
});

test('the records stay curtained from leaving until the lock is decided', async () => {
  await phone.setActive(false);
  const returning = phone.setActive(true);
  expect(phone.curtained).toBe(true);
  await returning;
  expect(phone).toMatchObject({ status: 'open', curtained: false });
});

test.each([false, true])(
  'an unlock left half done for hours asks again (keystore withheld: %s)',
  async withheld => {
    await phone.gate.lock();
    const { keystore } = phone.device;
    const { read } = keystore;
    let returning;
    jest.spyOn(keystore, 'read').mockImplementationOnce(async name => {
      Object.assign(phone.faults, {
        promptAnswer: 'cancelled',
        keystoreFails: withheld,
      });
      await phone.setActive(false);
      phone.skipTime({ wall: 480 * MINUTE });
      returning = phone.setActive(true);
      return read(name);
    });
    await phone.gate.unlock();
    await returning;
    expect(phone).toMatchObject({
      status: 'locked',
      problem: null,
      prompts: 3,
    });
  },
);

test('a write in flight finishes, and after that nothing answers', async () => {
  const { practice } = phone;
  await namesFound(phone);
  const saving = addClient(phone, 'Mara Quill');
  await phone.gate.lock();
  await saving;
  await expect(practice.search.find('mara')).rejects.toMatchObject({
    code: 'locked',
  });
  await expect(addClient({ practice }, 'Oya Tan')).rejects.toMatchObject({
    code: 'locked',
  });
  await phone.gate.unlock();
  expect(await namesFound(phone)).toEqual(['Mara Quill']);
});

describe('drafts', () => {
  const draftId = draftIdOf('ClientForm', {});
  const type = (...texts) =>
    texts.forEach(fullName =>
      phone.practice.drafts.keep({
        form: 'ClientForm',
        params: {},
        typed: { fullName },
      }),
    );

  test('the last keystroke survives a lock, encrypted', async () => {
    type('M', 'Ma', 'Mara Quill');
    await phone.restart();
    expect(await phone.practice.drafts.read(draftId)).toEqual({
      fullName: 'Mara Quill',
    });
    expect(phone.diskHolds('Quill')).toBe(false);
  });

  test('it survives a kill in the background', async () => {
    type('M', 'Mara');
    await phone.setActive(false);
    await phone.practice.drafts.list();
    await phone.kill();
    await phone.setActive(true);
    await phone.launch();
    expect(await phone.practice.drafts.list()).toEqual([
      { id: draftId, form: 'ClientForm', params: {}, fullName: 'Mara' },
    ]);
  });

  test('a keystroke during the save does not bring it back', async () => {
    const saving = phone.practice.clients.add(
      clientFields({ fullName: 'Mara' }),
      { draftId },
    );
    type('Mara.');
    await saving;
    expect(await phone.practice.drafts.list()).toEqual([]);
  });

  test('saving ends it, and a failed save does not', async () => {
    const save = () =>
      phone.practice.clients.add(clientFields({ fullName: 'Mara' }), {
        draftId,
      });
    phone.faults.storageFull = true;
    type('M', 'Mara');
    await expect(save()).rejects.toMatchObject({ code: 'storageFull' });
    phone.faults.storageFull = false;
    await phone.restart();
    expect(await phone.practice.drafts.read(draftId)).toEqual({
      fullName: 'Mara',
    });
    type('Mar', 'Mara');
    await save();
    await phone.restart();
    expect(await phone.practice.drafts.list()).toEqual([]);
  });
});

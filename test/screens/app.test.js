import { QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../src/App';
import { dayOf, shiftDay } from '../../src/rules/days';
import { MINUTE } from '../../src/rules/session';
import { useLock } from '../../src/store/lock';
import { unlockedPhone } from '../support/phone';
import { addClient, addSession, allRows } from '../support/records';
import { metrics, press, settle, type } from '../support/screens';

let phone, crashSink;

beforeEach(async () => {
  phone = await unlockedPhone();
  crashSink = { send: jest.fn() };
  for (const [name, days] of [
    ['Mara Quill', 0],
    ['Oya Tan', 1],
  ]) {
    await addSession(phone, (await addClient(phone, name)).id, {
      day: shiftDay(dayOf(Date.now()), days),
      status: 'completed',
    });
  }
  await phone.quit();
  render(
    <SafeAreaProvider initialMetrics={metrics}>
      <App device={phone.device} crashSink={crashSink} />
    </SafeAreaProvider>,
  );
  await screen.findByText('Mara Quill');
});

const goAway = minutes =>
  settle(async () => {
    await phone.setActive(false);
    phone.skipTime({ wall: minutes * MINUTE });
    await phone.setActive(true);
  });

test('locked means gone from the tree, the cache, the index and the flags', async () => {
  await press('Clients', 'tab');
  await type('Search clients', 'quill');
  const queryCache = screen
    .UNSAFE_getByType(QueryClientProvider)
    .props.client.getQueryCache();
  const { practice } = useLock.getState();
  const everything = () =>
    JSON.stringify([
      queryCache.getAll().map(({ queryKey, state }) => [queryKey, state]),
      [...phone.stored],
    ]);
  expect(everything()).toMatch(/quill/i);

  phone.faults.promptAnswer = 'cancelled';
  await goAway(6);
  expect(everything() + JSON.stringify(screen.toJSON())).not.toMatch(/quill/i);
  expect(useLock.getState()).toMatchObject({
    status: 'locked',
    problem: null,
    practice: null,
  });
  await expect(practice.search.find('quill')).rejects.toMatchObject({
    code: 'locked',
  });
});

// Unpatched, FlashList throws here.
test('a row measured after a keystroke has removed it does no harm', async () => {
  await press('Clients', 'tab');
  await screen.findByText('Oya Tan');
  const { onLayout } = screen.UNSAFE_root.find(
    ({ type: kind, props }) => kind === 'View' && props.index === 1,
  ).props;
  await type('Search clients', 'mara');
  expect(() =>
    onLayout({ nativeEvent: { layout: { width: 1, height: 1 } } }),
  ).not.toThrow();
});

test('a draft outlasts a failed unlock', async () => {
  await press(/Mara Quill/);
  await press('Add note');
  await type('Session note', 'Half a thought');
  phone.faults.promptAnswer = 'failed';
  await goAway(6);
  await screen.findByText(/couldn’t confirm/);
  phone.faults.promptAnswer = 'passed';
  await press('Unlock');
  await screen.findByText('Unsaved note for Mara Quill');
  await press('Continue');
  expect(await screen.findByLabelText('Session note')).toHaveDisplayValue(
    'Half a thought',
  );
});

test('a double tap on Save makes one record', async () => {
  await press(/Mara Quill/);
  await press('Add payment');
  const save = await screen.findByRole('button', { name: 'Save' });
  await settle(() => [save, save].forEach(button => fireEvent.press(button)));
  await screen.findByText(/^Cash/);
  expect((await allRows(phone)).payments).toMatchObject([{ amount: 8000 }]);
});

test('Today rolls over on return to the foreground', async () => {
  phone.skipTime({ wall: 24 * 60 * MINUTE });
  await goAway(1);
  await screen.findByText('Oya Tan');
  expect([screen.queryByText('Mara Quill'), phone.prompts]).toEqual([null, 2]);
});

test('a crash is reported without its text, and can be left', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  phone.faults.locale = {
    get weekStart() {
      throw new TypeError('Mara Quill');
    },
  };
  await press('Calendar', 'tab');
  await screen.findByText('Something went wrong');
  expect(crashSink.send).toHaveBeenCalledWith(
    expect.objectContaining({ errorClass: 'TypeError', route: 'Calendar' }),
  );
  expect(JSON.stringify(crashSink.send.mock.calls)).not.toMatch(/quill/i);
  logged.mockRestore();

  phone.faults.locale = null;
  await press('Try again');
  await screen.findByText('Mara Quill');
});

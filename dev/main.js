import { createRoot } from 'react-dom/client';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';
import { App } from '../src/App';
import { createBrowserPhone } from './browser/phone';
import { SystemDialogs } from './browser/SystemDialogs';
import { logCrashSink } from './logCrashSink';
import { Panel } from './Panel';

// Room for a status bar and a home bar, as a phone would report.
const INSETS = { top: 16, bottom: 14, left: 0, right: 0 };
const FRAME = { x: 0, y: 0, width: 390, height: 844 };

async function start() {
  const phone = await createBrowserPhone();
  const practice =
    new URLSearchParams(location.search).get('practice') ?? 'sample';
  if (!localStorage.getItem('visited') && practice !== 'empty') {
    const { furnish } = await import('./practices');
    await phone.wipe();
    await furnish(
      phone.device,
      practice,
      Number(new URLSearchParams(location.search).get('seed') ?? 1),
    );
  }
  localStorage.setItem('visited', 'yes');

  createRoot(document.getElementById('phone')).render(
    <SafeAreaFrameContext value={FRAME}>
      <SafeAreaInsetsContext value={INSETS}>
        <App
          device={phone.device}
          backupStore={phone.backupStore}
          crashSink={logCrashSink}
        />
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>,
  );
  createRoot(document.getElementById('outside')).render(
    <>
      <Panel phone={phone} />
      <SystemDialogs />
    </>,
  );
}

// Two tabs would each write their own idea of the one phone's storage.
const waiting = setTimeout(() => {
  document.getElementById('starting').textContent =
    'The preview is open in another tab. Close that one to go on here.';
}, 1500);
navigator.locks.request('alcove-preview', () => {
  clearTimeout(waiting);
  return start().then(() => new Promise(() => {}));
});

import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { CrashBoundary } from './components/CrashBoundary';
import { Curtain, Toast } from './components/ui';
import { StillnessContext, useSystemStillness } from './hooks/accessibility';
import { AppContext } from './hooks/app';
import { i18n } from './i18n';
import { OpenPractice } from './OpenPractice';
import { LockScreen } from './screens/lock/LockScreen';
import { NoScreenLockScreen } from './screens/lock/NoScreenLockScreen';
import { TroubleScreen } from './screens/lock/TroubleScreen';
import { createCrashReports } from './services/crashReports';
import { createGate } from './services/lock/gate';
import { useLock } from './store/lock';
import { PaletteContext, dark, light } from './theme';

const BY_STATUS = {
  locked: LockScreen,
  unlocking: LockScreen,
  noScreenLock: NoScreenLockScreen,
  trouble: TroubleScreen,
  open: OpenPractice,
};

function assemble({ device, backupStore, crashSink }) {
  const crashReports = createCrashReports(crashSink);
  const gate = createGate({
    device,
    backupStore,
    show: useLock.setState,
    report: crashReports.report,
  });
  return { device, gate, crashReports };
}

/** Takes `{ device, backupStore, crashSink }` (see ports/), inside a safe-area provider. */
export function App(handedIn) {
  const [app] = useState(() => assemble(handedIn));
  const isDark = useColorScheme() === 'dark';
  const still = useSystemStillness();
  const lock = useLock(useShallow(({ curtained, ...state }) => state));
  const Current = BY_STATUS[lock.status];

  useEffect(() => {
    app.device.hideSplash();
    return app.gate.start();
  }, [app]);

  return (
    <AppContext value={app}>
      <I18nextProvider i18n={i18n}>
        <PaletteContext value={isDark ? dark : light}>
          <StillnessContext value={still}>
            <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
            <CrashBoundary app={app}>
              <Current {...lock} />
              <Curtain />
              <Toast />
            </CrashBoundary>
          </StillnessContext>
        </PaletteContext>
      </I18nextProvider>
    </AppContext>
  );
}

import {
  SafeAreaProvider,
  initialWindowMetrics,
} from 'react-native-safe-area-context';
import { App } from '../src/App';
import { createDevice } from './device';
import { createDropbox } from './dropbox';

/** The root component. No CrashSink is handed in, so no report leaves the phone. */
export function createPhoneApp(
  libraries,
  { dropboxAppKey, metrics = initialWindowMetrics },
) {
  const device = createDevice(libraries);
  const backupStore = dropboxAppKey
    ? createDropbox({
        ...libraries,
        crypto: device.crypto,
        appKey: dropboxAppKey,
      })
    : undefined;
  return function PhoneApp() {
    return (
      <SafeAreaProvider initialMetrics={metrics}>
        <App device={device} backupStore={backupStore} />
      </SafeAreaProvider>
    );
  };
}

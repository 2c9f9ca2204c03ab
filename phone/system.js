import { getWeekStartByRegion } from 'weekstart';

export const createLifecycle = ({ AppState }) => ({
  isActive: () => AppState.currentState === 'active',
  onChange(listener) {
    // iOS is 'inactive' under Face ID and alerts, which is not leaving the app.
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active' || state === 'background') {
        listener(state);
      }
    });
    return () => subscription.remove();
  },
});

export const createFlags = ({ asyncStorage }) => ({
  read: name => asyncStorage.getItem(name),
  write: (name, text) => asyncStorage.setItem(name, text),
});

export function createNetwork({ netInfo }) {
  // Left alone, the library asks a Google server every minute on iOS.
  netInfo.configure({ reachabilityShouldRun: () => false });
  const isOnline = ({ isConnected }) => isConnected !== false;
  return {
    isOnline: () => netInfo.fetch().then(isOnline),
    onChange: listener =>
      netInfo.addEventListener(state => listener(isOnline(state))),
  };
}

export const createLocale =
  ({ localize }) =>
  () => {
    const region = localize.getCountry();
    return {
      tag: `${localize.getLocales()[0].languageCode}-${region}`,
      region,
      currency: localize.getCurrencies()[0],
      uses24Hour: localize.uses24HourClock(),
      weekStart: getWeekStartByRegion(region),
      timeZone: localize.getTimeZone(),
    };
  };

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useApp } from '../hooks/app';
import { BackupScreen } from '../screens/backup/BackupScreen';
import { PinScreen } from '../screens/backup/PinScreen';
import { RestoreScreen } from '../screens/backup/RestoreScreen';
import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { ClientDetailScreen } from '../screens/clients/ClientDetailScreen';
import { ClientFormScreen } from '../screens/clients/ClientFormScreen';
import { ClientPickerScreen } from '../screens/clients/ClientPickerScreen';
import { ClientsScreen } from '../screens/clients/ClientsScreen';
import { EntryFormScreen } from '../screens/entries/EntryFormScreen';
import { ExportScreen } from '../screens/export/ExportScreen';
import { ImportScreen } from '../screens/import/ImportScreen';
import { LumpSumScreen } from '../screens/payments/LumpSumScreen';
import { PaymentScreen } from '../screens/payments/PaymentScreen';
import { SessionDetailScreen } from '../screens/sessions/SessionDetailScreen';
import { SessionFormScreen } from '../screens/sessions/SessionFormScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { CurrencyScreen } from '../screens/settings/CurrencyScreen';
import { PractitionerScreen } from '../screens/settings/PractitionerScreen';
import { SessionLengthScreen } from '../screens/settings/SessionLengthScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { OwingScreen } from '../screens/today/OwingScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { UnmarkedScreen } from '../screens/today/UnmarkedScreen';
import { usePalette } from '../theme';
import { FloatingTabs } from './FloatingTabs';
import { ROUTES } from './routes';

const Tab = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

const OWN_HEADER = { headerShown: false };
const drawTabBar = props => <FloatingTabs {...props} />;

function Tabs() {
  return (
    <Tab.Navigator screenOptions={OWN_HEADER} tabBar={drawTabBar}>
      <Tab.Screen name={ROUTES.today} component={TodayScreen} />
      <Tab.Screen name={ROUTES.clients} component={ClientsScreen} />
      <Tab.Screen name={ROUTES.calendar} component={CalendarScreen} />
    </Tab.Navigator>
  );
}

const STACKED = {
  [ROUTES.tabs]: Tabs,
  [ROUTES.client]: ClientDetailScreen,
  [ROUTES.clientForm]: ClientFormScreen,
  [ROUTES.clientPicker]: ClientPickerScreen,
  [ROUTES.owing]: OwingScreen,
  [ROUTES.entryForm]: EntryFormScreen,
  [ROUTES.session]: SessionDetailScreen,
  [ROUTES.sessionForm]: SessionFormScreen,
  [ROUTES.unmarked]: UnmarkedScreen,
  [ROUTES.paymentForm]: PaymentScreen,
  [ROUTES.lumpSum]: LumpSumScreen,
  [ROUTES.exportPdf]: ExportScreen,
  [ROUTES.settings]: SettingsScreen,
  [ROUTES.currency]: CurrencyScreen,
  [ROUTES.sessionLength]: SessionLengthScreen,
  [ROUTES.practitioner]: PractitionerScreen,
  [ROUTES.importClients]: ImportScreen,
  [ROUTES.about]: AboutScreen,
  [ROUTES.backup]: BackupScreen,
  [ROUTES.backupPin]: PinScreen,
  [ROUTES.restore]: RestoreScreen,
};

export function Screens() {
  const { crashReports } = useApp();
  const container = useNavigationContainerRef();
  const theme = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: usePalette().page },
  };
  const noteRoute = () =>
    crashReports.setRoute(container.getCurrentRoute().name);
  return (
    <NavigationContainer
      ref={container}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={noteRoute}
      onStateChange={noteRoute}
    >
      <Stack.Navigator screenOptions={OWN_HEADER}>
        {Object.entries(STACKED).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

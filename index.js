import './phone/globals';
import { AppRegistry } from 'react-native';
import { dropboxAppKey, name } from './app.json';
import { libraries } from './phone/libraries';
import { createPhoneApp } from './phone/PhoneApp';

AppRegistry.registerComponent(name, () =>
  createPhoneApp(libraries, { dropboxAppKey }),
);

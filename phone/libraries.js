// Every native library, gathered so that the adapters can be handed stand-ins.
import * as sqlite from '@op-engineering/op-sqlite';
import asyncStorage from '@react-native-async-storage/async-storage';
import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import netInfo from '@react-native-community/netinfo';
import * as documentPicker from '@react-native-documents/picker';
import * as wakeLock from '@sayem314/react-native-keep-awake';
import { AppState, Linking, Platform } from 'react-native';
import * as appAuth from 'react-native-app-auth';
import bootSplash from 'react-native-bootsplash';
import fileViewer from 'react-native-file-viewer';
import fs from 'react-native-fs';
import * as imagePicker from 'react-native-image-picker';
import * as keychain from 'react-native-keychain';
import * as localize from 'react-native-localize';
import * as permissions from 'react-native-permissions';
import * as base64 from 'react-native-quick-base64';
import quickCrypto from 'react-native-quick-crypto';
import restarter from 'react-native-restart';
import shareSheet from 'react-native-share';

export const libraries = {
  isAndroid: Platform.OS === 'android',
  AppState,
  DateTimePicker,
  DateTimePickerAndroid,
  Linking,
  appAuth,
  asyncStorage,
  base64,
  bootSplash,
  documentPicker,
  fetch,
  fileViewer,
  fs,
  imagePicker,
  keychain,
  localize,
  netInfo,
  permissions,
  quickCrypto,
  restarter,
  shareSheet,
  sqlite,
  wakeLock,
};

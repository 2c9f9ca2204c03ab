// What Hermes lacks. This runs before anything that needs it is loaded.
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import structuredClone from '@ungap/structured-clone';
import QuickCrypto from 'react-native-quick-crypto';

Object.assign(globalThis, {
  TextDecoder,
  structuredClone,
  crypto: QuickCrypto,
});

// pdf-lib asks this for native hashes; its own would freeze the app for seconds.
globalThis.process.getBuiltinModule = name =>
  name === 'crypto' ? QuickCrypto : undefined;

import * as constants from '../../node_modules/react-native-keychain/lib/commonjs/enums';

const failure = code => Object.assign(new Error(code), { code });

/** react-native-keychain 11. `answers` queues error codes for the system prompt. */
export function createFakeKeychain(isAndroid) {
  const { ACCESS_CONTROL, STORAGE_TYPE } = constants;
  const keychain = { ...constants, items: new Map(), answers: [], prompts: 0 };

  function prompt() {
    keychain.prompts += 1;
    if (keychain.answers.length > 0) {
      throw failure(keychain.answers.shift());
    }
  }

  return Object.assign(keychain, {
    isPasscodeAuthAvailable: async () => true,

    async setGenericPassword(username, password, options) {
      const guarded = isAndroid
        ? options.storage === STORAGE_TYPE.AES_GCM
        : options.accessControl === ACCESS_CONTROL.USER_PRESENCE;
      // Android prompts to write, and then lets a read through for five seconds.
      if (guarded && isAndroid) {
        prompt();
      }
      keychain.items.set(options.service, {
        ...options,
        username,
        password,
        guarded,
        fresh: isAndroid,
      });
      return { service: options.service };
    },

    async getGenericPassword({ service }) {
      const item = keychain.items.get(service);
      if (item?.invalidated) {
        throw failure('E_AUTH_INVALIDATED');
      }
      if (item?.guarded && !item.fresh) {
        prompt();
      }
      return item ? Object.assign(item, { fresh: false }) : false;
    },

    removeScreenLock: () =>
      keychain.items.forEach(item => (item.invalidated = item.guarded)),
  });
}

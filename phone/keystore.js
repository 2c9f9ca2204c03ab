import { Failure } from '../src/ports/Failure';

// Not bound to authentication: Android destroys such a key with the screen lock.
export function createKeystore({ keychain }) {
  const { ACCESSIBLE, ERROR_CODE, STORAGE_TYPE } = keychain;
  const optionsFor = service => ({
    service,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  });

  function fail(cause) {
    throw new Failure(
      cause.code === ERROR_CODE.AUTH_CANCELED ? 'cancelled' : 'keystoreFailed',
      { cause },
    );
  }

  return {
    read: name =>
      keychain
        .getGenericPassword(optionsFor(name))
        .then(entry => (entry ? entry.password : null), fail),
    write: (name, text) =>
      keychain.setGenericPassword('alcove', text, optionsFor(name)).catch(fail),
  };
}

const PROMPT_ITEM = 'promptItem';

/** The prompt comes from reading a keychain item that guards nothing and can be made again. */
export function createScreenLock({ keychain, Linking, isAndroid }, flags) {
  const { ACCESS_CONTROL, ACCESSIBLE, ERROR_CODE, STORAGE_TYPE } = keychain;
  // Unless the storage is named, Android may pick one that never prompts.
  const guard = isAndroid
    ? {
        accessControl: ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE,
        storage: STORAGE_TYPE.AES_GCM,
      }
    : {
        accessControl: ACCESS_CONTROL.USER_PRESENCE,
        accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      };
  const itemIsSpoilt = [
    ERROR_CODE.AUTH_INVALIDATED,
    ERROR_CODE.INTERNAL_ERROR,
    ERROR_CODE.STORAGE_ACCESS_ERROR,
  ];
  let suspect = false;

  async function ask(authenticationPrompt) {
    const optionsFor = service => ({ ...guard, service, authenticationPrompt });
    const known = !suspect && (await flags.read(PROMPT_ITEM));
    if (known && (await keychain.getGenericPassword(optionsFor(known)))) {
      return true;
    }
    // A new name each time: a cancelled write leaves an Android key that cannot be reset.
    const service = `alcove.prompt.${Date.now()}`;
    await keychain.setGenericPassword('alcove', 'present', optionsFor(service));
    await Promise.allSettled([flags.write(PROMPT_ITEM, service)]);
    suspect = false;
    return Boolean(await keychain.getGenericPassword(optionsFor(service)));
  }

  async function prompt(words, isRetry) {
    try {
      return (await ask(words)) ? 'passed' : 'failed';
    } catch ({ code }) {
      if (code === ERROR_CODE.AUTH_CANCELED) {
        return 'cancelled';
      }
      suspect = true;
      return itemIsSpoilt.includes(code) && !isRetry
        ? prompt(words, true)
        : 'failed';
    }
  }

  return {
    isSet: () => keychain.isPasscodeAuthAvailable(),
    prompt,
    openSettings: () =>
      isAndroid
        ? Linking.sendIntent('android.settings.SECURITY_SETTINGS').catch(() =>
            Linking.openSettings(),
          )
        : Linking.openSettings(),
  };
}

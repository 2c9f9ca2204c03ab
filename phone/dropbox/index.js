import { Failure } from '../../src/ports/Failure';
import { createCaller } from './caller';
import { createFolder } from './folder';

const SIGN_IN = {
  redirectUrl: 'app.alcove.practice://oauth',
  scopes: [
    'files.content.write',
    'files.content.read',
    'files.metadata.read',
    'account_info.read',
  ],
  serviceConfiguration: {
    authorizationEndpoint: 'https://www.dropbox.com/oauth2/authorize',
    tokenEndpoint: 'https://api.dropboxapi.com/oauth2/token',
  },
};

// The library has no code for a closed browser.
const ABANDONED = /error -3|User cancelled flow/;

/** The BackupStore of src/ports/BackupStore.js, on the user's Dropbox app folder. */
export function createDropbox({ appKey, appAuth, crypto, ...transport }) {
  const config = { ...SIGN_IN, clientId: appKey };

  async function renew(refreshToken) {
    try {
      return (await appAuth.refresh(config, { refreshToken })).accessToken;
    } catch (cause) {
      throw new Failure(
        cause.code === 'invalid_grant' ? 'driveSignedOut' : 'driveFailed',
        { cause },
      );
    }
  }

  return {
    name: 'Dropbox',

    async signIn() {
      try {
        const options = {
          usePKCE: true,
          useNonce: false,
          additionalParameters: { token_access_type: 'offline' },
        };
        return (await appAuth.authorize({ ...config, ...options }))
          .refreshToken;
      } catch (cause) {
        if (cause.code === 'access_denied' || ABANDONED.test(cause.message)) {
          return null;
        }
        throw new Failure('driveFailed', { cause });
      }
    },

    open: grant =>
      createFolder(
        createCaller({ ...transport, renew: () => renew(grant) }),
        crypto,
      ),
  };
}

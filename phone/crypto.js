const TAG_BYTES = 16;
const KEY_BYTES = 32;

const plain = buffer =>
  new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.byteLength);

/** The Device's `crypto`, on react-native-quick-crypto's copy of Node's API. */
export const createCrypto = library => ({
  randomBytes: length => plain(library.randomBytes(length)),

  async seal(key, nonce, bytes, aad) {
    const cipher = library.createCipheriv('aes-256-gcm', key, nonce);
    cipher.setAAD(aad);
    const sealed = new Uint8Array(bytes.length + TAG_BYTES);
    sealed.set(cipher.update(bytes));
    cipher.final();
    sealed.set(cipher.getAuthTag(), bytes.length);
    return sealed;
  },

  async unseal(key, nonce, sealed, aad) {
    const decipher = library.createDecipheriv('aes-256-gcm', key, nonce);
    decipher.setAAD(aad);
    decipher.setAuthTag(sealed.slice(-TAG_BYTES));
    const bytes = decipher.update(sealed.subarray(0, -TAG_BYTES));
    try {
      decipher.final();
      return plain(bytes);
    } catch {
      return null;
    }
  },

  pbkdf2: (secret, salt, rounds) =>
    new Promise((resolve, reject) =>
      library.pbkdf2(secret, salt, rounds, KEY_BYTES, 'sha256', (error, key) =>
        error ? reject(error) : resolve(plain(key)),
      ),
    ),

  hkdf: async (secret, salt, info) =>
    new Uint8Array(library.hkdfSync('sha256', secret, salt, info, KEY_BYTES)),
  hmac: async (key, bytes) =>
    plain(library.createHmac('sha256', key).update(bytes).digest()),
  sha256: async bytes =>
    plain(library.createHash('sha256').update(bytes).digest()),
});

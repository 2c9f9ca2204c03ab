const { subtle } = crypto;

const asKey = (bytes, algorithm, use) =>
  subtle.importKey('raw', bytes, algorithm, false, [use]);

async function gcm(use, key, iv, bytes, additionalData) {
  return new Uint8Array(
    await subtle[use](
      { name: 'AES-GCM', iv, additionalData },
      await asKey(key, 'AES-GCM', use),
      bytes,
    ),
  );
}

async function derive(name, secret, parameters) {
  return new Uint8Array(
    await subtle.deriveBits(
      { name, hash: 'SHA-256', ...parameters },
      await asKey(secret, name, 'deriveBits'),
      256,
    ),
  );
}

/** The Device's `crypto`, on Web Crypto. */
export const webCrypto = {
  randomBytes: length => crypto.getRandomValues(new Uint8Array(length)),
  seal: (...given) => gcm('encrypt', ...given),
  unseal: (...given) => gcm('decrypt', ...given).catch(() => null),
  pbkdf2: (secret, salt, iterations) =>
    derive('PBKDF2', secret, { salt, iterations }),
  hkdf: (secret, salt, info) => derive('HKDF', secret, { salt, info }),
  hmac: async (key, bytes) =>
    new Uint8Array(
      await subtle.sign(
        'HMAC',
        await asKey(key, { name: 'HMAC', hash: 'SHA-256' }, 'sign'),
        bytes,
      ),
    ),
  sha256: async bytes => new Uint8Array(await subtle.digest('SHA-256', bytes)),
};

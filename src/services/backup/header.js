import { hex } from '@scure/base';
import { SCHEMA_VERSION } from '../../db/migrations';
import { Failure } from '../../ports/Failure';

// docs/backup-format.md describes every byte of this.
export const HEADER_BYTES = 108;
const FORMAT = 1;
const PIN_ROUNDS = 310_000;
const AT = {
  format: 8,
  mode: 9,
  schema: 10,
  codeId: 12,
  createdAt: 16,
  pinSalt: 24,
  archiveSalt: 40,
  check: 72,
  checksum: 104,
};

const bytesOf = text => new TextEncoder().encode(text);
const MAGIC = bytesOf('ALCOVEBK');
const same = (a, b) => hex.encode(a) === hex.encode(b);

const fingerprint = async (crypto, bytes) =>
  (await crypto.sha256(bytes)).subarray(0, 4);

/** What settings keep of a PIN: enough to back up without asking for it. */
export async function pinSettings(crypto, pin, salt = crypto.randomBytes(16)) {
  const pinKey = await crypto.pbkdf2(bytesOf(pin), salt, PIN_ROUNDS);
  return {
    backupPinSalt: hex.encode(salt),
    backupPinKey: hex.encode(pinKey),
    backupPinCheck: hex.encode(await crypto.hmac(pinKey, salt)),
  };
}

async function keysFor(crypto, header, { backupPinKey, recoveryCode }) {
  const secret = hex.decode(backupPinKey + (recoveryCode ?? ''));
  const derive = info =>
    crypto.hkdf(secret, header.slice(AT.archiveSalt, AT.check), bytesOf(info));
  return {
    check: await crypto.hmac(await derive('check'), header.slice(0, AT.check)),
    key: await derive('data'),
  };
}

/** A new archive's `header`, and the `key` that seals what follows it. */
export async function writeHeader(crypto, settings, createdAt) {
  const header = new Uint8Array(HEADER_BYTES);
  const view = new DataView(header.buffer);
  header.set(MAGIC);
  header[AT.format] = FORMAT;
  view.setUint16(AT.schema, SCHEMA_VERSION);
  if (settings.recoveryCode) {
    header[AT.mode] = 1;
    header.set(
      await fingerprint(crypto, hex.decode(settings.recoveryCode)),
      AT.codeId,
    );
  }
  view.setUint32(AT.createdAt, Math.floor(createdAt / 2 ** 32));
  view.setUint32(AT.createdAt + 4, createdAt % 2 ** 32);
  header.set(hex.decode(settings.backupPinSalt), AT.pinSalt);
  header.set(crypto.randomBytes(32), AT.archiveSalt);
  const { check, key } = await keysFor(crypto, header, settings);
  header.set(check, AT.check);
  header.set(
    await fingerprint(crypto, header.slice(0, AT.checksum)),
    AT.checksum,
  );
  return { header, key };
}

/**
 * Tells from the header alone whether this app, PIN and recovery code can open an
 * archive. Gives its `key`, and the `secrets` that it was made with.
 */
export async function openHeader(
  crypto,
  header,
  { pin, knownCode, typedCode },
) {
  const intact =
    same(header.subarray(0, AT.format), MAGIC) &&
    same(
      header.subarray(AT.checksum),
      await fingerprint(crypto, header.slice(0, AT.checksum)),
    );
  if (!intact) {
    throw new Failure('backupDamaged');
  }
  if (
    header[AT.format] > FORMAT ||
    header[AT.schema] * 256 + header[AT.schema + 1] > SCHEMA_VERSION
  ) {
    throw new Failure('backupNewer');
  }
  const recoveryCode = header[AT.mode] ? (typedCode ?? knownCode) : null;
  const codeId = header.subarray(AT.codeId, AT.createdAt);
  if (
    header[AT.mode] &&
    !(
      recoveryCode &&
      same(codeId, await fingerprint(crypto, hex.decode(recoveryCode)))
    )
  ) {
    throw new Failure(typedCode === undefined ? 'codeNeeded' : 'codeIncorrect');
  }
  const secrets = {
    ...(await pinSettings(
      crypto,
      pin,
      header.slice(AT.pinSalt, AT.archiveSalt),
    )),
    recoveryCode,
  };
  const { check, key } = await keysFor(crypto, header, secrets);
  if (!same(check, header.subarray(AT.check, AT.checksum))) {
    throw new Failure('pinIncorrect');
  }
  return { header, key, secrets };
}

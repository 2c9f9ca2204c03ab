// Written from docs/backup-format.md alone, on Node's own crypto.
import {
  createCipheriv,
  createDecipheriv,
  createHash,
  createHmac,
  hkdfSync,
  pbkdf2Sync,
} from 'node:crypto';

const MIB = 2 ** 20;

function nonce(index, isLast) {
  const bytes = Buffer.alloc(12);
  bytes.writeUInt32BE(index, 7);
  bytes[11] = isLast ? 1 : 0;
  return bytes;
}

const cut = (bytes, size) =>
  Array.from({ length: Math.ceil(bytes.length / size) }, (_, i) =>
    bytes.subarray(i * size, (i + 1) * size),
  );

export function openArchive(bytes, pin, recoveryCode = '') {
  const header = Buffer.from(bytes.subarray(0, 108));
  const secret = Buffer.concat([
    pbkdf2Sync(pin, header.subarray(24, 40), 310_000, 32, 'sha256'),
    Buffer.from(recoveryCode, 'hex'),
  ]);
  const derive = info =>
    Buffer.from(hkdfSync('sha256', secret, header.subarray(40, 72), info, 32));
  const segments = cut(Buffer.from(bytes.subarray(108)), MIB + 16);
  const gcm = (create, i, all) =>
    create(
      'aes-256-gcm',
      derive('data'),
      nonce(i, i === all.length - 1),
    ).setAAD(header);

  const plain = Buffer.concat(
    segments.flatMap((segment, i, all) => {
      const decipher = gcm(createDecipheriv, i, all).setAuthTag(
        segment.subarray(-16),
      );
      return [decipher.update(segment.subarray(0, -16)), decipher.final()];
    }),
  );
  const records = [];
  for (let at = 0; at < plain.length; at += 5 + plain.readUInt32BE(at + 1)) {
    records.push({
      at,
      type: plain[at],
      body: plain.subarray(at + 5, at + 5 + plain.readUInt32BE(at + 1)),
    });
  }

  return {
    header,
    segments,
    plain,
    records,
    verifies:
      createHmac('sha256', derive('check'))
        .update(header.subarray(0, 72))
        .digest()
        .equals(header.subarray(72, 104)) &&
      createHash('sha256')
        .update(header.subarray(0, 104))
        .digest()
        .subarray(0, 4)
        .equals(header.subarray(104)),
    /** An archive that is sealed correctly around other contents. */
    reseal: contents =>
      Buffer.concat([
        header,
        ...cut(contents, MIB).flatMap((segment, i, all) => {
          const cipher = gcm(createCipheriv, i, all);
          return [cipher.update(segment), cipher.final(), cipher.getAuthTag()];
        }),
      ]),
  };
}

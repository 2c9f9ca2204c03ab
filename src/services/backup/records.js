import { Failure } from '../../ports/Failure';

// Inside the sealed stream, a record is a type byte, a 32-bit length and a body.
export const RECORD = {
  manifest: 1,
  rows: 2,
  attachment: 3,
  piece: 4,
  attachmentEnd: 5,
  end: 6,
};
const PREFIX_BYTES = 5;
const MAX_BODY_BYTES = 4 * 1024 * 1024;

export const toJson = value => new TextEncoder().encode(JSON.stringify(value));

export function fromJson(body) {
  try {
    return JSON.parse(new TextDecoder().decode(body));
  } catch (cause) {
    throw new Failure('backupDamaged', { cause });
  }
}

export function ensure(condition) {
  if (!condition) {
    throw new Failure('backupDamaged');
  }
}

export async function writeRecord(writer, type, body) {
  const prefix = Uint8Array.of(type, 0, 0, 0, 0);
  new DataView(prefix.buffer).setUint32(1, body.length);
  await writer.write(prefix);
  await writer.write(body);
}

/**
 * Gives a function for the next `{ type, body }` of a sealed reader, or null at its
 * very end. Each body is overwritten by the next.
 */
export function readRecords(reader) {
  const buffer = new Uint8Array(MAX_BODY_BYTES);
  let chunk = new Uint8Array(0);

  async function hasMore() {
    while (chunk?.length === 0) {
      chunk = await reader.next();
    }
    return chunk !== null;
  }

  async function take(length) {
    const bytes = buffer.subarray(0, length);
    for (let filled = 0; filled < length;) {
      ensure(await hasMore());
      const piece = chunk.subarray(0, length - filled);
      bytes.set(piece, filled);
      filled += piece.length;
      chunk = chunk.subarray(piece.length);
    }
    return bytes;
  }

  return async function next() {
    if (!(await hasMore())) {
      return null;
    }
    const prefix = await take(PREFIX_BYTES);
    const length = new DataView(prefix.buffer).getUint32(1);
    ensure(length <= MAX_BODY_BYTES);
    return { type: prefix[0], body: await take(length) };
  };
}

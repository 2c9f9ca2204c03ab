import { Failure } from '../ports/Failure';
import { createChunker } from './chunker';

// Attachments and backups are cut into chunks and each is sealed with
// AES-256-GCM. The nonce holds the chunk's number and whether it is the last,
// so a moved, dropped or added chunk fails. A key seals one stream, once.
export const CHUNK_BYTES = 1024 * 1024;
const TAG_BYTES = 16;
const SEALED_CHUNK_BYTES = CHUNK_BYTES + TAG_BYTES;

function nonceFor(index, isLast) {
  const nonce = new Uint8Array(12);
  new DataView(nonce.buffer).setUint32(7, index);
  nonce[11] = isLast ? 1 : 0;
  return nonce;
}

export const sealedSize = plainBytes =>
  plainBytes + Math.max(Math.ceil(plainBytes / CHUNK_BYTES), 1) * TAG_BYTES;

/** Await `write` with pieces of any size, then `end`; `sink` gets each chunk. */
export function createSealedWriter({ crypto, key, aad, sink }) {
  let index = 0;
  return createChunker(CHUNK_BYTES, async (chunk, isLast) =>
    sink(await crypto.seal(key, nonceFor(index++, isLast), chunk, aad)),
  );
}

/**
 * `next` gives each plain chunk of `size` sealed bytes, fetched in order with
 * `read(offset, length)`, then null. It rejects with 'fileDamaged'.
 */
export function createSealedReader({ crypto, key, aad, size, read }) {
  let index = 0;
  let isLast = false;

  return {
    async next() {
      if (isLast) {
        return null;
      }
      const offset = index * SEALED_CHUNK_BYTES;
      const length = Math.min(SEALED_CHUNK_BYTES, size - offset);
      const ends = offset + length === size;
      const plain =
        length >= TAG_BYTES &&
        (await crypto.unseal(
          key,
          nonceFor(index, ends),
          await read(offset, length),
          aad,
        ));
      if (!plain) {
        throw new Failure('fileDamaged');
      }
      index += 1;
      isLast = ends;
      return plain;
    },
  };
}

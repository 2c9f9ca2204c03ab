/**
 * Gathers bytes into chunks of `size` for `flush(chunk, isLast)`, in one buffer
 * that is used again. Await `write` with pieces of any length, then `end`.
 */
export function createChunker(size, flush) {
  const chunk = new Uint8Array(size);
  let filled = 0;

  return {
    async write(bytes) {
      for (let offset = 0; offset < bytes.length;) {
        if (filled === size) {
          await flush(chunk, false);
          filled = 0;
        }
        const piece = bytes.subarray(offset, offset + size - filled);
        chunk.set(piece, filled);
        filled += piece.length;
        offset += piece.length;
      }
    },
    end: () => flush(chunk.subarray(0, filled), true),
  };
}

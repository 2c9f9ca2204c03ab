import { hex } from '@scure/base';
import { Failure } from '../../src/ports/Failure';
import { createChunker } from '../../src/services/chunker';

const UNFINISHED = '.partial';
// Dropbox hashes a file in blocks of this size.
const BLOCK_BYTES = 4 * 1024 * 1024;

function accepted({ result, refusal }) {
  if (refusal) {
    const code =
      (refusal.startsWith('path/insufficient_space') && 'driveFull') ||
      (refusal.startsWith('path/not_found') && 'backupGone');
    throw new Failure(code || 'driveFailed');
  }
  return result;
}

export function createFolder(call, crypto) {
  async function listFiles(signal) {
    let page = accepted(
      await call('files/list_folder', { path: '' }, { signal }),
    );
    const entries = [...page.entries];
    while (page.has_more) {
      page = accepted(
        await call(
          'files/list_folder/continue',
          { cursor: page.cursor },
          { signal },
        ),
      );
      entries.push(...page.entries);
    }
    return entries.filter(entry => entry['.tag'] === 'file');
  }

  /** A call that is repeated after its reply was lost is refused, so look whether it landed. */
  const landed = async (answer, name, signal) =>
    (answer.refusal &&
      (await listFiles(signal)).find(file => file.name === name)) ||
    accepted(answer);

  async function sendBlocks(source, signal) {
    const started = accepted(
      await call(
        'files/upload_session/start',
        {},
        { bytes: new Uint8Array(0), signal },
      ),
    );
    const cursor = { session_id: started.session_id, offset: 0 };
    let digests = '';
    const blocks = createChunker(BLOCK_BYTES, async bytes => {
      digests += hex.encode(await crypto.sha256(bytes));
      const answer = await call(
        'files/upload_session/append_v2',
        { cursor },
        { bytes, signal },
      );
      cursor.offset += bytes.length;
      if (answer.error?.correct_offset !== cursor.offset) {
        accepted(answer);
      }
    });
    await source.writeTo(blocks.write);
    await blocks.end();
    return {
      cursor,
      hash: hex.encode(await crypto.sha256(hex.decode(digests))),
    };
  }

  return {
    list: async ({ unfinished = false, signal } = {}) =>
      (await listFiles(signal))
        .filter(({ name }) => name.endsWith(UNFINISHED) === unfinished)
        .map(({ id, name, size }) => ({ id, name, sizeBytes: size })),

    async upload(name, source, { signal } = {}) {
      // Dropbox itself says that it is full only once everything has been sent.
      const { used, allocation } = accepted(
        await call('users/get_space_usage', undefined, { signal }),
      );
      if (
        allocation.allocated > 0 &&
        (allocation.used ?? used) + source.size > allocation.allocated
      ) {
        throw new Failure('driveFull');
      }
      const { cursor, hash } = await sendBlocks(source, signal);
      const commit = {
        path: `/${name}${UNFINISHED}`,
        mode: 'add',
        autorename: false,
        mute: true,
      };
      const file = await landed(
        await call(
          'files/upload_session/finish',
          { cursor, commit },
          { bytes: new Uint8Array(0), signal },
        ),
        name + UNFINISHED,
        signal,
      );
      if (file.size !== cursor.offset || file.content_hash !== hash) {
        throw new Failure('driveFailed');
      }
      await landed(
        await call(
          'files/move_v2',
          { from_path: commit.path, to_path: `/${name}` },
          { signal },
        ),
        name,
        signal,
      );
    },

    download: async (id, { signal, ...range }) =>
      accepted(await call('files/download', { path: id }, { range, signal })),

    async delete(id, { signal } = {}) {
      const answer = await call('files/delete_v2', { path: id }, { signal });
      if (!answer.refusal?.startsWith('path_lookup/not_found')) {
        accepted(answer);
      }
    },

    signOut: () => call('auth/token/revoke'),
  };
}

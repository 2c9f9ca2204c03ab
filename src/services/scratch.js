import { Failure } from '../ports/Failure';
import { randomHex } from './ids';

const PICKS = 'cache/picks';
const VIEWS = 'cache/views';
const EXPORTS = 'cache/exports';

/**
 * The temporary files. This outlives a lock, because a picker can come back
 * after one: its pick then waits here until the next unlock.
 */
export function createScratch(device) {
  const { files, picker } = device;
  const unsettled = new Set();
  let openPickers = 0;
  let lost = [];

  // What cannot be removed now goes in a later sweep.
  const quietly = work => work.catch(() => {});
  const remove = path => quietly(files.remove(path));

  async function newFolder(parent) {
    const folder = `${parent}/${randomHex(device, 8)}`;
    await files.makeFolder(folder);
    return folder;
  }

  // A picker may report no size, or a wrong one.
  async function measure(path, maxBytes) {
    const size = await files.size(path);
    if (!size || size > maxBytes) {
      throw new Failure(size ? 'tooLarge' : 'fileEmpty');
    }
    return size;
  }

  async function sweepPicks() {
    if (openPickers > 0) {
      return;
    }
    const spared = [...unsettled].map(({ folder }) => folder);
    const [names] = await Promise.all([files.list(PICKS), picker.sweep()]);
    const folders = names.map(name => `${PICKS}/${name}`);
    await Promise.all(
      folders.filter(folder => !spared.includes(folder)).map(remove),
    );
  }

  const sweep = () => Promise.all([remove(VIEWS), quietly(sweepPicks())]);

  return {
    remove,
    sweep,
    // An export is encrypted, and may still be on its way to another app at a lock.
    async sweepAtLaunch() {
      lost = (await quietly(files.list(PICKS))) ?? [];
      await Promise.all([sweep(), remove(EXPORTS)]);
    },
    /** The picks that were under way when the app last ended, given once. */
    takeLostPicks: () => lost.splice(0),
    newExportFolder: () => newFolder(EXPORTS),
    newViewFolder: () => remove(VIEWS).then(() => newFolder(VIEWS)),

    /**
     * Opens a picker. The pick's `file` is a promise of `{ path, name, mimeType,
     * sizeBytes }` or null, and sweeps spare its copy until `settle` is called.
     */
    pick(source, { maxBytes, sessionId }) {
      const pick = { source, sessionId };
      unsettled.add(pick);
      openPickers += 1;
      pick.file = (async () => {
        try {
          pick.folder = await newFolder(PICKS);
          const path = `${pick.folder}/copy`;
          const picked = await picker.pick(source, { path, maxBytes });
          return (
            picked && {
              ...picked,
              path,
              sizeBytes: await measure(path, maxBytes),
            }
          );
        } finally {
          openPickers -= 1;
        }
      })();
      return pick;
    },

    unsettledPicks: () => [...unsettled],

    settle(pick) {
      unsettled.delete(pick);
      return quietly(sweepPicks());
    },
  };
}

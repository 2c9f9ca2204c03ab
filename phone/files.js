import { Failure } from '../src/ports/Failure';

const NEARLY_FULL_BYTES = 50 * 1024 * 1024;

/** Where a data/ or cache/ path is today. iOS moves the app's folders at each update. */
export const locate = (fs, path) =>
  `${path.startsWith('data/') ? fs.DocumentDirectoryPath : fs.CachesDirectoryPath}/${path}`;

export function createFiles({ fs, base64 }) {
  const ifThere = async (path, work, otherwise) =>
    (await fs.exists(locate(fs, path))) ? work(locate(fs, path)) : otherwise;
  const size = path =>
    ifThere(path, async file => Number((await fs.stat(file)).size), null);
  const freeSpace = async () => (await fs.getFSInfo()).freeSpace;

  // The library's error codes do not tell a full disk from anything else.
  async function failWrite(cause) {
    throw new Failure(
      (await freeSpace()) < NEARLY_FULL_BYTES ? 'storageFull' : 'storageFailed',
      { cause },
    );
  }

  return {
    size,
    freeSpace,
    list: path => ifThere(path, fs.readdir, []),
    remove: path => ifThere(path, fs.unlink),
    makeFolder: path =>
      fs
        .mkdir(locate(fs, path), { NSURLIsExcludedFromBackupKey: true })
        .catch(failWrite),

    async read(path, offset, length) {
      const bytes = base64.toByteArray(
        await fs.read(locate(fs, path), length, offset, 'base64'),
      );
      // Android reads once and gives whatever came.
      if (bytes.length !== length) {
        throw new Failure('storageFailed');
      }
      return bytes;
    },

    async append(path, bytes) {
      const expected = (await size(path)) + bytes.length;
      await fs
        .appendFile(
          locate(fs, path),
          bytes.length > 0 ? base64.fromByteArray(bytes) : '',
          'base64',
        )
        .catch(failWrite);
      // iOS reports success when it could not open the file.
      if ((await size(path)) !== expected) {
        await failWrite();
      }
    },
  };
}

export const createFontReader =
  ({ fs, base64, isAndroid }) =>
  async fileName =>
    base64.toByteArray(
      await (isAndroid
        ? fs.readFileAssets(`fonts/${fileName}`, 'base64')
        : fs.readFile(`${fs.MainBundlePath}/${fileName}`, 'base64')),
    );

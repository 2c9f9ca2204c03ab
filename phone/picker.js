import { Failure } from '../src/ports/Failure';
import { locate } from './files';

const PHOTO = { mediaType: 'photo', assetRepresentationMode: 'compatible' };
const PHOTO_FAILURES = {
  camera_unavailable: 'noCamera',
  permission: 'accessDenied',
};
// How the two pickers, and iOS itself, name their copies.
const LEFTOVER =
  /^(rn_image_picker_lib_temp_|[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12})|-Inbox$/i;
// iOS cannot present a picker from a sheet that is on its way out.
const SHEET_LEAVES_MS = 150;

const pathOf = uri => decodeURIComponent(uri.replace(/^file:(\/\/)?/, ''));

export function createPicker({
  fs,
  imagePicker,
  documentPicker,
  permissions,
  isAndroid,
}) {
  async function pickPhoto(launch) {
    const { didCancel, errorCode, assets } = await launch(PHOTO);
    if (!didCancel && !assets?.[0]?.uri) {
      throw new Failure(PHOTO_FAILURES[errorCode] ?? 'fileUnreadable');
    }
    return didCancel ? null : { ...assets[0], name: assets[0].fileName };
  }

  const sources = {
    async camera() {
      // Android's camera app needs no permission. On iOS the picker never reports a denial.
      const answer = isAndroid
        ? 'granted'
        : await permissions.request(permissions.PERMISSIONS.IOS.CAMERA);
      if (answer !== 'granted') {
        throw new Failure(
          answer === 'unavailable' ? 'noCamera' : 'accessDenied',
        );
      }
      return pickPhoto(imagePicker.launchCamera);
    },

    gallery: () => pickPhoto(imagePicker.launchImageLibrary),

    async file(maxBytes) {
      const [file] = await documentPicker.pick({ mode: 'import' });
      if (file.size > maxBytes) {
        throw new Failure('tooLarge');
      }
      const [copy] = await documentPicker.keepLocalCopy({
        files: [{ uri: file.uri, fileName: 'copy' }],
        destination: 'cachesDirectory',
      });
      if (copy.status !== 'success') {
        throw new Failure(file.size === 0 ? 'fileEmpty' : 'fileUnreadable');
      }
      return { ...file, uri: copy.localUri };
    },
  };

  return {
    async pick(source, { path, maxBytes }) {
      await new Promise(resolve =>
        setTimeout(resolve, isAndroid ? 0 : SHEET_LEAVES_MS),
      );
      try {
        const picked = await sources[source](maxBytes);
        if (picked) {
          await fs.moveFile(pathOf(picked.uri), locate(fs, path));
        }
        return (
          picked && { name: picked.name ?? null, mimeType: picked.type ?? null }
        );
      } catch (cause) {
        if (cause.code === documentPicker.errorCodes.OPERATION_CANCELED) {
          return null;
        }
        throw cause instanceof Failure
          ? cause
          : new Failure('fileUnreadable', { cause });
      }
    },

    async sweep() {
      for (const folder of new Set([
        fs.CachesDirectoryPath,
        fs.TemporaryDirectoryPath,
      ])) {
        const leftovers = (await fs.readDir(folder)).filter(({ name }) =>
          LEFTOVER.test(name),
        );
        await Promise.allSettled(leftovers.map(({ path }) => fs.unlink(path)));
      }
    },
  };
}

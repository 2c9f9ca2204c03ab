import { Failure } from '../src/ports/Failure';
import { locate } from './files';

export const createViewer = ({ fileViewer, fs, AppState, isAndroid }) => ({
  async open(path, { name, onClose }) {
    try {
      await fileViewer.open(locate(fs, path), {
        displayName: name,
        onDismiss: isAndroid ? undefined : onClose,
      });
    } catch (cause) {
      throw new Failure('noViewer', { cause });
    }
    // Some Android viewers answer before they have read the file, so wait for the user.
    if (isAndroid) {
      const subscription = AppState.addEventListener('change', state => {
        if (state === 'active') {
          subscription.remove();
          onClose();
        }
      });
    }
  },
});

export const createShare = ({ shareSheet, fs, isAndroid }) => ({
  open: (path, type) =>
    shareSheet.open({
      url: `file://${locate(fs, path)}`,
      type,
      failOnCancel: false,
    }),
  answersEarly: isAndroid,
});

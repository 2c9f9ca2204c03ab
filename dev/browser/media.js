import { Failure } from '../../src/ports/Failure';
import { closeDialog, showMessage } from './SystemDialogs';

const chooseFile = accept =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
    });
    input.onchange = input.oncancel = () => resolve(input.files[0]);
    input.click();
  });

function previewOf(url, name, mimeType) {
  if (mimeType.startsWith('image/')) {
    return <img src={url} alt={name} />;
  }
  if (['application/pdf', 'text/plain'].includes(mimeType)) {
    return <iframe src={url} title={name} />;
  }
  return (
    <a href={url} download={name}>
      Download it to open it
    </a>
  );
}

/** Files in and out: a real file chooser, a preview and a download. */
export function createMedia({ disk, files, faults, lifecycle }) {
  const urlOf = (path, type) =>
    URL.createObjectURL(new Blob([disk.read(path)], { type }));

  return {
    picker: {
      async pick(source, { path }) {
        if (source === 'camera' && faults.cameraDenied) {
          throw new Failure('accessDenied');
        }
        const file = await chooseFile(source === 'file' ? '' : 'image/*');
        if (!file) {
          return null;
        }
        await files.append(path, new Uint8Array(await file.arrayBuffer()));
        return { name: file.name, mimeType: file.type || null };
      },
      async sweep() {},
    },

    viewer: {
      async open(path, { name, mimeType, onClose }) {
        const url = urlOf(path, mimeType);
        const stopWatching = lifecycle.onChange(closeDialog);
        showMessage(name, previewOf(url, name, mimeType), ['Close']).then(
          () => {
            stopWatching();
            URL.revokeObjectURL(url);
            onClose();
          },
        );
      },
    },

    share: {
      async open(path, mimeType) {
        Object.assign(document.createElement('a'), {
          href: urlOf(path, mimeType),
          download: path.split('/').pop(),
        }).click();
      },
      answersEarly: false,
    },
  };
}

import { openDB } from 'idb';
import { createMemoryBackupStore } from '../../test/support/memoryBackupStore';
import { showMessage } from './SystemDialogs';

/** The stand-in drive. It is stored apart from the phone, so it outlives "New phone". */
export async function createBrowserDrive(faults) {
  const store = await openDB('alcove-drive', 1, {
    upgrade: db => db.createObjectStore('files', { keyPath: 'id' }),
  });
  const drive = createMemoryBackupStore({
    faults,
    files: new Map((await store.getAll('files')).map(file => [file.id, file])),
    onChange: (id, file) =>
      file ? store.put('files', file) : store.delete('files', id),
  });
  return {
    ...drive,
    name: 'Dropbox',
    async signIn() {
      const text = (
        <p>
          This stands in for signing in through the browser. The drive is kept
          in this browser too.
        </p>
      );
      return (await showMessage('Let Alcove use its own folder?', text, [
        'Allow',
        'Cancel',
      ])) === 'Allow'
        ? drive.signIn()
        : null;
    },
  };
}

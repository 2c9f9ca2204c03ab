import { selectRow } from '../../db/rows';
import { viewerFileName } from '../../rules/attachment';

/** Gives `open(id)`, which shows a decrypted copy and removes it afterwards. */
export function createViewing({ db, device, cabinet, scratch, jobs }) {
  async function decrypt(attachment, path, { pace, onProgress }) {
    const reader = await cabinet.open(attachment);
    let done = 0;
    for (let bytes; (bytes = await reader.next()); done += bytes.length) {
      onProgress?.({ done, total: attachment.sizeBytes });
      await device.files.append(path, bytes);
      await pace();
    }
  }

  return async function open(id, controls) {
    const attachment = await db.read(sql => selectRow(sql, 'attachments', id));
    const folder = await scratch.newViewFolder();
    const path = `${folder}/${viewerFileName(attachment)}`;
    const onClose = () => scratch.remove(folder);
    try {
      await jobs.run(job => decrypt(attachment, path, job), controls);
      // Outside the job, so that a viewer that never answers cannot hold up a lock.
      await device.viewer.open(path, {
        name: attachment.fileName,
        mimeType: attachment.mimeType,
        onClose,
      });
    } catch (error) {
      await onClose();
      throw error;
    }
  };
}

import { filetypeinfo } from 'magic-bytes.js';
import mime from 'mime/lite.js';

export const MAX_ATTACHMENT_BYTES = 25 * 1024 * 1024;
export const MAX_ATTACHMENTS = 20;

const UNKNOWN_TYPE = 'application/octet-stream';

/**
 * A file's type. Photo pickers mislabel what they convert, so a picture is known
 * by its first bytes; anything else by its name, then by the picker's word.
 */
export function typeOf({ name, mimeType }, firstBytes) {
  const stated = mime.getType(name ?? '') ?? mimeType ?? UNKNOWN_TYPE;
  const doubtful = stated.startsWith('image/') || stated === UNKNOWN_TYPE;
  const seen =
    doubtful &&
    filetypeinfo(firstBytes.subarray(0, 100)).find(type => type.mime);
  return seen ? seen.mime : stated;
}

/** A plain name for the viewer's copy, with the extension that viewers go by. */
export function viewerFileName({ fileName, mimeType }) {
  const known = mimeType !== UNKNOWN_TYPE && mime.getExtension(mimeType);
  return `attachment.${known || (/\.([a-z0-9]{1,8})$/i.exec(fileName)?.[1] ?? 'bin')}`;
}

import { insertRows } from '../../db/rows';
import { COPIED_TABLES, deleteAllRecords } from '../../db/snapshot';
import { CHUNK_BYTES, createSealedReader, sealedSize } from '../sealing';
import { HEADER_BYTES } from './header';
import { RECORD, ensure, fromJson, readRecords } from './records';

const BYTES_PER_DOWNLOAD = sealedSize(4 * CHUNK_BYTES);

/** The archive's records, downloaded a few chunks at a time. */
export function downloadRecords(
  { backup, header, key },
  { crypto, drive, signal, pace, onProgress },
) {
  const size = backup.sizeBytes - HEADER_BYTES;
  let held;
  async function read(offset, length) {
    await pace();
    onProgress?.({ done: offset, total: size });
    const within = offset % BYTES_PER_DOWNLOAD;
    if (within === 0) {
      held = await drive.download(backup.remoteId, {
        offset: HEADER_BYTES + offset,
        length: Math.min(BYTES_PER_DOWNLOAD, size - offset),
        signal,
      });
    }
    return held.subarray(within, within + length);
  }
  return readRecords(
    createSealedReader({ crypto, key, aad: header, size, read }),
  );
}

/** Stores an attachment under a new name and key; null if the backup had to leave it out. */
async function unpackFile(row, next, cabinet) {
  const { localPath, fileKey, write, end } = await cabinet.create();
  let written = 0;
  let record;
  while ((record = await next())?.type === RECORD.piece) {
    await write(record.body);
    written += record.body.length;
  }
  await end();
  ensure(record?.type === RECORD.attachmentEnd);
  const { whole } = fromJson(record.body);
  ensure(!whole || written === row.sizeBytes);
  return whole ? { ...row, localPath, fileKey } : null;
}

/** Reads an archive to its end. It adds files to the cabinet and changes no row. */
export async function unpack(next, cabinet) {
  let record = await next();
  ensure(record?.type === RECORD.manifest);
  const manifest = fromJson(record.body);
  const batches = [];
  const attachments = [];
  while ((record = await next())?.type === RECORD.rows) {
    batches.push(record.body.slice());
  }
  for (; record?.type === RECORD.attachment; record = await next()) {
    attachments.push(await unpackFile(fromJson(record.body), next, cabinet));
  }
  ensure(record?.type === RECORD.end && (await next()) === null);
  ensure(attachments.length === manifest.counts?.attachments);
  return { manifest, batches, attachments: attachments.filter(Boolean) };
}

export async function replaceRecords(
  sql,
  { manifest, batches, attachments },
  pace,
) {
  await deleteAllRecords(sql);
  const expected = { ...manifest.counts };
  for (const batch of batches) {
    const { table, rows } = fromJson(batch);
    ensure(COPIED_TABLES.includes(table));
    await insertRows(sql, table, rows);
    expected[table] -= rows.length;
    await pace();
  }
  ensure(COPIED_TABLES.every(table => expected[table] === 0));
  await insertRows(sql, 'attachments', attachments);
}

import { selectSettings } from '../../db/settings';
import {
  COPIED_TABLES,
  selectAttachmentsWithOwners,
  walkTable,
} from '../../db/snapshot';
import { createSealedWriter, sealedSize } from '../sealing';
import { preferencesOf } from '../settings';
import { HEADER_BYTES, writeHeader } from './header';
import { RECORD, toJson, writeRecord } from './records';

const BATCH_CHARACTERS = 256 * 1024;
const BYTES_AROUND_ATTACHMENT = 512;

/** Every row as it stands at one moment: `{ settings, manifest, batches, attachments }`. */
export async function takeSnapshot(sql, pace) {
  const settings = await selectSettings(sql);
  const attachments = await selectAttachmentsWithOwners(sql);
  const counts = { attachments: attachments.length };
  const batches = [];
  for (const table of COPIED_TABLES) {
    let batch = '';
    const endBatch = () => {
      batches.push(
        new TextEncoder().encode(
          `{"table":"${table}","rows":[${batch.slice(1)}]}`,
        ),
      );
      batch = '';
    };
    counts[table] = 0;
    await walkTable(sql, table, rows => {
      counts[table] += rows.length;
      for (const row of rows) {
        batch += `,${JSON.stringify(row)}`;
        if (batch.length > BATCH_CHARACTERS) {
          endBatch();
        }
      }
      return pace();
    });
    endBatch();
  }
  const { practiceId, foldVersion } = settings;
  return {
    settings,
    attachments,
    batches,
    manifest: {
      practiceId,
      foldVersion,
      preferences: preferencesOf(settings),
      counts,
    },
  };
}

/** Writes an attachment's pieces, and says whether its file was whole. */
async function packFile(writer, cabinet, attachment) {
  try {
    const reader = await cabinet.open(attachment);
    for (let piece; (piece = await reader.next());) {
      await writeRecord(writer, RECORD.piece, piece);
    }
    return true;
  } catch (error) {
    if (error.code !== 'fileDamaged') {
      throw error;
    }
    return false;
  }
}

/**
 * A snapshot as the `bytes` that a BackupStore uploads. Once written, `size` is
 * exact and `damaged` lists the attachments that were left out.
 */
export function pack(
  { settings, manifest, batches, attachments },
  { crypto, cabinet, createdAt, pace, onProgress },
) {
  const plainBytes = [
    ...batches.map(({ length }) => length),
    ...attachments.map(({ sizeBytes }) => sizeBytes + BYTES_AROUND_ATTACHMENT),
  ];
  const archive = {
    size:
      HEADER_BYTES +
      sealedSize(plainBytes.reduce((sum, bytes) => sum + bytes, 0)),
    damaged: [],

    async writeTo(upload) {
      let done = 0;
      async function sink(chunk) {
        await pace();
        await upload(chunk);
        done += chunk.length;
        onProgress?.({ done, total: Math.max(archive.size, done) });
      }

      const { header, key } = await writeHeader(crypto, settings, createdAt);
      await sink(header);
      const writer = createSealedWriter({ crypto, key, aad: header, sink });
      await writeRecord(writer, RECORD.manifest, toJson(manifest));
      for (const batch of batches) {
        await writeRecord(writer, RECORD.rows, batch);
      }
      for (const attachment of attachments) {
        // This phone's path and key for the file stay on this phone.
        const { localPath, fileKey, fullName, startAt, ...row } = attachment;
        await writeRecord(writer, RECORD.attachment, toJson(row));
        const whole = await packFile(writer, cabinet, attachment);
        await writeRecord(writer, RECORD.attachmentEnd, toJson({ whole }));
        if (!whole) {
          archive.damaged.push({
            id: row.id,
            fileName: row.fileName,
            fullName,
            startAt,
          });
        }
      }
      await writeRecord(writer, RECORD.end, new Uint8Array(0));
      await writer.end();
      archive.size = done;
    },
  };
  return archive;
}

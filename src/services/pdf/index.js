import { selectClient } from '../../db/clients';
import { selectEntriesBetween } from '../../db/entries';
import { selectClientPayments } from '../../db/payments';
import { selectClientSessions } from '../../db/sessions';
import { createFormats } from '../../i18n/formats';
import { Failure, wasCalledOff } from '../../ports/Failure';
import { dayOf } from '../../rules/days';
import { exportFileName } from '../../rules/export';
import { MINUTE } from '../../rules/session';
import { caseHistoryRows } from './caseHistory';
import { statementRows } from './statement';

const LETTER_REGIONS = 'US CA MX PH CL CO CR DO GT NI PA PR SV VE BZ'.split(
  ' ',
);
// Android answers before the receiving app has read the file.
const SHARE_GRACE_MS = 2 * MINUTE;

function asExportFailure(cause) {
  throw wasCalledOff(cause) ? cause : new Failure('exportFailed', { cause });
}

export function createExports({ db, device, settings, scratch, jobs }) {
  async function build(clientId, options, { pace, onProgress }) {
    const range = [
      options.firstDay || '0000-01-01',
      options.lastDay || '9999-12-31',
    ];
    const isHistory = options.kind === 'history';
    const records = await db.read(async sql => ({
      client: await selectClient(sql, clientId),
      entries: isHistory
        ? await selectEntriesBetween(sql, clientId, ...range)
        : [],
      sessions: await selectClientSessions(sql, clientId),
      payments: await selectClientPayments(sql, clientId),
    }));
    const { currency, practitionerDetails } = settings.current();
    const today = dayOf(device.clock.now());
    const formats = createFormats(device, currency);
    const rows = (isHistory ? caseHistoryRows : statementRows)({
      ...records,
      options,
      range,
      today,
      formats,
      practitionerDetails,
    });

    // Over a megabyte of code, so it waits for the first export.
    const { PdfVault } = await import('./PdfVault');
    const sealed = await PdfVault.seal(
      {
        rows,
        footer: records.client.fullName,
        paper: LETTER_REGIONS.includes(device.locale().region)
          ? 'Letter'
          : 'A4',
        password: options.password,
      },
      { device, pace, onProgress },
    );
    return {
      ...sealed,
      fileName: exportFileName(options.kind, records.client.fullName, today),
    };
  }

  async function share({ fileName, bytes }) {
    const folder = await scratch.newExportFolder();
    let stillBeingRead = false;
    try {
      await device.files.append(`${folder}/${fileName}`, bytes);
      await device.share.open(`${folder}/${fileName}`, 'application/pdf');
      stillBeingRead = device.share.answersEarly;
    } finally {
      if (stillBeingRead) {
        setTimeout(() => scratch.remove(folder), SHARE_GRACE_MS);
      } else {
        await scratch.remove(folder);
      }
    }
  }

  return {
    /** An encrypted PDF in memory: `{ fileName, bytes }`, and the characters `missing` from its fonts. */
    build: (clientId, options, controls) =>
      jobs
        .run(job => build(clientId, options, job), controls)
        .catch(asExportFailure),

    share: pdf => share(pdf).catch(asExportFailure),
  };
}

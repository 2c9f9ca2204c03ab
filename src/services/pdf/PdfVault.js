import { PDFDocument } from '@cantoo/pdf-lib';
import { t } from '../../i18n';
import { randomHex } from '../ids';
import { loadFaces } from './faces';
import { createTypesetter } from './lines';
import { createPages } from './pages';
import { createShaper } from './shaping';

export const PdfVault = {
  /** Sets rows (see parts.js) on pages and encrypts them with AES-256, revision 6. */
  async seal({ rows, footer, paper, password }, { device, pace, onProgress }) {
    const pdf = await PDFDocument.create({ updateMetadata: false });
    const texts = [
      footer,
      ...rows.flatMap(({ cells }) => cells.map(({ text }) => text)),
    ];
    const { faces, missing } = await loadFaces(pdf, texts, { device, pace });
    const pages = createPages({
      pdf,
      paper,
      faces,
      typeset: createTypesetter(createShaper(faces)),
    });

    const total = 2 * rows.length;
    for (const [done, row] of rows.entries()) {
      pages.place(row);
      onProgress?.({ done, total });
      await pace();
    }
    for (let index = 0; index < pages.count(); index++) {
      pages.finish(
        index,
        footer,
        t('pdf.page', { page: index + 1, pages: pages.count() }),
      );
      onProgress?.({ done: rows.length * (1 + index / pages.count()), total });
      await pace();
    }

    pdf.setTitle(t('pdf.neutralTitle'));
    pdf.encrypt({
      algorithm: 'AES-256',
      userPassword: password,
      // With no owner password, some readers open the file with none at all.
      ownerPassword: randomHex(device, 32),
      permissions: {
        printing: 'highResolution',
        copying: true,
        contentAccessibility: true,
      },
    });
    // The library encrypts only streams, so every string must go inside one.
    const bytes = await pdf.save({ useObjectStreams: true });
    await pace();
    return { bytes, missing };
  },
};

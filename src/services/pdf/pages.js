import { PDFName, PageSizes } from '@cantoo/pdf-lib';
import { light } from '../../theme/palettes';

const MARGIN = 56;
const FOOT = 70;

const STYLES = {
  title: { size: 22, leading: 30, bold: true, ink: 'accent' },
  section: { size: 13, leading: 19, bold: true, ink: 'text' },
  date: { size: 10, leading: 15, bold: true, ink: 'accent' },
  strong: { size: 10.5, leading: 15, bold: true, ink: 'text' },
  body: { size: 10, leading: 15, ink: 'text' },
  note: { size: 9.5, leading: 15, ink: 'secondary' },
  label: { size: 9, leading: 15, ink: 'secondary' },
};

const colour = ink =>
  [1, 3, 5]
    .map(at => (parseInt(light[ink].slice(at, at + 2), 16) / 255).toFixed(3))
    .join(' ');

// A list item in Arabic or Hebrew has its marker on the right.
const mirrored = cell => ({
  ...cell,
  from: 1 - cell.to,
  to: 1 - cell.from,
  align: cell.align && 'left',
});

/** Flows rows down pages, as PDF drawing operators, and adds each page to `pdf`. */
export function createPages({ pdf, paper, faces, typeset }) {
  const [pageWidth, pageHeight] = PageSizes[paper];
  const width = pageWidth - 2 * MARGIN;
  const pages = [[]];
  let y = pageHeight - MARGIN;

  function set(cell) {
    const { bold, size } = STYLES[cell.style];
    return {
      ...cell,
      lines: typeset(cell.text, bold, ((cell.to - cell.from) * width) / size),
    };
  }

  function drawLine({ style, from, to, align, lines }, index, baseline) {
    const line = lines[index];
    if (!line?.runs.length) {
      return '';
    }
    const { size, ink } = STYLES[style];
    const flushRight = align ? align === 'right' : line.rightToLeft;
    const x =
      MARGIN + (flushRight ? to * width - line.width * size : from * width);
    const glyphs = line.runs.map(({ face, codes }, i) =>
      face === line.runs[i - 1]?.face
        ? codes
        : `${i ? ']TJ' : ''} /${face.name} 1 Tf [${codes}`,
    );
    return `BT ${colour(ink)} rg ${size} 0 0 ${size} ${x.toFixed(2)} ${baseline.toFixed(2)} Tm${glyphs.join('').replace(/></g, '')}]TJ ET`;
  }

  const drawRule = height =>
    `${colour('tintEdge')} RG 0.5 w ${MARGIN} ${height.toFixed(2)} m ${MARGIN + width} ${height.toFixed(2)} l S`;

  function place({ before = 0, keep = 0, rule, head, mirrors, ...row }) {
    const asWritten = row.cells.map(set);
    const cells =
      mirrors && asWritten[1].lines[0].rightToLeft
        ? asWritten.map(mirrored)
        : asWritten;
    const { leading } = STYLES[cells[0].style];
    const height = Math.max(...cells.map(({ lines }) => lines.length));
    y -= before;
    for (let index = 0; index < height; index++) {
      if (y - leading - (index === height - 1 ? keep : 0) < FOOT) {
        pages.push([]);
        y = pageHeight - MARGIN;
        if (head) {
          place(head);
          y -= before;
        }
      }
      y -= leading;
      pages[pages.length - 1].push(
        ...cells.map(cell => drawLine(cell, index, y + leading * 0.27)),
      );
    }
    if (rule) {
      y -= 4;
      pages[pages.length - 1].push(drawRule(y));
    }
  }

  return {
    place,
    count: () => pages.length,

    finish(index, name, pageNumber) {
      const footer = [
        { text: name, style: 'label', from: 0, to: 0.78, align: 'left' },
        { text: pageNumber, style: 'label', from: 0.78, to: 1, align: 'right' },
      ].map(set);
      const footLines = [0, 1].flatMap(line =>
        footer.map(cell => drawLine(cell, line, FOOT - 28 - 12 * line)),
      );
      const operators = [
        ...pages[index],
        drawRule(FOOT - 14),
        ...footLines,
      ].join('\n');
      const { node } = pdf.addPage([pageWidth, pageHeight]);
      faces.forEach(face =>
        node.setFontDictionary(PDFName.of(face.name), face.ref),
      );
      node.addContentStream(
        pdf.context.register(pdf.context.flateStream(operators)),
      );
      pages[index] = null;
    },
  };
}

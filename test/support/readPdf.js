const { execFileSync } = require('node:child_process');
const { readFileSync } = require('node:fs');

/** Opens a PDF in pdf.js, in a process of its own: `{ pages, size }`, or `{ refusal }`. */
exports.readPdf = (bytes, password = '') =>
  JSON.parse(
    execFileSync(process.execPath, [__filename, password], {
      input: Buffer.from(bytes),
      maxBuffer: 2 ** 28,
    }),
  );

async function read(password) {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({
    data: new Uint8Array(readFileSync(0)),
    password,
    verbosity: 0,
  }).promise;
  const result = {
    pages: [],
    rightmost: 0,
    size: (await pdf.getPage(1)).view.slice(2).map(Math.round),
  };
  for (let number = 1; number <= pdf.numPages; number++) {
    const { items } = await (await pdf.getPage(number)).getTextContent();
    result.pages.push(
      items.map(({ str, hasEOL }) => str + (hasEOL ? '\n' : '')).join(''),
    );
    result.rightmost = Math.max(
      result.rightmost,
      ...items.map(({ transform, width }) => transform[4] + width),
    );
  }
  return result;
}

if (require.main === module) {
  read(process.argv[2])
    .catch(({ name, message }) => ({ refusal: `${name}: ${message}` }))
    .then(result => process.stdout.write(JSON.stringify(result)));
}

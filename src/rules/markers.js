const MARKERS = [
  ['heading', /^\s*(#{1,6})\s+/],
  ['bullet', /^\s*([-*•–])\s+/],
  ['numbered', /^\s*(\d{1,3}[.)])\s+/],
];

function readLine(line) {
  for (const [kind, pattern] of MARKERS) {
    const found = pattern.exec(line);
    if (found) {
      return { kind, marker: found[1], text: line.slice(found[0].length) };
    }
  }
  return { kind: 'paragraph', marker: '', text: line };
}

/**
 * An entry's lines as `{ kind, marker, text, spaced }`, for the screen and the
 * PDF. `kind` is heading, bullet, numbered or paragraph; a number is kept as
 * typed; `spaced` says that an empty line came before.
 */
export function readMarkedText(body) {
  const blocks = [];
  let spaced = false;
  for (const line of body.split(/\r\n?|\n/)) {
    if (line.trim()) {
      blocks.push({ ...readLine(line.trimEnd()), spaced });
    }
    spaced = !line.trim() && blocks.length > 0;
  }
  return blocks;
}

const lineStart = (body, position) =>
  position === 0 ? 0 : body.lastIndexOf('\n', position - 1) + 1;

/**
 * Gives the selected lines the marker of `kind`, or takes it off when they all
 * have it. Returns the new `body` and where the `cursor` belongs.
 */
export function toggleMarker(body, { start, end }, kind) {
  const from = lineStart(body, start);
  const until = `${body}\n`.indexOf('\n', Math.min(end, body.length));
  const lines = body.slice(from, until).split('\n').map(readLine);
  const above = readLine(
    body.slice(lineStart(body, Math.max(from - 1, 0)), from),
  );
  const counted = above.kind === 'numbered' ? parseInt(above.marker, 10) : 0;
  const removing = lines.every(line => line.kind === kind);
  const marked = lines
    .map(({ text }, i) => {
      const marker = {
        heading: '#',
        bullet: '-',
        numbered: `${counted + i + 1}.`,
      };
      return removing ? text : `${marker[kind]} ${text}`;
    })
    .join('\n');
  return {
    body: body.slice(0, from) + marked + body.slice(until),
    cursor: from + marked.length,
  };
}

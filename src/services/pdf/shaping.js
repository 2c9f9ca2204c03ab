import { INKLESS } from './faces';

// Scripts whose letters keep their shape beside any other, and so need no shaper.
const STANDS_ALONE =
  /^[ -\u02ff\u0370-\u0482\u048a-\u052f\u1e00-\u200a\u2010-\u20cf\u2100-\u3029\u3041-\u3096\u30a0-\ud7a3\uff01-\ufffd]+$/;
const JOINERS = /[\u200c\u200d]/;

const thousandths = (units, font) => (units * 1000) / font.unitsPerEm;

/** Glyphs as the inside of a PDF TJ array, each moved to where the shaper put it. */
function shapeRun(face, text, rightToLeft) {
  const { font } = face;
  const { glyphs, positions } = font.layout(
    text,
    [],
    undefined,
    undefined,
    rightToLeft ? 'rtl' : 'ltr',
  );
  const move = units =>
    units ? ` ${Math.round(thousandths(-units, font))} ` : '';
  const rise = units => `]TJ ${(units / font.unitsPerEm).toFixed(3)} Ts [`;
  const run = { face, codes: '', width: 0 };
  glyphs.forEach((glyph, i) => {
    const { xAdvance, xOffset, yOffset } = positions[i];
    const code =
      move(xOffset) +
      face.codeOf(glyph) +
      move(xAdvance - xOffset - glyph.advanceWidth);
    run.codes += yOffset ? rise(yOffset) + code + rise(0) : code;
    run.width += xAdvance / font.unitsPerEm;
  });
  return run;
}

function remembering(make) {
  const made = new Map();
  return (key, ...rest) => {
    if (!made.has(key)) {
      made.set(key, make(...rest));
    }
    return made.get(key);
  };
}

/** Gives `shape(text, bold, rightToLeft)`: a word's `runs` from left to right, and its `width` in ems. */
export function createShaper([regular, boldFace, ...others]) {
  const shapeLetter = remembering(shapeRun);

  function splitByFace(text, first) {
    const pieces = [];
    for (const character of text) {
      const last = pieces[pieces.length - 1];
      const clings =
        last &&
        character > '\u02ff' &&
        (JOINERS.test(character) || /\p{M}/u.test(character)) &&
        last.face.has(character);
      if (
        clings ||
        (character >= ' ' && character <= '~') ||
        !INKLESS.test(character)
      ) {
        const face = clings
          ? last.face
          : [first, ...others].find(other => other.has(character));
        const shown = face ? character : '\ufffd';
        if (last?.face === (face ?? first)) {
          last.text += shown;
        } else {
          pieces.push({ face: face ?? first, text: shown });
        }
      }
    }
    return pieces;
  }

  function shapePiece({ face, text }, rightToLeft) {
    if (!STANDS_ALONE.test(text)) {
      return [shapeRun(face, text, rightToLeft)];
    }
    return text
      .split('')
      .map(letter => shapeLetter(face.name + letter, face, letter));
  }

  const shapeWord = remembering((text, bold, rightToLeft) => {
    const parts = splitByFace(text, bold ? boldFace : regular).flatMap(piece =>
      shapePiece(piece, rightToLeft),
    );
    const word = { runs: [], width: 0 };
    for (const { face, codes, width } of rightToLeft
      ? parts.reverse()
      : parts) {
      if (word.runs[word.runs.length - 1]?.face !== face) {
        word.runs.push({ face, codes: '' });
      }
      word.runs[word.runs.length - 1].codes += codes;
      word.width += width;
    }
    return word;
  });

  return (text, bold, rightToLeft) =>
    shapeWord(
      (bold ? 'b' : 'r') + (rightToLeft ? '<' : '>') + text,
      text,
      bold,
      rightToLeft,
    );
}

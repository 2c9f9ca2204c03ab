import { create } from '@cantoo/fontkit';
import fontFiles from '../../assets/pdfFonts.json';

// The characters for which each further font is worth loading, in the order tried.
const WORTH_LOADING = {
  arabic: /[\u0600-\u08ff\ufb50-\ufdff\ufe70-\ufefc]/,
  hebrew: /[\u0590-\u05ff\ufb1d-\ufb4f]/,
  thai: /[\u0e00-\u0e7f]/,
  emoji: /[\p{Emoji}\u20e3]/u,
  korean: /\p{Script=Hangul}/u,
  chinese: /[\u2000-\u9fff\uf900-\uffef\u{20000}-\u{3ffff}]/u,
};

/** Characters that steer layout and leave no mark. */
export const INKLESS = /[\p{Cc}\p{Default_Ignorable_Code_Point}]/u;

/** Text as it is set. Composing moves an Arabic shadda behind its vowel, so it is moved back. */
export const prepared = text =>
  /^[ -~\n]*$/.test(text)
    ? text
    : text
        .normalize('NFC')
        .replace(/([\u064b-\u0650])\u0651/g, '\u0651$1')
        .replace(/\r\n?|[\u2028\u2029]/g, '\n')
        .replace(/[^\S\n\u00a0\u202f]/g, ' ');

async function openFace(pdf, name, device) {
  const bytes = await device.readFont(fontFiles[name].split('/').pop());
  const font = create(bytes);
  // pdf-lib would shape each text again, with no say in its direction, so it is
  // given a font that answers with the run that has been shaped already.
  let shaped;
  pdf.registerFontkit({
    create: () => Object.assign(create(bytes), { layout: () => shaped }),
  });
  const embedded = await pdf.embedFont(bytes, { subset: true });
  return {
    name,
    font,
    ref: embedded.ref,
    has: character => font.hasGlyphForCodePoint(character.codePointAt(0)),
    codeOf(glyph) {
      shaped = { glyphs: [glyph] };
      return embedded.encodeText('').toString();
    },
  };
}

/** The faces that these texts need, regular and bold first, and the characters that none has. */
export async function loadFaces(pdf, texts, { device, pace }) {
  const faces = [
    await openFace(pdf, 'regular', device),
    await openFace(pdf, 'bold', device),
  ];
  const characters = new Set();
  for (const text of texts) {
    Array.from(prepared(text).replace(/[ -~\n]+/g, '')).forEach(character =>
      characters.add(character),
    );
    await pace();
  }
  let missing = [...characters].filter(
    character => !INKLESS.test(character) && !faces[0].has(character),
  );
  for (const [name, pattern] of Object.entries(WORTH_LOADING)) {
    if (missing.some(character => pattern.test(character))) {
      const face = await openFace(pdf, name, device);
      faces.push(face);
      missing = missing.filter(character => !face.has(character));
    }
  }
  return { faces, missing };
}

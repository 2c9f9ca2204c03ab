import createBidi from 'bidi-js';
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { RIGHT_TO_LEFT } from '../../i18n';
import { prepared } from './faces';

const bidi = createBidi();

// A line may break at spaces, and before any Chinese or Japanese character.
const WORDS =
  / +|[\u3040-\u30ff\u3400-\u9fff][、。，！？：；）」』ー]*|[^ \u3040-\u30ff\u3400-\u9fff]+/g;
const LONGEST_WORD = 80;

/** Unicode's rule L2: from the deepest level up, reverse each stretch at least that deep. */
function inVisualOrder(pieces) {
  const ordered = [...pieces];
  for (
    let level = Math.max(0, ...pieces.map(piece => piece.level));
    level > 0;
    level--
  ) {
    for (let start = 0, end = 0; start < ordered.length; start = ++end) {
      while (ordered[end]?.level >= level) {
        end += 1;
      }
      ordered.splice(
        start,
        end - start,
        ...ordered.slice(start, end).reverse(),
      );
    }
  }
  return ordered;
}

/** Gives `typeset(text, bold, room)`: lines of `{ runs, width, rightToLeft }`, measured in ems. */
export function createTypesetter(shape) {
  /** A word in as few parts as will each fit a line. */
  function fitted(word, bold, room) {
    if (word.length <= LONGEST_WORD && shape(word, bold).width <= room) {
      return [word];
    }
    const parts = [''];
    let width = 0;
    for (const character of splitGraphemes(word)) {
      const own = shape(character, bold).width;
      if (width + own > room && width > 0) {
        parts.push('');
        width = 0;
      }
      parts[parts.length - 1] += character;
      width += own;
    }
    return parts;
  }

  /** A word cut where its direction changes, as at a number inside Arabic. */
  function piecesOf(word, bold, levels) {
    const pieces = [];
    for (let start = 0, end = 1; start < word.length; end++) {
      const level = levels[start];
      if (levels[end] !== level) {
        const text = word.slice(start, end);
        const facing =
          level % 2
            ? text.replace(
                /[^]/g,
                letter => bidi.getMirroredCharacter(letter) ?? letter,
              )
            : text;
        pieces.push({ ...shape(facing, bold, level % 2), level });
        start = end;
      }
    }
    return pieces;
  }

  function setParagraph(text, bold, room) {
    const directions =
      RIGHT_TO_LEFT.test(text) && bidi.getEmbeddingLevels(text);
    const lines = [{ pieces: [], width: 0 }];
    let gap = [];
    let at = 0;
    for (const word of (text.match(WORDS) ?? []).flatMap(whole =>
      fitted(whole, bold, room),
    )) {
      const pieces = directions
        ? piecesOf(word, bold, directions.levels.subarray(at, at + word.length))
        : [shape(word, bold)];
      at += word.length;
      const line = lines[lines.length - 1];
      if (word[0] === ' ') {
        gap = pieces;
      } else if (line.width + widthOf(gap) + widthOf(pieces) > room) {
        lines.push({ pieces, width: widthOf(pieces) });
        gap = [];
      } else {
        line.pieces.push(...gap, ...pieces);
        line.width += widthOf(gap) + widthOf(pieces);
        gap = [];
      }
    }
    return lines.map(({ pieces, width }) => ({
      runs: (directions ? inVisualOrder(pieces) : pieces).flatMap(
        ({ runs }) => runs,
      ),
      width,
      rightToLeft: directions && directions.paragraphs[0].level === 1,
    }));
  }

  return (text, bold, room) =>
    prepared(text)
      .split('\n')
      .flatMap(paragraph => setParagraph(paragraph, bold, room));
}

const widthOf = pieces => pieces.reduce((sum, { width }) => sum + width, 0);

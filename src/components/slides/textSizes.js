import { characterCount } from '@tallyho/rules/text';

// Chinese, Japanese, Thai and emoji may break anywhere, so they make no long words.
const WORD = /[^\s\u0e00-\u0eff\u2e80-\uffff-]+/g;

/** A generous guess at a word's width in heavy Montserrat, for a size of 1. */
const widthOf = (word) => word.length * 0.64 + word.replace(/[^A-Zmw]/g, '').length * 0.2;

/** The largest size at which no word is split across lines. A word that would need less than 40% of it may be split. */
export function sizeForWholeWords(texts, width, largest) {
  const sizes = texts.flatMap((text) => text.match(WORD) ?? []).map((word) => Math.floor(width / widthOf(word)));
  return Math.min(largest, ...sizes.filter((size) => size >= largest * 0.4));
}

/** Where texts share a slide, the shorter keep more of their size: a long option need not shrink a short question. */
export const shareOfSize = (texts) => (30 / Math.max(30, ...texts.map((text) => text.length))) ** 0.25;

/** The room that a letter of size 1 takes in a paragraph. */
const LETTER_AREA = 0.85;

/** About the size, up to `largest`, at which `parts` fill an `area`. Each is `[text, sizeAt(size)]`. */
export function sizeToFill(area, largest, parts) {
  const counted = parts.map(([text, sizeAt]) => [characterCount(text), sizeAt]);
  const areaAt = (size) =>
    counted.reduce((sum, [letters, sizeAt]) => sum + letters * sizeAt(size) ** 2, 0) * LETTER_AREA;
  let size = largest;
  while (areaAt(size) > area) size -= 1;
  return size;
}

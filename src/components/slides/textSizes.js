// Chinese, Japanese, Thai and emoji may break anywhere, so they make no long words.
const WORD = /[^\s\u0e00-\u0eff\u2e80-\uffff-]+/g;

/** A generous guess at a word's width in heavy Montserrat, for a size of 1. */
const widthOf = (word) => word.length * 0.64 + word.replace(/[^A-Zmw]/g, '').length * 0.2;

/** The size above which a word would be split across lines. Keeping one whole is worth half the size, and no more. */
export function sizeForWholeWords(texts, width, largest) {
  const words = texts.flatMap((text) => text.match(WORD) ?? []);
  return Math.max(width / Math.max(1, ...words.map(widthOf)), largest / 2);
}

/** Where texts share a slide, the shorter keep more of their size: a long option need not shrink a short question. */
export const shareOfSize = (texts) => (30 / Math.max(30, ...texts.map((text) => text.length))) ** 0.25;

// A separator or quotation mark in the wrong place moves cells out of their columns, and would make a wrong answer.
import { asks, filledWidth, mostCommon } from './cells.js';

/** A quotation mark that was never closed, and swallowed the rest of its row and the next. */
const RUNAWAY_QUOTE = /^"[^"\n]*[\t;|,][^"\n\t;|,]*\n/;
const END_OF_A_QUESTION = /^\p{Ll}\S*( \S+){2,}\?$/u;

const hasOddQuotes = (cell) => cell.split('"').length % 2 === 0;

function looksSplit(cells, prompt) {
  const [first = '', second = ''] = cells.slice(prompt);
  if (first.startsWith('"') && hasOddQuotes(first) && hasOddQuotes(second)) return true;
  return !/[?.:…]$/.test(first) && END_OF_A_QUESTION.test(second);
}

/** Gives a test of whether a row's cells have slid. */
export function slideDetector({ headings, rows }, roles) {
  const width = headings.length;
  const [prompt, answer] = [roles.indexOf('prompt'), roles.indexOf('answer')];
  const usualLength = Math.max(width, mostCommon(rows.map(({ cells }) => cells.length)));
  // Then one cell too many shows only as another empty one at the end.
  const lastIsOptional = rows.some(({ cells }) => cells[answer] && !cells[width - 1]);
  // Where rows may stop early, a split one can have the usual length, and only its words give it away.
  const isRagged = rows.some(({ cells }) => cells[answer] && cells.length < width);

  return (cells) =>
    filledWidth(cells) > width ||
    (lastIsOptional && cells.length > usualLength) ||
    (cells.length < width && !asks(cells[prompt] ?? '') && cells.slice(0, prompt).some(asks)) ||
    (isRagged && looksSplit(cells, prompt)) ||
    cells.some((cell) => RUNAWAY_QUOTE.test(cell));
}

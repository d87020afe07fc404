// Reading single cells, and judging a column by its cells.
import { DIFFICULTIES } from '@tallyho/rules/questions';
import { searchKey } from '@tallyho/rules/text';
import { DIFFICULTY_WORDS, TYPE_WORDS } from './vocabulary.js';

export const SAMPLE_ROWS = 200;

export function readDifficulty(cell) {
  if (!cell) return undefined;
  const key = searchKey(cell).replace(/[.!]$/, '');
  const number = Number(/^\d+(?=$|[.,]0+$|\s|\/5$)/.exec(key)?.[0] ?? DIFFICULTY_WORDS.get(key.split(' ').at(-1)));
  return DIFFICULTIES.includes(number) ? number : undefined;
}

export const readType = (cell) => TYPE_WORDS.get(cell.toLowerCase().replace(/[^a-z]/g, ''));

/** The filled cells of a column's first rows. */
export const sampleOf = (rows, column) =>
  rows
    .slice(0, SAMPLE_ROWS)
    .map(({ cells }) => cells[column])
    .filter(Boolean);

export const shareOf = (items, test) => items.filter(test).length / (items.length || 1);

export const asks = (cell) => /[?？؟]/.test(cell);

/** Higher for cells that read like questions: they ask, or at least run long. */
export const questionLikeness = (cells) =>
  cells.reduce((sum, cell) => sum + asks(cell) + Math.min(cell.length, 80) / 80, 0) / (cells.length || 1);

export function mostCommon(values) {
  const counts = new Map();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return [...counts].sort(([a, countA], [b, countB]) => countB - countA || a - b)[0]?.[0] ?? 0;
}

/** 1, 2, 3, perhaps starting again with each round. */
export function countsUp(cells) {
  const numbers = cells.map((cell) => parseInt(cell));
  const follows = (number, at) => at === 0 || number === numbers[at - 1] + 1 || (number === 1 && numbers[at - 1] > 1);
  return numbers.length > 1 && shareOf(numbers, follows) > 0.75;
}

export const hasOddQuotes = (cell) => cell.split('"').length % 2 === 0;

export const filledCount = ({ cells }) => cells.filter(Boolean).length;

export const holdsAskedQuestion = (row) => filledCount(row) > 1 && row.cells.some(asks);

export const filledWidth = (cells) => cells.findLastIndex(Boolean) + 1;

// Ways of laying out a sheet that are turned into one plain table.
import { tidy } from '@tallyho/rules/text';
import { filledCount, shareOf } from './cells.js';
import { HEADER_SEARCH_ROWS, namesQuestionAndAnswer, roleOfHeading } from './headings.js';
import { readTypedList } from './typedList.js';

const ROW_NUMBER = /^\d{1,3}[.)]?$/;
const RIGHT_MARK = /^[*✓✔] ?| ?([*✓✔]|\(correct\))$/i;

/** A sheet with one text a row, perhaps after its number, may be a typed list. */
export function asTypedList(rows) {
  const isLine = (row) =>
    filledCount(row) === 1 || (filledCount(row) === 2 && ROW_NUMBER.test(row.cells.find(Boolean)));
  if (!rows.every(isLine)) return null;
  const lines = [];
  for (const { number, cells } of rows) lines[number - 1] = cells.filter(Boolean).map(tidy).join('\t');
  return readTypedList(lines.join('\n'));
}

/** Rounds that stand side by side, each under the same headings, are put one below another. */
export function stacked(rows) {
  const header = rows.slice(0, HEADER_SEARCH_ROWS).find((row) => namesQuestionAndAnswer(row.cells))?.cells ?? [];
  const starts = header.flatMap((heading, column) => (heading === header.find(Boolean) ? column : []));
  const blockOf = (cells, block) => cells.slice(starts[block], starts[block + 1]);
  if (starts.length < 2 || !starts.every((start, block) => namesQuestionAndAnswer(blockOf(header, block)))) return rows;
  const width = starts[1] - starts[0];
  const padded = (cells) => Object.assign(Array(width).fill(''), cells);
  return starts
    .flatMap((start, block) => rows.map((row) => ({ ...row, cells: padded(blockOf(row.cells, block)) })))
    .filter(filledCount);
}

/** Stars on both sides are only emphasis. */
const isMarked = (cell) => RIGHT_MARK.test(cell) && cell.indexOf('*') === cell.lastIndexOf('*');
const unmarked = (cell) => (isMarked(cell) ? cell.replace(RIGHT_MARK, '') : cell);

/** Where the right option is starred or ticked, a first column is added that holds it. */
export function withMarkedAnswers({ headings, rows }) {
  const hasOneMark = ({ cells }) => cells.slice(1).filter(isMarked).length === 1;
  const mayHaveMarks = headings.length > 2 && !headings.map(roleOfHeading).includes('answer');
  if (!mayHaveMarks || shareOf(rows, hasOneMark) <= 0.8) return { headings, rows };
  return {
    headings: ['Marked as correct (text)', ...headings],
    rows: rows.map((row) => ({ ...row, cells: [row.cells.findLast(isMarked) ?? '', ...row.cells].map(unmarked) })),
  };
}

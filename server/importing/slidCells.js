// A separator or quotation mark in the wrong place moves cells out of their columns, and would make a wrong answer.
import { countOf } from '@tallyho/rules/text';
import { asks, filledWidth, hasOddQuotes, mostCommon } from './cells.js';

/** A quotation mark that was never closed, and swallowed the rest of its row and the next. */
const RUNAWAY_QUOTE = /^"[^"\n]*[\t;|,][^"\n\t;|,]*\n/;
const END_OF_A_QUESTION = /^\p{Ll}\S*( \S+){2,}\?$/u;

const SLID = 'Cells slid out of their columns.';
const STRAY_SEPARATOR = `${SLID} Look for a stray separator or quotation mark.`;

const isOption = (role) => role === 'option' || role === 'wrongOption';

function runawayProblem(cells) {
  const runaway = cells.find((cell) => RUNAWAY_QUOTE.test(cell));
  const swallowed = runaway && countOf(runaway.split('\n').length - 1, 'more line');
  return runaway && `${SLID} A quotation mark is not closed, and takes in ${swallowed}.`;
}

const splitsThousands = ([first = '', second = '']) => /^\D?\d{1,3}$/.test(first) && /^\d{3}\b/.test(second);

function looksSplit(cells, prompt) {
  const [first = '', second = '', third] = cells.slice(prompt);
  if (first.startsWith('"') && hasOddQuotes(first) && hasOddQuotes(second)) return true;
  const endsQuestion = END_OF_A_QUESTION.test(second) || (second.endsWith('?') && !asks(first) && Boolean(third));
  return !/[?.:…]$/.test(first) && endsQuestion;
}

/** Gives a function that names the problem of a row whose cells have slid. */
export function slideDetector({ headings, rows }, roles) {
  const width = headings.length;
  const [prompt, answer] = [roles.indexOf('prompt'), roles.indexOf('answer')];
  const usualLength = Math.max(width, mostCommon(rows.map(({ cells }) => cells.length)));
  // Then one cell too many shows only as another empty one at the end.
  const lastIsOptional = rows.some(({ cells }) => cells[answer] && !cells[width - 1]);
  // Where rows may stop early, a split one can have the usual length, and only its words give it away.
  const isRagged = rows.some(({ cells }) => cells[answer] && cells.length < width);

  // Rows of one length come from a spreadsheet, where a cell past the last column is a remark in the margin.
  const hasMargin = rows.every(({ cells }) => cells.length === usualLength) && !roles.some(isOption);
  const overflows = (cells) => filledWidth(cells) > width && !(hasMargin && cells[prompt]?.endsWith('?'));
  const mayBeSplit = (cells) => isRagged || filledWidth(cells) > (filledWidth(headings) || width);
  const splitsAnswer = (cells) => !isOption(roles[answer + 1]) && splitsThousands(cells.slice(answer));

  const hasSlid = (cells) =>
    overflows(cells) ||
    (lastIsOptional && cells.length > usualLength) ||
    (cells.length < width && !asks(cells[prompt] ?? '') && cells.slice(0, prompt).some(asks)) ||
    (mayBeSplit(cells) && (looksSplit(cells, prompt) || splitsAnswer(cells)));

  return (cells) => runawayProblem(cells) ?? (hasSlid(cells) ? STRAY_SEPARATOR : null);
}

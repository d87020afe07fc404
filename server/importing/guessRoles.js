// Gives each column a role, from its heading and from what its cells hold.
import { bestFormats } from './answerFormats.js';
import { SAMPLE_ROWS, countsUp, questionLikeness, readDifficulty, readType, sampleOf, shareOf } from './cells.js';
import { meaningsOf, roleOfHeading } from './headings.js';
import { rowReader } from './rowReader.js';

const WHICH_PROMPT = 'Which column holds the questions?';
const WHICH_OF_EACH = 'Which column holds the questions, and which the right answers?';
export const WHICH_ANSWER = 'Which column is the right answer?';

const isNumber = (cell) => /^\d+\.?$/.test(cell);
const isDigit = (cell) => /^\d$/.test(cell);
const having = (columns, role) => columns.filter((column) => column.role === role);
const assign = (columns, role) => columns.forEach((column) => (column.role = role));

const numbersRows = (cells) => cells.every(isNumber) && countsUp(cells);

/** A few names over and over, unlike answers, unless those are true and false. */
const groups = (cells) =>
  new Set(cells).size <= cells.length / 2 &&
  shareOf(cells, (cell) => /^(.|[\d\W]+|true|false|yes|no)$/i.test(cell)) < 0.5;

function roleOfCells(cells) {
  if (numbersRows(cells)) return 'ignore';
  if (shareOf(cells, (cell) => !/\d/.test(cell) && readDifficulty(cell)) > 0.8) return 'difficulty';
  if (shareOf(cells, readType) > 0.8) return 'type';
  return shareOf(cells, (cell) => /\d$/.test(cell) && roleOfHeading(cell) === 'round') > 0.8 ? 'round' : null;
}

function choosePrompt(columns) {
  const named = having(columns, 'prompt');
  const likeness = (column) => questionLikeness(column.cells);
  const pool = [named, having(columns, null), columns].find((candidates) => candidates.length > 0);
  const [best, next] = pool.toSorted((a, b) => likeness(b) - likeness(a));
  assign(named, 'ignore');
  best.role = 'prompt';
  return pool === columns || (next && likeness(next) > 0.75 * likeness(best)) ? WHICH_PROMPT : null;
}

/** How well `answer` points at one of `options` in each row. */
function fit({ headings, rows }, answer, options) {
  const roles = headings.map((heading, index) =>
    options.some((option) => option.index === index) ? 'option' : 'ignore',
  );
  const choices = rowReader(headings, roles.with(answer.index, 'answer')).choices(rows.slice(0, SAMPLE_ROWS));
  return { ...bestFormats(choices), offersChoice: shareOf(choices, (choice) => choice.options.length > 1) > 0.5 };
}

const mayHoldAnswer = (columns) => columns.filter(({ role }) => role === null || role === 'option');

/** A column that stands before the question, or repeats a few names, files the questions and does not answer them. */
function setAsideCategories(columns) {
  const [prompt] = having(columns, 'prompt');
  for (const column of having(columns, null).reverse()) {
    const open = mayHoldAnswer(columns);
    const leads = column.index < prompt.index && open.some((other) => other.index > prompt.index);
    if (open.length === 1 || !(leads || groups(column.cells))) continue;
    const isCategory = !column.cells.every(isNumber) && having(columns, 'category').length === 0;
    column.role = isCategory ? 'category' : 'ignore';
  }
}

const areAnswersAndPoints = ([words, digits]) => digits.cells.every(isDigit) && shareOf(words.cells, isNumber) < 0.5;

/** With no heading to go by: the one column left, or the one that points at the others. */
function findAnswer(table, columns) {
  setAsideCategories(columns);
  const left = mayHoldAnswer(columns);
  const othersThan = (answer) => left.filter((column) => column !== answer);
  const pointers = left
    .map((column) => ({ column, ...fit(table, column, othersThan(column)) }))
    .filter(({ share, offersChoice }) => offersChoice && share > 0.8);

  if (pointers.length > 0) {
    assign(left, 'option');
    pointers.at(-1).column.role = 'answer';
    // Small numbers could as well be difficulties or points.
    return pointers.length === 1 && !pointers[0].formats[0].startsWith('number') ? null : WHICH_ANSWER;
  }

  const answer = left[0] ?? columns.find((column) => column.role !== 'prompt');
  assign(left, left.length > 2 ? 'wrongOption' : 'ignore');
  answer.role = 'answer';
  return left.length === 1 || (left.length === 2 && areAnswersAndPoints(left)) ? null : WHICH_ANSWER;
}

/** Options under headings that say nothing, such as 1, 2 and 3, show by the answer pointing at them. */
function findUnnamedOptions(table, columns, answer) {
  const unnamed = having(columns, null);
  const { share, formats } = fit(table, answer, unnamed);
  if (unnamed.length < 2 || share <= 0.8) return null;
  const holdsAnswer = (column) => fit(table, answer, [column]).share > 0;
  const isText = formats[0] === 'text';
  assign(unnamed, 'option');
  const areNumbered = unnamed.every((column, at) => column.heading === String(at + 1));
  return areNumbered || (isText && unnamed.every(holdsAnswer)) ? null : 'Which columns are the options?';
}

function chooseAnswer(table, columns) {
  const named = having(columns, 'answer');
  if (named.length === 0) return findAnswer(table, columns);
  const filled = named.filter((column) => column.cells.length > 0);
  const answer = filled.find((column) => meaningsOf(column.heading).has('correct')) ?? filled[0] ?? named[0];
  const rivals = filled.filter((column) => column !== answer);
  const options = having(columns, 'option');
  const pointsAt = (column, targets) => fit(table, column, targets).share > 0.8;

  const rivalsAreOptions = (rivals.length > 1 || options.length === 0) && pointsAt(answer, rivals);
  assign(named, rivalsAreOptions ? 'option' : 'ignore');
  answer.role = 'answer';
  // Options that never hold the answer may be the wrong ones, or other ways to say it.
  if (options.some((column) => column.cells.length > 0) && fit(table, answer, options).share < 0.2) {
    assign(options, meaningsOf(options[0].heading).has('option') ? 'wrongOption' : 'alternatives');
    return 'The answers are not among the options. Are these columns right?';
  }
  if (options.length + rivals.length === 0) return findUnnamedOptions(table, columns, answer);
  return rivalsAreOptions || rivals.every((rival) => pointsAt(rival, options)) ? null : WHICH_ANSWER;
}

/** `{roles, doubt}`. A doubt is a question for the user, and the roles are then only the likeliest. */
export function guessRoles(table) {
  const columns = [];
  table.headings.forEach((heading, index) => {
    const cells = sampleOf(table.rows, index);
    const before = columns.at(-1)?.role;
    const continues = !heading && ['option', 'wrongOption', 'clue', 'alternatives', 'tags'].includes(before);
    const role = continues ? before : (roleOfHeading(heading) ?? (cells.length === 0 ? 'ignore' : roleOfCells(cells)));
    columns.push({ index, heading, cells, role });
  });
  const doubts = [choosePrompt(columns), chooseAnswer(table, columns)];
  const doubt = doubts.every(Boolean) ? WHICH_OF_EACH : (doubts.find(Boolean) ?? table.doubt ?? null);
  return { roles: columns.map((column) => column.role ?? 'ignore'), doubt };
}

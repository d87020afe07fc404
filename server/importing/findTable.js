/** Table: `{headings, rows, notes, doubt}`. `headings` has a text for each column, empty where the file gives none. */
import { LIMITS } from '@tallyho/rules/limits';
import { listOf, nameKey } from '@tallyho/rules/text';
import { badRequest, tooLarge } from '../core/errors.js';
import { asks, filledCount, filledWidth, holdsAskedQuestion, mostCommon, questionLikeness, shareOf } from './cells.js';
import { HEADER_SEARCH_ROWS, namesQuestionAndAnswer, roleOfHeading } from './headings.js';
import { asTypedList, stacked, withMarkedAnswers } from './layouts.js';
import { underTitles } from './roundTitles.js';
import { refuseTooManyQuestions } from './rowLimit.js';

const hasRows = ({ rows }) => rows.length > 0;
const holdsQuestion = ({ cells }) => cells.some((cell) => questionLikeness([cell]) > 0.35);
const knownRoleCount = ({ cells }) => new Set(cells.map(roleOfHeading).filter(Boolean)).size;
const keyOf = (cells) => nameKey(cells.slice(0, filledWidth(cells)).join('|'));

/** The place of the row that names the question and answer columns, or -1. */
function namedHeaderAt(top) {
  const firstQuestion = top.findIndex(holdsAskedQuestion);
  const candidates = firstQuestion < 0 ? top : top.slice(0, firstQuestion + 1);
  // A row that asks is a question, unless it is plainly a header with a heading such as "Correct?".
  const isQuestion = (row, at) => at === firstQuestion && knownRoleCount(row) <= 2;
  return candidates.findIndex((row, at) => namesQuestionAndAnswer(row.cells) && !isQuestion(row, at));
}

/** A title, or headings in words that we do not know, still look unlike the rows under them. */
function standsOut([first, ...below]) {
  if (first.cells.some(asks)) return false;
  const shareAsking = shareOf(below, (row) => row.cells.some(asks));
  const standsApart = below[0]?.number > first.number + 1 && below[1]?.number === below[0].number + 1;
  if (standsApart && shareAsking > 0.5 && !first.title) return true;
  return !holdsQuestion(first) && (shareAsking > 0.9 || knownRoleCount(first) > 1);
}

function splitAtHeader(rows) {
  const top = rows.slice(0, HEADER_SEARCH_ROWS);
  const splitAt = (at) => ({ header: rows[at].cells, body: rows.slice(at + 1) });
  const named = namedHeaderAt(top);
  if (named >= 0) return splitAt(named);

  const start = top.findIndex((row) => filledCount(row) > 1);
  if (start >= 0 && standsOut(top.slice(start))) {
    return { ...splitAt(start), note: `Row ${rows[start].number} is read as headings, not as a question` };
  }
  return { header: [], body: rows.filter((row, at) => at >= start || row.cells.some(asks)) };
}

function tableOf({ name, rows, doubt }) {
  const { header, body, note } = splitAtHeader(rows);
  const usualWidth = mostCommon(body.filter((row) => filledCount(row) > 1).map(({ cells }) => filledWidth(cells)));
  const width = Math.max(filledWidth(header), usualWidth);
  const headerKey = keyOf(header);
  const repeatsHeader = ({ cells }) => cells[0] === header[0] && keyOf(cells) === headerKey;
  return {
    name,
    note,
    doubt,
    layout: headerKey || width,
    isNamed: namesQuestionAndAnswer(header),
    headings: Array.from({ length: width }, (_, column) => header[column] ?? ''),
    rows: body.filter((row) => !repeatsHeader(row)),
  };
}

function titlesNote(rows) {
  const titles = [...new Set(rows.map((row) => row.title))].filter(Boolean).map((title) => `"${title}"`);
  const shown = titles.length > LIMITS.roundsPerEvent ? [...titles.slice(0, LIMITS.roundsPerEvent), 'more'] : titles;
  return titles.length > 0 && `Read as round titles: ${listOf(shown)}`;
}

/** A bare list of questions, a few of which happen to hold a comma. */
const isProse = ({ isNamed, rows }) => !isNamed && shareOf(rows, ({ cells }) => cells.length === 1) > 0.5;

/** The table of questions in a file. Sheets with the same columns, often one a round, are read as one. */
export function findTable(sheets) {
  if (!sheets.some(hasRows)) throw badRequest('That file is empty');
  if (sheets.some(({ rows }) => rows.some(({ cells }) => filledWidth(cells) > LIMITS.importColumns))) {
    throw tooLarge(`A file can have at most ${LIMITS.importColumns} columns`);
  }
  const tables = sheets
    .map((sheet) => ({ ...sheet, ...asTypedList(sheet.rows) }))
    .map((sheet) => ({ ...sheet, rows: underTitles(stacked(sheet.rows)) }))
    .filter(hasRows)
    .map(tableOf)
    .filter(hasRows);
  if (tables.length === 0) throw badRequest('That file has headings but no questions');
  const [main] = tables.toSorted((a, b) => b.isNamed - a.isNamed || b.rows.length - a.rows.length);
  if (main.headings.length < 2 || isProse(main)) {
    throw badRequest(
      'That file has only one column. Put the answers in a second, or after "Answer:" under each question.',
    );
  }

  const alike = tables.filter((table) => table.layout === main.layout);
  const rows =
    alike.length === 1 ? main.rows : alike.flatMap((table) => table.rows.map((row) => ({ ...row, sheet: table.name })));
  refuseTooManyQuestions(rows.length);
  const leftOut = tables
    .filter((table) => !alike.includes(table))
    .map(({ name }) => `The sheet "${name}" has other columns, and is left out`);
  const notes = [main.note, titlesNote(rows), ...leftOut].filter(Boolean);
  return { ...withMarkedAnswers({ headings: main.headings, rows }), notes, doubt: main.doubt };
}

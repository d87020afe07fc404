/** Table: `{headings, rows, notes}`. `headings` has a text for each column, empty where the file gives none. */
import { LIMITS } from '@tallyho/rules/limits';
import { listOf, nameKey } from '@tallyho/rules/text';
import { badRequest, tooLarge } from '../core/errors.js';
import { asks, filledCount, filledWidth, holdsAskedQuestion, mostCommon, questionLikeness, shareOf } from './cells.js';
import { HEADER_SEARCH_ROWS, namesQuestionAndAnswer, roleOfHeading } from './headings.js';
import { stacked, withMarkedAnswers } from './layouts.js';
import { tooManyRows } from './readSheets.js';
import { underTitles } from './roundTitles.js';

const hasRows = ({ rows }) => rows.length > 0;
const holdsQuestion = ({ cells }) => cells.some((cell) => questionLikeness([cell]) > 0.35);
const knownRoleCount = ({ cells }) => new Set(cells.map(roleOfHeading).filter(Boolean)).size;
const keyOf = (cells) => nameKey(cells.slice(0, filledWidth(cells)).join('|'));

function splitAtHeader(rows) {
  const top = rows.slice(0, HEADER_SEARCH_ROWS);
  const firstQuestion = top.findIndex(holdsAskedQuestion);
  const candidates = firstQuestion < 0 ? top : top.slice(0, firstQuestion);
  const named = candidates.findIndex((row) => namesQuestionAndAnswer(row.cells));
  // "Correct?" is a heading too.
  const asking =
    firstQuestion >= 0 && knownRoleCount(top[firstQuestion]) > 2 && namesQuestionAndAnswer(top[firstQuestion].cells);
  const at = named < 0 && asking ? firstQuestion : named;
  if (at >= 0) return { header: rows[at].cells, body: rows.slice(at + 1) };

  // Headings in words that we do not know still look unlike the rows under them.
  const start = Math.max(
    0,
    top.findIndex((row) => filledCount(row) > 1),
  );
  const standsOut = !holdsQuestion(rows[start]) && shareOf(top.slice(start + 1), (row) => row.cells.some(asks)) > 0.9;
  const isHeader = standsOut || (!holdsQuestion(rows[start]) && knownRoleCount(rows[start]) > 1);
  if (isHeader) return { header: rows[start].cells, body: rows.slice(start + 1) };
  return { header: [], body: rows.filter((row, at) => at >= start || row.cells.some(asks)) };
}

function tableOf({ name, rows }) {
  const { header, body } = splitAtHeader(rows);
  const usualWidth = mostCommon(body.filter((row) => filledCount(row) > 1).map(({ cells }) => filledWidth(cells)));
  const width = Math.max(filledWidth(header), usualWidth);
  const headerKey = keyOf(header);
  const repeatsHeader = ({ cells }) => cells[0] === header[0] && keyOf(cells) === headerKey;
  return {
    name,
    layout: headerKey || width,
    isNamed: namesQuestionAndAnswer(header),
    headings: Array.from({ length: width }, (_, column) => header[column] ?? ''),
    rows: body.filter((row) => !repeatsHeader(row)),
  };
}

function titlesNote(rows) {
  const titles = [...new Set(rows.map((row) => row.title))].filter(Boolean).map((title) => `"${title}"`);
  const shown = titles.length > LIMITS.roundsPerEvent ? [...titles.slice(0, LIMITS.roundsPerEvent), 'more'] : titles;
  return titles.length > 0 ? [`Read as round titles: ${listOf(shown)}`] : [];
}

/** The table of questions in a file. Sheets with the same columns, often one a round, are read as one. */
export function findTable(sheets) {
  if (!sheets.some(hasRows)) throw badRequest('That file is empty');
  if (sheets.some(({ rows }) => rows.some(({ cells }) => filledWidth(cells) > LIMITS.importColumns))) {
    throw tooLarge(`A file can have at most ${LIMITS.importColumns} columns`);
  }
  const tables = sheets
    .map(({ name, rows }) => ({ name, rows: underTitles(stacked(rows)) }))
    .filter(hasRows)
    .map(tableOf)
    .filter(hasRows);
  if (tables.length === 0) throw badRequest('That file has headings but no questions');
  const [main] = tables.toSorted((a, b) => b.isNamed - a.isNamed || b.rows.length - a.rows.length);
  if (main.headings.length < 2) {
    throw badRequest('That file has only one column. Put the questions in one column and the answers in another.');
  }

  const alike = tables.filter((table) => table.layout === main.layout);
  const rows =
    alike.length === 1 ? main.rows : alike.flatMap((table) => table.rows.map((row) => ({ ...row, sheet: table.name })));
  if (rows.length > LIMITS.importRows) throw tooManyRows();
  const others = tables.filter((table) => !alike.includes(table));
  const notes = others.map(({ name }) => `The sheet "${name}" has other columns, and is left out`);
  return { ...withMarkedAnswers({ headings: main.headings, rows }), notes: [...titlesNote(rows), ...notes] };
}

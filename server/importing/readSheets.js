/** Sheet: `{name, rows, doubt}`. Row: `{number, cells}`, numbered as a spreadsheet would. Empty rows are left out. */
import { CHOOSE_A_TABLE } from '@tallyho/rules/importing';
import { LIMITS } from '@tallyho/rules/limits';
import { parse } from 'csv-parse/sync';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import papaparse from 'papaparse';
import { badRequest } from '../core/errors.js';
import { HEADER_SEARCH_ROWS, namesQuestionAndAnswer } from './headings.js';
import { refuseTooManyRows } from './rowLimit.js';
import { readTypedList } from './typedList.js';

const ENCODINGS = ['utf-8', 'utf-16-le', 'utf-16-be', 'windows-1252'];
// The guess favours the earlier ones, and it is commas that also turn up inside questions.
const SEPARATORS = ['\t', ';', '|', ','];
const ANY_SEPARATOR = /[\t;|,]/;
// As in `"Jaws" was by whom?`. The guess would take all that follows for one cell.
const QUOTED_FIRST_WORDS = /(^|[\t;|,])"[^"\t;|,\n]+"(?=[^"\t;|,\n])/gm;
const SPACE_AFTER_QUOTED_CELL = /(?<!")" +(?=([\t;|,])|$)/gm;
const NO_CELLS = [];
// Markdown's rules, and the code fence around rows that were copied from a chat.
const RULED_LINE = /^(:?[-=_]{3,}:?|```\w*)$/;

const topLines = (text) => text.split(/[\r\n]+/, 2 * HEADER_SEARCH_ROWS).filter((line) => ANY_SEPARATOR.test(line));
const isHeaderLine = (line) => namesQuestionAndAnswer(line.split(ANY_SEPARATOR, LIMITS.importColumns));

/** Guessed from the table alone, without any titles above or inside it. */
function separatorOf(text) {
  const lines = topLines(text);
  const table = lines.slice(Math.max(lines.findIndex(isHeaderLine), 0)).join('\n');
  return papaparse.parse(table.slice(0, 50_000).replace(QUOTED_FIRST_WORDS, '$1'), {
    preview: 20,
    delimitersToGuess: SEPARATORS,
  }).meta.delimiter;
}

function readRecords(text) {
  let filled = 0;
  function keepFilled(cells) {
    if (!cells.some(Boolean)) return NO_CELLS;
    filled += 1;
    refuseTooManyRows(filled);
    return cells;
  }

  const delimiter = separatorOf(text);
  // The parser would keep such a cell's quotation marks, and its own `rtrim` refuses quoted first words.
  const closedUp = text.replace(SPACE_AFTER_QUOTED_CELL, (spaced, next = delimiter) =>
    next === delimiter ? '"' : spaced,
  );
  try {
    return parse(closedUp, {
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_quotes: true,
      relax_column_count: true,
      ltrim: true,
      on_record: keepFilled,
    });
  } catch (error) {
    if (error.records === undefined) throw error;
    throw badRequest(`Row ${error.records + 1} has a quotation mark that is not closed. Mend it and try again.`);
  }
}

const cleanCell = (cell) => cell.replace(/\r\n?|\v/g, '\n').trim();
const holdsText = (cell) => cell.trim() && !RULED_LINE.test(cell.trim());

const rowsOf = (records) =>
  records.flatMap((cells, index) => (cells.some(holdsText) ? { number: index + 1, cells: cells.map(cleanCell) } : []));

function readTextSheet(text) {
  const typed = topLines(text).some(isHeaderLine) ? null : readTypedList(text);
  return typed ?? { rows: rowsOf(readRecords(text)) };
}

/** The sheets of a file. A text file is one sheet with no name. */
export async function readSheets(bytes) {
  const { encoding, mimeType } = chardet.detect(bytes, { includeEncodings: ENCODINGS, maxBytes: LIMITS.importBytes });
  if (encoding) return [readTextSheet(iconv.decode(bytes, encoding))];
  if (/zip|spreadsheet/.test(mimeType)) {
    const { readWorkbook } = await import('./readWorkbook.js');
    return readWorkbook(bytes).map(({ name, records }) => ({ name, rows: rowsOf(records) }));
  }
  const kind =
    { 'application/pdf': 'a PDF' }[mimeType] ?? (mimeType?.startsWith('image/') ? 'a picture' : 'not a table');
  throw badRequest(`That file is ${kind}. ${CHOOSE_A_TABLE}`);
}

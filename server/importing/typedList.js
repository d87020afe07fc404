// A quiz typed in a document has no columns. Its answers follow their questions, or come in a list of their own.
import { LETTER_PREFIX } from './answerFormats.js';
import { asks, hasOddQuotes, shareOf } from './cells.js';
import { entriesOf, isMarkedAsQuestion } from './listEntries.js';

const SAMPLE_LINES = 200;
const LONGEST_ENTRY = 2000;
const LINE_BREAK = /\r\n?|\n/;
/** A separator as a table has it, unlike a comma in a sentence or in 1,000. */
const BETWEEN_CELLS = /[\t|]|[,;](?! |\d{3}\b)|\?"? ?[,;]/;
const BETWEEN_OPTIONS = /,? (?=\(?[b-f]\) )/gi;

/** Each captures a question and its answer. A list keeps to one, and the surest is tried first. */
const STYLES = {
  labelled: /^([^]+?)\s(?:answer|ans|a): *(.+)$/i,
  onTheNextLine: /^(.+)\n([^?\n]+)$/,
  afterADash: /^(?!.*\n)(.+?\?|.+) [-–—=] (.+)$/,
  afterTheQuestionMark: /^(.+\?["”’)]?) ([^?\n]+)$/,
};

/** Without a web page's no-break spaces, Markdown's marks, or the tab that Word puts after the number of a list's item. */
const cleanLine = (line) =>
  line
    .trim()
    .replaceAll('\u00a0', ' ')
    .replace(/\*\*(\S[^*]*)\*\*/g, '$1')
    .replace(/^(#+|[-*•])\s+|^([-=_]{3,}|```\w*)$/, '')
    .replace(/^\*([^*]+)\*$/, '$1')
    .replace(/^(\d{1,3}|[a-f](?=[.)]))[.)]?\t/i, '$1. ');

function looksLikeTable(lines) {
  const questions = lines.filter((line) => asks(line) || isMarkedAsQuestion(line));
  const opensQuotedCell = (line) => line.startsWith('"') && hasOddQuotes(line);
  return lines.some(opensQuotedCell) || shareOf(questions, (line) => !BETWEEN_CELLS.test(line)) <= 0.5;
}

/** `[question, answer, options]`, or null for lines that are not in this style. */
function cellsOf(lines, style) {
  const text = lines.join('\n');
  const [, question, answer] = (text.length <= LONGEST_ENTRY && style.exec(text)) || [];
  if (!question) return null;
  const prompt = question.trim().split('\n');
  const firstOption = prompt.findIndex((line, at) => at > 0 && LETTER_PREFIX.test(line));
  const options = firstOption < 0 ? '' : prompt.splice(firstOption).join('\n').replace(BETWEEN_OPTIONS, '\n');
  return [prompt.join('\n'), answer.trim().replace(/^\(([^()]+)\)$/, '$1'), options];
}

/** An entry that does not fit is taken a line at a time, so that none is lost unreported. */
function rowsOf({ number, lines, isQuestion }, style) {
  const cells = isQuestion && cellsOf(lines, style);
  if (cells) return { number, cells };
  return lines.map((line, at) => ({
    number: number + at,
    cells: (isQuestion && cellsOf([line], style)) || [line, '', ''],
  }));
}

/** The list as a sheet with a header, its rows numbered by their lines, or null if the text is no such list. */
export function readTypedList(text) {
  if (looksLikeTable(text.split(LINE_BREAK, SAMPLE_LINES).map(cleanLine))) return null;
  const entries = entriesOf(text.split(LINE_BREAK).map(cleanLine));
  const sample = entries.filter((entry) => entry.isQuestion).slice(0, SAMPLE_LINES);
  const style = Object.values(STYLES).find((tried) => shareOf(sample, ({ lines }) => cellsOf(lines, tried)) >= 0.5);
  if (!style) return null;

  const rows = entries.flatMap((entry) => rowsOf(entry, style));
  const header = ['Question', 'Answer', rows.some(({ cells }) => cells[2]) ? 'Options' : ''];
  const doubt = style === STYLES.labelled ? null : 'This list does not label its answers. Were they found correctly?';
  return { rows: [{ number: 0, cells: header }, ...rows], doubt };
}

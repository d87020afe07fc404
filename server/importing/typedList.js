// A quiz typed in a document has no columns. Its answers follow their questions, or come in a list of their own.
import { LETTER_PREFIX } from './answerFormats.js';
import { asks, hasOddQuotes, shareOf } from './cells.js';
import { numberOf, withoutNumber } from './numbering.js';
import { namesRound } from './roundTitles.js';

const SAMPLE_LINES = 200;
const LONGEST_ENTRY = 4000;
const LINE_BREAK = /\r\n?|\n/;
const QUESTION_LABEL = /^q(uestion)?[:.] +/i;
const ANSWER_LABEL = /^(answer|ans|a) ?[:=]/i;
const ANSWERS_HEADING = /^(?!.*question).{0,40}\banswers:?$/i;
/** A separator as a table has it, unlike a comma in a sentence or in 1,000. */
const BETWEEN_CELLS = /[\t|]|[,;](?! |\d{3}\b)|\?"? ?[,;]/;

/** Each captures a question and its answer. The first is beyond doubt, and a list keeps to one of the others. */
const LABELLED = /^([^]+)(?:\s(?:answer|ans) ?[:=]|\n(?:answer [-–]|ans\.|a[:.])| A:) *(.+)$/i;
const AFTER_A_DASH = /^(.+?\?|.+) [-–—=] (.+)$/;
const AFTER_THE_QUESTION_MARK = /^(.+\?["”’)]?) ([^?\n]+)$/;
const ON_THE_NEXT_LINE = /^(.+)\n([^?\n]+)$/;

/** Word puts a tab after the number of a list's item. */
const cleanLine = (line) => line.trim().replace(/^(\d{1,3}|[a-f](?=[.)]))[.)]?\t/i, '$1. ');
const isMarked = (line) => numberOf(line) !== undefined || QUESTION_LABEL.test(line);

function looksLikeTable(lines) {
  const questions = lines.filter((line) => asks(line) || isMarked(line));
  const opensQuotedCell = (line) => line.startsWith('"') && hasOddQuotes(line);
  return lines.some(opensQuotedCell) || shareOf(questions, (line) => !BETWEEN_CELLS.test(line)) <= 0.5;
}

/** `{line, place, text, isQuestion}` for each question with the lines that run on from it, and for each other line. */
function entriesOf(lines) {
  const startsQuestion = lines.filter(isMarked).length > lines.filter(asks).length / 2 ? isMarked : asks;
  const entries = [];
  lines.forEach((line, at) => {
    if (!line) return;
    const isQuestion = startsQuestion(line);
    const isHeading = namesRound(line) || ANSWERS_HEADING.test(line);
    const runsOn = ANSWER_LABEL.test(line) || (lines[at - 1] && !isQuestion && !isHeading);
    const text = withoutNumber(line).replace(QUESTION_LABEL, '');
    if (runsOn && entries.at(-1)?.isQuestion) entries.at(-1).text += `\n${line}`;
    else entries.push({ line: at + 1, place: numberOf(line), text, isQuestion });
  });
  return entries;
}

/** Joins what is numbered under "Answers" to the questions above that have those numbers, in their order. */
function withListedAnswers(entries) {
  let waiting = [];
  let isAnswering = false;
  return entries.filter((entry) => {
    if (!entry.isQuestion) {
      const isHeading = ANSWERS_HEADING.test(entry.text);
      isAnswering ||= isHeading;
      return !isHeading;
    }
    const at = isAnswering ? waiting.findIndex(({ place }) => place && place === entry.place) : -1;
    if (at >= 0) {
      const question = waiting.splice(0, at + 1).at(-1);
      question.text += `\nAnswer: ${entry.text.replace(question.text, '')}`;
      return false;
    }
    if (isAnswering) waiting = [];
    isAnswering = false;
    waiting.push(entry);
    return true;
  });
}

const split = (text, style) => (text.length > LONGEST_ENTRY ? null : (LABELLED.exec(text) ?? style.exec(text)));

function cellsOf({ text, isQuestion }, style) {
  const [, question = text, answer = ''] = (isQuestion && split(text, style)) || [];
  const lines = question.trim().split('\n');
  const firstOption = lines.findIndex((line, at) => at > 0 && LETTER_PREFIX.test(line));
  const options = firstOption < 0 ? [] : lines.splice(firstOption);
  return [lines.join('\n'), answer.trim().replace(/^\(([^()]+)\)$/, '$1'), options.join('\n')];
}

/** The list as rows under a header, numbered by their lines, or null if the text is no such list. */
export function readTypedList(text) {
  if (looksLikeTable(text.split(LINE_BREAK, SAMPLE_LINES).map(cleanLine))) return null;
  const entries = withListedAnswers(entriesOf(text.split(LINE_BREAK).map(cleanLine)));
  const sample = entries.filter((entry) => entry.isQuestion).slice(0, SAMPLE_LINES);
  const fit = (style) => shareOf(sample, (entry) => split(entry.text, style));
  const [style] = [LABELLED, AFTER_A_DASH, AFTER_THE_QUESTION_MARK, ON_THE_NEXT_LINE].sort((a, b) => fit(b) - fit(a));
  if (fit(style) <= 0.5) return null;

  const rows = entries.map((entry) => ({ number: entry.line, cells: cellsOf(entry, style) }));
  const hasOptions = rows.some(({ cells }) => cells[2]);
  return [{ number: 0, cells: ['Question', 'Answer', hasOptions ? 'Options' : ''] }, ...rows];
}

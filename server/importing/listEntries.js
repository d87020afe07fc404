/** Entry of a typed list: `{number, place, lines, isQuestion}`. `number` is its first line's, and `place` as typed. */
import { LETTER_PREFIX } from './answerFormats.js';
import { asks, shareOf } from './cells.js';
import { numberOf, withoutNumber } from './numbering.js';
import { namesRound } from './roundTitles.js';
import { refuseTooManyRows } from './rowLimit.js';

const QUESTION_LABEL = /^q(uestion)?[:.] +/i;
const ANSWER_LABEL = /^(answer ?[:=–-]|ans[:.]|a:) */i;
const ANSWERS_HEADING = /^(?!.*question).{0,40}\banswers:?$/i;

export const isMarkedAsQuestion = (line) => numberOf(line) !== undefined || QUESTION_LABEL.test(line);

/** "A:" or "A." letters an option where a B follows. "A." may be an initial, so it is a label only under a "Q.". */
function withPlainLabel(lines, at) {
  const [line, below = ''] = [lines[at], lines[at + 1] || lines[at + 2]];
  if (/^a: (?=.* b: )(?=.* c: )/i.test(`${line} ${below}`)) return line.replace(/(?<=^| )([a-f]): /gi, '$1) ');
  if (/^a[:.] /i.test(line) && /^b[:.] /i.test(below)) return line;
  return (QUESTION_LABEL.test(lines[at - 1]) ? line.replace(/^a\. /i, 'A:') : line).replace(ANSWER_LABEL, 'Answer: ');
}

/** Each question with the lines that run on from it, and each other line by itself. */
function gather(lines) {
  const marksQuestions = lines.filter(isMarkedAsQuestion).length > lines.filter(asks).length / 2;
  const startsQuestion = marksQuestions ? isMarkedAsQuestion : asks;
  const entries = [];
  let unanswered = null;
  lines.forEach((typed, at) => {
    if (!typed) return;
    const line = withPlainLabel(lines, at);
    const [isAnswer, isQuestion] = [line.startsWith('Answer: '), startsQuestion(line)];
    const follows = lines[at - 1] || LETTER_PREFIX.test(line);
    const runsOn = follows && !isQuestion && !namesRound(line) && !ANSWERS_HEADING.test(line);
    if (isAnswer && entries.length > 0) {
      Object.assign(entries.at(-1), { isQuestion: true }).lines.push(line);
      unanswered = null;
    } else if (runsOn && unanswered) {
      unanswered.lines.push(line);
    } else {
      const text = withoutNumber(line).replace(QUESTION_LABEL, '');
      entries.push({ number: at + 1, place: numberOf(line), lines: [text], isQuestion });
      unanswered = isQuestion ? entries.at(-1) : null;
      refuseTooManyRows(entries.length);
    }
  });
  return entries;
}

/** The numbered entries, cut wherever the count starts again. Each run has the `headings` that lead up to it. */
function runsOf(entries) {
  const runs = [];
  let headings = [];
  for (const entry of entries) {
    if (!entry.place) {
      headings.push(entry);
      continue;
    }
    const continues = Number(entry.place) > Number(runs.at(-1)?.items.at(-1).place);
    if (continues) runs.at(-1).items.push(entry);
    else runs.push({ headings, items: [entry] });
    headings = [];
  }
  return runs;
}

/** `[questions, answers]` for runs under "Answers", but only where each run of questions has one. */
function pairedRuns(runs) {
  const pairs = [];
  let [asked, answered] = [[], []];
  for (const run of runs) {
    const isHeaded = run.headings.some(({ lines }) => ANSWERS_HEADING.test(lines[0]));
    const isAnswers = isHeaded || (answered.length > 0 && shareOf(run.items, ({ lines }) => asks(lines[0])) < 0.5);
    if (!isAnswers && answered.length > 0) [asked, answered] = [[], []];
    (isAnswers ? answered : asked).push(run);
    if (answered.length !== asked.length) continue;
    pairs.push(...asked.map((questions, at) => [questions, answered[at]]));
    [asked, answered] = [[], []];
  }
  return pairs;
}

/** The entries of a list, with any answers that it gives apart joined to their questions. */
export function entriesOf(lines) {
  const entries = gather(lines);
  const joined = new Set();
  for (const [questions, answers] of pairedRuns(runsOf(entries))) {
    answers.headings.forEach((heading) => joined.add(heading));
    for (const answer of answers.items) {
      const question = questions.items.find(({ place }) => place === answer.place);
      if (!question) continue;
      // Some lists repeat the question in front of its answer.
      const text = answer.lines.join(' ').replace(question.lines[0], '').trim();
      question.lines.push(`Answer: ${text.replace(ANSWER_LABEL, '')}`);
      joined.add(answer);
    }
  }
  return entries.filter((entry) => !joined.has(entry));
}

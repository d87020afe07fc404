import { hash } from 'node:crypto';
import { questionContent, questionProblems } from '@tallyho/rules/questions';
import { isStorable } from '@tallyho/rules/text';
import { isPointer, rightOptions } from './answerFormats.js';
import { SPREADSHEET_ERROR } from './cellText.js';
import { readDifficulty, readType, sampleOf } from './cells.js';
import { areNumbered, withoutNumbers } from './numbering.js';
import { topicOf } from './roundTitles.js';
import { rowReader } from './rowReader.js';
import { slideDetector } from './slidCells.js';

/** The order follows from the texts, so what is saved is what the preview showed. */
function shuffled(options, prompt) {
  const ranked = options.map((option) => [hash('md5', prompt + option), option]);
  return ranked.sort(([a], [b]) => (a < b ? -1 : 1)).map(([, option]) => option);
}

/** A round's name, rather than its number where a file gives both. */
const roundName = (texts) =>
  texts.find((text) => /\p{L}/u.test(text)) ?? texts.find(Boolean)?.replace(/^(\d+)(\.0*)?$/, 'Round $1');

/** Whether each category is named once, on the first of its rows, as merged cells leave it. */
function headsItsRows(categories) {
  const named = categories.filter(Boolean);
  const isEachOnce = named.length > 1 && new Set(named).size === named.length;
  return isEachOnce && categories[0] !== '' && categories.every((name, at) => !name || categories[at + 1] === '');
}

/** `{question}`, `{problem}`, or nothing for a row with neither prompt nor answer. */
function readQuestion(cells, category, { read, answerFormat, isNumbered }) {
  const choice = isNumbered ? withoutNumbers(read.choice(cells)) : read.choice(cells);
  const { prompt } = choice;
  if (!prompt && !choice.answer) return {};
  if (!prompt || !choice.answer) return { problem: `The ${prompt ? 'answer' : 'question'} is missing` };
  if (SPREADSHEET_ERROR.test(choice.answer) && cells.includes(choice.answer)) {
    return { problem: `The answer is the spreadsheet error ${choice.answer}` };
  }

  const listed = choice.options.filter(Boolean);
  const right = listed.length > 0 ? rightOptions(answerFormat, choice) : [choice.answer];
  if (!right || (listed.length === 0 && isPointer(answerFormat, choice.answer))) {
    return { problem: `The answer, "${choice.answer.slice(0, 60)}", is not one of the options` };
  }

  const [answer, ...alsoRight] = [...right, ...read.texts(cells, 'answer').filter(Boolean).slice(1)];
  const wrong = read.items(cells, 'wrongOption').filter(Boolean);
  const options = wrong.length > 0 ? shuffled([...new Set([answer, ...listed, ...wrong])], prompt) : listed;
  const clues = read.items(cells, 'clue', ['\n']).filter(Boolean);
  const impliedType = (options.length > 1 && 'multipleChoice') || (clues.length > 1 ? 'cascading' : 'standard');
  const question = questionContent({
    type: readType(read.text(cells, 'type')) ?? impliedType,
    prompt,
    answer,
    alternatives: [...alsoRight, ...read.list(cells, 'alternatives', ['\n', ';'])],
    options,
    clues,
    category,
    difficulty: readDifficulty(read.text(cells, 'difficulty')),
    tags: read.list(cells, 'tags', ['\n', ';', ',']),
    sourceNote: read.text(cells, 'sourceNote'),
  });
  const [problem] = Object.values(questionProblems(question));
  return problem ? { problem } : { question };
}

/** Each row as a question with the `round` that it is in, or as a problem. */
export function readQuestions(table, roles, answerFormat) {
  const read = rowReader(table.headings, roles);
  const slidProblem = slideDetector(table, roles);
  const isNumbered = !read.isExport && areNumbered(sampleOf(table.rows, roles.indexOf('prompt')));
  const carriesCategory = headsItsRows(table.rows.map(({ cells }) => cells[roles.indexOf('category')] ?? ''));
  const questions = [];
  const problems = [];
  let round = '';
  let category = '';

  function readRow(cells, title = '') {
    const slid = slidProblem(cells);
    if (slid) return { problem: slid };
    if (!isStorable(title + cells.join())) return { problem: 'It holds a character that cannot be stored' };
    // A round is often named only on its first row.
    round = roundName(read.texts(cells, 'round')) ?? round;
    category = read.text(cells, 'category') || (carriesCategory ? category : title && topicOf(title));
    return readQuestion(cells, category, { read, answerFormat, isNumbered });
  }

  for (const { number, sheet, title, cells } of table.rows) {
    const { question, problem } = readRow(cells, title);
    if (problem) problems.push({ row: number, sheet, message: problem });
    if (question)
      questions.push(
        Object.assign(question, { source: 'import', round: round || title || sheet || question.category }),
      );
  }
  return { questions, problems };
}

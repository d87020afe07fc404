import { hash } from 'node:crypto';
import { questionContent, questionProblems } from '@tallyho/rules/questions';
import { text as storableText } from '../core/shapes.js';
import { rightOptions } from './answerFormats.js';
import { readDifficulty, readType } from './cells.js';
import { rowReader } from './rowReader.js';
import { slideDetector } from './slidCells.js';

const SPREADSHEET_ERROR = /^#(REF!|NAME\?|VALUE!|DIV\/0!|ERROR!|N\/A)$/;
const SLID = 'Cells slid out of their columns. Look for a stray separator or quotation mark.';

/** The order follows from the texts, so what is saved is what the preview showed. */
function shuffled(options, prompt) {
  const ranked = options.map((option) => [hash('md5', prompt + option), option]);
  return ranked.sort(([a], [b]) => (a < b ? -1 : 1)).map(([, option]) => option);
}

/** `{question}`, `{problem}`, or nothing for a row with neither prompt nor answer. */
function readQuestion(cells, read, answerFormat) {
  const prompt = read.text(cells, 'prompt');
  const choice = read.choice(cells);
  if (!prompt && !choice.answer) return {};
  if (!prompt || !choice.answer) return { problem: `The ${prompt ? 'answer' : 'question'} is missing` };
  if (SPREADSHEET_ERROR.test(choice.answer)) return { problem: `The answer is the spreadsheet error ${choice.answer}` };

  const listed = choice.options.filter(Boolean);
  const right = listed.length > 0 ? rightOptions(answerFormat, choice) : [choice.answer];
  const pointsAtNothing = listed.length === 0 && answerFormat && answerFormat !== 'text' && choice.answer.length === 1;
  if (!right || pointsAtNothing)
    return { problem: `The answer, "${choice.answer.slice(0, 60)}", is not one of the options` };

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
    category: read.text(cells, 'category'),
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
  const hasSlid = slideDetector(table, roles);
  const questions = [];
  const problems = [];
  let round = '';

  function readRow(cells) {
    if (hasSlid(cells)) return { problem: SLID };
    if (!storableText.safeParse(cells.join()).success) return { problem: 'It holds a character that cannot be stored' };
    // A round is often named only on its first row.
    round = read.text(cells, 'round').replace(/^(\d+)(\.0*)?$/, 'Round $1') || round;
    return readQuestion(cells, read, answerFormat);
  }

  for (const { number, sheet, cells } of table.rows) {
    const { question, problem } = readRow(cells);
    if (problem) problems.push({ row: number, sheet, message: problem });
    if (question)
      questions.push(Object.assign(question, { source: 'import', round: round || sheet || question.category }));
  }
  return { questions, problems };
}

import { badRequest } from '../core/errors.js';
import { decideAnswerFormat } from './answerFormats.js';
import { readText } from './cellText.js';
import { sampleOf } from './cells.js';
import { findTable } from './findTable.js';
import { guessRoles } from './guessRoles.js';
import { readQuestions } from './readQuestions.js';
import { readSheets } from './readSheets.js';
import { rowReader } from './rowReader.js';

function chosenRoles(roles, { headings }) {
  if (roles.length !== headings.length)
    throw badRequest(`Give one role for each of the file's ${headings.length} columns`);
  if (roles.filter((role) => role === 'prompt').length !== 1)
    return { roles, doubt: 'Choose one column as the question' };
  return { roles, doubt: roles.includes('answer') ? null : 'Choose a column as the right answer' };
}

function findAnswerFormat({ headings, rows }, roles, chosen) {
  const choices = rowReader(headings, roles).choices(rows);
  if (choices.length === 0) return { format: null };
  if (chosen) return { format: chosen };
  const [answerHeading, firstOptionHeading] = ['answer', 'option'].map((role) => headings[roles.indexOf(role)]);
  return decideAnswerFormat(choices, { answerHeading, firstOptionHeading });
}

/** Every question and problem in a file. `columns` and `answerFormat` are the user's, where they have chosen. */
export async function readFile({ bytes, columns, answerFormat }) {
  const table = findTable(await readSheets(bytes));
  const { roles, doubt } = columns ? chosenRoles(columns, table) : guessRoles(table);
  const answers = findAnswerFormat(table, roles, answerFormat);
  const samplesOf = (column) =>
    [...new Set(sampleOf(table.rows, column))].slice(0, 3).map((cell) => readText(cell).slice(0, 80));
  return {
    columns: table.headings.map((heading, column) => ({ heading, role: roles[column], samples: samplesOf(column) })),
    answerFormat: answers.format,
    doubt: doubt ?? answers.doubt ?? null,
    notes: table.notes,
    ...readQuestions(table, roles, answers.format),
  };
}

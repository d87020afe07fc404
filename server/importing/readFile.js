import { badRequest } from '../core/errors.js';
import { decideAnswerFormat } from './answerFormats.js';
import { readText } from './cellText.js';
import { sampleOf } from './cells.js';
import { findTable } from './findTable.js';
import { guessRoles } from './guessRoles.js';
import { readQuestions } from './readQuestions.js';
import { readSheets } from './readSheets.js';
import { repliesOnColumns, repliesOnFormat } from './replies.js';
import { rowReader } from './rowReader.js';

function chosenRoles(roles, { headings }) {
  if (roles.length !== headings.length) {
    throw badRequest(`Give one role for each of the file's ${headings.length} columns`);
  }
  const hasOnePrompt = roles.filter((role) => role === 'prompt').length === 1;
  if (!hasOnePrompt) return { roles, doubt: 'Choose one column as the question' };
  return { roles, doubt: roles.includes('answer') ? null : 'Choose a column as the right answer' };
}

function findAnswerFormat({ headings, rows }, roles, chosen) {
  const choices = rowReader(headings, roles).choices(rows);
  if (choices.length === 0) return { format: null };
  if (chosen) return { format: chosen };
  const [answerHeading, firstOptionHeading] = ['answer', 'option'].map((role) => headings[roles.indexOf(role)]);
  return decideAnswerFormat(choices, { answerHeading, firstOptionHeading });
}

const samplesOf = (rows, column) =>
  [...new Set(sampleOf(rows, column))].slice(0, 3).map((cell) => readText(cell).slice(0, 80));

/** Every question and problem in a file. `columns` and `answerFormat` are the user's, where they have chosen. */
export async function readFile({ bytes, columns: chosen, answerFormat }) {
  const table = findTable(await readSheets(bytes));
  const { roles, doubt } = chosen ? chosenRoles(chosen, table) : guessRoles(table);
  const answers = findAnswerFormat(table, roles, answerFormat);
  const columns = table.headings.map((heading, at) => ({
    heading,
    role: roles[at],
    samples: samplesOf(table.rows, at),
  }));

  function replies() {
    if (doubt) return chosen ? [] : repliesOnColumns(doubt, columns);
    return answers.doubt ? repliesOnFormat(answers, roles) : [];
  }

  return {
    columns,
    answerFormat: answers.format,
    doubt: doubt ?? answers.doubt ?? null,
    replies: replies(),
    notes: table.notes,
    ...readQuestions(table, roles, answers.format),
  };
}

// The ways to settle a doubt in one tap. Each is `{label, hint, choices}`.
import { ANSWER_FORMAT_LABELS, columnName, withRole } from '@tallyho/rules/importing';
import { rightOptions } from './answerFormats.js';
import { WHICH_ANSWER } from './guessRoles.js';

const COULD_BE_THE_ANSWER = ['answer', 'option', 'wrongOption', 'ignore'];
const HINT_LENGTH = 80;

export function repliesOnColumns(doubt, columns) {
  const roles = columns.map(({ role }) => role);
  if (doubt !== WHICH_ANSWER) {
    return [
      { label: 'It is right as shown', hint: 'Check the columns and the first questions', choices: { columns: roles } },
    ];
  }
  return columns.flatMap(({ heading, role, samples }, column) => {
    if (!COULD_BE_THE_ANSWER.includes(role) || samples.length === 0) return [];
    const choices = { columns: withRole(roles, column, 'answer') };
    return { label: columnName(heading, column), hint: samples.join(' · ').slice(0, HINT_LENGTH), choices };
  });
}

/** Each shows the answer that it would give in a row that the `formats` disagree on. */
export const repliesOnFormat = ({ formats, disputed }, roles) =>
  formats.map((answerFormat) => ({
    label: ANSWER_FORMAT_LABELS[answerFormat],
    hint: `${disputed.prompt.slice(0, HINT_LENGTH)}\nAnswer: ${rightOptions(answerFormat, disputed)?.[0] ?? 'none'}`,
    choices: { columns: roles, answerFormat },
  }));

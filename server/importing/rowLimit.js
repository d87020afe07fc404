import { LIMITS } from '@tallyho/rules/limits';
import { countOf } from '@tallyho/rules/text';
import { tooLarge } from '../core/errors.js';
import { HEADER_SEARCH_ROWS } from './headings.js';

export function refuseTooManyQuestions(count) {
  if (count > LIMITS.importRows) throw tooLarge(`A file can have at most ${countOf(LIMITS.importRows, 'row')}`);
}

/** The same refusal, early: before it is known which rows are titles and headings. */
export const refuseTooManyRows = (count) => refuseTooManyQuestions(count - HEADER_SEARCH_ROWS);

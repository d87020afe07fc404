// How texts and lists are written in a cell. Each reader undoes its writer, so that an export imports back.
import { decodeHTMLStrict } from 'entities/decode';
import { unescapeFormula } from '../core/csv.js';

const ENTITY = /&(?=#?\w+;)/g;
export const SPREADSHEET_ERROR = /^#(REF!|NAME\?|VALUE!|DIV\/0!|ERROR!|N\/A)$/;

/** A cell that is one entity and nothing else is left alone: it answers a question about HTML. */
export const readText = (cell) => (/^&#?\w+;$/.test(cell) ? cell : decodeHTMLStrict(unescapeFormula(cell)));

export const writeText = (text) => text.replace(ENTITY, '&amp;').replace(SPREADSHEET_ERROR, '&num;$1');

/** Ends the heading of an exported list. */
export const LIST_HINT = '(a | b)';

export const writeList = (items) => items.map((item) => item.replaceAll('|', '\\|')).join(' | ');

/** Splits `['a', 'b']`, or else at bars, or else at the first of `separators` that the cell holds. */
export function readList(cell, separators) {
  if (/^\[\s*["'].*["']\s*\]$/s.test(cell) && separators.length > 0) {
    return [...cell.matchAll(/(["'])((?:\\.|(?!\1)[^\\])*)\1/g)].map((match) => match[2].replace(/\\(["'\\])/g, '$1'));
  }
  const separator = (!cell.includes('|') && separators.find((mark) => cell.includes(mark))) || /(?<!\\)\|/;
  return cell.split(separator).map((item) => item.replaceAll('\\|', '|').trim());
}

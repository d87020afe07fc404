import { ROLE_LABELS } from '@tallyho/rules/importing';
import { withoutLetters } from './answerFormats.js';
import { readList, readText } from './cellText.js';
import { placeOfHeading } from './headings.js';

/** Reads a row's cells by the roles of their columns. */
export function rowReader(headings, roles) {
  function columnsOf(role) {
    const found = roles.flatMap((other, column) => (other === role ? column : []));
    const placeOf = (column) => placeOfHeading(headings[column]);
    return found.every(placeOf) ? found.sort((a, b) => placeOf(a) - placeOf(b)) : found;
  }
  const columns = Object.fromEntries(Object.keys(ROLE_LABELS).map((role) => [role, columnsOf(role)]));

  const texts = (cells, role) => columns[role].map((column) => readText(cells[column] ?? '').trim());

  /** A heading with a bar in it, as an export has, says that nothing else separates its items. */
  const list = (cells, role, separators) =>
    texts(cells, role).flatMap((text, at) =>
      readList(text, headings[columns[role][at]].includes('|') ? [] : separators),
    );

  /** One item a column, or a list in a single column. */
  const items = (cells, role, separators = ['\n', ';', ', ']) =>
    columns[role].length === 1 ? list(cells, role, separators) : texts(cells, role);

  const text = (cells, role) => texts(cells, role).find(Boolean) ?? '';

  /** Empty options keep their places, since a letter or number counts them. */
  const choice = (cells) => ({ answer: text(cells, 'answer'), options: withoutLetters(items(cells, 'option')) });

  const choices = (rows) =>
    columns.option.length === 0
      ? []
      : rows.map(({ cells }) => choice(cells)).filter(({ answer, options }) => answer && options.some(Boolean));

  return { text, texts, list, items, choice, choices };
}

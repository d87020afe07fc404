import { ROLE_LABELS } from '@tallyho/rules/importing';
import { withoutLetters } from './answerFormats.js';
import { LIST_HINT, readList, readText } from './cellText.js';
import { placeOfHeading } from './headings.js';

const SEPARATORS = ['\n', ';', ', '];
// One option alone makes no sense, so looser marks divide these too.
const OPTION_SEPARATORS = [...SEPARATORS, ' / ', ',', '/'];
// A web page's no-break spaces would keep a slide's lines from wrapping. French punctuation needs its own.
const GLUED_SPACE = /(?<!«)\u00a0(?![?!:;»])/g;

/** Reads a row's cells by the roles of their columns. */
export function rowReader(headings, roles) {
  function columnsOf(role) {
    const found = roles.flatMap((other, column) => (other === role ? column : []));
    const placeOf = (column) => placeOfHeading(headings[column]);
    return found.every(placeOf) ? found.sort((a, b) => placeOf(a) - placeOf(b)) : found;
  }
  const columns = Object.fromEntries(Object.keys(ROLE_LABELS).map((role) => [role, columnsOf(role)]));

  // An export's texts are exact, and nothing but bars divides its lists.
  const isExport = headings.some((heading) => heading.endsWith(LIST_HINT));

  const read = isExport ? readText : (cell) => readText(cell).replace(GLUED_SPACE, ' ');
  const texts = (cells, role) => columns[role].map((column) => read(cells[column] ?? '').trim());

  const list = (cells, role, separators) =>
    texts(cells, role).flatMap((text) => readList(text, isExport ? [] : separators));

  /** One item a column, or a list in a single column. */
  const items = (cells, role, separators = SEPARATORS) =>
    columns[role].length === 1 ? list(cells, role, separators) : texts(cells, role);

  const text = (cells, role) => texts(cells, role).find(Boolean) ?? '';

  /** Empty options keep their places, since a letter or number counts them. */
  function choice(cells) {
    const listed = items(cells, 'option', OPTION_SEPARATORS);
    const options = isExport ? listed : withoutLetters(listed);
    return { prompt: text(cells, 'prompt'), answer: text(cells, 'answer'), options };
  }

  const choices = (rows) =>
    columns.option.length === 0
      ? []
      : rows.map(({ cells }) => choice(cells)).filter(({ answer, options }) => answer && options.some(Boolean));

  return { isExport, text, texts, list, items, choice, choices };
}

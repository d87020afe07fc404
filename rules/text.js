// Most texts are, and then skip Unicode's normal forms, which are slow over a whole import.
const isAscii = (text) => !/[^ -~]/.test(text);

const evenlySpaced = (text) => text.trim().replace(/\s{2,}|[^\S ]/g, ' ');

/** Trims, collapses runs of spaces and settles on one Unicode spelling. */
export const tidy = (text) => evenlySpaced(text.normalize('NFC'));

/** Equal for two names that count as the same. Going through upper case makes ß and ss, or σ and ς, agree. */
export const nameKey = (name) =>
  isAscii(name) ? evenlySpaced(name.toLowerCase()) : tidy(name.normalize('NFKC').toUpperCase().toLowerCase());

/** What a search compares: no letter case and no accents. */
export function searchKey(text) {
  if (isAscii(text)) return nameKey(text);
  return nameKey(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[’‘]/g, "'")
    .replace(/ς/g, 'σ');
}

export const emailKey = (email) => email.trim().toLowerCase();

/** PostgreSQL takes neither a NUL nor half of an emoji. */
export const isStorable = (text) => !text.includes('\0') && text.isWellFormed();

/** Counts as PostgreSQL does, so an emoji is not two characters. */
export const characterCount = (text) => [...text].length;

export const compareNames = new Intl.Collator('en', { sensitivity: 'accent', numeric: true }).compare;

export const formatCount = new Intl.NumberFormat('en').format;

/** "1 team", "1,200 teams". */
export const countOf = (count, one, many = `${one}s`) => `${formatCount(count)} ${count === 1 ? one : many}`;

/** "A", "A and B", "A, B and C". */
export const listOf = (words) =>
  words.length < 2 ? words.join('') : `${words.slice(0, -1).join(', ')} and ${words.at(-1)}`;

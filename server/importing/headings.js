// What a column's heading says about it.
import { searchKey } from '@tallyho/rules/text';
import { distance } from 'fastest-levenshtein';
import { HEADING_WORDS } from './vocabulary.js';

/** How far down a header may stand, under titles and instructions. */
export const HEADER_SEARCH_ROWS = 30;
const MAX_WORDS = 5;
const LONG_WORDS = [...HEADING_WORDS.keys()].filter((word) => word.length >= 6);
const TRUE_OR_FALSE = /^t(rue)? ?(or|\/) ?f(alse)?\W*$/i;
const PLAIN_ROLES = ['ignore', 'type', 'round', 'category', 'difficulty', 'tags', 'sourceNote'];

const lettersOf = (word) => [...word].sort().join('');
const isMisspelling = (word, known) =>
  word[0] === known[0] && (distance(word, known) === 1 || lettersOf(word) === lettersOf(known));

function meaningsOfWord(word) {
  if (/^(\d{1,2}|[a-f])$/.test(word)) return ['place'];
  const exact = [word, word.replace(/[sn]$/, ''), word.replace(/en$/, '')].find((form) => HEADING_WORDS.has(form));
  if (exact) return [HEADING_WORDS.get(exact)];
  const lettered = HEADING_WORDS.get(word.replace(/[a-f]$/, ''));
  if (lettered) return [lettered, 'place'];
  return [HEADING_WORDS.get(LONG_WORDS.find((known) => isMisspelling(word, known)))];
}

function wordsOf(text) {
  const spaced = text.slice(0, 200).replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2');
  return searchKey(spaced).match(/[\p{L}\p{M}]+|\d+|#/gu) ?? [];
}

/** Everything that a heading's words mean, its remarks in brackets included. */
export const meaningsOf = (heading) => new Set(wordsOf(heading).flatMap(meaningsOfWord));

/** 2 for "Option B" or "Clue 2", and 0 for a heading with no letter or number. */
export function placeOfHeading(heading) {
  const [, digits, letter] = /(\d+)|\b([a-f])\b/.exec(wordsOf(heading).join(' ')) ?? [];
  return digits ? Number(digits) : 'abcdef'.indexOf(letter) + 1;
}

/** The role that a heading suggests, or null. */
export function roleOfHeading(heading) {
  const name = heading.slice(0, 200).split(/[([]|\s[-–]\s(?=\D{4})/)[0];
  if (wordsOf(name).length > MAX_WORDS || /^[\d\s.,-]*$/.test(name)) return null;
  if (TRUE_OR_FALSE.test(name)) return 'answer';
  const meanings = meaningsOf(name);
  const has = (meaning) => meanings.has(meaning);

  const plain = PLAIN_ROLES.find(has);
  if (plain) return plain;
  if (has('wrong')) return 'wrongOption';
  if (has('alternative') && !has('correct')) return has('place') ? 'option' : 'alternatives';
  if (has('correct')) return 'answer';
  if (has('clue')) return 'clue';
  if (has('option') || (has('place') && (has('answer') || meanings.size === 1))) return 'option';
  if (has('answer')) return 'answer';
  if (has('number')) return 'ignore';
  return has('prompt') || has('text') ? 'prompt' : null;
}

export function namesQuestionAndAnswer(cells) {
  const roles = cells.map(roleOfHeading);
  return roles.includes('prompt') && (roles.includes('answer') || roles.includes('option'));
}

// An answer may be an option's text, letter or number. Which it is, is decided for the whole column.
import { nameKey } from '@tallyho/rules/text';
import { meaningsOf } from './headings.js';

export const LETTER_PREFIX = /^\(?([a-f])\s?[).:–-]\s+/i;

/** Options without the "A)", "B)" that some files write in front of each. Slides add their own. */
export function withoutLetters(options) {
  const isLettered = (option, place) => !option || LETTER_PREFIX.exec(option)?.[1].toLowerCase() === 'abcdef'[place];
  return options.every(isLettered) ? options.map((option) => option.replace(LETTER_PREFIX, '')) : options;
}

function placeOfText(answer, options) {
  if (options.includes(answer)) return options.indexOf(answer);
  const keys = options.map(nameKey);
  return [answer, answer.replace(LETTER_PREFIX, '')]
    .map((text) => keys.indexOf(nameKey(text)))
    .find((place) => place >= 0);
}

const marksOf = (answer) =>
  nameKey(answer)
    .replace(/option|answer|choice/g, '')
    .split(/[\s,;|/&()_]+|\.0*$/)
    .filter(Boolean);
const numbersOf = (answer) => marksOf(answer).map((mark) => (/^\d$/.test(mark) ? Number(mark) : NaN));

const READERS = {
  text(answer, options) {
    const whole = placeOfText(answer, options);
    return whole === undefined ? answer.split(/[,;|]/).map((part) => placeOfText(part, options)) : [whole];
  },
  letter(answer, options) {
    const place = LETTER_PREFIX.test(answer) ? placeOfText(answer, options) : undefined;
    return place === undefined ? marksOf(answer).map((mark) => [...'abcdef'].indexOf(mark)) : [place];
  },
  numberFrom1: (answer) => numbersOf(answer).map((number) => number - 1),
  numberFrom0: numbersOf,
};

/** The options that an answer points at, or null if it points at something that is not there. */
export function rightOptions(format, { answer, options }) {
  const right = READERS[format](answer, options).map((place) => options[place]);
  return right.length > 0 && right.every(Boolean) ? right : null;
}

/** Whether an answer is a letter or number that would point at an option, had its row any. */
export const isPointer = (format, answer) =>
  Boolean(format) && format !== 'text' && rightOptions(format, { answer, options: [...'abcdef'] }) !== null;

/** The formats that read the most of these `{answer, options}`, and the share that they read. */
export function bestFormats(choices) {
  const formats = Object.keys(READERS);
  const counts = formats.map((format) => choices.filter((choice) => rightOptions(format, choice)).length);
  const best = Math.max(...counts);
  return { formats: formats.filter((format, index) => counts[index] === best), share: best / (choices.length || 1) };
}

/**
 * `{format}`. Where several `formats` fit and the headings don't settle it, also a `doubt` and a `disputed` choice, to
 * which they would give different answers.
 */
export function decideAnswerFormat(choices, { answerHeading, firstOptionHeading }) {
  const { formats } = bestFormats(choices);
  const [likeliest, rival] = formats;
  const readingsOf = (choice) => new Set(formats.map((format) => rightOptions(format, choice)?.[0]));
  const disputed = rival && choices.find((choice) => readingsOf(choice).size > 1);
  if (!disputed) return { format: likeliest };

  const named = formats.find((format) => meaningsOf(answerHeading).has(format));
  const numbered = formats.find((format) => format === `numberFrom${/\d+/.exec(firstOptionHeading)}`);
  const settled = named ?? (likeliest !== 'text' && numbered);
  if (settled) return { format: settled };

  const textOrPointer = `Is each answer the right option itself, or its ${rival === 'letter' ? 'letter' : 'number'}?`;
  const doubt = likeliest === 'text' ? textOrPointer : 'Do the answer numbers start at 0 or at 1?';
  return { format: likeliest, doubt, formats, disputed };
}

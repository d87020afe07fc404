// The "1." that writers put in front of a question. Slides number questions themselves.
import { countsUp, shareOf } from './cells.js';

const NUMBERING = /^(?:q(?:uestion)? ?(\d{1,3})[.):]?|\(?(\d{1,3})[.):])\p{Zs}+(?=\S)/iu;

export const numberOf = (text) => NUMBERING.exec(text)?.slice(1).find(Boolean);

export const withoutNumber = (text) => text.replace(NUMBERING, '');

export const areNumbered = (texts) => shareOf(texts, numberOf) > 0.8 && countsUp(texts.map(numberOf));

/** An answer loses its number only if it is its question's. */
export function withoutNumbers({ prompt, answer, options }) {
  const sharesNumber = numberOf(answer) === numberOf(prompt) && !options.includes(answer);
  return { prompt: withoutNumber(prompt), answer: sharesNumber ? withoutNumber(answer) : answer, options };
}

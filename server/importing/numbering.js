// The "1." that writers put in front of a question. Slides number questions themselves.
import { countsUp, shareOf } from './cells.js';

const NUMBERING = /^(?:q(?:uestion)? ?(\d{1,3})[.):]? |\(?(\d{1,3})[.):] ) *(?=\S)/i;

export const numberOf = (text) => NUMBERING.exec(text)?.slice(1).find(Boolean);

export const withoutNumber = (text) => text.replace(NUMBERING, '');

export const areNumbered = (texts) => shareOf(texts, numberOf) > 0.8 && countsUp(texts.map(numberOf));

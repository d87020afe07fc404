// The code that a display shows, and the link in its QR code.
import { DAY, MINUTE } from './time.js';

/** Without 0 O Q D, 1 I L, 2 Z, 5 S, 6 G, 8 B or U V, which look alike across a room. */
export const CODE_ALPHABET = 'ACEFHJKMNPRTWXY3479';
export const CODE_LENGTH = 6;

export const UNCLAIMED_LIFETIME = 10 * MINUTE;
export const LONGEST_ABSENCE = DAY;

export const pairingPath = (code) => `/app/pair/${code}`;

/** A code as it was typed, in any letter case and with any spaces or dashes. */
export const tidyCode = (typed) => typed.replace(/[\s-]/g, '').toUpperCase();

export const codeProblem = (code) => code.length !== CODE_LENGTH && `The code has ${CODE_LENGTH} characters`;

/** The code in a scanned link, or null for some other QR code. */
export const codeInLink = (link) => /\/app\/pair\/([a-z\d]{6})$/i.exec(link)?.[1].toUpperCase() ?? null;

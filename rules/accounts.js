// What an address, a code, a password and a profile must be.
import { LIMITS } from './limits.js';
import { QUESTION_POINTS, pointsProblem } from './points.js';
import { missing, problemsOf, tooLong } from './problems.js';
import { characterCount } from './text.js';

export const CODE = { digits: 8, minutes: 10, tries: 5 };
export const PASSWORD_LENGTH = { min: 12, max: 128 };

const MAX_EMAIL_LENGTH = 254;
const EMAIL = /^[\w#$&'*+/=?^`{|}~-]+(\.[\w#$&'*+/=?^`{|}~-]+)*@[a-z\d-]+(\.[a-z\d-]+)+$/i;
const isEmail = (text) => text.length <= MAX_EMAIL_LENGTH && EMAIL.test(text);

export const emailProblems = ({ email }) =>
  problemsOf({
    email:
      missing(email, 'Enter an e-mail address') ||
      (!isEmail(email.trim()) && 'Enter an e-mail address such as name@example.org'),
  });

/** People copy a code with the spaces around it, or type it in groups. */
export const plainCode = (code) => code.replace(/[\s-]/g, '');

/** Proof: `{code}` or `{password}`, which shows that the account is the caller's own. */
export function proofProblems({ code, password }) {
  if (password !== undefined) return problemsOf({ password: !password && 'Enter your password' });
  if (code === undefined) return { code: 'Give an e-mailed code or your password' };
  return problemsOf({ code: missing(code, `Enter the ${CODE.digits} digits from the e-mail`) });
}

export const newPasswordProblems = ({ newPassword }) =>
  problemsOf({
    newPassword:
      (characterCount(newPassword) < PASSWORD_LENGTH.min && `Use at least ${PASSWORD_LENGTH.min} characters`) ||
      tooLong(newPassword, 'A password', PASSWORD_LENGTH.max),
  });

/** Checks only the fields that are given. */
export const profileProblems = ({ displayName, defaultPoints }) =>
  problemsOf({
    displayName:
      displayName !== undefined &&
      (missing(displayName, 'Enter your name') || tooLong(displayName, 'A name', LIMITS.nameLength)),
    defaultPoints: defaultPoints !== undefined && pointsProblem(defaultPoints, QUESTION_POINTS),
  });

import { emailProblems } from '@tallyho/rules/accounts';
import { emailKey } from '@tallyho/rules/text';
import { refuseProblems } from '../core/errors.js';

/** A typed address as it is stored and compared, or a refusal. */
export function readEmail(email) {
  refuseProblems(emailProblems({ email }));
  return emailKey(email);
}

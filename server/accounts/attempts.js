// How often codes may be asked for and passwords guessed. A signed-in user counts apart from anyone who is signed out,
// so a stranger who uses up an address's allowance never shuts its owner out of Settings.
import { LIMITS } from '@tallyho/rules/limits';
import { HOUR } from '@tallyho/rules/time';
import { withAllowances } from '../core/allowances.js';

const CODES = {
  name: 'codes',
  perHour: LIMITS.codesPerHour,
  refusal: (limit) => `This address can have ${limit} codes an hour. Use the latest one, or try again later.`,
};
const PASSWORDS = {
  name: 'passwords',
  perHour: LIMITS.wrongPasswordsPerHour,
  refusal: (limit) => `That is ${limit} wrong passwords in an hour. Use an e-mailed code, or try again later.`,
};

/** `who` is `{userId}` once signed in, and `{email, ip}` before. */
function allowancesOf({ name, perHour, refusal }, { userId, email, ip }) {
  const allowance = (limit, ...key) => ({ key: [name, ...key], limit, windowMs: HOUR, message: refusal(limit) });
  if (userId) return [{ ...allowance(perHour), userId }];
  return [allowance(perHour, email, ip), allowance(perHour * LIMITS.allAddressesFactor, email)];
}

export const limitCodes = (deps, who, send) => withAllowances(deps, allowancesOf(CODES, who), send);

/** `check` gives whether the password was right. Only wrong ones count. */
export const limitWrongPasswords = (deps, who, check) =>
  withAllowances(deps, allowancesOf(PASSWORDS, who), check, (wasRight) => wasRight);

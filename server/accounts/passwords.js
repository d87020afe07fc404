import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import pLimit from 'p-limit';

// One of OWASP's equally strong settings for scrypt, taking 32 MB a hash.
const COST = { N: 2 ** 15, r: 8, p: 3 };
const KEY_BYTES = 32;

// Node's four worker threads also read files and compress answers, so a flood of guesses must not take them all.
const twoAtATime = pLimit(2);

const derive = (password, salt, cost) =>
  twoAtATime(promisify(scrypt), password, salt, KEY_BYTES, { ...cost, maxmem: 256 * cost.N * cost.r });

/** `scrypt$N$r$p$salt$key`. Each hash carries its cost, so the cost can rise without locking anyone out. */
export async function hashPassword(password) {
  const salt = randomBytes(16).toString('base64url');
  const key = await derive(password, salt, COST);
  return ['scrypt', COST.N, COST.r, COST.p, salt, key.toString('base64url')].join('$');
}

/** With no hash it takes just as long to say no, so the time tells nobody which addresses have a password. */
export async function passwordMatches(password, hash) {
  if (!hash) return hashPassword(password).then(() => false);
  const [, N, r, p, salt, key] = hash.split('$');
  const derived = await derive(password, salt, { N: Number(N), r: Number(r), p: Number(p) });
  return timingSafeEqual(derived, Buffer.from(key, 'base64url'));
}

import pLimit from 'p-limit';
import { badRequest } from './errors.js';

const UPLOADS_AT_ONCE = 3;

const linesByUser = new Map();

/**
 * Runs `work`, which reads the request's file and deals with it, when the account has a turn free. A file that waits
 * stays unread, so however many an account sends, it holds the memory of only a few.
 */
export async function inUploadTurn({ caller: { userId }, raw }, work) {
  const line = linesByUser.get(userId) ?? { length: 0, inTurn: pLimit(UPLOADS_AT_ONCE) };
  linesByUser.set(userId, line);
  line.length += 1;
  try {
    // The parser would wait for ever on a request that was dropped before it began to read.
    return await line.inTurn(() => (raw.destroyed ? Promise.reject(badRequest('The upload was cut off')) : work()));
  } finally {
    if ((line.length -= 1) === 0) linesByUser.delete(userId);
  }
}

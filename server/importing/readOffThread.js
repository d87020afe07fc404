import { setImmediate as serveOthers } from 'node:timers/promises';
import { MINUTE, SECOND } from '@tallyho/rules/time';
import { Refusal, tooLarge, unavailable } from '../core/errors.js';
import { threadFor } from '../core/threads.js';

const LARGE_FILE = 1024 * 1024;
const READER = new URL('readerThread.js', import.meta.url);

// A small file's thread waits for the next preview. A large file's ends at once, to give its memory back.
const smallFiles = threadFor(READER, 15 * SECOND);
const largeFiles = threadFor(READER, 0);

function refuseOverload(error) {
  if (error.name === 'AbortError') throw unavailable('Reading that file took too long. Try again, or split it.');
  throw error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? tooLarge('That file has too many cells to read. Split it.') : error;
}

/** `readFile` on another thread, so that no live room waits for it. */
export async function readOffThread(upload) {
  const readers = upload.bytes.length > LARGE_FILE ? largeFiles : smallFiles;
  const { refusal, reading, packs } = await readers
    .run(upload, { signal: AbortSignal.timeout(MINUTE) })
    .catch(refuseOverload);
  if (refusal) throw new Refusal(...refusal);
  const questions = [];
  while (packs.length > 0) {
    questions.push(...JSON.parse(packs.shift()));
    await serveOthers();
  }
  return { ...reading, questions };
}

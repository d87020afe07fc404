import { Refusal } from '../core/errors.js';
import { readFile } from './readFile.js';

const PACK_SIZE = 2000;

/** Questions cross to the main thread as packs of JSON, which it can open one at a time. */
export default async function readAndPack(upload) {
  try {
    const { questions, ...reading } = await readFile(upload);
    const packs = [];
    while (questions.length > 0) packs.push(JSON.stringify(questions.splice(0, PACK_SIZE)));
    return { reading, packs };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { refusal: [error.statusCode, error.code, error.message] };
  }
}

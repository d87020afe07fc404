// Work on a long list goes a batch at a time, so that live rooms are served in between.
import { Readable } from 'node:stream';
import { setImmediate as serveOthers } from 'node:timers/promises';

export const BATCH_SIZE = 1000;

export async function* inBatches(items, size = BATCH_SIZE) {
  for (let start = 0; start < items.length; start += size) {
    if (start > 0) await serveOthers();
    yield items.slice(start, start + size);
  }
}

export async function mapInBatches(items, convert) {
  const converted = [];
  for await (const batch of inBatches(items)) converted.push(...batch.map(convert));
  return converted;
}

async function* listAsJson({ items, ...rest }) {
  let opening = '{"items":[';
  for await (const batch of inBatches(items)) {
    yield opening + JSON.stringify(batch).slice(1, -1);
    opening = ',';
  }
  yield `],${JSON.stringify(rest).slice(1)}`;
}

/** Answers `{items, total, …}` for a list that has no pages. */
export const sendLongList = (reply, list) =>
  list.total <= BATCH_SIZE
    ? reply.send(list)
    : reply.type('application/json; charset=utf-8').send(Readable.from(listAsJson(list), { objectMode: false }));

import { setTimeout as pause } from 'node:timers/promises';
import { rankEvent } from '@tallyho/rules/rankings';
import { countDistinct } from '../../src/services/scoreQueue.js';
import { startApp, storageOn } from './device.js';

export async function until(isSo) {
  for (const deadline = Date.now() + 15_000; !(await isSo()); await pause(5)) {
    if (Date.now() > deadline) throw new Error(`Never came about: ${isSo}`);
  }
}

/**
 * A device with an event open, until the test `t` ends. Set `offline` or `full` to cut its network or fill its storage.
 * `extras` are parts of its platform, a `disk` to share, an `eventToken`, or `onWrite(key, text)`.
 */
export async function openScorer(t, person, { id }, { disk = new Map(), eventToken, onWrite, ...platform } = {}) {
  const scorer = { disk, offline: false, full: false };

  function beforeWrite(key, text) {
    if (scorer.full && text !== null) throw new Error('The quota has been exceeded');
    onWrite?.(key, text);
  }

  async function restart() {
    scorer.services?.nights.account().close();
    scorer.services = await startApp({
      serverUrl: person.url,
      fetch: (...request) => (scorer.offline ? Promise.reject(new TypeError('Failed to fetch')) : fetch(...request)),
      storage: storageOn(disk, beforeWrite),
      ...platform,
    });
    await scorer.services.nights.account()?.night(id).restored;
  }

  const account = () => scorer.services.nights.account();
  const night = () => account().night(id);
  const shown = () => ({ ...night().store.getState(), pendingCount: countDistinct(account().queue.waitingFor(id)) });
  const totals = () =>
    Object.fromEntries(rankEvent(shown().event, shown().entries).map((row) => [row.name, row.total]));
  /** Takes the edits of server/testing/nights.js, and leaves their ids and stamps to the queue. */
  const record = (...edits) => night().actions.record(edits.map(({ opId, updatedAt, ...edit }) => edit));

  await restart();
  t.after(() => account().close());
  await scorer.services.session.start(person);
  if (eventToken) await scorer.services.session.setEventToken(id, eventToken);
  await night().refresh();
  return Object.assign(scorer, { account, night, shown, totals, record, restart, flush: () => account().flush(id) });
}

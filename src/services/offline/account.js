import { SECOND } from '@tallyho/rules/time';
import { createStore } from 'zustand/vanilla';
import { createScoreQueue } from '../scoreQueue.js';
import { createConnection, isPassing } from './connection.js';
import { inTurns } from './inTurns.js';
import { createNight } from './night.js';
import { createRemote } from './remote.js';
import { createSender } from './sender.js';
import { createServerClock } from './serverClock.js';
import { isKept } from './serverCopy.js';
import { createStoredRecords } from './storedRecords.js';

const RETRY_EVERY = 2 * SECOND;

const madeOnce = (made, make) => (id) => made.get(id) ?? made.set(id, make(id)).get(id);

/**
 * One account's queue and nights, from sign-in until `close`. `store` holds two things by event id: `blocked`, why its
 * items cannot be sent, and `unstored`, set while its night finds no room on the device.
 */
export function openAccount({ platform, api, realtime }, { userId, deviceId }) {
  const store = createStore(() => ({ blocked: {}, unstored: {} }));
  const connection = createConnection();
  const clock = createServerClock(platform);
  const queue = createScoreQueue(platform, userId);
  const nights = new Map();
  let open = true;
  let retry = null;
  const { later = (work, delay) => setTimeout(work, delay) } = platform;

  const isOpen = () => open;
  const records = createStoredRecords(platform.storage, userId, isOpen);
  const remote = createRemote({ api, connection, clock, deviceId, isOpen });
  const restored = Promise.all([clock.restore(), queue.restore()]);
  const night = madeOnce(nights, (eventId) => createNight(account, eventId));
  const sender = madeOnce(new Map(), (eventId) => createSender(account, eventId));
  const flush = (eventId) => sender(eventId)();

  function note(name, eventId, value) {
    const { [eventId]: before = null, ...others } = store.getState()[name];
    if (before !== value) store.setState({ [name]: value ? { ...others, [eventId]: value } : others });
  }

  const loadTeams = inTurns(async () => {
    const teams = await remote.teams();
    // With storage full, a late team can still be added by name.
    await records.saveTeams(teams).catch(() => {});
    return teams;
  });

  const eventsWaiting = () => [...new Set(queue.waiting().map((item) => item.eventId))];
  const eventsToSend = () => eventsWaiting().filter((eventId) => !store.getState().blocked[eventId]);

  /** The timer runs whatever the system says of the network, which is often wrong. */
  function planRetry() {
    if (retry || !open || (connection.store.getState().online && eventsToSend().length === 0)) return;
    retry = later(async () => {
      const flushes = eventsToSend().map(flush);
      await Promise.allSettled(flushes.length > 0 ? flushes : [remote.probe()]);
      retry = null;
      planRetry();
    }, RETRY_EVERY);
  }

  const flushAll = () => Promise.all(eventsWaiting().map(flush));

  /** Lets go of stored nights that were closed or deleted elsewhere. */
  async function pruneNights() {
    for (const { id } of await records.listEvents()) {
      if (nights.has(id)) continue;
      const event = await remote.event(id).catch((error) => (isPassing(error) ? Promise.reject(error) : null));
      if (!isKept(event) && !nights.has(id)) await records.removeNight(id);
    }
  }

  function noticeStorage(key, text) {
    queue.notice(key, text);
    const [eventId, part] = records.partOf(key);
    nights.get(eventId)?.notice(part, text);
  }

  /** Sends rejected items again. They need new ids, since an old one only gets its first answer back. */
  async function retryItems(items) {
    const fresh = items.map((item) => ({ ...item, opId: platform.newId(), problem: undefined }));
    await queue.replace(items, fresh);
    await flushAll();
  }

  const subscriptions = [
    queue.store.subscribe(planRetry),
    connection.store.subscribe(({ online }) => (online ? flushAll() : planRetry())),
    platform.onStorageChange?.(noticeStorage),
    platform.onNetworkChange?.(() => remote.probe().catch(() => {})),
  ];

  function close() {
    open = false;
    clearTimeout(retry);
    subscriptions.forEach((unsubscribe) => unsubscribe?.());
  }

  const account = {
    scorer: { updatedBy: userId, deviceId },
    newId: platform.newId,
    later,
    ...{ store, connection, clock, queue, records, remote, realtime, restored },
    ...{ night, flush, flushAll, retryItems, loadTeams, isOpen, close },
    keepTeams: () => loadTeams().catch(() => {}),
    noteBlocked: (eventId, reason) => note('blocked', eventId, reason),
    noteStored: (eventId, stored) => note('unstored', eventId, stored ? null : true),
  };
  // With no network, the stored nights stay as they are.
  restored.then(flushAll).then(() => pruneNights().catch(() => {}));
  return account;
}

/**
 * Queue item: `{opId, eventId, updatedAt, about, problem?}` with either an `edit` (the kind, ids and values of a score
 * edit) or a `step` (see offline/steps.js). `about` names it for a person, even once its event is gone.
 * One with a `problem` was rejected and is no longer sent. Items for one entry share a `key`.
 */
import { entryKey } from '@tallyho/rules/entries';
import { LIMITS } from '@tallyho/rules/limits';
import { createStore } from 'zustand/vanilla';
import { packItem, unpackItem } from './offline/formats.js';

const GATHER_WINDOW_NEWS = 20;

export const queuePrefix = (userId) => `tallyho.queue.${userId}.`;

export const isWaiting = (item) => !item.problem;

export const editOf = ({ edit, opId, updatedAt }) => ({ ...edit, opId, updatedAt });

/** Several edits of one entry count once. */
export const countDistinct = (items) => new Set(items.map((item) => item.key)).size;

// Every field is spelled out, since a long queue of objects with one shape is scanned several times faster.
function withKey({ opId, eventId, updatedAt, about, problem, edit, step }) {
  return { opId, eventId, updatedAt, about, problem, edit, step, key: edit ? `${eventId}:${entryKey(edit)}` : opId };
}

/**
 * One account's unanswered and rejected items. Each is written once under a key of its own, so that no flush, crash or
 * other window can write over it. `store` holds `{items, unsavedCount}`.
 */
export function createScoreQueue({ storage }, userId) {
  const prefix = queuePrefix(userId);
  const store = createStore(() => ({ items: [], unsavedCount: 0 }));
  const items = new Map();
  const unsaved = new Set();
  const news = new Map();
  let writing = Promise.resolve();

  const keyOf = ({ opId, problem }) => prefix + opId + (problem ? '.rejected' : '');
  const publish = () => store.setState({ items: [...items.values()], unsavedCount: unsaved.size });

  /** Resolves to whether there was room. Items that found none stay in memory, and are still sent. */
  function write(list) {
    const written = storage.multiSet(list.map((item) => [keyOf(item), packItem(item)])).then(
      () => true,
      () => false,
    );
    const noted = written.then((stored) => {
      for (const item of list) {
        if (stored) unsaved.delete(item);
        else if (items.has(keyOf(item))) unsaved.add(item);
      }
      if (unsaved.size !== store.getState().unsavedCount) publish();
      return stored;
    });
    writing = writing.then(() => noted);
    return noted;
  }

  async function add(list) {
    if (list.length === 0) return true;
    const added = list.map(withKey);
    const written = write(added);
    for (const item of added) items.set(keyOf(item), item);
    publish();
    return written;
  }

  function drop(list) {
    for (const item of list) {
      items.delete(keyOf(item));
      unsaved.delete(item);
    }
  }

  async function remove(list) {
    if (list.length === 0) return;
    await writing;
    await storage.multiRemove(list.map(keyOf));
    drop(list);
    publish();
  }

  /** Where the new items find no room, the old ones stay written, and come back after a restart. */
  async function replace(old, fresh) {
    drop(old);
    if (await add(fresh)) await remove(old);
  }

  function takeIn(pairs) {
    const arrivals = [];
    for (const [key, text] of pairs) {
      if (text === null) items.delete(key);
      else if (!items.has(key)) arrivals.push(unpackItem(key.slice(prefix.length).split('.')[0], text));
    }
    const inOrder = arrivals.filter(Boolean).sort((a, b) => (a.updatedAt < b.updatedAt ? -1 : 1));
    for (const item of inOrder) items.set(keyOf(item), withKey(item));
    publish();
  }

  async function restore() {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
    if (keys.length > 0) takeIn(await storage.multiGet(keys));
  }

  /** Follows another window. Its flush changes hundreds of keys, so they are taken in together. */
  function notice(key, text) {
    if (!key.startsWith(prefix)) return;
    if (news.size === 0) {
      setTimeout(() => {
        takeIn(news);
        news.clear();
      }, GATHER_WINDOW_NEWS);
    }
    news.set(key, text);
  }

  const waiting = () => store.getState().items.filter(isWaiting);

  return {
    store,
    restore,
    notice,
    add,
    remove,
    replace,
    waiting,
    waitingFor: (eventId) => store.getState().items.filter((item) => item.eventId === eventId && isWaiting(item)),
    hasRoomFor: (count) => waiting().length + count <= LIMITS.editsOnDevice,
    /** Resolves once all that was added has been written, trying again what found no room. */
    settled: () => (unsaved.size > 0 ? write([...unsaved]).then(() => writing) : writing),
  };
}

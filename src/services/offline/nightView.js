import { unsettledClashes } from '@tallyho/rules/clashes';
import { indexEvent, readEdit } from '@tallyho/rules/edits';
import { entryKey } from '@tallyho/rules/entries';
import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { editOf } from '../scoreQueue.js';
import { emptyLedger } from './ledger.js';
import { createOverlay } from './overlay.js';
import { laySteps } from './steps.js';

const unlessEqual = (before, list) =>
  before.length === list.length && list.every((item, place) => item === before[place]) ? before : list;

/**
 * Works out what the screens show of one night. `store` holds `{event, refusal, entries, hasScores, held, clashes}`,
 * and whatever has not changed keeps its identity.
 */
export function createNightView(userId, concernsMe) {
  const store = createStore(() => ({
    event: undefined,
    refusal: null,
    entries: [],
    hasScores: false,
    held: [],
    clashes: [],
  }));
  let overlay = createOverlay(emptyLedger());
  let laid = [];
  let aliases = {};
  let index;
  let readings = new WeakMap();

  /** Reads an edit against the event on show: `{entry}` or `{problem}`. */
  const read = (edit) => readEdit({ ...edit, teamId: aliases[edit.teamId] ?? edit.teamId }, index);

  /** `[key, entry]`, or null for an edit that does not fit the event. */
  function keyed(edit) {
    const { entry } = read(edit);
    if (!entry) return null;
    entry.updatedBy = edit.updatedBy;
    const key = entryKey(entry);
    return [key, overlay.keep(key, entry)];
  }

  /** Each queue item or held edit is read once, or sending a backlog would read the rest again after every batch. */
  function entriesOf(items) {
    for (const item of items) {
      if (!readings.has(item))
        readings.set(item, item.step ? null : keyed(item.heldFor ? item : { ...editOf(item), updatedBy: userId }));
    }
    return items.map((item) => readings.get(item)).filter(Boolean);
  }

  function publish({ ledger, refusal }, waiting) {
    laid = waiting;
    const before = store.getState();
    const event = index?.event;
    const clashes = event?.status === 'live' ? unsettledClashes(ledger.clashes, event, overlay) : [];
    const next = {
      event,
      refusal,
      entries: unlessEqual(before.entries, overlay.entries),
      hasScores: ledger.revision !== null,
      held: unlessEqual(before.held, [...ledger.held.values()]),
      clashes: unlessEqual(before.clashes, clashes.filter(concernsMe)),
    };
    if (!shallow(before, next)) store.setState(next);
  }

  function showEvent(copy, waiting) {
    const shown = laySteps(copy.event, waiting, copy.aliases);
    const event = replaceEqualDeep(index?.event, shown.event);
    if (event !== index?.event || !shallow(aliases, shown.aliases)) readings = new WeakMap();
    aliases = shown.aliases;
    return event === index?.event ? index : indexEvent(event);
  }

  function showAll(copy, waiting) {
    index = copy.event && showEvent(copy, waiting);
    // Marks that only wait for the event to go live are as good as made.
    const early = [...copy.ledger.held.values()].filter((edit) => edit.heldFor === 'notLive');
    const entries = index ? entriesOf([...early, ...waiting]) : [];
    overlay = createOverlay(copy.ledger);
    overlay.lay(entries);
    publish(copy, waiting);
  }

  /** After a change of the queue. A tap only adds to its end, so only that much is laid. */
  function showQueue(copy, waiting) {
    const added = waiting.slice(laid.length);
    const onlyGrew = waiting[laid.length - 1] === laid.at(-1);
    if (onlyGrew && added.length === 0) return;
    if (!index || !onlyGrew || added.some((item) => item.step)) return showAll(copy, waiting);
    overlay.lay(entriesOf(added));
    publish(copy, waiting);
  }

  return {
    store,
    read,
    showAll,
    showQueue,
    get: (key) => overlay.get(key),
    keep: (key, entry) => overlay.keep(key, entry),
  };
}

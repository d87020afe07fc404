import { replaceEqualDeep } from '@tanstack/react-query';
import { isPassing } from './connection.js';
import { inTurns } from './inTurns.js';
import { applyChanges, emptyLedger, isNews, leavesGap } from './ledger.js';
import { shardOf } from './storedRecords.js';

export const isKept = (event) => event?.status === 'scheduled' || event?.status === 'live';

/**
 * One event and its scores as the server last gave them, kept on the device while the event is scheduled or live.
 * `aliases` lead from the ids of teams added offline to the teams that already had their names, and `refusal` is why
 * the server will not give the event.
 */
export function createServerCopy({ remote, records, noteStored, isOpen }, eventId, { onChange, keep }) {
  const copy = { event: undefined, aliases: {}, ledger: emptyLedger(), refusal: null };
  const changedShards = new Set();
  // What this window knows to be in storage.
  let saved = {};

  function update(changes) {
    Object.assign(copy, changes);
    onChange();
  }

  function apply(changes) {
    if (changes.whole) saved.revision = undefined;
    else for (const entry of [...changes.entries, ...changes.held]) changedShards.add(shardOf(entry));
    update({ ledger: applyChanges(copy.ledger, changes, keep) });
  }

  /** Marking must not wait for scores that cannot be had. They are caught up with later, like any others. */
  const startWithoutScores = () =>
    copy.ledger.revision === null && isKept(copy.event) && update({ ledger: emptyLedger(0) });

  async function writeScores() {
    const stored = await records.loadRevision(eventId);
    const { revision, entries, held, clashes } = copy.ledger;
    const isBuiltOn = stored !== null && stored >= saved.revision;
    const scores = { revision, entries, held: [...held.values()] };
    if (!isBuiltOn || clashes !== saved.clashes) scores.clashes = clashes;
    const shards = isBuiltOn ? [...changedShards] : undefined;
    changedShards.clear();
    Object.assign(saved, { revision, clashes });
    // Otherwise another window has got further.
    if (!isBuiltOn || stored < revision) await records.saveScores(eventId, scores, shards);
  }

  async function write() {
    const { event, aliases } = copy;
    if (!isKept(event)) {
      if (saved.mayExist) await records.removeNight(eventId);
      saved = {};
      return;
    }
    if (event !== saved.event || aliases !== saved.aliases) await records.saveEvent(event, aliases);
    Object.assign(saved, { mayExist: true, event, aliases });
    if (copy.ledger.revision !== null && copy.ledger.revision !== saved.revision) await writeScores();
  }

  const save = inTurns(async () => {
    if (!isOpen()) return;
    try {
      await write();
      noteStored(eventId, true);
    } catch {
      saved = { mayExist: true };
      noteStored(eventId, false);
    }
  });

  async function restoreEvent() {
    const stored = await records.loadEvent(eventId);
    if (!stored) return;
    const event = replaceEqualDeep(copy.event, stored.event);
    Object.assign(saved, { mayExist: true, ...stored, event });
    update({ ...stored, event });
    startWithoutScores();
  }

  const restoreScores = inTurns(async () => {
    if (!isNews(copy.ledger, { revision: await records.loadRevision(eventId) })) return;
    const stored = await records.loadScores(eventId);
    if (!stored || !isNews(copy.ledger, stored)) return;
    apply(stored);
    Object.assign(saved, { revision: stored.revision, clashes: copy.ledger.clashes });
  });

  const fetchEvent = inTurns(async () => {
    try {
      const event = await remote.event(eventId);
      update({ event: replaceEqualDeep(copy.event, event), refusal: null });
    } catch (error) {
      if (!isPassing(error)) update({ event: undefined, ledger: emptyLedger(), refusal: error });
      throw error;
    } finally {
      await save();
    }
  });

  const catchUp = inTurns(async () => {
    const since = copy.ledger.revision ?? 0;
    const changes = await remote.changesSince(eventId, since).catch((error) => {
      startWithoutScores();
      throw error;
    });
    // A server that is behind this device was restored from a backup, and is still the one to follow.
    const wentBack = changes.revision < since;
    if (wentBack || (isNews(copy.ledger, changes) && !leavesGap(copy.ledger, changes))) apply(changes);
    await save();
  });

  /** Takes changes from an answer or the socket, and resolves once the stored copy has them. */
  function receive(changes) {
    if (leavesGap(copy.ledger, changes)) return catchUp();
    if (isNews(copy.ledger, changes)) apply(changes);
    return save();
  }

  /** Another window has removed the stored night. Only the server can say whether this one should let it go too. */
  async function recheck() {
    await fetchEvent();
    saved = {};
    await save();
  }

  const addAlias = (sentId, teamId) => update({ aliases: { ...copy.aliases, [sentId]: teamId } });

  return Object.assign(copy, { restoreEvent, restoreScores, fetchEvent, catchUp, receive, recheck, addAlias, save });
}

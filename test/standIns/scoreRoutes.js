import { randomUUID } from 'node:crypto';
import { entryKey } from '@tallyho/rules/entries';
import { HOLD_MESSAGES, contest, gateOf } from '@tallyho/rules/outcomes';
import { asList } from '../../server/core/records.js';
import { all, entriesOf, now, pageOf, rankingsOf, wholeEvent } from './records.js';

/** Decides one edit, and adds what it brought about to `changes`. */
function settle(account, event, edit, changes) {
  const whole = wholeEvent(account, event);
  const { entry, problem, heldFor } = gateOf(whole, [])(edit);
  if (problem) return { outcome: 'rejected', message: problem };
  if (heldFor) {
    changes.held.push({ ...entry, heldFor });
    return { entry, outcome: 'held', message: HOLD_MESSAGES[heldFor] };
  }
  if (contest(whole, [entry], entriesOf(event)).applied.size === 0) return { entry, outcome: 'superseded' };
  event.night.entries.set(entryKey(entry), { id: randomUUID(), ...entry });
  changes.entries.push(entry);
  return { entry, outcome: 'applied' };
}

function settleAll(account, event, edits) {
  const { night } = event;
  const changes = { from: night.revision, entries: [], held: [], clashes: [] };
  for (const edit of edits) {
    night.history.push({ opId: edit.opId, receivedAt: now(), ...settle(account, event, edit, changes) });
  }
  night.held.push(...changes.held);
  if (edits.length > 0) night.revision += 1;
  return { ...changes, revision: night.revision };
}

export const applyEditsHeldUntilLive = (account, event) => settleAll(account, event, event.night.held.splice(0));

export const scoreRoutes = {
  'POST /events/:event/scores'({ account, rooms, event, body: { edits, deviceId = null } }) {
    const firstOutcome = ({ opId }) => event.night.history.find((row) => row.opId === opId);
    const fresh = edits
      .filter((edit) => !firstOutcome(edit))
      .map((edit) => ({ ...edit, updatedBy: account.user.id, deviceId }));
    const changes = settleAll(account, event, fresh);
    if (fresh.length > 0) rooms.tell(event, 'scores', changes);
    const results = edits.map(firstOutcome).map(({ opId, outcome, message }) => ({ opId, outcome, message }));
    return { results, changes, serverTime: now() };
  },

  // Always the whole of them, which a device takes in place of any changes that it asked for.
  'GET /events/:event/scores'({ event }) {
    const { revision, held } = event.night;
    const entries = entriesOf(event).map((entry) => ({ ...entry, eventId: event.id }));
    return { ...asList(entries), from: 0, revision, whole: true, held, clashes: [], serverTime: now() };
  },

  'GET /events/:event/rankings': ({ account, event }) => asList(rankingsOf(account, event)),

  'GET /events/:event/history'({ account, event, query }) {
    const latest = new Map(event.night.history.map((row) => [row.opId, row]));
    const edits = [...latest.values()]
      .filter(({ entry }) => entry?.teamId === query.get('teamId'))
      .map(({ entry, outcome, receivedAt }) => ({
        ...entry,
        outcome,
        receivedAt,
        updatedByName: account.user.displayName,
      }))
      .sort((a, b) => b.updatedAt.localeCompare(a.updatedAt));
    return pageOf(edits, query);
  },

  'GET /held-edits'({ account }) {
    const waiting = all(account, 'event').filter(
      ({ status, night }) => status !== 'scheduled' && night.held.length > 0,
    );
    return asList(waiting.map(({ id, title, night }) => ({ id, title, count: night.held.length })));
  },
};

import { KEPT_CLASHES } from '@tallyho/rules/clashes';
import { beats, entryKey } from '@tallyho/rules/entries';

/**
 * Ledger: an event's scores as the server had them at one `revision`. `places` finds an entry in `entries` by its key,
 * and `held` has the latest held edit of each entry.
 */
export const emptyLedger = (revision = null) => ({
  revision,
  entries: [],
  places: new Map(),
  held: new Map(),
  clashes: [],
});

/** Whether changes were missed between the ledger and these. */
export const leavesGap = (ledger, changes) => changes.from > (ledger.revision ?? 0);

export const isNews = (ledger, changes) => ledger.revision === null || changes.revision > ledger.revision;

/** Gives the ledger after the changes, using up the one before. `keep(key, entry)` may swap in an equal entry. */
export function applyChanges(before, changes, keep) {
  const { entries, places, held, clashes } = changes.whole ? emptyLedger() : before;
  for (const entry of changes.entries) {
    const key = entryKey(entry);
    if (!places.has(key)) places.set(key, entries.length);
    entries[places.get(key)] = keep(key, entry);
  }
  for (const edit of changes.held) if (beats(edit, held.get(entryKey(edit)))) held.set(entryKey(edit), edit);

  const fresh = changes.clashes.filter(({ id }) => !clashes.some((clash) => clash.id === id));
  const latest = fresh.length > 0 ? [...clashes, ...fresh].slice(-KEPT_CLASHES) : clashes;
  return { revision: changes.revision, entries, places, held, clashes: latest };
}

// What a scorer sees: the server's entries, with what still waits in the queue laid over them.
import { beats, sameValues } from '@tallyho/rules/entries';

/** A ledger's entries, to lay more over. A tap costs one copy of the array, however many entries there are. */
export function createOverlay({ entries: standing, places }) {
  const count = standing.length;
  const added = new Map();
  // The ledger's places grow after an overlay is made.
  const placeOf = (key) => added.get(key) ?? (places.get(key) < count ? places.get(key) : undefined);

  const overlay = {
    entries: standing.slice(),
    get: (key) => overlay.entries[placeOf(key)],

    lay(keyedEntries) {
      overlay.entries = overlay.entries.slice();
      for (const [key, entry] of keyedEntries) {
        if (placeOf(key) === undefined) added.set(key, overlay.entries.length);
        if (beats(entry, overlay.get(key))) overlay.entries[placeOf(key)] = entry;
      }
    },

    /** The entry on show if it equals this one, so that the server's echo of a mark redraws nothing. */
    keep(key, entry) {
      const shown = overlay.get(key);
      const isEqual = shown?.updatedAt === entry.updatedAt && shown.teamId === entry.teamId && sameValues(shown, entry);
      return isEqual ? shown : entry;
    },
  };
  return overlay;
}

// What a scorer sees: the server's entries, with what still waits in the queue laid over them.
import { sameValues } from '@tallyho/rules/clashes';
import { beats } from '@tallyho/rules/entries';

/** A ledger's entries, to lay more over. A tap costs one copy of the array, however many entries there are. */
export function createBoard({ entries: standing, places }) {
  const count = standing.length;
  const added = new Map();
  // The ledger's places grow after a board is made.
  const placeOf = (key) => added.get(key) ?? (places.get(key) < count ? places.get(key) : undefined);

  const board = {
    entries: standing.slice(),
    get: (key) => board.entries[placeOf(key)],

    lay(keyedEntries) {
      board.entries = board.entries.slice();
      for (const [key, entry] of keyedEntries) {
        if (placeOf(key) === undefined) added.set(key, board.entries.length);
        if (beats(entry, board.get(key))) board.entries[placeOf(key)] = entry;
      }
    },

    /** The entry on show if it equals this one, so that the server's echo of a mark redraws nothing. */
    keep(key, entry) {
      const shown = board.get(key);
      const isEqual = shown?.updatedAt === entry.updatedAt && shown.teamId === entry.teamId && sameValues(shown, entry);
      return isEqual ? shown : entry;
    },
  };
  return board;
}

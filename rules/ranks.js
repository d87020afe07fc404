// Shared ranks (1, 2, 2, 4), for a night and for a league alike.
import { compareNames } from './text.js';

/** Sorts rows that have a `name`, and gives each a `rank` and whether it is `shared`. Names only order equals. */
export function withRanks(rows, compare) {
  const sorted = [...rows].sort((a, b) => compare(a, b) || compareNames(a.name, b.name));
  const level = (a, b) => Boolean(a && b) && compare(a, b) === 0;
  let rank = 0;
  return sorted.map((row, place) => {
    const levelWithPrevious = level(sorted[place - 1], row);
    if (!levelWithPrevious) rank = place + 1;
    // V8 is many times slower at adding fields to an object that began as a spread.
    return { rank, shared: levelWithPrevious || level(row, sorted[place + 1]), ...row };
  });
}

export const formatRank = ({ rank, shared }) => (shared ? `=${rank}` : String(rank));

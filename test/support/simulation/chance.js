import { createHash } from 'node:crypto';
import { v4 } from 'uuid';

/** Random choices that follow from a seed. */
export function createChance(seed) {
  let draws = 0;
  const bytes = () => createHash('sha256').update(`${seed}:${draws++}`).digest();
  const below = (limit) => bytes().readUInt32BE() % limit;
  return {
    below,
    oneIn: (count) => below(count) === 0,
    pick: (list) => list[below(list.length)],
    uuid: () => v4({ random: bytes() }),
  };
}

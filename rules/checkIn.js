// What the check-in desk makes of a name that is being typed.
import { similarTeams } from './similarNames.js';
import { nameKey, searchKey } from './text.js';

export const teamNamed = (name, teams) => teams.find((team) => nameKey(team.name) === nameKey(name));

/** The teams that a half-typed name may mean: near misses first, then names that contain it. */
export function teamsSuggestedBy(typed, teams) {
  const wanted = searchKey(typed);
  return [...new Set([...similarTeams(typed, teams), ...teams.filter(({ name }) => searchKey(name).includes(wanted))])];
}

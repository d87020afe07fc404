// What the check-in desk makes of a name that is being typed, and who may leave again.
import { isMark } from './entries.js';
import { similarTeams } from './similarNames.js';
import { nameKey, searchKey } from './text.js';

export const teamNamed = (name, teams) => teams.find((team) => nameKey(team.name) === nameKey(name));

/** The teams that a half-typed name may mean: near misses first, then names that contain it. */
export function teamsSuggestedBy(typed, teams) {
  const wanted = searchKey(typed);
  return [...new Set([...similarTeams(typed, teams), ...teams.filter(({ name }) => searchKey(name).includes(wanted))])];
}

/** A team with a mark has played, and stays. */
export const withdrawalProblem = ({ teamId, name }, entries) =>
  entries.some((entry) => entry.teamId === teamId && isMark(entry)) &&
  `${name} has marks in this event, so it can't be taken off`;

/** Team: `{id, ownerId, name, captainNickname, colour, mergedIntoId, archivedAt}`. */
import { LIMITS } from './limits.js';
import { hues } from './palette.js';
import { missing, problemsOf, tooLong } from './problems.js';

export const TEAM_COLOURS = Object.values(hues);

export const teamProblems = ({ name, captainNickname, colour }) =>
  problemsOf({
    name: missing(name, 'Give the team a name') || tooLong(name, 'A team name', LIMITS.nameLength),
    captainNickname: tooLong(captainNickname, 'A nickname', LIMITS.nameLength),
    colour: colour != null && !/^#[0-9a-f]{6}$/i.test(colour) && 'A colour is # and six hex digits',
  });

/** Follows from the name, so a team added offline keeps its colour once the server has it. */
export const defaultColour = (name) =>
  TEAM_COLOURS[[...name].reduce((sum, letter) => sum + letter.codePointAt(0), 0) % TEAM_COLOURS.length];

/** The colour that fewest of these teams have, for a new one among them. */
export function spareColour(teams) {
  const uses = TEAM_COLOURS.map((colour) => teams.filter((team) => team.colour === colour).length);
  return TEAM_COLOURS[uses.indexOf(Math.min(...uses))];
}

/** Up to two letters for a team's shield. */
export function initialsOf(name) {
  const words = name.replace(/^the\s+/i, '').match(/[\p{L}\p{N}]\S*/gu) ?? [name];
  return words
    .slice(0, 2)
    .map(([first]) => first)
    .join('')
    .toUpperCase();
}

// Spots a team that signs its sheet a little differently each week.
import { distance } from 'fastest-levenshtein';
import { searchKey } from './text.js';

const MAX_SUGGESTIONS = 3;

/** A name without its article, punctuation and spaces. One that is all emoji stays as it is. */
function core(name) {
  const key = searchKey(name);
  return (
    key
      .replace(/^(the|team) /, '')
      .replaceAll('&', 'and')
      .replace(/[^\p{L}\p{N}]/gu, '') || key
  );
}

const digitsOf = (text) => text.replace(/\D/g, '');

/** The teams whose names are the same as this one or a slip away from it, nearest first. */
export function similarTeams(name, teams) {
  const wanted = core(name);
  const allowedSlips = Math.min(2, Math.floor(wanted.length / 5));
  return teams
    .map((team) => ({ team, other: core(team.name) }))
    .filter(({ other }) => digitsOf(other) === digitsOf(wanted))
    .map(({ team, other }) => ({ team, slips: distance(wanted, other) }))
    .filter(({ slips }) => slips <= allowedSlips)
    .sort((a, b) => a.slips - b.slips)
    .slice(0, MAX_SUGGESTIONS)
    .map(({ team }) => team);
}

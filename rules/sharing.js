// What a night's graphic and its public page have in common.
import { colors } from './palette.js';
import { formatPoints } from './points.js';
import { problemsOf, tooLong } from './problems.js';
import { formatRank } from './ranks.js';
import { countOf } from './text.js';

export const GRAPHIC_SIZES = { square: { width: 1080, height: 1080 }, story: { width: 1080, height: 1920 } };

/** By rank. */
export const MEDAL_COLOURS = { 1: colors.accent, 2: colors.silver, 3: colors.bronze };

const DESCRIPTION_LENGTH = 2000;
const NAMES_ON_A_STEP = 3;
const TOP_TEAMS = 10;
const LEFT_TO_RIGHT = [2, 1, 3];

/**
 * The podium's steps from left to right: `{rank, shared, total, teamCount, teams}`. Teams that share a place share its
 * step. When too many do, `teams` is empty, since naming some would favour the start of the alphabet.
 */
export const podiumOf = (rankings) =>
  LEFT_TO_RIGHT.map((rank) => rankings.filter((row) => row.rank === rank))
    .filter((rows) => rows.length > 0)
    .map((rows) => {
      const [{ rank, shared, total }] = rows;
      return { rank, shared, total, teamCount: rows.length, teams: rows.length > NAMES_ON_A_STEP ? [] : rows };
    });

/** The `top` rows of a graphic, and words for the `rest`, which own up to any team cut off only by its name. */
export function topTenOf(rankings) {
  const [top, others] = [rankings.slice(0, TOP_TEAMS), rankings.slice(TOP_TEAMS)];
  const level = others.filter((row) => row.rank === top.at(-1).rank);
  const alsoPlaced = level.length > 0 ? `, ${level.length} also ${formatRank(level[0])}` : '';
  return { top, rest: others.length > 0 ? `and ${countOf(others.length, 'more team')}${alsoPlaced}` : null };
}

export const inPoints = (points, unit = 'point') =>
  `${formatPoints(points)} ${unit}${Math.abs(points) === 1 ? '' : 's'}`;

/** For where room is short. */
export const inPts = (points) => inPoints(points, 'pt');

export const shareAssetProblems = ({ description }) =>
  problemsOf({ description: tooLong(description, 'A description', DESCRIPTION_LENGTH) });

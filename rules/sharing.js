// What a night's graphic and its public page have in common.
import { colors } from './palette.js';
import { problemsOf, tooLong } from './problems.js';

export const GRAPHIC_SIZES = { square: { width: 1080, height: 1080 }, story: { width: 1080, height: 1920 } };

/** By rank. */
export const MEDAL_COLOURS = { 1: colors.accent, 2: colors.silver, 3: colors.bronze };

const DESCRIPTION_LENGTH = 2000;
const NAMES_ON_A_STEP = 3;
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

export const shareAssetProblems = ({ description }) =>
  problemsOf({ description: tooLong(description, 'A description', DESCRIPTION_LENGTH) });

// What an answer is worth, and how points are typed and shown.

export const TYPED_POINTS = { min: -50, max: 100 };
export const TOTAL_POINTS = { min: -1000, max: 1000 };
export const QUESTION_POINTS = { min: 0, max: 100 };
export const MAX_WAGER = 10;

export const basePoints = (event, round) => round.pointsPerQuestion ?? event.defaultPoints;

export const betPoints = (wager, correct) => (correct ? wager : 0 - wager);

/** Rounded to the nearest half, upward from exactly between. `clueIndex` starts at 1. */
export const cascadingPoints = (base, clueIndex, clueCount) =>
  Math.round((2 * base * (clueCount - clueIndex + 1)) / clueCount) / 2;

/** Bet and Cascading questions use their formulas in both modes. */
export const takesTypedPoints = (event, question) =>
  event.scoringMode === 'manual' && question.type !== 'bet' && question.type !== 'cascading';

/** The most that right answers can earn in a round, before a joker. */
export const roundMaximum = (event, round) =>
  round.questions.reduce((sum, question) => sum + (question.type === 'bet' ? MAX_WAGER : basePoints(event, round)), 0);

export const formatPoints = (points) => String(points).replace('-', '−');

/** Reads "2.5", "2,5", "2½" and "−3". Gives null for an empty text and NaN for anything else. */
export function parsePoints(text) {
  const plain = text.trim().replace(/^[−–]/, '-').replace(',', '.').replace(/\s*½$/, '.5');
  if (plain === '') return null;
  // Two decimals at most, or "1,000" would quietly be read as 1.
  return /^[+-]?(\d+\.?|\d*\.\d{1,2})$/.test(plain) ? Number(plain) + 0 : NaN;
}

/** Why these points are not allowed in a range, or null. */
export function pointsProblem(points, { min, max }) {
  if (!Number.isFinite(points)) return 'Points must be a number, such as 2 or 2.5';
  if (points < min || points > max) return `Points go from ${formatPoints(min)} to ${max}`;
  return Number.isInteger(points * 2) ? null : 'Use whole or half points, such as 2 or 2.5';
}

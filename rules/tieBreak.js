// The nearest-number question that parts teams with equal totals.
import { PODIUM_PLACES } from './deck.js';
import { LIMITS } from './limits.js';
import { isRoundDone } from './markingOrder.js';
import { missing, problemsOf, tooLong } from './problems.js';

/** The ranking rows whose total equals that of another team on the podium, whatever ranks them apart. A team with no mark is level with nobody. */
export function podiumTies(allRows) {
  const rankings = allRows.filter((row) => row.roundScores.some((score) => score !== null));
  const podiumTotals = new Set(rankings.slice(0, PODIUM_PLACES).map((row) => row.total));
  const levelWith = (row, neighbour) => row.total === neighbour?.total;
  return rankings.filter(
    (row, place) =>
      podiumTotals.has(row.total) && (levelWith(row, rankings[place - 1]) || levelWith(row, rankings[place + 1])),
  );
}

/** Those of `podiumTies` that no guess has parted yet. */
export const levelOnPodium = (rankings) => podiumTies(rankings).filter((row) => row.separatedBy !== 'tieBreak');

/** Whether the last round is marked and has left teams level on the podium. */
export const isTieBreakDue = (rankings) =>
  rankings.length > 0 &&
  isRoundDone(rankings, rankings[0].roundScores.length - 1) &&
  levelOnPodium(rankings).length > 0;

/** Reads "8849", "8 849", "1,000,000", "3,14" and "−40". Gives null for an empty text and NaN for anything else. */
export function parseGuess(text) {
  const plain = text.replace(/\s/g, '').replace(/^[−–]/, '-');
  if (plain === '') return null;
  if (/^-?\d{1,3}(,\d{3}){2,}$/.test(plain)) return Number(plain.replaceAll(',', ''));
  // "8,849" is a mountain's height in London and under nine in Paris, so it is not guessed at.
  const isPlain = /^-?\d{1,15}([.,]\d+)?$/.test(plain) && !/^-?[1-9]\d{0,2},\d{3}$/.test(plain);
  return isPlain ? Number(plain.replace(',', '.')) : NaN;
}

export const guessProblem = (text) =>
  Number.isNaN(parseGuess(text)) && 'Type a number with no comma in it, such as 8849 or 3.14';

/** Takes the question and its answer as they were typed. */
export const tieBreakProblems = ({ tieBreakPrompt, tieBreakAnswer }) =>
  problemsOf({
    tieBreakPrompt:
      (tieBreakAnswer.trim() && missing(tieBreakPrompt, 'Write the question')) ||
      tooLong(tieBreakPrompt, 'A question', LIMITS.textLength),
    tieBreakAnswer:
      (tieBreakPrompt.trim() && missing(tieBreakAnswer, 'Give the answer')) || guessProblem(tieBreakAnswer),
  });

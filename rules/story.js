// A night told in a few sentences, for the post that goes with its graphic.
import { formatStart } from './dates.js';
import { isRoundMarked } from './marking.js';
import { SEPARATION_LABELS } from './rankings.js';
import { inPoints } from './sharing.js';
import { formatLead } from './standings.js';
import { countOf, listOf } from './text.js';

const MOST_NAMES = 3;

const asGap = (points) => (points === 0.5 ? 'half a point' : inPoints(points));
const named = (rows) => (rows.length > MOST_NAMES ? `${rows.length} teams` : listOf(rows.map((row) => row.name)));
const withRank = (rankings, rank) => rankings.filter((row) => row.rank === rank);
const sentence = (text) => (/[.!?]$/.test(text) ? text : `${text}.`);

function margin(winner, chasers) {
  const [chaser] = chasers;
  if (winner.total > chaser.total) return `${asGap(winner.total - chaser.total)} ahead of ${named(chasers)}`;
  const decider = winner.tieBreakDistance === chaser.tieBreakDistance ? 'lastRound' : 'tieBreak';
  return `beating ${named(chasers)} ${SEPARATION_LABELS[decider]}`;
}

/** Who won, and by how much. */
export function headline(event, rankings) {
  const winners = withRank(rankings, 1);
  const chasers = withRank(rankings, winners.length + 1);
  const won = winners.length > 1 ? 'shared first place in' : 'won';
  const win = `${named(winners)} ${won} ${event.title} at ${event.venueName} with ${inPoints(winners[0].total)}`;
  return sentence(chasers.length > 0 ? `${win}, ${margin(winners[0], chasers)}` : win);
}

/** The furthest that an outright winner trailed from halfway on. Anyone can be behind after one round. */
function comeback(event, rankings) {
  const [winner] = rankings;
  const played = event.rounds.map((round, index) => index).filter((index) => isRoundMarked(rankings, index));
  const scoreAfter = (row, index) => row.roundScores.slice(0, index + 1).reduce((sum, score) => sum + (score ?? 0), 0);
  const [worst] = played
    .map((index, place) => ({
      toGo: played.length - 1 - place,
      gap: Math.max(...rankings.map((row) => scoreAfter(row, index))) - scoreAfter(winner, index),
    }))
    .filter(({ toGo, gap }) => gap > 0 && toGo > 0 && toGo <= played.length / 2)
    .sort((a, b) => b.gap - a.gap || a.toGo - b.toGo);
  return (
    worst &&
    !winner.shared &&
    `The winners came from ${asGap(worst.gap)} behind with ${countOf(worst.toGo, 'round')} to go.`
  );
}

function thirdPlace(rankings) {
  const third = withRank(rankings, 3);
  return (
    third.length > 0 && !rankings[0].shared && `${named(third)} ${third.length > 1 ? 'shared' : 'took'} third place.`
  );
}

export const nextQuizSentence = (next, now) => sentence(`Next quiz: ${formatStart(next, now)} at ${next.venueName}`);

/** `lead` is who tops the event's league, and `next` the next event; either may be missing. */
export function nightStory({ event, rankings, lead, next, now }) {
  const paragraphs = [
    [
      `🏆 ${headline(event, rankings)}`,
      comeback(event, rankings),
      thirdPlace(rankings),
      rankings.length > MOST_NAMES && `Thanks to all ${rankings.length} teams!`,
    ],
    [lead && `${event.leagueName}: ${formatLead(lead)}.`],
    [next && nextQuizSentence(next, now)],
  ];
  return paragraphs
    .map((sentences) => sentences.filter(Boolean).join(' '))
    .filter(Boolean)
    .join('\n\n');
}

import { formatPoints } from '@tallyho/rules/points';

function placeOf({ roundId, questionId }, event) {
  const index = event.rounds.findIndex((round) => round.id === roundId || round.questionIds.includes(questionId));
  if (index < 0) return null;
  const question = questionId ? `, question ${event.rounds[index].questionIds.indexOf(questionId) + 1}` : '';
  return `Round ${index + 1}${question}`;
}

/** What an edit is about, such as "Quiz Khalifa · Round 2, question 7". */
export function describeTarget(edit, event) {
  const teamName = event.teams.find((team) => team.teamId === edit.teamId)?.name ?? edit.teamName;
  return [teamName, placeOf(edit, event)].filter(Boolean).join(' · ') || event.title;
}

const inPoints = (points) => `${formatPoints(points)} ${Math.abs(points) === 1 ? 'point' : 'points'}`;

function describeAnswer({ correct, wager, clueIndex, points }) {
  const isTyped = points != null && wager == null && clueIndex == null && (points !== 0 || correct == null);
  const parts = [
    correct != null && (correct ? 'Right' : 'Wrong'),
    wager != null && `Wager ${wager}`,
    clueIndex != null && `Clue ${clueIndex}`,
    isTyped && inPoints(points),
  ];
  return parts.filter(Boolean).join(' · ') || 'Mark cleared';
}

const VALUES = {
  answer: describeAnswer,
  roundTotal: ({ points }) => (points == null ? 'Total cleared' : `Total of ${formatPoints(points)}`),
  joker: ({ roundId }) => (roundId ? 'Joker played' : 'Joker taken back'),
  adjustment: ({ points }) =>
    points == null
      ? 'Bonus or penalty removed'
      : `${points < 0 ? 'Penalty' : 'Bonus'} of ${inPoints(Math.abs(points))}`,
  void: ({ voided }) => (voided ? 'Voided' : 'Counts again'),
  tieBreak: ({ guess }) => (guess == null ? 'Guess cleared' : `Guess of ${formatPoints(guess)}`),
};

/** What an edit says, such as "Wrong · Wager 7". */
export const describeValue = (edit) => VALUES[edit.kind](edit);

// Moving rounds and questions. The app shows a move at once by the same steps that the server stores it.

/** A copy of a list with a record moved, or added, to a place. Past the end, or with no place given, it goes last. */
function placeAt(records, record, place = records.length) {
  const others = records.filter(({ id }) => id !== record.id);
  return [...others.slice(0, place), record, ...others.slice(place)];
}

/** An event's rounds, with one moved to `index`. */
export const withRoundMoved = (rounds, round, index) =>
  placeAt(rounds, round, index).map((moved, place) => ({ ...moved, index: place }));

/** An event's rounds, with a question moved to `position` in the round `roundId`. */
export function withQuestionMoved(rounds, { questionId, roundId, position }) {
  const question = rounds.flatMap((round) => round.questions).find(({ id }) => id === questionId);
  return rounds.map((round) => {
    const questions =
      round.id === roundId
        ? placeAt(round.questions, question, position)
        : round.questions.filter(({ id }) => id !== questionId);
    return { ...round, questions, questionIds: questions.map(({ id }) => id) };
  });
}

import { isMark } from './entries.js';

/**
 * How many teams got each question of a night right: `{questionId, right, teams}`. Voided questions and sheets entered
 * as totals are left out. Some hosts tick only the right answers, so once a round has a mark, a blank in it is a miss.
 */
export function questionResults(event, entries) {
  const marks = entries.filter(isMark);
  const voided = new Set(entries.filter((entry) => entry.voided).map((entry) => entry.questionId));
  return event.rounds.flatMap((round) => {
    const inRound = marks.filter((mark) => mark.roundId === round.id);
    const totalled = new Set(inRound.filter((mark) => mark.kind === 'roundTotal').map((mark) => mark.teamId));
    const answers = inRound.filter((mark) => !totalled.has(mark.teamId));
    const rightCounts = new Map();
    for (const { questionId, correct, points } of answers) {
      if (correct ?? points > 0) rightCounts.set(questionId, (rightCounts.get(questionId) ?? 0) + 1);
    }
    return round.questionIds
      .filter((questionId) => answers.length > 0 && !voided.has(questionId))
      .map((questionId) => ({
        questionId,
        right: rightCounts.get(questionId) ?? 0,
        teams: event.teams.length - totalled.size,
      }));
  });
}

/** Those results in the order asked, each with its `roundTitle`, `number`, `prompt` and `answer`. */
export const inAskedOrder = (event, results) =>
  event.rounds.flatMap(({ title: roundTitle, questions }) =>
    questions.flatMap(({ id, prompt, answer }, index) => {
      const result = results.find(({ questionId }) => questionId === id);
      return result ? { roundTitle, number: index + 1, prompt, answer, ...result } : [];
    }),
  );

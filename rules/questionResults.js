import { isMark } from './entries.js';
import { rankEvent } from './rankings.js';

/** A team was there from its first marked round to its last. One that was kept with no mark played, and scored 0. */
function wasThere({ roundScores }, index) {
  const marked = roundScores.flatMap((score, at) => (score === null ? [] : at));
  return marked.length === 0 || (marked[0] <= index && index <= marked.at(-1));
}

/**
 * How many teams got each question of a night right: `{questionId, right, teams}`. Voided questions, sheets entered as
 * totals and absent teams are left out. Some hosts tick only the right answers, so a blank in a marked round is a miss.
 */
export function questionResults(event, entries, rankings = rankEvent(event, entries)) {
  const marks = entries.filter(isMark);
  const voided = new Set(entries.filter((entry) => entry.voided).map((entry) => entry.questionId));
  return event.rounds.flatMap((round, index) => {
    const inRound = marks.filter((mark) => mark.roundId === round.id);
    const totalled = new Set(inRound.filter((mark) => mark.kind === 'roundTotal').map((mark) => mark.teamId));
    const answers = inRound.filter((mark) => !totalled.has(mark.teamId));
    const teams = rankings.filter((row) => wasThere(row, index) && !totalled.has(row.teamId)).length;
    const rightCounts = new Map();
    for (const { questionId, correct, points } of answers) {
      if (correct ?? points > 0) rightCounts.set(questionId, (rightCounts.get(questionId) ?? 0) + 1);
    }
    return round.questionIds
      .filter((questionId) => answers.length > 0 && !voided.has(questionId))
      .map((questionId) => ({ questionId, right: rightCounts.get(questionId) ?? 0, teams }));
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

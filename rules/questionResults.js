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
    const rightAnswers = answers.filter((answer) => answer.correct ?? answer.points > 0);
    return round.questionIds
      .filter((questionId) => answers.length > 0 && !voided.has(questionId))
      .map((questionId) => ({
        questionId,
        right: rightAnswers.filter((answer) => answer.questionId === questionId).length,
        teams: event.teams.length - totalled.size,
      }));
  });
}

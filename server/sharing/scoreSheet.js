import { entryKey, isMark } from '@tallyho/rules/entries';
import { SEPARATION_LABELS } from '@tallyho/rules/rankings';
import { inBatches } from '../core/batches.js';

const TEAMS_A_BATCH = 10;

/** A night as batches of spreadsheet rows: each team's place and rounds, then what each of its answers scored. */
export async function* scoreSheet({ event, entries, rankings }) {
  const marks = new Map(entries.filter(isMark).map((entry) => [entryKey(entry), entry.points]));
  const voided = new Set(entries.filter((entry) => entry.voided).map((entry) => entry.questionId));
  const questions = event.rounds.flatMap((round, roundIndex) =>
    round.questionIds.map((questionId, index) => ({
      questionId,
      roundId: round.id,
      heading: `R${roundIndex + 1} Q${index + 1}${voided.has(questionId) ? ' (void)' : ''}`,
    })),
  );

  function answerPoints(teamId, { questionId, roundId }) {
    const counts = !voided.has(questionId) && !marks.has(entryKey({ kind: 'roundTotal', teamId, roundId }));
    return counts ? marks.get(entryKey({ teamId, questionId })) : null;
  }

  const columns = [
    ['Rank', (row) => row.rank],
    ['Team', (row) => row.name],
    ['Total', (row) => row.total],
    ...event.rounds.map((round, index) => [`R${index + 1} ${round.title}`, (row) => row.roundScores[index]]),
    ['Bonus or penalty', (row) => row.adjustments || null],
    ['Joker', (row) => event.rounds.find((round) => round.id === row.jokerRoundId)?.title],
    ['Tie decided', (row) => SEPARATION_LABELS[row.separatedBy]],
    ...questions.map((question) => [question.heading, (row) => answerPoints(row.teamId, question)]),
  ];
  yield [columns.map(([heading]) => heading)];
  const cellsOf = (row) => columns.map(([, cellOf]) => cellOf(row));
  for await (const batch of inBatches(rankings, TEAMS_A_BATCH)) yield batch.map(cellsOf);
}

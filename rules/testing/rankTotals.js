import { rankEvent } from '../rankings.js';
import { entriesOf, roundTotal, smallEvent } from './scoredNight.js';

/** The rankings of the small event after a list of totals for each round, from team A on. */
export function rankTotals(rounds, otherEdits = [], fields = {}) {
  const event = smallEvent(fields);
  const totals = rounds.flatMap((points, round) =>
    points.map((total, team) => roundTotal(event.teams[team].teamId, event.rounds[round].id, total)),
  );
  return rankEvent(event, entriesOf(event, [...totals, ...otherEdits]));
}

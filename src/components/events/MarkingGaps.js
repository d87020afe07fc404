import { nameTeams } from '../../utils/eventText.js';
import { Notice, Stack } from '../base/index.js';

/** Takes the results of `markingGaps`, `unsettledBets` and `wastedJokers`. */
export function MarkingGaps({ gaps, bets = [], jokers = [] }) {
  return (
    <Stack gap={6}>
      {gaps.map(({ round, teams }) => (
        <Notice key={round.id} tone="warning" text={`${round.title}: no marks for ${nameTeams(teams)}`} />
      ))}
      {bets.map(({ round, teams }) => (
        <Notice
          key={round.id}
          tone="warning"
          icon="poker-chip"
          text={`${round.title}: a Bet is not marked for ${nameTeams(teams)}`}
        />
      ))}
      {jokers.map(({ round, teams }) => (
        <Notice
          key={round.id}
          tone="warning"
          icon="cards-playing-outline"
          text={`${round.title} was not marked, but ${nameTeams(teams)} played a joker on it`}
        />
      ))}
    </Stack>
  );
}

import { isOutsideSeason } from '@tallyho/rules/events';
import { formatSeason } from '@tallyho/rules/leagues';
import { useLeague } from '../../hooks/useLeagues.js';
import { Notice } from '../base/index.js';

/** Points out a date that falls outside the league's season. */
export function SeasonNotice({ date, leagueId }) {
  const league = useLeague(leagueId).data;
  if (!date || !league || !isOutsideSeason(date, league)) return null;
  return (
    <Notice
      tone="warning"
      text={`Outside the season of ${league.name} (${formatSeason(league)}), but it still counts`}
    />
  );
}

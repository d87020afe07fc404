import { formatSeason } from '@tallyho/rules/leagues';
import { useLeague, useLeagues } from '../../hooks/useLeagues.js';
import { SelectField } from '../base/index.js';
import { SeasonNotice } from './SeasonNotice.js';

const asOption = (league) => ({ value: league.id, label: league.name, hint: formatSeason(league) });

/** Offers the active leagues, and the chosen one even if it is archived. */
export function LeagueField({ date, ...field }) {
  const active = useLeagues({ status: 'active' }).data?.items ?? [];
  const chosen = useLeague(field.value).data;
  const leagues = chosen && !active.some(({ id }) => id === chosen.id) ? [chosen, ...active] : active;
  return (
    <>
      <SelectField
        label="League"
        options={[{ value: null, label: 'No league' }, ...leagues.map(asOption)]}
        {...field}
      />
      <SeasonNotice date={date} leagueId={field.value} />
    </>
  );
}

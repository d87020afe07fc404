import { Suspense, lazy } from 'react';
import { useSeasonRace } from '../../hooks/useLeagues.js';
import { Card, CardHeading, Loading, QueryState } from '../base/index.js';

// The chart library is large, and the table should not wait for it.
const RaceChart = lazy(() => import('./RaceChart.js'));

export function RaceCard({ leagueId }) {
  const race = useSeasonRace(leagueId);
  const isEmpty = race.data?.teams.length === 0;
  return (
    <Card>
      <CardHeading
        title="The season's race"
        caption={
          isEmpty ? 'The chart starts with the first completed night.' : "The top teams' points after each night"
        }
      />
      <QueryState plain quiet query={race}>
        {(data) => <Suspense fallback={<Loading />}>{!isEmpty && <RaceChart race={data} />}</Suspense>}
      </QueryState>
    </Card>
  );
}

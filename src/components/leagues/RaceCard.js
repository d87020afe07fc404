import { Suspense, lazy, useDeferredValue } from 'react';
import { useSeasonRace } from '../../hooks/useLeagues.js';
import { Card, CardHeading, Loading } from '../base/index.js';

// The chart library is large, and the table should not wait for it.
const RaceChart = lazy(() => import('./RaceChart.js'));

export function RaceCard({ leagueId }) {
  const race = useSeasonRace(leagueId);
  const isEmpty = race.data?.teams.length === 0;
  // A deferred render waits for the library unseen, where a fallback would be held on show for 300 ms.
  const isWanted = useDeferredValue(true, false);
  return (
    <Card>
      <CardHeading
        title="The season's race"
        caption={
          isEmpty ? 'The chart starts with the first completed night.' : "The top teams' points after each night"
        }
      />
      <Suspense fallback={<Loading />}>{isWanted ? <RaceChart race={race} /> : <Loading />}</Suspense>
    </Card>
  );
}

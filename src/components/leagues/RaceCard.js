import { Suspense, lazy } from 'react';
import { useSeasonRace } from '../../hooks/useLeagues.js';
import { AppText, Card, Loading, QueryState, Stack } from '../base/index.js';

// The chart library is large, and the table should not wait for it.
const RaceChart = lazy(() => import('./RaceChart.js'));

export function RaceCard({ leagueId }) {
  const race = useSeasonRace(leagueId);
  const isEmpty = race.data?.teams.length === 0;
  return (
    <Card>
      <Stack gap={2}>
        <AppText role="heading" aria-level={2} variant="heading">
          The season's race
        </AppText>
        <AppText variant="caption">
          {isEmpty ? 'The chart starts with the first completed night.' : "The top teams' points after each night"}
        </AppText>
      </Stack>
      <QueryState plain quiet query={race}>
        {(data) => <Suspense fallback={<Loading />}>{!isEmpty && <RaceChart race={data} />}</Suspense>}
      </QueryState>
    </Card>
  );
}
